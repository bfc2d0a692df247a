const STEP_MS = 10;
const TIMEOUT_MS = 60_000;

type Outcome<Value> =
  | { status: 'pending' }
  | { status: 'resolved'; value: Value }
  | { status: 'rejected'; error: unknown };

/** Returns an object that follows the state of `promise`. */
export function trackPromise<Value>(promise: Promise<Value>): Outcome<Value> {
  const outcome: Outcome<Value> = { status: 'pending' };
  promise.then(
    value => Object.assign(outcome, { status: 'resolved', value }),
    error => Object.assign(outcome, { status: 'rejected', error }),
  );
  return outcome;
}

/** Advances the fake timers until `promise` settles, and returns it. */
export async function runUntilSettled<Value>(promise: Promise<Value>): Promise<Value> {
  const outcome = trackPromise(promise);
  await jest.advanceTimersByTimeAsync(0);
  for (let elapsedMs = 0; outcome.status === 'pending'; elapsedMs += STEP_MS) {
    if (elapsedMs > TIMEOUT_MS) {
      throw new Error(`The promise is still pending after ${TIMEOUT_MS} ms.`);
    }
    await jest.advanceTimersByTimeAsync(STEP_MS);
  }
  return promise;
}

export async function openLink(transport, deviceId: string): Promise<void> {
  await runUntilSettled(transport.connect(deviceId));
  await runUntilSettled(transport.discover());
}
