import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

export const PROJECT_ROOT = resolve(__dirname, '../..');

const EXPO_ENVIRONMENT = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs an executable of the expo package in `workingDirectory`, and returns its stdout. */
export function runExpo(
  executableName: 'cli' | 'autolinking',
  commandArguments: string[],
  workingDirectory: string,
): string {
  const executablePath = require.resolve(`expo/bin/${executableName}`);
  return execFileSync(process.execPath, [executablePath, ...commandArguments], {
    cwd: workingDirectory,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

export function readText(...pathSegments: string[]): string {
  return readFileSync(join(...pathSegments), 'utf8');
}

/** Returns one violation for each value that is in only one of `actual` and `expected`. */
export function compareValues(
  label: string,
  actual: readonly string[],
  expected: readonly string[],
): string[] {
  return [
    ...actual.filter((value) => !expected.includes(value)).map((value) => ['Unexpected', value]),
    ...expected.filter((value) => !actual.includes(value)).map((value) => ['Missing', value]),
  ].map(([kind, value]) => `${kind} ${label}: ${value}`);
}

/** Prints the violations that `findViolations` returns, and fails the process if there are any. */
export async function runReleaseCheck(
  checkName: string,
  findViolations: (temporaryDirectory: string) => string[] | Promise<string[]>,
): Promise<void> {
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'sayquals-release-'));
  try {
    const violations = await findViolations(temporaryDirectory);
    violations.forEach((violation) => console.error(violation));
    console.log(`${checkName} check ${violations.length === 0 ? 'passed' : 'failed'}.`);
    if (violations.length > 0) process.exitCode = 1;
  } finally {
    rmSync(temporaryDirectory, { recursive: true, force: true });
  }
}
