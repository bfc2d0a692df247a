import { SimulatedMonitor } from '../../../dev/FakeTransport';
import {
  advanceTime,
  advanceWallClock,
  SessionFixture,
} from '../../../dev/testing/session/SessionFixture';
import { BACKGROUND_TIMEOUT_MS } from '../../Models/Connection';
import { STALE_TIMEOUT_MS } from '../../Models/LiveFrame';
import { encodeLiveFrame } from '../../Protocol/liveFrameCodec';
import { selectIsStale, selectLatestFrame } from '../../Stores/Live/selectors';

const BACKGROUND_DISCONNECT = { status: 'disconnected', reason: 'backgroundTimeout' };

let monitor;
let app;
let subscribe;

const enterBackground = () => app.appLifecycle.setState('background');
const enterForeground = () => app.appLifecycle.setState('foreground');

/** Delivers a notification without running a timer. */
function sendNotification() {
  const [onFrame] = subscribe.mock.lastCall;
  onFrame(encodeLiveFrame(monitor.readValues()));
}

beforeEach(async () => {
  jest.useFakeTimers();
  monitor = new SimulatedMonitor();
  app = await SessionFixture.launch([monitor]);
  subscribe = jest.spyOn(app.transport, 'subscribe');
  await app.connectTo(monitor);
});

afterEach(() => jest.clearAllTimers());

describe('while timers run in the background', () => {
  test('the link ends after 5 minutes', async () => {
    enterBackground();

    await advanceTime(BACKGROUND_TIMEOUT_MS - 1);
    expect(app.getState().status).toBe('connected');

    await advanceTime(1);
    expect([app.getState(), monitor.counters.activeLinkCount]).toEqual([BACKGROUND_DISCONNECT, 0]);
  });

  test('a repeated background event does not extend the deadline', async () => {
    enterBackground();
    await advanceTime(BACKGROUND_TIMEOUT_MS - 1_000);

    enterBackground();
    await advanceTime(1_000);

    expect(app.getState()).toEqual(BACKGROUND_DISCONNECT);
  });

  test('a return to the foreground restarts the deadline', async () => {
    enterBackground();
    await advanceTime(BACKGROUND_TIMEOUT_MS - 1_000);
    enterForeground();

    enterBackground();
    await advanceTime(2_000);

    expect(app.getState().status).toBe('connected');
  });

  test('setting the clock back does not extend the deadline', async () => {
    enterBackground();
    advanceWallClock(-3_600_000);

    await advanceTime(BACKGROUND_TIMEOUT_MS);

    expect(app.getState()).toEqual(BACKGROUND_DISCONNECT);
  });

  test('a drop starts no attempt', async () => {
    enterBackground();
    monitor.powerOff();

    await advanceTime(BACKGROUND_TIMEOUT_MS - 1);

    expect(app.getState()).toEqual({ status: 'reconnecting', attempt: 1 });
    expect(app.transport.counters.connectAttemptCount).toBe(1);
  });

  test('a scheduled attempt waits', async () => {
    monitor.dropLink();
    enterBackground();

    await advanceTime(60_000);

    expect(app.transport.counters.connectAttemptCount).toBe(1);
  });

  test('a pending attempt that fails is not counted', async () => {
    monitor.powerOff();
    await advanceTime(2_000);
    enterBackground();

    await advanceTime(60_000);

    expect(app.getState()).toEqual({ status: 'reconnecting', attempt: 1 });
  });

  test('a pending connection continues, as it must during the pairing dialog', async () => {
    app.session.disconnect();
    app.requestConnection(monitor);
    enterBackground();

    await advanceTime(1_000);

    expect(app.getState().status).toBe('connected');
  });

  test('a connection that is requested after the background event also ends', async () => {
    app.session.disconnect();
    enterBackground();
    app.requestConnection(monitor);

    await advanceTime(BACKGROUND_TIMEOUT_MS);

    expect(app.getState()).toEqual(BACKGROUND_DISCONNECT);
  });

  test('a session that is already disconnected keeps its reason', async () => {
    app.bluetoothAccess.setAdapterState('off');
    await advanceTime(60_000);
    enterBackground();

    await advanceTime(BACKGROUND_TIMEOUT_MS);

    expect(app.getState()).toEqual({ status: 'disconnected', reason: 'bluetoothOff' });
  });
});

describe('while timers are paused, as on Android', () => {
  beforeEach(() => enterBackground());

  test('a notification before the deadline is delivered', () => {
    advanceWallClock(BACKGROUND_TIMEOUT_MS - 1);

    sendNotification();

    expect(app.select(selectLatestFrame).ts).toBe(Date.now());
  });

  test('a notification after the deadline ends the link and is discarded', () => {
    const frame = app.select(selectLatestFrame);
    advanceWallClock(BACKGROUND_TIMEOUT_MS);

    sendNotification();

    expect([app.getState(), monitor.counters.activeLinkCount]).toEqual([BACKGROUND_DISCONNECT, 0]);
    expect(app.select(selectLatestFrame)).toBe(frame);
  });

  test('a drop after the deadline starts no reconnect', () => {
    advanceWallClock(BACKGROUND_TIMEOUT_MS);

    monitor.dropLink();

    expect(app.getState()).toEqual(BACKGROUND_DISCONNECT);
  });

  test('an overdue timer ends the link before the foreground event arrives', async () => {
    monitor.flags.hasStalledFrames = true;
    advanceWallClock(BACKGROUND_TIMEOUT_MS);

    await advanceTime(STALE_TIMEOUT_MS);

    expect(app.getState()).toEqual(BACKGROUND_DISCONNECT);
  });

  test('a connection that completes after the deadline starts no session', async () => {
    app.session.disconnect();
    app.requestConnection(monitor);
    advanceWallClock(BACKGROUND_TIMEOUT_MS);

    await advanceTime(1_000);

    expect(app.getState()).toEqual({ status: 'failed', reason: 'backgroundTimeout' });
  });

  test('a return after the deadline ends a link that had no event', () => {
    advanceWallClock(BACKGROUND_TIMEOUT_MS);

    enterForeground();

    expect([app.getState(), monitor.counters.activeLinkCount]).toEqual([BACKGROUND_DISCONNECT, 0]);
  });

  test('a return before the deadline resumes the attempts at once', async () => {
    monitor.dropLink();
    advanceWallClock(BACKGROUND_TIMEOUT_MS - 1);

    enterForeground();
    await advanceTime(500);

    expect(app.getState().status).toBe('connected');
  });

  test('a return after the deadline does not resume the attempts', async () => {
    monitor.dropLink();
    advanceWallClock(BACKGROUND_TIMEOUT_MS);

    enterForeground();
    await advanceTime(60_000);

    expect(app.getState()).toEqual(BACKGROUND_DISCONNECT);
  });

  test('Reconnect restores the link after the background disconnect', async () => {
    advanceWallClock(BACKGROUND_TIMEOUT_MS);
    enterForeground();

    app.session.reconnect();
    await advanceTime(500);

    expect([app.getState().status, app.select(selectIsStale)]).toEqual(['connected', false]);
  });

  test.each([
    [9_999, false],
    [10_000, true],
  ])('on a return %i ms after the last frame, stale is %s at once', (dataAgeMs, isStale) => {
    sendNotification();
    advanceWallClock(dataAgeMs);

    enterForeground();

    expect(app.select(selectIsStale)).toBe(isStale);
  });
});

test('an attempt whose timeout fires only after the return is not counted', async () => {
  monitor.powerOff();
  await advanceTime(2_000);
  enterBackground();
  advanceWallClock(60_000);
  enterForeground();

  await advanceTime(14_000);

  expect(app.getState()).toEqual({ status: 'reconnecting', attempt: 1 });
});

test('a repeated foreground event does not shorten the reconnect delay', async () => {
  monitor.dropLink();

  enterForeground();
  await advanceTime(999);

  expect(app.transport.counters.connectAttemptCount).toBe(1);
});
