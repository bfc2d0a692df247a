import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  pressButton,
  renderApp,
  runAction,
  scanAndConnect,
} from '../../../dev/testing';
import { DEFAULT_NAMES } from '../../Models/names';

const FIXED_TEMPERATURES_C = { 1: 60, 2: 83.5, 3: 50, 4: 50, 5: 50, 6: -5 };

async function renderDashboard(monitorOptions = {}) {
  const app = await renderApp({
    monitors: [{ fixedTemperaturesC: FIXED_TEMPERATURES_C, ...monitorOptions }],
  });
  await scanAndConnect();
  return app;
}

describe('channel cards', () => {
  test('a card reads as one sentence', async () => {
    await renderDashboard();
    expect(screen.getByRole('button', { name: 'Ch 2: 83.5 °C, peak 83.5 °C.' })).toBeVisible();
  });

  test('the peak is the monitor’s, even if no frame showed it', async () => {
    const { monitor } = await renderDashboard();
    monitor.setChannelTemperature(1, 77);
    monitor.setChannelTemperature(1, 60);
    await advanceTime(2_000);
    expect(screen.getByText('Peak 77.0 °C')).toBeVisible();
  });

  test.each([
    ['open', 'Open'],
    ['badConnection', 'Bad connection'],
    ['shorted', 'Shorted'],
  ])('the %s fault replaces the temperature', async (fault, expectedLabel) => {
    const { monitor } = await renderDashboard();
    monitor.setChannelFault(1, fault);
    await advanceTime(2_000);
    expect(screen.getByText(expectedLabel)).toBeVisible();
    expect(screen.queryByText('60.0')).toBeNull();
  });

  test('a missing reading is a dash', async () => {
    await renderDashboard({ fixedTemperaturesC: { 1: null } });
    expect(screen.getByRole('button', { name: /^Ch 1: no reading/ })).toHaveTextContent(/Ch 1—/);
  });

  test('a disabled channel is a dash', async () => {
    await renderDashboard();
    expect(screen.getByLabelText('Ch 7: disabled.')).toHaveTextContent(/—/);
  });
});

test('the hottest channel is compared with the alarm', async () => {
  await renderDashboard();
  expect(screen.getByText('Hottest Ch 2')).toBeVisible();
  expect(screen.getByText('11.5 °C below alarm')).toBeVisible();
});

test('the currents and the board temperature are shown', async () => {
  await renderDashboard();
  expect(screen.getByLabelText(/^Fan current: [1-9]\.\d A$/)).toBeVisible();
  expect(screen.getByLabelText('Heater current: 0.0 A')).toBeVisible();
  expect(screen.getByLabelText(/^Board: \d+\.\d °C$/)).toBeVisible();
});

describe('relays', () => {
  test('all seven show their state', async () => {
    await renderDashboard();
    expect(screen.getAllByLabelText(/ relay: (On|Off)$/)).toHaveLength(7);
  });

  test('a custom name does not hide the function', async () => {
    const names = { ...DEFAULT_NAMES, relays: { ...DEFAULT_NAMES.relays, trip: 'Breaker' } };
    await renderDashboard({ config: { names } });
    expect(screen.getByLabelText('Trip Breaker relay: Off')).toHaveTextContent(/Trip.*Breaker/);
  });

  test('a trip heads the alert count', async () => {
    await renderDashboard({ fixedTemperaturesC: { 2: 111 } });
    expect(screen.getByRole('button', { name: '2 alerts: Trip relay is on' })).toBeVisible();
  });
});

describe('before the first frame', () => {
  beforeEach(() => renderDashboard({ flags: { hasStalledFrames: true } }));

  test('nothing shows as 0 or Off', () => {
    expect(screen.queryByText(/^(Off|0\.0)$/)).toBeNull();
  });

  test('the alert summary does not claim that there are none', () => {
    expect(screen.getByText('Waiting for the first reading')).toBeVisible();
  });
});

describe('stale data', () => {
  beforeEach(async () => {
    const { monitor } = await renderDashboard();
    monitor.flags.hasStalledFrames = true;
    await advanceTime(12_000);
  });

  test('marks six channels, three other readings and seven relays', () => {
    expect(screen.getAllByLabelText(/, out of date/)).toHaveLength(16);
  });

  test('dates the alert summary', () => {
    expect(screen.getByText(/^No alerts as of 14:05:0\d$/)).toBeVisible();
  });
});

describe('Reset peaks', () => {
  async function requestResetAfterCooling() {
    const app = await renderDashboard();
    app.monitor.setChannelTemperature(2, 70);
    await pressButton('Reset peaks');
    return app;
  }

  test('is absent below firmware 2.0.0', async () => {
    await renderDashboard({ firmware: '1.9.9' });
    expect(screen.queryByText('Reset peaks')).toBeNull();
  });

  test('Cancel keeps the peaks', async () => {
    await requestResetAfterCooling();
    await pressButton('Cancel');
    await advanceTime(2_000);
    expect(screen.getByText('Peak 83.5 °C')).toBeVisible();
  });

  test('shows the monitor’s new peaks after confirmation', async () => {
    await requestResetAfterCooling();
    await pressButton('Reset');
    expect(screen.getByText('Peak 70.0 °C')).toBeVisible();
  });

  test('a confirmation that was open during a drop sends nothing', async () => {
    const { monitor } = await requestResetAfterCooling();
    await runAction(() => monitor.dropLink());
    await advanceTime(3_000);
    await pressButton('Reset');
    expect(screen.getByText('Peaks not reset')).toBeOnTheScreen();
    expect(monitor.readValues().channels[1].peakC).toBe(83.5);
  });
});
