import { screen } from '@testing-library/react-native';

import { advanceTime, pressHardwareBack, renderApp, scanAndConnect } from '../dev/testing';
import VERSION_1_ITEMS from './Stores/Persistence/fixtures/version1.json';
import { READ_RETRY_DELAY_MS, SLOW_READ_THRESHOLD_MS } from './Stores/Persistence/SliceStorage';

const DEVICES_KEY = 'coilwatch.knownDevices';
const STORED_NAME = 'Подстанция 4 · T2';

const renderWithDevicesText = text => renderApp({ storage: { items: { [DEVICES_KEY]: text } } });

test('monitors stored by version 1 are listed', async () => {
  await renderApp({ storage: { items: VERSION_1_ITEMS } });

  expect(screen.getByText(STORED_NAME)).toBeVisible();
});

describe('a slow read', () => {
  const READ_DELAY_MS = 20_000;

  beforeEach(() => renderApp({ storage: { items: VERSION_1_ITEMS, readDelayMs: READ_DELAY_MS } }));

  test('is explained', async () => {
    await advanceTime(SLOW_READ_THRESHOLD_MS);

    expect(screen.getByText('Remembered monitors are still loading')).toBeVisible();
  });

  test('does not block a connection, and then lists stored and new monitors', async () => {
    await scanAndConnect();
    await pressHardwareBack();

    await advanceTime(READ_DELAY_MS);

    expect(screen.getByText(STORED_NAME)).toBeVisible();
    expect(screen.getByRole('button', { name: /^SIM8-20417.*Connected/ })).toBeVisible();
  });
});

describe('a failed read', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ storage: { items: VERSION_1_ITEMS, failsReads: true } });
  });

  test('is explained', () => {
    expect(screen.getByText('Remembered monitors could not be read')).toBeVisible();
  });

  test('gives way to the stored monitors once storage works', async () => {
    app.fakes.storage.failsReads = false;

    await advanceTime(READ_RETRY_DELAY_MS);

    expect(screen.getByText(STORED_NAME)).toBeVisible();
    expect(screen.queryByText(/could not be read/)).toBeNull();
  });
});

describe('a corrupt value', () => {
  test('is explained', async () => {
    await renderWithDevicesText('{"version":1,"dev');

    expect(screen.getByText(/^The stored data is damaged/)).toBeVisible();
  });

  test('does not prevent remembering a monitor', async () => {
    const app = await renderWithDevicesText('{"version":1,"dev');
    await scanAndConnect();

    await app.restart();

    expect(screen.getByText(app.monitor.name)).toBeVisible();
  });
});

test('a newer version is explained', async () => {
  await renderWithDevicesText('{"version":2}');

  expect(screen.getByText('Remembered monitors need a newer Coilwatch')).toBeVisible();
});

test('a failed write is explained', async () => {
  await renderApp({ storage: { failsWrites: true } });

  await scanAndConnect();
  await pressHardwareBack();

  expect(screen.getByText('Remembered monitors could not be stored')).toBeVisible();
});
