import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  pressButton,
  renderApp,
  runAction,
  scanAndConnect,
  startDemo,
} from '../../../dev/testing';

function openAlerts() {
  return pressButton(/^(No alerts|\d+ alerts?:)/);
}

async function renderAlerts(conditions = {}) {
  const app = await renderApp();
  app.monitor.setConditions(conditions);
  await scanAndConnect();
  await openAlerts();
  return app;
}

describe('Acceptance check 8: two minutes into Demo', () => {
  beforeEach(async () => {
    await renderApp();
    await startDemo();
    await advanceTime(120_000);
  });

  test('channel 3 shows "Open"', () => {
    expect(screen.getByRole('button', { name: /^Ch 3 Winding C:/ })).toHaveTextContent(/Open/);
  });

  test('Alerts lists the fault', async () => {
    await openAlerts();
    expect(
      screen.getByRole('button', { name: /^Open, Ch 3 Winding C · first seen/ }),
    ).toBeVisible();
  });

  test('it moves to the history after 20 s', async () => {
    await openAlerts();
    await advanceTime(20_000);
    expect(screen.getByText('No active faults.')).toBeVisible();
    expect(screen.getByText(/^Ch 3 Winding C · .* · lasted 20 s$/)).toBeVisible();
  });
});

test.each([
  [{ fanFaults: [{ bank: 2, type: 'underCurrent' }] }, /^Under-current, Fan bank 2/],
  [{ alertCodes: [2] }, /^Over-current, Heater/],
  [{ alertCodes: [77] }, /^Alert code 77, Monitor/],
  [{ fixedTemperaturesC: { 1: 96 } }, /^Alarm relay is on/],
])('%j is listed with its type and source', async (conditions, expectedName) => {
  await renderAlerts(conditions);
  expect(screen.getByRole('button', { name: expectedName })).toBeVisible();
});

test('an alert expands to help that starts with the lockout instruction', async () => {
  await renderAlerts({ channelFaults: { 1: 'shorted' } });
  await pressButton(/^Shorted/);
  const helpTexts = screen.getAllByText(/Isolate and lock out|touch each other or ground/);
  expect(helpTexts[0]).toHaveTextContent('Isolate and lock out before touching wiring.');
  expect(helpTexts).toHaveLength(2);
});

test('the history collapses', async () => {
  const { monitor } = await renderAlerts({ channelFaults: { 1: 'open' } });
  monitor.setChannelFault(1, 'none');
  await advanceTime(2_000);
  await pressButton('History · 1');
  expect(screen.queryByText(/lasted/)).toBeNull();
});

test('a drop clears no alert', async () => {
  const { monitor } = await renderAlerts({ channelFaults: { 1: 'open' } });
  await runAction(() => monitor.powerOff());
  expect(screen.getByText(/^Active as of .* · 1$/)).toBeVisible();
});

test('stale data does not claim that no fault is active', async () => {
  const { monitor } = await renderAlerts();
  await runAction(() => monitor.powerOff());
  expect(screen.getByText(/^No alerts as of/)).toBeVisible();
  expect(screen.queryByText('No active faults.')).toBeNull();
});

test('the history says when disabling the channel ended an alert', async () => {
  const { monitor, services } = await renderAlerts({ channelFaults: { 1: 'open' } });
  const { thermocouples } = monitor.config;
  const channelsEnabled = thermocouples.channelsEnabled.with(0, false);
  await runAction(() => {
    services.session.writeSection('thermocouples', { ...thermocouples, channelsEnabled });
  });
  await advanceTime(2_000);
  expect(screen.getByText(/^Ch 1 · .* · channel disabled after/)).toBeVisible();
});

test('the history gives no duration for an alert that ended during an outage', async () => {
  const { monitor } = await renderAlerts({ channelFaults: { 1: 'open' } });
  await runAction(() => monitor.powerOff());
  monitor.setChannelFault(1, 'none');
  await advanceTime(12_000);
  monitor.powerOn();
  await advanceTime(10_000);
  expect(screen.getByText(/^Ch 1 · .* · cleared by 14:05:\d\d$/)).toBeVisible();
});
