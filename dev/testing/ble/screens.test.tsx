// The whole app on BleTransport and the real BLE library JavaScript.

import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  advanceTime,
  connectToMonitor,
  enterText,
  openTab,
  pressButton,
  renderRuntime,
  runAction,
  scanAndConnect,
  setUpPhone,
} from '..';
import { DEFAULT_CONFIG } from '../../FakeTransport';
import { blePlxModule, PLATFORMS } from '.';
import { launchRuntime } from './launchRuntime';

const MONITOR = { name: 'Substation 4', fixedTemperaturesC: { 2: 86.5 } };

async function renderOnPlatform(platform, options = {}) {
  setUpPhone();
  const app = launchRuntime(platform, { monitors: [MONITOR], ...options });
  await renderRuntime(app.runtime);
  return app;
}

async function scanForMonitors() {
  await pressButton('Scan');
  await advanceTime(1_000);
}

async function saveAlarmPoint(text) {
  await openTab('Configuration');
  await pressButton(/^Thresholds,/);
  await enterText('Alarm', text);
  await pressButton('Save Thresholds');
}

describe.each(PLATFORMS)('on %s', platform => {
  describe('from the first scan to a saved threshold', () => {
    let monitor;

    beforeEach(async () => {
      ({ monitor } = await renderOnPlatform(platform, { permission: 'notAsked' }));
      await scanAndConnect(MONITOR.name);
      await saveAlarmPoint('80');
      await pressButton('Save anyway');
      await advanceTime(2_000);
    });

    test('the save is verified', () => {
      expect(screen.getAllByText('Saved and verified')).not.toHaveLength(0);
    });

    test('the monitor receives one write with only the edited value changed', () => {
      expect(blePlxModule.writeCharacteristicForDevice).toHaveBeenCalledTimes(1);
      expect(monitor.config.thresholds).toEqual({ ...DEFAULT_CONFIG.thresholds, alarmC: 80 });
    });

    test('the Alarm relay follows', async () => {
      await openTab('Dashboard');

      expect(screen.getByLabelText('Alarm relay: On')).toBeOnTheScreen();
    });
  });

  test('a write that needs pairing says so', async () => {
    const { monitor } = await renderOnPlatform(platform);
    monitor.flags.pairingError = 'authenticationRequired';
    await scanAndConnect(MONITOR.name);

    await saveAlarmPoint('100');

    expect(screen.getByText(/only from a paired phone/)).toBeOnTheScreen();
  });

  test('an adapter state that is unknown at launch is not shown as off', async () => {
    const { phone } = await renderOnPlatform(platform, { adapterState: 'Unknown' });
    expect(screen.queryByText('Bluetooth is off')).toBeNull();

    await runAction(() => phone.setAdapterState('PoweredOn'));

    expect(screen.getByRole('button', { name: 'Scan' })).toBeEnabled();
  });

  test('Bluetooth that is off at the first launch shows the banner', async () => {
    await renderOnPlatform(platform, { adapterState: 'PoweredOff', permission: 'notAsked' });

    expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Scan' })).toBeDisabled();
  });

  test('a remembered monitor is not shown as connected after Disconnect', async () => {
    await renderOnPlatform(platform);
    await scanAndConnect(MONITOR.name);

    await openTab('Device Info');
    await pressButton('Disconnect');

    expect(screen.getByRole('button', { name: /^Substation 4, Last connected/ })).toBeOnTheScreen();
  });

  test('the failure for a monitor that another phone holds mentions other phones', async () => {
    const { monitor } = await renderOnPlatform(platform);
    await scanForMonitors();
    monitor.flags.isHeldByAnotherPhone = true;

    await connectToMonitor(MONITOR.name);
    await advanceTime(15_000);

    expect(screen.getByText(/no other phone is connected/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

test('on Android 11 with Location off, a scan offers the location settings', async () => {
  jest.mocked(Linking.sendIntent).mockResolvedValue();
  const { phone } = await renderOnPlatform('android', { apiLevel: 30 });
  phone.isLocationOn = false;

  await scanForMonitors();
  await pressButton('Open settings');

  expect(screen.getByText('Location is off')).toBeOnTheScreen();
  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
});

test('on Android, a throttled scan says to try again and not that nothing was found', async () => {
  const { appLifecycle } = await renderOnPlatform('android');
  for (let scanCount = 0; scanCount < 5; scanCount++) {
    await pressButton('Scan');
    await runAction(() => appLifecycle.setState('background'));
    await runAction(() => appLifecycle.setState('foreground'));
  }

  await scanForMonitors();

  expect(screen.getByText(/Try again shortly/)).toBeOnTheScreen();
  expect(screen.queryByText('No monitors found.')).toBeNull();
});

test('on iOS, a lost bond gives the advice to forget the monitor in Settings', async () => {
  const { monitor } = await renderOnPlatform('ios');
  monitor.flags.pairingError = 'bondLost';

  await scanAndConnect(MONITOR.name);

  expect(screen.getByText(/Forget this monitor in Settings/)).toBeOnTheScreen();
});
