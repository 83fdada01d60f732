import { posix } from 'node:path';

import { compareValues } from './releaseCheck';

const BUNDLE_SIZE_LIMIT_BYTES = 5_000_000;
const ENTRY_SOURCE = '/index.ts';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test)\//;
const FONT_SOURCE_PATTERN = /\.(ttf|otf|woff2?)$/;
const EXPECTED_FONTS = [
  'Inter_400Regular.ttf',
  'Inter_500Medium.ttf',
  'Inter_600SemiBold.ttf',
  'Inter_700Bold.ttf',
  'Ionicons.ttf',
];

/** `sources` is the source map's list of modules and assets, rooted at the project directory. */
export function findBundleViolations(sizeBytes: number, sources: readonly string[]): string[] {
  const paths = sources.map((source) => source.replaceAll('\\', '/'));
  const fonts = paths
    .filter((path) => FONT_SOURCE_PATTERN.test(path))
    .map((path) => posix.basename(path));
  const violations = [
    ...paths
      .filter((path) => DEVELOPMENT_SOURCE_PATTERN.test(path))
      .map((path) => `Unexpected development module: ${path}`),
    ...compareValues('font', fonts, EXPECTED_FONTS),
  ];
  // Without this, a change in the path format would let development modules pass unnoticed.
  if (!paths.includes(ENTRY_SOURCE)) violations.push(`Missing entry module: ${ENTRY_SOURCE}`);
  if (sizeBytes >= BUNDLE_SIZE_LIMIT_BYTES) {
    violations.push(`Bundle size ${sizeBytes} is not below ${BUNDLE_SIZE_LIMIT_BYTES} bytes`);
  }
  return violations;
}
