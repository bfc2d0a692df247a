import { screen } from '@testing-library/react-native';

import { openTab, pressButton, renderApp, scanAndConnect, startDemo } from '../../../dev/testing';

describe('with a monitor', () => {
  let monitor;

  beforeEach(async () => {
    ({ monitor } = await renderApp());
    await scanAndConnect();
    await openTab('Device Info');
  });

  test.each(['Model, SIM8', 'Firmware, 2.1.0', 'Serial number, SIM8-20417', 'Signal, −58 dBm'])(
    'shows "%s"',
    label => {
      expect(screen.getByLabelText(label)).toBeVisible();
    },
  );

  test('Disconnect ends the link and returns to the Device List', async () => {
    await pressButton('Disconnect');
    expect(screen.getByText('Remembered')).toBeVisible();
    expect(monitor.counters.activeLinkCount).toBe(0);
  });

  test('Forget removes the monitor after confirmation', async () => {
    await pressButton('Forget');
    await pressButton('Forget monitor');
    expect(screen.getByRole('heading', { name: 'Coilwatch' })).toBeVisible();
    expect(screen.queryByText('Remembered')).toBeNull();
  });
});

test('Exit Demo returns to the Device List', async () => {
  await renderApp();
  await startDemo();
  await openTab('Device Info');
  await pressButton('Exit Demo');
  expect(screen.getByRole('heading', { name: 'Coilwatch' })).toBeVisible();
});
