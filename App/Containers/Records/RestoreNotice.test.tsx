import { screen } from '@testing-library/react-native';

import { enterText, pressButton } from '../../../dev/testing';
import {
  getCheckbox,
  openThresholds,
  renderConnectedApp,
  saveSection,
  saveTrip,
  toggleCheckbox,
} from '../../../dev/testing/records/recordActions';

let monitor;

beforeEach(async () => {
  ({ monitor } = await renderConnectedApp());
  await openThresholds();
});

it('does not count an unsaved edit as a difference', async () => {
  await enterText('Trip', '105');

  expect(screen.getByText('Saved settings are as found')).toBeOnTheScreen();
});

it('does not claim that the settings are as found while a save is unconfirmed', async () => {
  monitor.failOperation({ operation: 'writeBlock', errorCode: 'disconnected' });
  await enterText('Trip', '105');
  await pressButton('Save Thresholds');

  expect(screen.getByText('Settings may have changed')).toBeOnTheScreen();
});

describe('after the trip point is lowered', () => {
  beforeEach(() => saveTrip('105'));

  it('shows what differs', () => {
    expect(screen.getByText('Trip was 110 °C')).toBeOnTheScreen();
  });

  it('loads the value as found into the form and writes nothing', async () => {
    await pressButton(/^Restore/);
    await pressButton('Load into forms');

    expect(screen.getByLabelText('Trip')).toHaveDisplayValue('110');
    expect(monitor.config.thresholds.tripC).toBe(105);
  });

  it('shows no difference once the loaded value is saved', async () => {
    await pressButton(/^Restore/);
    await pressButton('Load into forms');
    await saveSection('Thresholds');

    expect(screen.getByText('Saved settings are as found')).toBeOnTheScreen();
  });

  it('leaves out a section with unsaved edits, and says why', async () => {
    await enterText('Alarm', '90');
    await pressButton(/^Restore/);

    expect(getCheckbox('Thresholds')).not.toBeChecked();
    expect(screen.getByText('Replaces your unsaved edits in this section.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Load into forms' })).toBeDisabled();
  });

  it('replaces unsaved edits when the user chooses their section', async () => {
    await enterText('Alarm', '90');
    await pressButton(/^Restore/);
    await toggleCheckbox('Thresholds');
    await pressButton('Load into forms');

    expect(screen.getByLabelText('Alarm')).toHaveDisplayValue('95');
  });

  it('forgets the choice to replace edits when the sheet is cancelled', async () => {
    await enterText('Alarm', '90');
    await pressButton(/^Restore/);
    await toggleCheckbox('Thresholds');
    await pressButton('Cancel');
    await pressButton(/^Restore/);

    expect(getCheckbox('Thresholds')).not.toBeChecked();
  });
});

it('restores a section other than Thresholds only if the user chooses it', async () => {
  await saveTrip('105');
  await pressButton(/^Modbus,/);
  await enterText('Modbus address', '17');
  await saveSection('Modbus');

  await pressButton(/^Restore/);

  expect(getCheckbox('Thresholds')).toBeChecked();
  expect(getCheckbox('Modbus')).not.toBeChecked();
});
