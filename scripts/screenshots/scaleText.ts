import type { Page } from 'playwright-core';

interface ReactFiber {
  readonly type: unknown;
  readonly return: ReactFiber | null;
  readonly memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/**
 * Emulates a phone's text size setting, which browsers lack: it scales each text by `fontScale`,
 * within the `allowFontScaling` and `maxFontSizeMultiplier` props that a phone would honour.
 */
export async function scaleText(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((scale) => {
    for (const element of document.querySelectorAll<HTMLElement>('[dir="auto"]')) {
      let fiber: ReactFiber | null | undefined = Object.entries(element).find(([key]) =>
        key.startsWith('__reactFiber'),
      )?.[1];
      let multiplier = scale;
      // The components between this DOM node and its parent node carry the scaling props.
      for (fiber = fiber?.return; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier = scale } = fiber.memoizedProps ?? {};
        multiplier = Math.min(multiplier, allowFontScaling === false ? 1 : maxFontSizeMultiplier);
      }
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * multiplier}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * multiplier}px`;
    }
  }, fontScale);
}
