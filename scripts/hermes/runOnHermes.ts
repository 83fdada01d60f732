import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { bundleForHermes } from './bundleForHermes';

const EXECUTABLE_BY_PLATFORM: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermes',
  darwin: 'osx-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};

function getExecutablePath(): string {
  const executable = EXECUTABLE_BY_PLATFORM[process.platform];
  if (!executable) throw new Error(`hermes-engine-cli has no build for ${process.platform}`);
  return path.join(path.dirname(require.resolve('hermes-engine-cli/package.json')), executable);
}

/** Bundles TypeScript source, runs it on Hermes and returns what it passed to `print`. */
async function runOnHermes(entrySource: string): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'sayquals-hermes-'));
  try {
    const bundlePath = path.join(directory, 'bundle.js');
    await writeFile(bundlePath, await bundleForHermes(entrySource));
    const { stdout } = await promisify(execFile)(getExecutablePath(), ['-O', '-w', bundlePath], {
      maxBuffer: Infinity,
    });
    return stdout;
  } finally {
    await rm(directory, { recursive: true });
  }
}

/**
 * Runs TypeScript source on Hermes and returns the value of the `main` function that it declares.
 * `main` may be async. Imports use absolute paths, and the value is transferred as JSON.
 */
export async function runMainOnHermes<Result>(source: string): Promise<Result> {
  const output = await runOnHermes(`
    ${source}
    Promise.resolve().then(main).then(
      (value) => print(JSON.stringify({ value })),
      (error) => print(JSON.stringify({ stack: String(error?.stack ?? error) })),
    );
  `);
  if (output === '') throw new Error('Hermes exited before the promise from main settled');
  const outcome: { value: Result } | { stack: string } = JSON.parse(output);
  if ('stack' in outcome) throw new Error(`Uncaught exception on Hermes: ${outcome.stack}`);
  return outcome.value;
}

/**
 * Calls the export `functionName` of the module at the absolute `modulePath` on Hermes, once for
 * each argument list, in one process. Arguments and results are transferred as JSON.
 */
export function callOnHermes<Result>(
  modulePath: string,
  functionName: string,
  argumentLists: unknown[][],
): Promise<Result[]> {
  return runMainOnHermes(`
    import { ${functionName} as target } from ${JSON.stringify(modulePath)};
    const argumentLists = JSON.parse(${JSON.stringify(JSON.stringify(argumentLists))});
    const main = () => Promise.all(argumentLists.map((argumentList) => target(...argumentList)));
  `);
}
