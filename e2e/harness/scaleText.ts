import type { Page } from '@playwright/test';

interface Fiber {
  memoizedProps: { maxFontSizeMultiplier?: number } | null;
  return: Fiber | null;
}

/**
 * Emulates the system text size by multiplying font sizes and line heights by `textScale`. As on a
 * phone, icons and SVG text keep their size. Elements that are added later are not scaled.
 */
export function scaleText(page: Page, textScale: number): Promise<void> {
  return page.evaluate(scale => {
    // An animation overrides an element's style without changing what React has written to it.
    const ANIMATION_ID = 'text-scale';
    document
      .getAnimations()
      .filter(animation => animation.id === ANIMATION_ID)
      .forEach(animation => animation.cancel());
    if (scale === 1) {
      return;
    }

    // react-native-web does not pass maxFontSizeMultiplier to the DOM, so it is read from React.
    function findMaxScale(element: Element): number {
      const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
      for (let node: Fiber | null = entry?.[1]; node; node = node.return) {
        if (node.memoizedProps?.maxFontSizeMultiplier) {
          return node.memoizedProps.maxFontSizeMultiplier;
        }
      }
      return Infinity;
    }

    function scaleLength(length: string, element: Element): string {
      const factor = Math.min(scale, findMaxScale(element));
      return length.endsWith('px') ? `${parseFloat(length) * factor}px` : length;
    }

    // Nested text inherits its size, so all sizes are read before any is changed.
    [...document.querySelectorAll('[dir="auto"], [dir="auto"] span, input, textarea')]
      .map(element => ({ element, style: getComputedStyle(element) }))
      .filter(({ style }) => !style.fontFamily.includes('MaterialDesignIcons'))
      .map(({ element, style }) => ({
        element,
        keyframe: {
          fontSize: scaleLength(style.fontSize, element),
          lineHeight: scaleLength(style.lineHeight, element),
        },
      }))
      .forEach(({ element, keyframe }) =>
        element.animate(keyframe, { id: ANIMATION_ID, fill: 'forwards' }),
      );
  }, textScale);
}
