import { fireEvent, screen } from '@testing-library/react-native';

import { DEFAULT_CONFIG } from '../../../dev/FakeTransport';
import {
  advanceTime,
  connectToMonitor,
  enterText,
  openTab,
  pressButton,
  pressElement,
  renderApp,
  runAction,
  startDemo,
} from '../../../dev/testing';
import {
  openReport,
  openThresholds,
  renderConnectedApp,
  saveSection,
  saveTrip,
  saveTripUnconfirmed,
  shareReport,
} from '../../../dev/testing/records/recordActions';
import { getSectionText, getVisibleText } from '../../../dev/testing/records/reportText';
import { draftLoaded } from '../../Stores/Drafts/actions';

const TIME = String.raw`\d\d:\d\d:\d\d`;

describe('the report form', () => {
  let app;

  beforeEach(async () => {
    app = await renderConnectedApp();
    await openReport();
  });

  it('marks every check Not tested at first', () => {
    expect(screen.getAllByRole('radio', { name: /Not tested$/, checked: true })).toHaveLength(7);
  });

  it('shares a PDF named after the monitor', async () => {
    await pressButton('Share PDF');

    expect(app.fakes.pdfWriter.sharedFiles[0].fileName).toBe('SIM8-20417_report_20260312-1405.pdf');
  });

  it('puts a marked check in the report', async () => {
    await pressElement(screen.getByRole('radio', { name: 'Trip circuit: Fail' }));

    expect(getSectionText(await shareReport(app), 'Checklist')).toContain(
      'The Trip relay operates its circuit Fail',
    );
  });

  it('puts any script and markup in the report as text', async () => {
    await enterText('Site', 'محطة <b>4</b>');
    await enterText('Notes', '変圧器 <script>alert("x")</script> &amp;');

    const text = getVisibleText(await shareReport(app));

    expect(text).toContain('Site محطة <b>4</b>');
    expect(text).toContain('Notes 変圧器 <script>alert("x")</script> &amp;');
  });

  it('keeps oversized text, names the limit and blocks sharing', async () => {
    await enterText('Notes', 'x'.repeat(4001));

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('x'.repeat(4001));
    expect(screen.getByText('Too long: 4001 characters. The limit is 4000.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
  });

  it('keeps the entries after leaving the screen and a drop', async () => {
    await enterText('Technician', 'Dana');
    await pressButton('Back');
    await runAction(() => app.monitor.dropLink());
    await advanceTime(3_000);
    await pressButton('Commissioning report');

    expect(screen.getByLabelText('Technician')).toHaveDisplayValue('Dana');
  });

  it('is empty in the next session', async () => {
    await enterText('Site', 'Riverside');
    await runAction(() => app.services.session.disconnect());
    await connectToMonitor('SIM8-20417');
    await openReport();

    expect(screen.getByLabelText('Site')).toHaveDisplayValue('');
  });

  it('shares once after a double tap', async () => {
    const button = screen.getByRole('button', { name: 'Share PDF' });
    await runAction(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(app.fakes.pdfWriter.sharedFiles).toHaveLength(1);
  });

  it('says so when the PDF cannot be written', async () => {
    app.fakes.pdfWriter.failsWrites = true;
    await pressButton('Share PDF');

    expect(screen.getByText('Could not create the report')).toBeOnTheScreen();
  });

  it('shares nothing if the session ends while the settings are read', async () => {
    await runAction(() => {
      fireEvent.press(screen.getByRole('button', { name: 'Share PDF' }));
      app.services.session.disconnect();
    });

    expect(app.fakes.pdfWriter.sharedFiles).toEqual([]);
  });
});

describe('the shared report', () => {
  it('has both saves after the trip point is lowered and restored', async () => {
    const app = await renderConnectedApp();
    await openThresholds();
    await saveTrip('105');
    await pressButton(/^Restore/);
    await pressButton('Load into forms');
    await saveSection('Thresholds');
    await openReport();

    expect(getSectionText(await shareReport(app), 'Change log')).toMatch(
      new RegExp(
        `${TIME} Thresholds Trip 110 °C 105 °C Verified ${TIME} Thresholds Trip 105 °C 110 °C Verified$`,
      ),
    );
  });

  it('has a peak reset with the old and new peaks', async () => {
    const app = await renderConnectedApp({ monitors: [{ fixedTemperaturesC: { 1: 75 } }] });
    await runAction(() => app.monitor.setChannelTemperature(1, 60));
    await advanceTime(2_000);
    await pressButton('Reset peaks');
    await pressButton('Reset');
    await openReport();

    expect(getSectionText(await shareReport(app), 'Change log')).toContain(
      'Peak reset Channel 1 peak 75.0 °C 60.0 °C Confirmed',
    );
  });

  it('shows the monitor’s value, not a draft', async () => {
    const app = await renderConnectedApp();
    await openReport();
    const savedValue = DEFAULT_CONFIG.thresholds;
    const value = { ...savedValue, tripC: 150 };
    await runAction(() =>
      app.store.dispatch(draftLoaded({ section: 'thresholds', savedValue, value })),
    );

    expect(getSectionText(await shareReport(app), 'Settings')).toContain('Trip 110 °C 110 °C');
  });

  it('shows a setting that another client changed during the session', async () => {
    const app = await renderConnectedApp();
    app.monitor.setSection('thresholds', { ...DEFAULT_CONFIG.thresholds, tripC: 150 });
    await openReport();

    expect(getSectionText(await shareReport(app), 'Settings')).toContain('● Trip 110 °C 150 °C');
  });

  it('flags stale readings and settings while the link is down', async () => {
    const app = await renderConnectedApp();
    await openReport();
    await runAction(() => app.monitor.powerOff());

    expect(getVisibleText(await shareReport(app))).toMatch(
      /Stale readings\..* Settings not current\./,
    );
  });

  it('flags an unconfirmed save and keeps the value last read', async () => {
    const app = await renderConnectedApp();
    await saveTripUnconfirmed(app.monitor, '105');
    await openReport();

    const text = getVisibleText(await shareReport(app));

    expect(text).toContain('Unconfirmed save. The save of Thresholds');
    expect(text).toContain('Trip 110 °C 110 °C Unconfirmed: may be 105 °C');
  });

  it('lists an unconfirmed save once, with the result that the reconnect found', async () => {
    const app = await renderConnectedApp();
    await saveTripUnconfirmed(app.monitor, '105');
    await runAction(() => app.monitor.powerOn());
    await advanceTime(5_000);
    await openReport();

    expect(getSectionText(await shareReport(app), 'Change log')).toMatch(
      new RegExp(
        `Result ${TIME} Thresholds Trip 110 °C 105 °C Verified Checked at ${TIME}, after the link dropped$`,
      ),
    );
  });

  it('has no entry from an earlier session', async () => {
    const app = await renderConnectedApp();
    await openThresholds();
    await saveTrip('105');
    await openTab('Device Info');
    await pressButton('Disconnect');
    await pressButton('Disconnect anyway');
    await connectToMonitor('SIM8-20417');
    await openReport();

    expect(getSectionText(await shareReport(app), 'Change log')).toContain(
      'No saves or peak resets',
    );
  });

  it('is marked DEMO in its title, watermark and file name', async () => {
    const app = await renderApp();
    await startDemo();
    await openReport();

    const html = await shareReport(app);

    expect(getVisibleText(html)).toMatch(/^DEMO commissioning report/);
    expect(html).toContain('<div class="demo-mark">');
    expect(app.fakes.pdfWriter.sharedFiles[0].fileName).toMatch(/^Demo_/);
  });
});

it('flags a report of a monitor that never sent a frame', async () => {
  const app = await renderConnectedApp({ monitors: [{ flags: { hasStalledFrames: true } }] });
  await openReport();

  expect(getVisibleText(await shareReport(app))).toContain('The monitor sent no live data');
});
