import type { Page } from '@playwright/test';

const ANIMATION_FRAME_MS = 16;

/** A layout change can cause another through `onLayout`, which needs a frame and then a timer. */
const LAYOUT_PASS_COUNT = 3;

/** Waits for fonts, CSS animations and `onLayout` callbacks. Advances the clock by 48 ms. */
export async function waitForLayout(page: Page): Promise<void> {
  for (let pass = 0; pass < LAYOUT_PASS_COUNT; pass += 1) {
    await page.evaluate(async () => {
      // requestAnimationFrame follows the paused clock. An observer fires on the next real frame.
      await new Promise<void>(resolve => {
        new ResizeObserver((_entries, observer) => {
          observer.disconnect();
          resolve();
        }).observe(document.body);
      });
      const finiteAnimations = document
        .getAnimations()
        .filter(animation => animation.effect?.getComputedTiming().endTime !== Infinity);
      await Promise.allSettled(finiteAnimations.map(animation => animation.finished));
      await document.fonts.ready;
    });
    await page.clock.runFor(ANIMATION_FRAME_MS);
  }
}
