import type { FakeServices, FakeServicesOptions } from '../FakeServices';

/** The globals through which the control panel and browser tests control the app's environment. */
export interface PreviewWindow extends Window {
  /** Set by a browser test before the page's scripts run. */
  fakeServicesOptions?: FakeServicesOptions;
  /** Set when the app starts. */
  fakeServices?: FakeServices;
  /** Set when the app starts. */
  setFontScale?: (fontScale: number) => void;
}
