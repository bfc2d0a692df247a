import { screen } from '@testing-library/react-native';

import { SAMPLE_MONITORS } from '../../../dev/FakeServices';
import {
  advanceTime,
  connectToMonitor,
  openTab,
  pressButton,
  renderApp,
  runAction,
  scanAndConnect,
  startDemo,
} from '../../../dev/testing';

function queryRows() {
  return screen.queryAllByRole('button', { name: /^SIM8-/ });
}

describe('Acceptance check 1: a scan with no monitor nearby', () => {
  beforeEach(async () => {
    await renderApp({ monitors: [] });
    await pressButton('Scan');
  });

  test('shows no empty state before 10 s', async () => {
    await advanceTime(9_000);
    expect(screen.queryByText('No monitors found.')).toBeNull();
  });

  test('shows the empty state after 10 s', async () => {
    await advanceTime(10_000);
    expect(screen.getByText('No monitors found.')).toBeVisible();
    expect(screen.getByText('Make sure the unit is powered and within range.')).toBeVisible();
  });

  test('shows no Remembered section', async () => {
    await advanceTime(10_000);
    expect(screen.queryByText('Remembered')).toBeNull();
  });
});

describe('Acceptance check 2: Bluetooth is off at launch', () => {
  beforeEach(() => renderApp({ adapterState: 'off' }));

  test('a banner says so', () => {
    expect(screen.getByText('Bluetooth is off')).toBeVisible();
  });

  test('Scan is disabled', () => {
    expect(screen.getByRole('button', { name: 'Scan' })).toBeDisabled();
  });
});

describe('Acceptance check 3: tapping a nearby monitor', () => {
  beforeEach(async () => {
    await renderApp();
    await scanAndConnect();
  });

  test('shows the channel cards within 15 s', () => {
    expect(screen.getAllByRole('button', { name: /^Ch \d: \d+\.\d °C/ })).toHaveLength(6);
  });

  test('lists it under Remembered on return', async () => {
    await pressButton('Back');
    expect(screen.getByText('Remembered')).toBeVisible();
    expect(queryRows()).toHaveLength(1);
    expect(screen.queryByText('Nearby')).toBeNull();
  });
});

describe('scanning', () => {
  test('the screen invites the first scan', async () => {
    await renderApp();
    expect(screen.getByText('Find your monitor')).toBeVisible();
  });

  test('the button counts the remaining seconds', async () => {
    await renderApp();
    await pressButton('Scan');
    await advanceTime(4_000);
    expect(screen.getByRole('button', { name: 'Scanning… 6 s' })).toBeBusy();
  });

  test('rows give name, identifier and signal, strongest first', async () => {
    await renderApp({ monitors: [SAMPLE_MONITORS[1], SAMPLE_MONITORS[0]] });
    await pressButton('Scan');
    await advanceTime(10_000);
    expect(queryRows().map(row => row.props.accessibilityLabel)).toEqual([
      'SIM8-20417, C4:7F:51:0A:20:41, signal −58 dBm',
      'SIM8-20533, E2:19:8C:44:B7:03, signal −71 dBm',
    ]);
  });

  test('a row loses its signal strength a minute after the scan', async () => {
    await renderApp();
    await pressButton('Scan');
    await advanceTime(70_000);
    expect(screen.getByRole('button', { name: 'SIM8-20417, C4:7F:51:0A:20:41' })).toBeVisible();
  });

  test.each([
    ['scanThrottled', 'Too many scans'],
    ['locationOff', 'Location is off'],
  ])('the %s error replaces the empty state', async (errorCode, expectedTitle) => {
    const { fakes } = await renderApp();
    fakes.transport.scanErrorCode = errorCode;
    await pressButton('Scan');
    await advanceTime(10_000);
    expect(screen.getByText(expectedTitle)).toBeVisible();
    expect(screen.queryByText('No monitors found.')).toBeNull();
  });
});

describe('Bluetooth access', () => {
  test.each([
    [{ adapterState: 'off' }, 'bluetooth'],
    [{ permission: 'denied' }, 'app'],
    [{ permission: 'blocked' }, 'app'],
  ])('with %j the banner opens the "%s" settings', async (options, expectedPage) => {
    const { fakes } = await renderApp(options);
    await pressButton('Open settings');
    expect(fakes.bluetoothAccess.openedSettingsPages).toEqual([expectedPage]);
  });

  test('an unsupported phone is offered no settings', async () => {
    await renderApp({ adapterState: 'unsupported' });
    expect(screen.getByText('Bluetooth is not supported')).toBeVisible();
    expect(screen.queryByText('Open settings')).toBeNull();
  });

  test('an unknown adapter state is not shown as off', async () => {
    await renderApp({ adapterState: 'unknown' });
    expect(screen.queryByText('Bluetooth is off')).toBeNull();
  });

  test('switching Bluetooth on enables Scan', async () => {
    const { fakes } = await renderApp({ adapterState: 'off' });
    await runAction(() => fakes.bluetoothAccess.setAdapterState('on'));
    expect(screen.getByRole('button', { name: 'Scan' })).toBeEnabled();
  });

  test('a denied permission can be requested again', async () => {
    await renderApp({ permission: 'denied' });
    await pressButton('Allow Bluetooth');
    expect(screen.getByRole('button', { name: 'Scan' })).toBeEnabled();
  });

  test('Demo works without Bluetooth', async () => {
    await renderApp({ adapterState: 'off', permission: 'blocked' });
    await startDemo();
    expect(screen.getByText('Demo monitor')).toBeVisible();
  });
});

describe('returning from the connected screens', () => {
  test('keeps the link and marks the row', async () => {
    await renderApp();
    await scanAndConnect();
    await pressButton('Back');
    expect(screen.getByRole('button', { name: /^SIM8-20417, Connected/ })).toBeVisible();
  });

  test('the connected row reopens the Dashboard on the same link', async () => {
    const { services } = await renderApp();
    await scanAndConnect();
    const linkId = services.session.getLinkId();
    await pressButton('Back');
    await pressButton(/^SIM8-20417/);
    expect(screen.getByText('Serial SIM8-20417')).toBeVisible();
    expect(services.session.getLinkId()).toBe(linkId);
  });

  test('no row appears connected after Disconnect', async () => {
    await renderApp();
    await scanAndConnect();
    await openTab('Device Info');
    await pressButton('Disconnect');
    expect(screen.getByText('Last connected a few seconds ago')).toBeVisible();
  });

  test('the last connection counts from the end of the link', async () => {
    await renderApp();
    await scanAndConnect();
    await openTab('Device Info');
    await advanceTime(600_000);
    await pressButton('Disconnect');
    expect(screen.getByText('Last connected a few seconds ago')).toBeVisible();
  });

  test('a scan does not report the connected monitor as missing', async () => {
    await renderApp();
    await scanAndConnect();
    await pressButton('Back');
    await pressButton('Scan');
    await advanceTime(10_000);
    expect(screen.getByText('No new monitors')).toBeVisible();
  });

  test('another monitor replaces the session', async () => {
    const { monitors } = await renderApp({ monitors: SAMPLE_MONITORS });
    await scanAndConnect();
    await pressButton('Back');
    await connectToMonitor('SIM8-20533');
    expect(screen.getByText('Serial SIM8-20533')).toBeVisible();
    expect(monitors.map(monitor => monitor.counters.activeLinkCount)).toEqual([0, 1, 0]);
  });

  test('exits Demo', async () => {
    const { fakes } = await renderApp();
    await startDemo();
    await pressButton('Back');
    expect(fakes.demoMonitor.counters.activeLinkCount).toBe(0);
  });

  test('does not remember Demo', async () => {
    await renderApp();
    await startDemo();
    await pressButton('Back');
    expect(screen.queryByText('Remembered')).toBeNull();
  });
});
