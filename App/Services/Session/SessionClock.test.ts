import { SessionClock } from './SessionClock';

const START_TIME = Date.UTC(2027, 0, 5, 10);
const HOUR_MS = 3_600_000;

let clock;

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
  clock = new SessionClock();
  clock.getTime();
});

test('equals the wall clock while that runs normally', () => {
  jest.advanceTimersByTime(1_234);

  expect(clock.getTime()).toBe(START_TIME + 1_234);
});

test('follows the wall clock across a sleep of the monotonic clock', () => {
  jest.setSystemTime(START_TIME + HOUR_MS);

  expect(clock.getTime()).toBe(START_TIME + HOUR_MS);
});

test('keeps advancing when the wall clock is set back', () => {
  jest.setSystemTime(START_TIME - HOUR_MS);
  jest.advanceTimersByTime(2_000);

  expect(clock.getTime()).toBe(START_TIME + 2_000);
});

test('keeps advancing when the wall clock is set back after a sleep', () => {
  jest.setSystemTime(START_TIME + 2 * HOUR_MS);
  clock.getTime();

  jest.setSystemTime(START_TIME + HOUR_MS);
  jest.advanceTimersByTime(2_000);

  expect(clock.getTime()).toBe(START_TIME + 2 * HOUR_MS + 2_000);
});
