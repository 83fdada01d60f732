import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { chromium, type Browser } from 'playwright-core';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];
const WINDOWS_ROOT_VARIABLES = ['LOCALAPPDATA', 'PROGRAMFILES', 'PROGRAMFILES(X86)'];
const WINDOWS_RELATIVE_PATHS = [
  'Chromium/Application/chrome.exe',
  'Google/Chrome/Application/chrome.exe',
];
const LAUNCH_ARGUMENTS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

function joinPaths(directories: string[], relativePaths: string[]): string[] {
  return relativePaths.flatMap((path) => directories.map((directory) => join(directory, path)));
}

function findChromium(): string {
  const { env } = process;
  if (env.CHROMIUM_PATH) return env.CHROMIUM_PATH;

  const windowsRoots = WINDOWS_ROOT_VARIABLES.flatMap((name) => env[name] ?? []);
  const executablePath = [
    ...joinPaths(env.PATH?.split(delimiter) ?? [], COMMAND_NAMES),
    ...MACOS_PATHS,
    ...joinPaths(windowsRoots, WINDOWS_RELATIVE_PATHS),
  ].find((path) => existsSync(path));
  if (executablePath === undefined) {
    throw new Error('Chromium was not found. Install Chromium or Chrome, or set CHROMIUM_PATH.');
  }
  return executablePath;
}

/** Launches the installed Chromium or Chrome, headless. CHROMIUM_PATH overrides the search. */
export function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: findChromium(), args: LAUNCH_ARGUMENTS });
}
