import {
  expect,
  type Download,
  type FrameLocator,
  type Locator,
  type Page,
} from '@playwright/test';
import escapeRegExp from 'lodash/escapeRegExp';

import type { FakeServices, FakeServicesOptions } from '../../dev/FakeServices';
import { SAMPLE_MONITORS } from '../../dev/FakeServices/sampleMonitors';
import type { PreviewWindow } from '../../dev/preview/PreviewWindow';
import {
  CONNECT_DURATION_MS,
  DISCOVERY_DURATION_MS,
  SETTLE_DURATION_MS,
} from '../../dev/testing/actionDurations';
import { waitForLayout } from './waitForLayout';

const FILE_READ_TIMEOUT_MS = 30_000;

export type TabName = 'Dashboard' | 'Graphs' | 'Configuration' | 'Device Info';

/** Operates the preview as a user would. The clock is paused: only these methods advance it. */
export class AppDriver {
  /** `screen` contains the app: the page itself or, in a wide window, the phone frame. */
  constructor(
    private readonly page: Page,
    readonly screen: Page | FrameLocator,
  ) {}

  /** Loads the preview. Without `options.storage`, stored data is in the browser's localStorage. */
  async launch(options: FakeServicesOptions = {}): Promise<void> {
    await this.page.addInitScript(fakeServicesOptions => {
      (window as PreviewWindow).fakeServicesOptions = fakeServicesOptions;
    }, options);
    await this.page.goto('/');
    await this.waitForReaction();
  }

  /** Restarts the app and the simulated monitors. Stored data remains. */
  async reload(): Promise<void> {
    await this.page.reload();
    await this.waitForReaction();
  }

  async advanceTime(durationMs: number): Promise<void> {
    await this.page.clock.runFor(durationMs);
    await waitForLayout(this.page);
  }

  /** Lets the animations and operations that an action has started finish. */
  async waitForReaction(): Promise<void> {
    await waitForLayout(this.page);
    await this.advanceTime(SETTLE_DURATION_MS);
  }

  /** Runs `callback` in the page, so it can use only `argument` from the test's scope. */
  async evaluateFakes<Result, Argument = undefined>(
    callback: (fakes: FakeServices, argument: Argument) => Result,
    argument?: Argument,
  ): Promise<Result> {
    const fakes = await this.page.evaluateHandle(() => (window as PreviewWindow).fakeServices!);
    const result = await fakes.evaluate(callback as () => Result, argument);
    await this.waitForReaction();
    return result;
  }

  async pressElement(locator: Locator): Promise<void> {
    await locator.click();
    await this.waitForReaction();
  }

  /** A string must equal the whole accessible name. */
  pressButton(name: string | RegExp): Promise<void> {
    return this.pressElement(this.screen.getByRole('button', { name, exact: true }));
  }

  async longPressElement(locator: Locator): Promise<void> {
    await locator.hover();
    await this.page.mouse.down();
    await this.waitForReaction();
    await this.page.mouse.up();
    await this.waitForReaction();
  }

  /** Replaces the text of the field whose accessible name is `label`. */
  async enterText(label: string | RegExp, text: string): Promise<void> {
    await this.screen.getByRole('textbox', { name: label, exact: true }).fill(text);
    await this.waitForReaction();
  }

  openTab(name: TabName): Promise<void> {
    return this.pressElement(this.screen.getByRole('tab', { name }));
  }

  /** Presses the Device List row whose label starts with `name`, and waits for the Dashboard. */
  async connectToMonitor(name: string): Promise<void> {
    await this.pressButton(new RegExp(`^${escapeRegExp(name)}`));
    await this.advanceTime(CONNECT_DURATION_MS);
  }

  /** Returns when the monitors in range are listed. The scan is still running. */
  async scanForMonitors(): Promise<void> {
    await this.pressButton('Scan');
    await this.advanceTime(DISCOVERY_DURATION_MS);
  }

  async scanAndConnect(name: string = SAMPLE_MONITORS[0].serial): Promise<void> {
    await this.scanForMonitors();
    await this.connectToMonitor(name);
  }

  async startDemo(): Promise<void> {
    await this.pressButton('Demo');
    await this.advanceTime(CONNECT_DURATION_MS);
  }

  /** Returns the file that the share stand-in downloads as a result of `action`. */
  async receiveDownload(action: () => Promise<void>): Promise<Download> {
    const [download] = await Promise.all([this.page.waitForEvent('download'), action()]);
    return download;
  }

  /** Answers the file chooser that `action` opens, and waits for the sheet that shows the result. */
  async chooseFile(action: () => Promise<void>, name: string, text: string): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), action()]);
    await chooser.setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
    // The browser reads the file in real time, which the paused clock does not control.
    await expect(async () => {
      await this.waitForReaction();
      expect(await this.screen.getByRole('dialog').count()).toBe(1);
    }).toPass({ timeout: FILE_READ_TIMEOUT_MS });
    await this.waitForReaction();
  }
}
