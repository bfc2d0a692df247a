import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  pressButton,
  pressHardwareBack,
  renderApp,
  runAction,
  scanAndConnect,
} from '../../../dev/testing';

describe('a monitor that does not answer', () => {
  let monitor;

  beforeEach(async () => {
    ({ monitor } = await renderApp());
    await pressButton('Scan');
    await advanceTime(1_000);
    monitor.powerOff();
    await pressButton(/^SIM8-20417/);
  });

  test('shows the current step', () => {
    expect(screen.getByLabelText('Connecting, in progress')).toBeVisible();
    expect(screen.getByLabelText('Reading config, waiting')).toBeVisible();
  });

  test('has not failed at 14 s', async () => {
    await advanceTime(13_400);
    expect(screen.queryByText('Retry')).toBeNull();
  });

  test('fails at 15 s and mentions other phones', async () => {
    await advanceTime(14_500);
    expect(screen.getByText(/no other phone is connected/)).toBeVisible();
  });

  test('Retry connects once it is powered', async () => {
    await advanceTime(15_000);
    monitor.powerOn();
    await pressButton('Retry');
    await advanceTime(1_000);
    expect(screen.getByText('Connected')).toBeVisible();
  });

  test('Cancel returns to the Device List', async () => {
    await pressButton('Cancel');
    expect(screen.getByRole('heading', { name: 'Coilwatch' })).toBeVisible();
  });

  test.each([
    ['Cancel', () => pressButton('Cancel')],
    ['Android’s back button', pressHardwareBack],
  ])('%s prevents a late connection', async (_name, leaveScreen) => {
    await leaveScreen();
    monitor.powerOn();
    await advanceTime(5_000);
    expect(monitor.counters.activeLinkCount).toBe(0);
  });
});

test('an unknown protocol version is explained', async () => {
  await renderApp({ monitors: [{ protocolVersion: 99 }] });
  await scanAndConnect();
  expect(screen.getByText('This firmware is not supported')).toBeVisible();
});

test('a lost bond offers the Bluetooth settings', async () => {
  const { fakes } = await renderApp({ monitors: [{ flags: { pairingError: 'bondLost' } }] });
  await scanAndConnect();
  await pressButton('Open settings');
  expect(fakes.bluetoothAccess.openedSettingsPages).toEqual(['bluetooth']);
});

test('"Bluetooth is off" is withdrawn once it is on', async () => {
  const app = await renderApp();
  await scanAndConnect();
  const { fakes } = await app.restart();
  await runAction(() => fakes.bluetoothAccess.setAdapterState('off'));
  await pressButton(/^SIM8-20417/);
  await runAction(() => fakes.bluetoothAccess.setAdapterState('on'));
  expect(screen.getByText('Bluetooth is available again')).toBeVisible();
});
