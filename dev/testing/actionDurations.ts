// The simulated time that an action takes, in screen tests and in browser tests.

/** Longer than a modal's animation or a save, and shorter than any timeout of the app. */
export const SETTLE_DURATION_MS = 600;

/** From the start of a scan until the monitors in range are listed. */
export const DISCOVERY_DURATION_MS = 1_000;

/** From pressing a monitor until its first frame. */
export const CONNECT_DURATION_MS = 1_000;
