import { join } from 'node:path';

import type { TFunction } from 'i18next';
import type { Browser, CDPSession, Locator, Page } from 'playwright-core';

import type { DevCommands } from '../../dev/DevApp';
import { createI18n, resolveInterfaceLocale } from '../../src/i18n';
import { PREVIEW_DIRECTORY } from './exportPreview';

export interface Device {
  readonly width: number;
  readonly height: number;
  readonly topInset: number;
  readonly bottomInset: number;
}

interface Point {
  readonly x: number;
  readonly y: number;
}

export const DEVICES = {
  small: { width: 320, height: 568, topInset: 20, bottomInset: 0 },
  phone: { width: 390, height: 844, topInset: 47, bottomInset: 34 },
  tablet: { width: 820, height: 1180, topInset: 24, bottomInset: 20 },
} as const satisfies Record<string, Device>;

const PREVIEW_URL = 'http://localhost/';
const SWIPE_STEP_COUNT = 10;
const FRAME_MS = 16;

/** Drives the exported dev entry in Chromium by touch, through its accessibility labels. */
export class Preview {
  private constructor(
    readonly page: Page,
    readonly locale: string,
    readonly t: TFunction,
    private readonly session: CDPSession,
  ) {}

  static async open(browser: Browser, device: Device, locale = 'en-US'): Promise<Preview> {
    const context = await browser.newContext({
      viewport: { width: device.width, height: device.height },
      deviceScaleFactor: 2,
      hasTouch: true,
      locale,
      permissions: ['clipboard-read', 'clipboard-write'],
    });
    await context.route(`${PREVIEW_URL}**`, (route) => {
      const { pathname } = new URL(route.request().url());
      return route.fulfill({
        path: join(PREVIEW_DIRECTORY, pathname === '/' ? 'index.html' : decodeURI(pathname)),
      });
    });
    const page = await context.newPage();
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: { top: device.topInset, bottom: device.bottomInset },
    });
    await session.send('Performance.enable', { timeDomain: 'threadTicks' });
    await page.goto(PREVIEW_URL);
    const preview = new Preview(
      page,
      locale,
      createI18n(resolveInterfaceLocale([locale]).language).t,
      session,
    );
    await preview.getField().waitFor();
    return preview;
  }

  getField(): Locator {
    return this.page.getByRole('textbox', { name: this.t('calculator.expression'), exact: true });
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true }).first();
  }

  async tapButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).tap();
  }

  /** Enters `text` as the system paste menu does. */
  async pasteText(text: string): Promise<void> {
    await this.getField().focus();
    await this.page.keyboard.insertText(text);
  }

  async setSpeechScript(script: Parameters<DevCommands['setNextScript']>[0]): Promise<void> {
    await this.page.evaluate((nextScript) => devCommands.setNextScript(nextScript), script);
  }

  async loadScenario(...parameters: Parameters<DevCommands['loadScenario']>): Promise<void> {
    const previousRoot = await this.page.locator('#root > div').first().elementHandle();
    await this.page.evaluate(
      (scenarioParameters) => devCommands.loadScenario(...scenarioParameters),
      parameters,
    );
    await previousRoot?.waitForElementState('hidden');
    await this.getField().waitFor();
  }

  /** Puts a finger down at `start` and moves it by `distanceX`, without lifting it. */
  async dragFinger(start: Point, distanceX: number): Promise<void> {
    await this.session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [start],
    });
    for (let step = 1; step <= SWIPE_STEP_COUNT; step += 1) {
      const point = { x: start.x + (distanceX * step) / SWIPE_STEP_COUNT, y: start.y };
      await this.session.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: [point],
      });
      await this.page.waitForTimeout(FRAME_MS);
    }
  }

  async liftFinger(): Promise<void> {
    await this.session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  /** Taps `second` with another finger before the finger on `first` is lifted. */
  async tapOverlapping(first: Point, second: Point): Promise<void> {
    const firstTouch = { ...first, id: 1 };
    const secondTouch = { ...second, id: 2 };
    await this.session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [firstTouch],
    });
    await this.session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [firstTouch, secondTouch],
    });
    await this.session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [firstTouch],
    });
    await this.liftFinger();
  }

  async swipeFrom(start: Point, distanceX: number): Promise<void> {
    await this.dragFinger(start, distanceX);
    await this.liftFinger();
  }

  /** The CPU time that the page's main thread has spent on scripts so far. */
  async getScriptTimeMs(): Promise<number> {
    const { metrics } = await this.session.send('Performance.getMetrics');
    return 1000 * (metrics.find(({ name }) => name === 'ScriptDuration')?.value ?? NaN);
  }

  /** The centre of `locator`, once it has stopped moving. */
  async getCenter(locator: Locator): Promise<Point> {
    await locator.tap({ trial: true });
    const box = await locator.boundingBox();
    if (box === null) throw new Error(`${String(locator)} has no bounding box`);
    return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  }
}
