import { screen } from '@testing-library/react-native';

import { DEFAULT_CONFIG } from '../../../dev/FakeTransport';
import {
  advanceTime,
  connectToMonitor,
  enterText,
  openTab,
  pressButton,
  runAction,
} from '../../../dev/testing';
import {
  openSection,
  queryUnsavedHeader,
  toggleSection,
} from '../../../dev/testing/config/configurationActions';
import { createConfig } from '../../../dev/testing/config/createConfig';
import { FRAME_INTERVAL_MS } from '../../Models/LiveFrame';
import { tempUnitChanged } from '../../Stores/AppSettings/slice';

const getButton = name => screen.getByRole('button', { name });

let app;

describe('Acceptance check 4: alarm 90 and trip 85', () => {
  beforeEach(async () => {
    await openSection('Thresholds');
    await enterText('Alarm', '90');
    await enterText('Trip', '85');
  });

  it('disables Save', () => {
    expect(getButton('Save Thresholds')).toBeDisabled();
  });

  it('says "Trip must be above alarm"', () => {
    expect(screen.getByText('Trip must be above alarm')).toBeOnTheScreen();
  });
});

describe('Acceptance check 5: renaming channel 2 "Top oil"', () => {
  beforeEach(async () => {
    app = await openSection('Names');
    await enterText('Channel 2 name', 'Top oil');
    await pressButton('Save Names');
  });

  it('shows the name on the Dashboard card', async () => {
    await openTab('Dashboard');
    expect(getButton(/Top oil/)).toBeOnTheScreen();
  });

  it('keeps the name after reconnecting', async () => {
    await runAction(() => app.services.session.disconnect());
    await connectToMonitor(app.monitor.name);
    expect(getButton(/Top oil/)).toBeOnTheScreen();
  });
});

describe('Acceptance check 10: Modbus address', () => {
  beforeEach(async () => {
    app = await openSection('Modbus');
  });

  it('rejects 0', async () => {
    await enterText('Modbus address', '0');
    expect(screen.getByText('Modbus address must be from 1 to 247')).toBeOnTheScreen();
    expect(getButton('Save Modbus')).toBeDisabled();
  });

  it('saves 247', async () => {
    await enterText('Modbus address', '247');
    await pressButton('Save Modbus');
    expect(app.monitor.config.modbus).toEqual({ ...DEFAULT_CONFIG.modbus, address: 247 });
  });

  it('reads 247 back unchanged', async () => {
    await enterText('Modbus address', '247');
    await pressButton('Save Modbus');
    expect(screen.getByText('Saved and verified')).toBeOnTheScreen();
    expect(screen.getByText('Address 247 · 19200 8E1')).toBeOnTheScreen();
  });
});

describe('a section with an edit', () => {
  beforeEach(async () => {
    app = await openSection('Thresholds');
    await enterText('Alarm', '90');
  });

  it('is the only one with the unsaved dot', () => {
    expect(screen.getAllByLabelText(/unsaved changes/)).toEqual([queryUnsavedHeader('Thresholds')]);
  });

  it('restates the rule with the previous value', () => {
    expect(screen.getByText('On at 90, off at 85 °C · was 95')).toBeOnTheScreen();
  });

  it('loses the dot when the saved value is typed again', async () => {
    await enterText('Alarm', '95');
    expect(queryUnsavedHeader('Thresholds')).toBeNull();
  });

  it('returns to the monitor’s values on Revert', async () => {
    await pressButton('Revert Thresholds');
    expect(screen.getByLabelText('Alarm')).toHaveDisplayValue('95');
  });

  it('keeps the edit when it is collapsed and expanded', async () => {
    await toggleSection('Thresholds');
    await toggleSection('Thresholds');
    expect(screen.getByLabelText('Alarm')).toHaveDisplayValue('90');
  });

  it('says when collapsed that a setting is invalid', async () => {
    await enterText('Alarm', '90.55');
    await toggleSection('Thresholds');
    expect(screen.getByText('A setting needs correcting')).toBeOnTheScreen();
  });

  it('keeps its meaning when the unit is switched', async () => {
    await runAction(() => app.store.dispatch(tempUnitChanged('F')));
    expect(screen.getByLabelText('Alarm')).toHaveDisplayValue('194');
    await pressButton('Save Thresholds');
    expect(app.monitor.config.thresholds).toEqual({ ...DEFAULT_CONFIG.thresholds, alarmC: 90 });
  });

  describe('during a drop', () => {
    beforeEach(() => runAction(() => app.monitor.powerOff()));

    it('disables its fields and buttons', () => {
      expect(screen.getByLabelText('Alarm')).toBeDisabled();
      expect(getButton('Change sign of Alarm')).toBeDisabled();
      expect(getButton('Save Thresholds')).toBeDisabled();
    });

    it('says why', () => {
      expect(screen.getByText('Locked while reconnecting')).toBeOnTheScreen();
    });

    it('shows no reading as current', () => {
      expect(screen.queryByText('83.5 °C')).toBeNull();
    });

    it('can save the edit after the reconnect', async () => {
      await runAction(() => app.monitor.powerOn());
      await advanceTime(FRAME_INTERVAL_MS);
      await pressButton('Save Thresholds');
      expect(app.monitor.config.thresholds.alarmC).toBe(90);
    });
  });
});

it('shows a value on the monitor that breaks a rule unchanged, with its error', async () => {
  await openSection('Thresholds', { config: createConfig({ 'thresholds.fanDb': 25 }) });
  expect(screen.getByLabelText('Fan deadband')).toHaveDisplayValue('25');
  expect(screen.getByText('Fan deadband must be from 0.5 to 20 °C')).toBeOnTheScreen();
});

it('saves a heater threshold of −5 from a keyboard without a minus key', async () => {
  app = await openSection('Thresholds');
  await pressButton('Change sign of Heater on');
  await pressButton('Save Thresholds');

  expect(app.monitor.config.thresholds.heaterOnC).toBe(-5);
  expect(screen.getByLabelText('Heater on')).toHaveDisplayValue('−5');
});

describe('in °F', () => {
  beforeEach(async () => {
    app = await openSection('Thresholds', { config: createConfig({ 'thresholds.tripC': 110.3 }) });
    await runAction(() => app.store.dispatch(tempUnitChanged('F')));
  });

  it('marks nothing unsaved', () => {
    expect(screen.queryByLabelText(/unsaved changes/)).toBeNull();
  });

  it('shows a deadband without the 32° offset', () => {
    expect(screen.getByLabelText('Trip deadband')).toHaveDisplayValue('9');
  });

  describe('after saving 60 °F and reopening', () => {
    beforeEach(async () => {
      await enterText('Heater on', '60');
      await pressButton('Save Thresholds');
      await toggleSection('Thresholds');
      await toggleSection('Thresholds');
    });

    it('shows 60 without the unsaved dot', () => {
      expect(screen.getByLabelText('Heater on')).toHaveDisplayValue('60');
      expect(queryUnsavedHeader('Thresholds')).toBeNull();
    });

    it('has sent °C and left the other fields unchanged', () => {
      expect(app.monitor.config.thresholds).toEqual({
        ...DEFAULT_CONFIG.thresholds,
        tripC: 110.3,
        heaterOnC: 15.6,
      });
    });
  });
});

test('text that restated a value does not undo a later change by another client', async () => {
  const { monitor } = await openSection('Thresholds');
  await enterText('Alarm', '95.0');
  await openTab('Dashboard');
  monitor.setSection('thresholds', { ...DEFAULT_CONFIG.thresholds, alarmC: 100 });
  await runAction(() => monitor.dropLink());
  await advanceTime(5_000);

  await openTab('Configuration');

  expect(screen.getByLabelText('Alarm')).toHaveDisplayValue('100');
});

test('a remount with unsaved changes returns to Configuration', async () => {
  const { remount } = await openSection('Thresholds');
  await enterText('Alarm', '90');

  await remount();

  expect(queryUnsavedHeader('Thresholds')).toBeOnTheScreen();
});
