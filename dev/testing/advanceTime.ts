import { act } from '@testing-library/react-native';

import { SETTLE_DURATION_MS } from './actionDurations';

const MIN_STEP_MS = 100;
const MAX_STEP_COUNT = 10;

/** Rendering dominates the cost of a long duration, so only its end is rendered frame by frame. */
const MAX_RENDERED_DURATION_MS = 60_000;

// Read before a test installs fake timers.
const realNextTick = process.nextTick;

/** Runs timers and promise callbacks without yielding to the event loop, so React renders once. */
function runTimersInBatch(durationMs: number): Promise<void> {
  return act(async () => {
    let hasElapsed = false;
    setTimeout(() => (hasElapsed = true), durationMs);
    while (!hasElapsed) {
      await new Promise(realNextTick);
      jest.advanceTimersToNextTimer();
    }
  });
}

/** Advances the fake timers in steps, after each of which React runs its pending effects. */
export async function advanceTime(durationMs: number): Promise<void> {
  let remainingMs = Math.min(durationMs, MAX_RENDERED_DURATION_MS);
  if (durationMs > remainingMs) {
    await runTimersInBatch(durationMs - remainingMs);
  }
  const stepMs = Math.max(MIN_STEP_MS, Math.ceil(remainingMs / MAX_STEP_COUNT));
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
