import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { ScreenCapturer } from './ScreenCapturer';

const START_TIME = new Date('2026-03-12T14:05:00-05:00');

/** react-native-web logs this for each modal, because a browser has no hardware back button. */
const BACK_HANDLER_MESSAGE = 'BackHandler is not supported on web';

interface Fixtures {
  /** Set it together with a viewport that is wide enough for the control panel. */
  hasPhoneFrame: boolean;
  app: AppDriver;
  captureScreen: ScreenCapturer['captureScreen'];
}

export const test = baseTest.extend<Fixtures>({
  hasPhoneFrame: [false, { option: true }],

  app: async ({ page, hasPhoneFrame }, provideFixture) => {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.stack ?? error.message));
    page.on('console', message => {
      if (message.type() === 'error' && !message.text().startsWith(BACK_HANDLER_MESSAGE)) {
        errors.push(message.text());
      }
    });

    // A paused clock makes a test independent of the machine's speed. It can only pause forward.
    await page.clock.install({ time: 0 });
    await page.clock.pauseAt(START_TIME);

    await provideFixture(new AppDriver(page, hasPhoneFrame ? page.frameLocator('iframe') : page));
    expect(errors, 'Errors in the page').toEqual([]);
  },

  captureScreen: async ({ page, context }, provideFixture) => {
    const capturer = new ScreenCapturer(page, await context.newCDPSession(page));
    await provideFixture((name, options) => capturer.captureScreen(name, options));
  },
});

export { expect };
export type { AppDriver };
