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

interface Capture {
  readonly state: ScreenState;
  readonly device: Device;
  readonly theme: ThemeName;
  readonly outputPath: string;
}

const WORKER_COUNT = 3;
const SETTLE_MS = 800;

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

function listCaptures(): Capture[] {
  return filterEntries<Device>(DEVICES, options.device).flatMap(([deviceName, device]) =>
    THEME_NAMES.filter((theme) => theme.match(options.theme)).flatMap((theme) => {
      const outputDirectory = join(
        'screenshots',
        `${options.locale}-${deviceName}-${theme}-x${options['font-scale']}`,
      );
      return filterEntries(SCREEN_STATES, options.state).map(([stateName, state]) => ({
        state,
        device,
        theme,
        outputPath: join(outputDirectory, `${stateName}.png`),
      }));
    }),
  );
}

async function captureState(
  browser: Browser,
  { state, device, theme, outputPath }: Capture,
): Promise<void> {
  const preview = await Preview.open(browser, device, options.locale);
  const { page } = preview;
  try {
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
  } catch (error) {
    console.error(`${outputPath} was not captured: ${String(error)}`);
    process.exitCode = 1;
  } finally {
    await page.context().close();
  }
}

async function captureScreenshots(): Promise<void> {
  if (!options['skip-export']) exportPreview();
  const captures = listCaptures();
  console.log(`Capturing ${captures.length} states into screenshots/`);
  const browser = await launchChromium();
  const queue = captures.values();
  async function runWorker(): Promise<void> {
    for (const capture of queue) await captureState(browser, capture);
  }
  await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
  await browser.close();
}

void captureScreenshots();
