import type { Locator, Page } from '@playwright/test';

const MIN_TARGET_SIZE = 48;

const CONTROL_ROLES = [
  'button',
  'checkbox',
  'combobox',
  'link',
  'menuitem',
  'radio',
  'slider',
  'switch',
  'tab',
  'textbox',
] as const;

/** Matches an empty name, and one that consists of an icon's glyph. */
const UNREADABLE_NAME = /^[^\p{L}\p{N}]*$/u;

function locateControls(page: Page, name?: RegExp): Locator {
  return CONTROL_ROLES.map(role => page.getByRole(role, { name }))
    .reduce((union, locator) => union.or(locator))
    .filter({ visible: true });
}

function findUnnamedControls(page: Page): Promise<string[]> {
  return locateControls(page, UNREADABLE_NAME).evaluateAll(controls =>
    controls.map(control => `No accessible name: ${control.outerHTML.slice(0, 200)}`),
  );
}

function findSmallControls(page: Page): Promise<string[]> {
  return locateControls(page).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map(
          ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
            `Target is ${offsetWidth}x${offsetHeight}, below ${minSize}: "${ariaLabel ?? textContent}"`,
        ),
    MIN_TARGET_SIZE,
  );
}

/** Finds text and inputs that extend past the left or right edge of an ancestor or of the window. */
function findHorizontalOverflow(page: Page): Promise<string[]> {
  return page.locator('[dir="auto"], input, textarea').evaluateAll(elements => {
    const TOLERANCE_PX = 1;

    function measureOverflow(element: Element): number {
      const { left, right } = element.getBoundingClientRect();
      let overflow = 0;
      let isInFlow = true;
      for (let child = element; child.parentElement; child = child.parentElement) {
        const parentStyle = getComputedStyle(child.parentElement);
        if (['auto', 'scroll'].includes(parentStyle.overflowX)) {
          return overflow;
        }
        isInFlow &&= !['absolute', 'fixed'].includes(getComputedStyle(child).position);
        if (
          parentStyle.display !== 'contents' &&
          (isInFlow || parentStyle.overflowX === 'hidden')
        ) {
          const bounds = child.parentElement.getBoundingClientRect();
          overflow = Math.max(overflow, bounds.left - left, right - bounds.right);
        }
      }
      return overflow;
    }

    return elements
      .filter(element => element.checkVisibility({ opacityProperty: true }))
      .map(element => ({ element, overflow: Math.round(measureOverflow(element)) }))
      .filter(({ overflow }) => overflow > TOLERANCE_PX)
      .map(
        ({ element, overflow }) =>
          `Overflows horizontally by ${overflow}: "${element.ariaLabel ?? element.textContent}"`,
      );
  });
}

/** Returns a description of each accessibility or layout defect on the current screen. */
export async function auditScreen(page: Page): Promise<string[]> {
  const defects = await Promise.all([
    findUnnamedControls(page),
    findSmallControls(page),
    findHorizontalOverflow(page),
  ]);
  return defects.flat();
}
