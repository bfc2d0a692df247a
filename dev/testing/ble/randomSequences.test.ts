import fc from 'fast-check';

import { selectConnectionState, selectDeviceInfo } from '../../../App/Stores/Connection/selectors';
import { advanceTime } from '../session/SessionFixture';
import { PLATFORMS, tearDownBluetooth } from '.';
import { launchRuntime } from './launchRuntime';

const MONITORS = [
  { id: 'first', serial: 'SIM8-1' },
  { id: 'second', serial: 'SIM8-2' },
];

function requestConnection({ runtime }, id) {
  runtime.services.session.connect({ id, advertisedName: id });
}

const ACTIONS = {
  connectFirst: app => requestConnection(app, 'first'),
  connectSecond: app => requestConnection(app, 'second'),
  disconnect: app => app.runtime.services.session.disconnect(),
  reconnect: app => app.runtime.services.session.reconnect(),
  scan: app => app.runtime.services.scanner.scan(),
  dropLink: app => app.monitor.dropLink(),
  powerOff: app => app.monitor.powerOff(),
  powerOn: app => app.monitor.powerOn(),
  turnBluetoothOff: app => app.phone.setBluetoothOn(false),
  turnBluetoothOn: app => app.phone.setBluetoothOn(true),
};

// The short delays fall inside a connect, a discovery and a native teardown.
const steps = fc.array(
  fc.tuple(
    fc.constantFrom(...Object.keys(ACTIONS)),
    fc.constantFrom(0, 20, 150, 170, 600, 2_000, 15_000),
  ),
  { maxLength: 12, size: 'max' },
);

function checkSequences(platform, verify) {
  return fc.assert(
    fc
      .asyncProperty(steps, async sequence => {
        jest.useFakeTimers();
        const app = launchRuntime(platform, { monitors: MONITORS });
        await advanceTime(1);
        for (const [actionName, delayMs] of sequence) {
          ACTIONS[actionName](app);
          await advanceTime(delayMs);
        }
        await verify(app);
      })
      .afterEach(tearDownBluetooth),
    { numRuns: 100 },
  );
}

describe.each(PLATFORMS)('after any sequence of events on %s', platform => {
  test('Disconnect leaves no native link, attempt, scan or timer', () =>
    checkSequences(platform, async ({ runtime, phone }) => {
      runtime.services.session.disconnect();
      await advanceTime(60_000);

      expect(phone.connector).toMatchObject({ connectedDeviceId: null, hasPendingAttempt: false });
      expect(phone.radio.isScanning).toBe(false);
      expect(jest.getTimerCount()).toBe(0);
    }));

  test('a new connection reaches the chosen monitor, with one subscription', () =>
    checkSequences(platform, async app => {
      app.runtime.services.session.disconnect();
      ACTIONS.turnBluetoothOn(app);
      // Android may need a scan, so its limit has to expire first.
      await advanceTime(30_000);

      ACTIONS.connectSecond(app);
      await advanceTime(5_000);

      const state = app.runtime.store.getState();
      expect(selectConnectionState(state).status).toBe('connected');
      expect(selectDeviceInfo(state).serial).toBe('SIM8-2');
      expect(app.monitors.map(({ counters }) => counters.activeSubscriptionCount)).toEqual([0, 1]);
    }));
});
