/** React Native provides this global but does not declare its type. */
declare const performance: { now(): number };

/**
 * Session time, in milliseconds since the Unix epoch. It follows the wall clock forward, so sleep
 * shows as a gap. When the wall clock is set back, it continues at the monotonic clock's rate.
 */
export class SessionClock {
  private monotonicOffsetMs = -Infinity;

  getTime(): number {
    const monotonicTime = performance.now();
    this.monotonicOffsetMs = Math.max(this.monotonicOffsetMs, Date.now() - monotonicTime);
    return Math.round(monotonicTime + this.monotonicOffsetMs);
  }

  /** Adopts the wall clock, even if it is earlier. Only valid between sessions. */
  reset(): void {
    this.monotonicOffsetMs = -Infinity;
  }
}
