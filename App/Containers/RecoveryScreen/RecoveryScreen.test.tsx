import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton, renderApp, scanAndConnect } from '../../../dev/testing';
import * as gaugeScale from '../DashboardScreen/gaugeScale';

describe('a rendering error during a session', () => {
  let monitor;
  let failingFunction;

  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation();
    ({ monitor } = await renderApp());
    await scanAndConnect();
    failingFunction = jest.spyOn(gaugeScale, 'getGaugePercent').mockImplementation(() => {
      throw new Error('Injected rendering error');
    });
    monitor.setChannelTemperature(1, 91);
    await advanceTime(2_000);
  });

  afterEach(() => failingFunction.mockRestore());

  test('shows the recovery screen', () => {
    expect(screen.getByText('This screen stopped working')).toBeVisible();
  });

  test('leaves the link up', () => {
    expect(monitor.counters.activeLinkCount).toBe(1);
  });

  test('Reload returns to the Dashboard', async () => {
    failingFunction.mockRestore();
    await pressButton('Reload');
    expect(screen.getByRole('button', { name: /^Ch 1: 91.0 °C/ })).toBeVisible();
  });

  test('Disconnect escapes an error that persists', async () => {
    await pressButton('Disconnect');
    expect(screen.getByText('Remembered')).toBeVisible();
  });
});
