import { statSync } from 'node:fs';
import { join } from 'node:path';

import { findBundleViolations } from './bundleContents';
import { PROJECT_ROOT, readText, runExpo, runReleaseCheck } from './releaseCheck';

const PLATFORMS = ['android', 'ios'] as const;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

// The Hermes compiler has no binary for Linux on Arm, where the JavaScript bundle is checked.
const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';

void runReleaseCheck('Bundle', (outputDirectory) => {
  const exportOptions = [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(canCompileBytecode ? [] : ['--no-bytecode']),
    '--source-maps',
  ];
  runExpo('cli', ['export', ...exportOptions, '--output-dir', outputDirectory], PROJECT_ROOT);
  const { fileMetadata }: ExportMetadata = JSON.parse(readText(outputDirectory, 'metadata.json'));

  return PLATFORMS.flatMap((platform) => {
    const bundlePath = join(outputDirectory, fileMetadata[platform].bundle);
    const { size } = statSync(bundlePath);
    const { sources }: { sources: string[] } = JSON.parse(readText(`${bundlePath}.map`));
    const format = canCompileBytecode ? 'Hermes bytecode' : 'JavaScript';
    console.log(`${platform}: ${(size / 1_000_000).toFixed(2)} MB of ${format}`);
    return findBundleViolations(size, sources).map((violation) => `${platform}: ${violation}`);
  });
});
