import { fireEvent, screen } from '@testing-library/react-native';

import { DEFAULT_CONFIG } from '../../../dev/FakeTransport';
import {
  connectToMonitor,
  enterText,
  openTab,
  pressButton,
  pressHardwareBack,
  runAction,
} from '../../../dev/testing';
import {
  openSection,
  queryUnsavedHeader,
  toggleSection,
} from '../../../dev/testing/config/configurationActions';
import { draftLoaded } from '../../Stores/Drafts/actions';

const queryPrompt = () => screen.queryByText('Discard unsaved changes?');
const queryDeviceList = () => screen.queryByRole('button', { name: 'Demo' });
const querySelectedTab = name => screen.queryByRole('button', { name, selected: true });

/** iOS cancels the swipe of a screen that has `preventNativeDismiss`, and then reports it. */
function swipeBack() {
  const [nativeScreen] = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true });
  return runAction(() =>
    fireEvent(nativeScreen, 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } }),
  );
}

let app;

beforeEach(async () => {
  app = await openSection('Thresholds');
});

it('leaves the tab at once without unsaved changes', async () => {
  await openTab('Dashboard');
  expect(querySelectedTab('Dashboard')).toBeOnTheScreen();
});

describe('with unsaved changes', () => {
  beforeEach(() => enterText('Alarm', '90'));

  it('does not prompt for another section or the same tab', async () => {
    await toggleSection('Modbus');
    await openTab('Configuration');
    expect(queryPrompt()).toBeNull();
  });

  it('names the sections in the prompt', async () => {
    await toggleSection('Modbus');
    await enterText('Modbus address', '');
    await openTab('Dashboard');
    expect(screen.getByText(/Your changes to Thresholds and Modbus/)).toBeOnTheScreen();
  });

  it('opens the chosen tab on Discard, and drops the edits', async () => {
    await openTab('Graphs');
    await pressButton('Discard');
    expect(querySelectedTab('Graphs')).toBeOnTheScreen();

    await openTab('Configuration');
    expect(screen.getByLabelText('Alarm')).toHaveDisplayValue('95');
  });

  describe.each([
    ['another tab', () => openTab('Dashboard')],
    ['the header’s back button', () => pressButton('Back')],
    ['Android’s back button', pressHardwareBack],
    ['the iOS swipe', swipeBack],
  ])('leaving by %s', (_title, leave) => {
    it('keeps the screen and the edits on Stay', async () => {
      await leave();
      await pressButton('Stay');
      expect(screen.getByLabelText('Alarm')).toHaveDisplayValue('90');
    });

    it('leaves on Discard', async () => {
      await leave();
      await pressButton('Discard');
      expect(querySelectedTab('Configuration')).toBeNull();
    });
  });

  it('has no edits on returning to the monitor after Discard', async () => {
    await pressButton('Back');
    await pressButton('Discard');
    await connectToMonitor(app.monitor.name);
    await openTab('Configuration');
    expect(queryUnsavedHeader('Thresholds')).toBeNull();
  });

  it('does not prompt after the save', async () => {
    await pressButton('Save Thresholds');
    await pressButton('Back');
    expect(queryDeviceList()).toBeOnTheScreen();
  });

  describe('during a save', () => {
    beforeEach(async () => {
      app.monitor.failOperation({ operation: 'writeBlock', errorCode: 'timeout' });
      await pressButton('Save Thresholds');
    });

    it.each([
      ['another tab', () => openTab('Dashboard')],
      ['going back', pressHardwareBack],
    ])('asks the user to wait instead of %s', async (_title, leave) => {
      await leave();
      expect(screen.getByText('Still saving Thresholds')).toBeOnTheScreen();
      expect(querySelectedTab('Configuration')).toBeOnTheScreen();
    });

    it('warns that Discard does not undo an unconfirmed write', async () => {
      await runAction(() => app.monitor.powerOff());
      await openTab('Dashboard');
      expect(screen.getByText('Discarding does not undo a save')).toBeOnTheScreen();
    });
  });
});

describe('with a draft that was loaded from another tab', () => {
  beforeEach(async () => {
    await openTab('Device Info');
    const savedValue = DEFAULT_CONFIG.modbus;
    const value = { ...savedValue, baud: 9600 };
    await runAction(() =>
      app.store.dispatch(draftLoaded({ section: 'modbus', savedValue, value })),
    );
  });

  it('opens Configuration without a prompt', async () => {
    await openTab('Configuration');
    expect(queryUnsavedHeader('Modbus')).toBeOnTheScreen();
  });

  it('prompts on going back', async () => {
    await pressHardwareBack();
    expect(queryPrompt()).toBeOnTheScreen();
  });
});
