import { expect, type CDPSession, type Page } from '@playwright/test';
import { join } from 'node:path';

import { TRANSITION_DURATION_MS } from '../../App/Theme/layout';
import type { PreviewWindow } from '../../dev/preview/PreviewWindow';
import { auditScreen } from './auditScreen';
import { scaleText } from './scaleText';
import { DEFAULT_VARIANT, selectVariants, type Variant } from './variants';
import { waitForLayout } from './waitForLayout';

const OUTPUT_DIRECTORY = join(__dirname, '../../build/screenshots');

export interface CaptureOptions {
  /** Lengthens the picture until the screen's scrolling content fits. Not for modals. */
  isFullLength?: boolean;
}

export class ScreenCapturer {
  private colorScheme = DEFAULT_VARIANT.colorScheme;

  constructor(
    private readonly page: Page,
    private readonly devTools: CDPSession,
  ) {}

  /**
   * Writes `<name>.<variant>.png` for each variant, which advances the clock by about 1.5 s. An
   * audit failure fails the test at its end.
   */
  async captureScreen(name: string, { isFullLength = false }: CaptureOptions = {}): Promise<void> {
    const variantNamesByDefect = new Map<string, string[]>();
    await this.page.mouse.move(0, 0);
    for (const variant of selectVariants()) {
      await this.applyVariant(variant);
      for (const defect of new Set(await auditScreen(this.page))) {
        variantNamesByDefect.set(defect, [
          ...(variantNamesByDefect.get(defect) ?? []),
          variant.name,
        ]);
      }
      const path = join(OUTPUT_DIRECTORY, `${name}.${variant.name}.png`);
      await (isFullLength ? this.saveFullLength(path) : this.page.screenshot({ path }));
    }
    await this.applyVariant(DEFAULT_VARIANT);

    const defects = [...variantNamesByDefect].map(
      ([defect, variantNames]) => `${defect} in ${variantNames.join(', ')}`,
    );
    expect.soft(defects, `Audit of screen "${name}"`).toEqual([]);
  }

  private async applyVariant({ layout, colorScheme }: Variant): Promise<void> {
    await scaleText(this.page, 1);
    await this.page.evaluate(
      fontScale => (window as PreviewWindow).setFontScale?.(fontScale),
      layout.textScale,
    );
    await this.page.setViewportSize(layout.viewport);
    await this.page.emulateMedia({ colorScheme });
    await this.devTools.send('Emulation.setSafeAreaInsetsOverride', {
      insets: layout.safeAreaInsets,
    });
    await waitForLayout(this.page);
    if (colorScheme !== this.colorScheme) {
      this.colorScheme = colorScheme;
      await this.page.clock.runFor(TRANSITION_DURATION_MS);
    }
    if (layout.textScale !== 1) {
      await scaleText(this.page, layout.textScale);
      await waitForLayout(this.page);
    }
  }

  /** Grows the document, because a taller window would change the app's orientation. */
  private async saveFullLength(path: string): Promise<void> {
    const hiddenHeight = await this.page.locator('div:visible').evaluateAll(elements =>
      Math.max(
        0,
        ...elements
          .filter(element => getComputedStyle(element).overflowY === 'auto')
          .filter(element => !element.closest('[aria-hidden="true"]'))
          .map(element => element.scrollHeight - element.clientHeight),
      ),
    );
    const styleTag = await this.page.addStyleTag({
      content: `body { height: calc(100% + ${hiddenHeight}px); overflow: visible; }`,
    });
    await waitForLayout(this.page);
    await this.page.screenshot({ path, fullPage: true });
    await styleTag.evaluate(element => element.parentNode?.removeChild(element));
  }
}
