import { act } from '@testing-library/react-native';

const MIN_STEP_MS = 100;
const MAX_STEP_COUNT = 10;

/** Longer than a modal's animation or a save, and shorter than any timeout of the app. */
const SETTLE_DURATION_MS = 600;

/**
 * Advances the fake timers. React renders after each of at most ten steps, which keeps long
 * durations fast while effects still get to start timers of their own.
 */
export async function advanceTime(durationMs: number): Promise<void> {
  const stepMs = Math.max(MIN_STEP_MS, Math.ceil(durationMs / MAX_STEP_COUNT));
  let remainingMs = durationMs;
  do {
    const currentStepMs = Math.min(stepMs, remainingMs);
    await act(() => jest.advanceTimersByTimeAsync(currentStepMs));
    remainingMs -= currentStepMs;
  } while (remainingMs > 0);
}

/** Runs `action`, such as an event or a change to a stand-in, and waits for the app's reaction. */
export async function runAction(action: () => unknown): Promise<void> {
  await act(async () => {
    action();
  });
  await advanceTime(SETTLE_DURATION_MS);
}
