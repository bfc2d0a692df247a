import { BACKGROUND_TIMEOUT_MS } from '../../Models/Connection';
import type { SessionClock } from './SessionClock';

/**
 * Calls `onExpired` once the app has been in the background for `BACKGROUND_TIMEOUT_MS`. Timers
 * stop in the background, so every BLE event and the return to the foreground must call `enforce`.
 */
export class BackgroundDeadline {
  private expiryTime: number | null = null;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly clock: SessionClock,
    private readonly onExpired: () => void,
  ) {}

  /** Does not extend a deadline that is already running. */
  start(): void {
    if (this.expiryTime === null) {
      this.expiryTime = this.clock.getTime() + BACKGROUND_TIMEOUT_MS;
      this.timer = setTimeout(() => this.expire(), BACKGROUND_TIMEOUT_MS);
    }
  }

  enforce(): void {
    if (this.expiryTime !== null && this.clock.getTime() >= this.expiryTime) {
      this.expire();
    }
  }

  cancel(): void {
    this.expiryTime = null;
    clearTimeout(this.timer);
  }

  private expire(): void {
    this.cancel();
    this.onExpired();
  }
}
