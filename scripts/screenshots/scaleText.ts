import type { Page } from 'playwright-core';

interface ReactFiber {
  readonly return: ReactFiber | null;
  readonly memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** React elements between a text's DOM node and the component that sets its scaling props. */
const FIBER_SEARCH_DEPTH = 4;

/**
 * Emulates a phone's text size setting, which browsers lack: it scales each text by `fontScale`,
 * within the `allowFontScaling` and `maxFontSizeMultiplier` props that a phone would honour.
 */
export async function scaleText(page: Page, fontScale: number): Promise<void> {
  await page.evaluate(
    ([scale, searchDepth]) => {
      for (const element of document.querySelectorAll<HTMLElement>('[dir="auto"]')) {
        let fiber: ReactFiber | null | undefined = Object.entries(element).find(([key]) =>
          key.startsWith('__reactFiber'),
        )?.[1];
        let multiplier = scale;
        for (let depth = 0; fiber && depth < searchDepth; depth += 1, fiber = fiber.return) {
          const { allowFontScaling, maxFontSizeMultiplier = scale } = fiber.memoizedProps ?? {};
          multiplier = Math.min(multiplier, allowFontScaling === false ? 1 : maxFontSizeMultiplier);
        }
        const { fontSize, lineHeight } = getComputedStyle(element);
        element.style.fontSize = `${parseFloat(fontSize) * multiplier}px`;
        element.style.lineHeight = `${parseFloat(lineHeight) * multiplier}px`;
      }
    },
    [fontScale, FIBER_SEARCH_DEPTH] as const,
  );
}
