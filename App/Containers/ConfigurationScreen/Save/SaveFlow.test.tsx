import { screen } from '@testing-library/react-native';

import { DEFAULT_CONFIG } from '../../../../dev/FakeTransport';
import { advanceTime, enterText, openTab, pressButton, runAction } from '../../../../dev/testing';
import {
  openSection,
  queryUnsavedHeader,
} from '../../../../dev/testing/config/configurationActions';
import { FRAME_INTERVAL_MS } from '../../../Models/LiveFrame';

let monitor;

beforeEach(async () => {
  ({ monitor } = await openSection('Thresholds'));
  await enterText('Alarm', '90');
});

it('clears the dot after a verified save', async () => {
  await pressButton('Save Thresholds');
  expect(queryUnsavedHeader('Thresholds')).toBeNull();
});

it('locks the form during the write', async () => {
  monitor.failOperation({ operation: 'writeBlock', errorCode: 'timeout' });
  await pressButton('Save Thresholds');

  expect(screen.getByLabelText('Alarm')).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Saving Thresholds' })).toBeBusy();
});

describe('a read-back mismatch', () => {
  beforeEach(async () => {
    monitor.flags.hasReadBackMismatch = true;
    await pressButton('Save Thresholds');
  });

  it('shows the requested and actual values', () => {
    expect(screen.getByText('Device did not accept the change')).toBeOnTheScreen();
    expect(screen.getByLabelText('Alarm: requested 90 °C, on the monitor 95 °C')).toBeOnTheScreen();
  });

  it('keeps the user’s value', () => {
    expect(screen.getByLabelText('Alarm')).toHaveDisplayValue('90');
  });

  it('is dismissed by Revert', async () => {
    await pressButton('Revert Thresholds');
    expect(screen.queryByText('Device did not accept the change')).toBeNull();
  });
});

it('explains a write that needs pairing', async () => {
  monitor.flags.pairingError = 'authenticationRequired';
  await pressButton('Save Thresholds');
  expect(screen.getByText(/accept the pairing request/)).toBeOnTheScreen();
});

it('shows what another client changed, under the user’s edit', async () => {
  monitor.setSection('thresholds', { ...DEFAULT_CONFIG.thresholds, tripC: 120 });
  await pressButton('Save Thresholds');
  await advanceTime(FRAME_INTERVAL_MS);

  expect(screen.getByLabelText('Trip: from 110 °C to 120 °C')).toBeOnTheScreen();
  expect(screen.getByLabelText('Trip')).toHaveDisplayValue('120');
  expect(screen.getByLabelText('Alarm')).toHaveDisplayValue('90');
});

describe('a save that would trip the transformer', () => {
  beforeEach(async () => {
    await enterText('Alarm', '76');
    await enterText('Trip', '82');
    await pressButton('Save Thresholds');
  });

  it('warns and lists the changes', () => {
    expect(screen.getByText('This may trip the transformer')).toBeOnTheScreen();
    expect(screen.getByLabelText('Trip: from 110 °C to 82 °C')).toBeOnTheScreen();
  });

  it('sends nothing on Cancel', async () => {
    await pressButton('Cancel');
    await advanceTime(FRAME_INTERVAL_MS);
    expect(monitor.counters.writeCount).toBe(0);
  });

  it('trips on Save anyway', async () => {
    await pressButton('Save anyway');
    expect(monitor.readValues().relays.trip).toBe(true);
  });

  it('is withdrawn with a toast when the link drops', async () => {
    await runAction(() => monitor.dropLink());
    expect(screen.queryByText('Save anyway')).toBeNull();
    expect(screen.getByText('Thresholds not saved')).toBeOnTheScreen();
  });
});

describe('a restart of the monitor between write and read-back', () => {
  const waitForReconnect = () => advanceTime(2 * FRAME_INTERVAL_MS);

  beforeEach(async () => {
    monitor.failOperation({
      operation: 'readConfig',
      section: 'thresholds',
      skipCount: 1,
      errorCode: 'disconnected',
    });
    await pressButton('Save Thresholds');
    monitor.flags.isHeldByAnotherPhone = true;
  });

  it('shows the lost link', () => {
    expect(screen.getByText('Reconnecting 1 of 5')).toBeOnTheScreen();
  });

  it('says that the change may have been applied, and claims no success', () => {
    expect(screen.getByText('The change may have been applied')).toBeOnTheScreen();
    expect(screen.queryByText('Saved and verified')).toBeNull();
  });

  it('keeps the draft', () => {
    expect(queryUnsavedHeader('Thresholds')).toBeOnTheScreen();
  });

  it('verifies the change after reconnecting, without a second write', async () => {
    monitor.flags.isHeldByAnotherPhone = false;
    await waitForReconnect();

    expect(screen.getByText('Saved and verified')).toBeOnTheScreen();
    expect(monitor.counters.writeCount).toBe(1);
  });

  it('reports the result on another tab', async () => {
    await openTab('Dashboard');
    await pressButton('Discard');
    monitor.flags.isHeldByAnotherPhone = false;
    await advanceTime(FRAME_INTERVAL_MS);
    expect(screen.getByText('Thresholds saved')).toBeOnTheScreen();
  });
});
