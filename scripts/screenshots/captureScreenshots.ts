// Usage: npm run screenshots -- [--state REGEX] [--theme REGEX] [--device REGEX]
//        [--locale de-DE] [--font-scale 2] [--skip-export]
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import type { Browser } from 'playwright-core';

import { THEME_NAMES, type ThemeName } from '../../src/domain/settings';
import { launchChromium } from '../chromium';
import { exportPreview } from '../preview/exportPreview';
import { DEVICES, Preview, type Device } from '../preview/Preview';
import { scaleText } from './scaleText';
import { SCREEN_STATES, type ScreenState } from './states';

const SETTLE_MS = 600;

const { values: options } = parseArgs({
  options: {
    state: { type: 'string', default: '' },
    theme: { type: 'string', default: '' },
    device: { type: 'string', default: '' },
    locale: { type: 'string', default: 'en-US' },
    'font-scale': { type: 'string', default: '1' },
    'skip-export': { type: 'boolean', default: false },
  },
});

function filterEntries<Value>(
  record: Readonly<Record<string, Value>>,
  pattern: string,
): [string, Value][] {
  return Object.entries(record).filter(([name]) => name.match(pattern));
}

async function captureState(
  preview: Preview,
  state: ScreenState,
  theme: ThemeName,
  outputPath: string,
): Promise<void> {
  const { page } = preview;
  await preview.loadScenario(state.scenario, { theme });
  for (const runStep of state.steps) await runStep(preview);
  await page.waitForTimeout(SETTLE_MS);
  if (options['font-scale'] !== '1') {
    await scaleText(page, Number(options['font-scale']));
    await page.waitForTimeout(SETTLE_MS);
  }
  await page.screenshot({
    path: outputPath,
    caret: 'initial',
    style: '[data-testid="dev-control"] { display: none }',
  });
  await state.cleanUp?.(preview);
}

async function captureDevice(browser: Browser, deviceName: string, device: Device): Promise<void> {
  const preview = await Preview.open(browser, device, options.locale);
  for (const theme of THEME_NAMES.filter((name) => name.match(options.theme))) {
    const outputDirectory = join(
      'screenshots',
      `${options.locale}-${deviceName}-${theme}-x${options['font-scale']}`,
    );
    for (const [stateName, state] of filterEntries(SCREEN_STATES, options.state)) {
      const outputPath = join(outputDirectory, `${stateName}.png`);
      await captureState(preview, state, theme, outputPath).catch((error: unknown) => {
        console.error(`${outputPath} was not captured: ${String(error)}`);
        process.exitCode = 1;
      });
    }
    console.log(outputDirectory);
  }
}

async function captureScreenshots(): Promise<void> {
  if (!options['skip-export']) exportPreview();
  const browser = await launchChromium();
  const devices = filterEntries<Device>(DEVICES, options.device);
  await Promise.all(devices.map(([name, device]) => captureDevice(browser, name, device)));
  await browser.close();
}

void captureScreenshots();
