import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  LANDSCAPE_SIZE,
  PORTRAIT_SIZE,
  pressButton,
  renderApp,
  runAction,
  scanAndConnect,
  setWindowSize,
} from '../dev/testing';
import { advanceWallClock } from '../dev/testing/session/SessionFixture';
import { BACKGROUND_TIMEOUT_MS } from './Models/Connection';
import { STALE_TIMEOUT_MS } from './Models/LiveFrame';
import { selectLatestFrame } from './Stores/Live/selectors';

/** The time from the start of each attempt's delay to the end of its 15 s timeout. */
const ATTEMPT_DURATIONS_MS = [16_000, 17_000, 19_000, 23_000, 31_000];
const SEQUENCE_DURATION_MS = 106_000;

let app;
let monitor;

const getChannel1Card = () => screen.getByRole('button', { name: /^Ch 1:/ });
const setLifecycleState = state => runAction(() => app.fakes.appLifecycle.setState(state));

beforeEach(async () => {
  app = await renderApp({ monitors: [{ fixedTemperaturesC: { 1: 60 } }] });
  monitor = app.monitor;
  await scanAndConnect();
});

describe('Acceptance check 6: the monitor is powered off', () => {
  beforeEach(() => runAction(() => monitor.powerOff()));

  test('the status counts five attempts', async () => {
    for (const [attemptIndex, durationMs] of ATTEMPT_DURATIONS_MS.entries()) {
      expect(screen.getByText(`Reconnecting ${attemptIndex + 1} of 5`)).toBeVisible();
      await advanceTime(durationMs);
    }
  });

  test('the status is Disconnected after the fifth attempt', async () => {
    await advanceTime(SEQUENCE_DURATION_MS);

    expect(screen.getByText('Disconnected')).toBeVisible();
  });

  test('powering it on and pressing Reconnect shows Connected', async () => {
    await advanceTime(SEQUENCE_DURATION_MS);
    monitor.powerOn();

    await pressButton('Reconnect');

    expect(screen.getByText('Connected')).toBeVisible();
  });
});

describe('Acceptance check 7: the phone is rotated repeatedly', () => {
  async function rotateRepeatedly(afterRotation = () => {}) {
    for (let rotationIndex = 0; rotationIndex < 8; rotationIndex++) {
      await setWindowSize(rotationIndex % 2 === 0 ? LANDSCAPE_SIZE : PORTRAIT_SIZE);
      await advanceTime(1_000);
      afterRotation();
    }
  }

  test('the status stays Connected', async () => {
    await rotateRepeatedly(() => expect(screen.getByText('Connected')).toBeVisible());
  });

  test('the link and its subscription are the original ones', async () => {
    await rotateRepeatedly();

    expect(monitor.counters).toMatchObject({ linkCount: 1, subscriptionCount: 1 });
  });

  test('no frame is lost', async () => {
    const notificationCount = monitor.counters.notificationCount;
    const frames = new Set();
    const firstFrame = selectLatestFrame(app.store.getState());
    app.store.subscribe(() => frames.add(selectLatestFrame(app.store.getState())));

    await rotateRepeatedly();

    frames.delete(firstFrame);
    expect(frames.size).toBeGreaterThanOrEqual(6);
    expect(frames.size).toBe(monitor.counters.notificationCount - notificationCount);
  });
});

describe('a remount of the React tree', () => {
  test('returns to the Dashboard on the same link', async () => {
    await app.remount();

    expect(screen.getByText('Connected')).toBeVisible();
    expect(monitor.counters).toMatchObject({ linkCount: 1, activeLinkCount: 1 });
  });

  test('is followed by new readings', async () => {
    await app.remount();

    monitor.setChannelTemperature(1, 61.5);
    await advanceTime(2_000);

    expect(getChannel1Card()).toHaveTextContent(/61\.5/);
  });

  test('does not restart the reconnect sequence', async () => {
    await runAction(() => monitor.powerOff());
    await advanceTime(ATTEMPT_DURATIONS_MS[0]);

    await app.remount();

    expect(screen.getByText('Reconnecting 2 of 5')).toBeVisible();
  });

  test('does not cancel a pending connection', async () => {
    await runAction(() => app.services.session.disconnect());
    monitor.powerOff();
    await pressButton(new RegExp(`^${monitor.name}`));

    await app.remount();
    await runAction(() => monitor.powerOn());

    expect(getChannel1Card()).toBeVisible();
  });
});

describe('when frames stop on a link that is up', () => {
  beforeEach(async () => {
    monitor.flags.hasStalledFrames = true;
    await advanceTime(STALE_TIMEOUT_MS);
  });

  test('the status says so and gives the data age', () => {
    expect(screen.getByText('Readings are out of date')).toBeVisible();
    expect(screen.getByText(/^Last data 1[01] s ago$/)).toBeVisible();
  });

  test('Reconnect restores current readings on a new link', async () => {
    monitor.flags.hasStalledFrames = false;

    await pressButton('Reconnect');

    expect(screen.getByText(/^Updated 0 s ago$/)).toBeVisible();
    expect(monitor.counters.linkCount).toBe(2);
  });
});

test('a reconnect does not report out-of-date readings before its first frame', async () => {
  monitor.flags.hasStalledFrames = true;

  await runAction(() => monitor.dropLink());
  await advanceTime(1_000);

  expect(screen.getByText('Connected')).toBeVisible();
  expect(screen.queryByText('Readings are out of date')).toBeNull();
});

test('a lost bond ends the reconnect with advice for the Bluetooth settings', async () => {
  monitor.flags.pairingError = 'bondLost';

  await runAction(() => monitor.dropLink());
  await advanceTime(1_000);

  expect(screen.getByText(/^Forget this monitor in Settings/)).toBeVisible();
});

describe('after 5 minutes in the background with paused timers', () => {
  beforeEach(async () => {
    await setLifecycleState('background');
    advanceWallClock(BACKGROUND_TIMEOUT_MS);
    await setLifecycleState('foreground');
  });

  test('the status says why the link ended', () => {
    expect(screen.getByText('Disconnected in the background')).toBeVisible();
  });

  test('the data age includes the time in the background', () => {
    expect(screen.getByText(/^Last data 5 min/)).toBeVisible();
  });

  test('Reconnect shows Connected', async () => {
    await pressButton('Reconnect');

    expect(screen.getByText('Connected')).toBeVisible();
  });
});
