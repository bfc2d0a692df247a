import { SimulatedMonitor } from '../../../dev/FakeTransport';
import {
  advanceTime,
  advanceWallClock,
  SessionFixture,
} from '../../../dev/testing/session/SessionFixture';
import { STALE_TIMEOUT_MS } from '../../Models/LiveFrame';
import { encodeLiveFrame } from '../../Protocol/liveFrameCodec';
import { selectIsStale, selectLatestFrame } from '../../Stores/Live/selectors';

let monitor;
let app;

const getPollCount = () => monitor.counters.countsByOperation.poll;

async function countFrames(durationMs) {
  app.frames.length = 0;
  await advanceTime(durationMs);
  return app.frames.length;
}

/** Stops the frames, and advances to `dataAgeMs` after the last one. */
function stallFrames(dataAgeMs) {
  monitor.flags.hasStalledFrames = true;
  return advanceTime(app.select(selectLatestFrame).ts + dataAgeMs - app.session.getTime());
}

beforeEach(async () => {
  jest.useFakeTimers();
  monitor = new SimulatedMonitor();
  app = await SessionFixture.launch([monitor]);
});

afterEach(() => jest.clearAllTimers());

describe('with notifications', () => {
  test('the first reading does not wait for a notification', async () => {
    monitor.flags.hasSilentNotifications = true;

    await app.connectTo(monitor);

    expect(app.frames).toHaveLength(1);
  });

  test('frames arrive without further polls', async () => {
    await app.connectTo(monitor);

    expect([await countFrames(60_000), getPollCount()]).toEqual([30, 1]);
  });

  test('a frame with an invalid value is dropped, and notifications continue', async () => {
    const subscribe = jest.spyOn(app.transport, 'subscribe');
    await app.connectTo(monitor);
    const frame = app.select(selectLatestFrame);
    const [onFrame] = subscribe.mock.lastCall;

    onFrame(encodeLiveFrame(monitor.readValues()).fill(0xee, 1));

    expect(app.select(selectLatestFrame)).toBe(frame);
    expect(monitor.counters.activeSubscriptionCount).toBe(1);
  });
});

describe.each([
  ['not offered', 'isPollOnly'],
  ['failing', 'hasFailingSubscription'],
  ['truncated', 'hasTruncatedNotifications'],
  ['silent', 'hasSilentNotifications'],
])('when notifications are %s', (_description, flag) => {
  let subscriptionCountsAtPoll;

  beforeEach(async () => {
    subscriptionCountsAtPoll = new Set();
    const poll = app.transport.poll.bind(app.transport);
    jest.spyOn(app.transport, 'poll').mockImplementation(() => {
      subscriptionCountsAtPoll.add(monitor.counters.activeSubscriptionCount);
      return poll();
    });
    monitor.flags[flag] = true;
    await app.connectTo(monitor);
    await advanceTime(STALE_TIMEOUT_MS);
  });

  test('frames are polled every 2 s', async () => {
    expect([await countFrames(20_000), app.select(selectIsStale)]).toEqual([10, false]);
  });

  test('no poll overlaps a subscription', () => {
    expect([...subscriptionCountsAtPoll]).toEqual([0]);
  });
});

describe('polling', () => {
  test('starts at once after a truncated notification', async () => {
    monitor.flags.hasTruncatedNotifications = true;

    await app.connectTo(monitor);

    expect([getPollCount(), app.frames.length]).toEqual([2, 2]);
  });

  test('ends with the link: the next link subscribes again', async () => {
    monitor.flags.hasFailingSubscription = true;
    await app.connectTo(monitor);
    monitor.flags.hasFailingSubscription = false;

    monitor.dropLink();
    await advanceTime(2_000);

    expect(monitor.counters.activeSubscriptionCount).toBe(1);
  });
});

describe('with a poll-only monitor', () => {
  beforeEach(async () => {
    monitor.flags.isPollOnly = true;
    await app.connectTo(monitor);
  });

  test('a poll is skipped while one is pending', async () => {
    const poll = jest.spyOn(app.transport, 'poll');
    monitor.failOperation({ operation: 'poll', errorCode: 'timeout' });

    await advanceTime(9_000);

    expect(poll).toHaveBeenCalledTimes(1);
  });

  test('a poll that times out starts the reconnect sequence', async () => {
    monitor.failOperation({ operation: 'poll', errorCode: 'timeout' });

    await advanceTime(15_000);

    expect(monitor.counters).toMatchObject({ linkCount: 2, activeLinkCount: 1 });
  });

  test('a failed poll loses one frame only', async () => {
    monitor.failOperation({ operation: 'poll', errorCode: 'unknown' });

    expect([await countFrames(10_000), monitor.counters.linkCount]).toEqual([4, 1]);
  });

  test('a poll that needs pairing ends the link with that reason', async () => {
    monitor.failOperation({ operation: 'poll', errorCode: 'authenticationRequired' });

    await advanceTime(2_000);

    expect(app.getState()).toEqual({ status: 'disconnected', reason: 'authenticationRequired' });
  });

  test('invalid frames never reach the store, so the data becomes stale', async () => {
    jest.spyOn(app.transport, 'poll').mockResolvedValue(new Uint8Array(61));

    expect([await countFrames(STALE_TIMEOUT_MS), app.select(selectIsStale)]).toEqual([0, true]);
  });
});

describe('staleness', () => {
  test.each([
    [STALE_TIMEOUT_MS - 1, false],
    [STALE_TIMEOUT_MS, true],
  ])('%i ms after the last frame is %s', async (dataAgeMs, isStale) => {
    await app.connectTo(monitor);

    await stallFrames(dataAgeMs);

    expect([app.getState().status, app.select(selectIsStale)]).toEqual(['connected', isStale]);
  });

  test('ends with the next frame', async () => {
    await app.connectTo(monitor);
    await stallFrames(STALE_TIMEOUT_MS);

    monitor.flags.hasStalledFrames = false;
    await advanceTime(2_000);

    expect(app.select(selectIsStale)).toBe(false);
  });

  test('is reported when the first frame never arrives', async () => {
    monitor.flags.hasStalledFrames = true;
    await app.connectTo(monitor);

    await advanceTime(STALE_TIMEOUT_MS);

    expect([app.select(selectLatestFrame), app.select(selectIsStale)]).toEqual([null, true]);
  });
});

describe('setting the clock back', () => {
  beforeEach(async () => {
    monitor.flags.isPollOnly = true;
    await app.connectTo(monitor);
    advanceWallClock(-3_600_000);
  });

  test('does not reorder frames', async () => {
    await advanceTime(2_000);

    const [firstFrame, secondFrame] = app.frames;
    expect(secondFrame.ts - firstFrame.ts).toBe(2_000);
  });

  test('does not hide staleness', async () => {
    await stallFrames(STALE_TIMEOUT_MS);

    expect(app.select(selectIsStale)).toBe(true);
  });

  test('takes effect in the next session', async () => {
    app.session.disconnect();

    await app.connectTo(monitor);

    expect(app.session.getTime()).toBe(Date.now());
  });
});
