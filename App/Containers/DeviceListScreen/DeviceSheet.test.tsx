import { screen } from '@testing-library/react-native';

import {
  connectToMonitor,
  enterText,
  performGesture,
  pressButton,
  renderApp,
  scanAndConnect,
} from '../../../dev/testing';

async function renderWithRememberedMonitor() {
  const app = await renderApp();
  await scanAndConnect();
  return app.restart();
}

async function enterName(currentName, text) {
  await pressButton(`Options for ${currentName}`);
  await pressButton('Rename');
  await enterText('Name', text);
}

async function renameMonitor(currentName, text) {
  await enterName(currentName, text);
  await pressButton('Save');
}

describe('Acceptance check 11: long-press and Forget', () => {
  let app;

  beforeEach(async () => {
    app = await renderWithRememberedMonitor();
    await performGesture(`long-press-${app.monitor.id}`);
    await pressButton('Forget');
  });

  test('removes the monitor from the list', () => {
    expect(screen.queryByText('SIM8-20417')).toBeNull();
  });

  test('removes it from storage', () => {
    return expect(app.fakes.storage.getItem('coilwatch.knownDevices')).resolves.not.toContain(
      app.monitor.id,
    );
  });

  test('it is still absent after a restart', async () => {
    await app.restart();
    expect(screen.queryByText('Remembered')).toBeNull();
  });
});

test('forgetting the connected monitor ends its link', async () => {
  const { monitor } = await renderApp();
  await scanAndConnect();
  await pressButton('Back');
  await pressButton('Options for SIM8-20417');
  await pressButton(/^Forget/);
  expect(monitor.counters.activeLinkCount).toBe(0);
});

describe('Rename', () => {
  let app;

  beforeEach(async () => {
    app = await renderWithRememberedMonitor();
  });

  test('a name in any script survives a restart', async () => {
    await renameMonitor('SIM8-20417', '変電所 Č4');
    await app.restart();
    expect(screen.getByText('変電所 Č4')).toBeVisible();
  });

  test('pasted whitespace is normalized', async () => {
    await renameMonitor('SIM8-20417', '  Pump\n house ');
    expect(screen.getByText('Pump house', { normalizer: text => text })).toBeVisible();
  });

  test('reconnecting keeps the name', async () => {
    await renameMonitor('SIM8-20417', 'Pump house');
    await connectToMonitor('Pump house');
    expect(screen.getByRole('heading', { name: 'Pump house' })).toBeVisible();
  });

  test('a blank name restores the advertised name', async () => {
    await renameMonitor('SIM8-20417', 'Pump house');
    await renameMonitor('Pump house', ' ');
    expect(screen.getByText('SIM8-20417')).toBeVisible();
  });

  test('40 characters are accepted', async () => {
    await enterName('SIM8-20417', '🔌'.repeat(40));
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });

  test('41 characters block Save with the reason', async () => {
    await enterName('SIM8-20417', 'x'.repeat(41));
    expect(screen.getByText('Use at most 40 characters. This name has 41.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});
