import type { KeepAwake } from './KeepAwake';

/** Counts holders, because the next screen can gain focus before the previous one loses it. */
export class ScreenWakeLock {
  private holderCount = 0;

  constructor(private readonly keepAwake: KeepAwake) {}

  acquire(): void {
    this.holderCount += 1;
    if (this.holderCount === 1) {
      this.keepAwake.activate();
    }
  }

  release(): void {
    this.holderCount -= 1;
    if (this.holderCount === 0) {
      this.keepAwake.deactivate();
    }
  }
}
