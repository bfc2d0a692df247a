import { screen } from '@testing-library/react-native';

import { enterText, openTab, pressButton, runAction } from '../../../dev/testing';
import {
  openReport,
  openThresholds,
  renderConnectedApp,
  saveTrip,
  saveTripUnconfirmed,
} from '../../../dev/testing/records/recordActions';

let monitor;

beforeEach(async () => {
  ({ monitor } = await renderConnectedApp());
});

describe('after a threshold is changed', () => {
  beforeEach(async () => {
    await openThresholds();
    await saveTrip('105');
  });

  it.each(['Disconnect', 'Forget'])('%s lists it first and keeps the link', async action => {
    await openTab('Device Info');
    await pressButton(action);

    expect(screen.getByText('Thresholds are not as found')).toBeOnTheScreen();
    expect(screen.getByLabelText('Trip: from 110 °C to 105 °C')).toBeOnTheScreen();
    expect(monitor.counters.activeLinkCount).toBe(1);
  });

  it('the user can still disconnect', async () => {
    await openTab('Device Info');
    await pressButton('Disconnect');
    await pressButton('Disconnect anyway');

    expect(monitor.counters.activeLinkCount).toBe(0);
  });

  it('Disconnect does not ask once it is back at its value as found', async () => {
    await saveTrip('110');
    await openTab('Device Info');
    await pressButton('Disconnect');

    expect(monitor.counters.activeLinkCount).toBe(0);
  });
});

it('Disconnect lists both possible values after an unconfirmed save', async () => {
  await saveTripUnconfirmed(monitor, '105');
  await pressButton('Disconnect');

  expect(screen.getByText('Thresholds may not be as found')).toBeOnTheScreen();
  expect(screen.getByLabelText('Trip: from 110 °C to 110 °C or 105 °C')).toBeOnTheScreen();
});

describe('after the user has written in the report', () => {
  beforeEach(async () => {
    await openReport();
    await enterText('Notes', 'Reseated channel 3.');
  });

  it('Disconnect says that the entries will be lost', async () => {
    await pressButton('Back');
    await pressButton('Disconnect');

    expect(screen.getByText('The report has not been shared')).toBeOnTheScreen();
  });

  it('Disconnect does not ask once the report is shared', async () => {
    await pressButton('Share PDF');
    await pressButton('Back');
    await pressButton('Disconnect');

    expect(monitor.counters.activeLinkCount).toBe(0);
  });
});

it('Disconnect reports an unconfirmed save of another section first', async () => {
  monitor.failOperation({ operation: 'writeBlock', errorCode: 'disconnected', isApplied: true });
  await openTab('Configuration');
  await pressButton(/^Modbus,/);
  await enterText('Modbus address', '17');
  await pressButton('Save Modbus');
  await runAction(() => monitor.powerOff());
  await openTab('Device Info');
  await pressButton('Discard');

  await pressButton('Disconnect');

  expect(screen.getByText('Modbus may have changed')).toBeOnTheScreen();
});
