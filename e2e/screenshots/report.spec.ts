import type { Page } from '@playwright/test';
import times from 'lodash/times';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { MAX_ALERT_HISTORY_LENGTH } from '../../App/Models/AlertLog';
import { DEFAULT_NAMES } from '../../App/Models/names';
import type { ChangeLogEntry } from '../../App/Models/Records/ChangeLogEntry';
import { renderReport } from '../../App/Models/Report/renderReport';
import { EMPTY_REPORT_FORM } from '../../App/Models/Report/ReportForm';
import { DEFAULT_CONFIG } from '../../dev/FakeTransport/defaultConfig';
import {
  CONNECTED_AT,
  createReportData,
  createSaveEntry,
} from '../../dev/testing/records/reportSamples';
import { test, type AppDriver } from '../harness';

const LONG_NAMES = {
  ...DEFAULT_NAMES,
  channels: DEFAULT_NAMES.channels.map((_name, index) => `Winding hotspot${index + 1}`),
};

/** Writes `<name>.pdf` beside the screenshots. */
async function printReport(appPage: Page, name: string, html: string) {
  const page = await appPage.context().newPage();
  await page.setContent(html);
  await page.pdf({
    path: join(__dirname, `../../build/screenshots/${name}.pdf`),
    preferCSSPageSize: true,
  });
  await page.close();
}

async function openReport(app: AppDriver) {
  await app.openTab('Device Info');
  await app.pressButton('Commissioning report');
}

async function shareReport(app: AppDriver) {
  const download = await app.receiveDownload(() => app.pressButton('Share PDF'));
  return readFile(await download.path(), 'utf8');
}

async function saveTrip(app: AppDriver, text: string) {
  await app.enterText('Trip', text);
  await app.pressButton('Save Thresholds');
  await app.advanceTime(3_000);
}

test.describe('with a monitor', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch({ monitors: [{ name: 'Substation 4 · T2' }] });
    await app.scanAndConnect('Substation 4');
  });

  test('empty and invalid report forms', async ({ app, captureScreen }) => {
    await openReport(app);
    await captureScreen('report-empty');
    await app.enterText('Site', 'Riverside substation '.repeat(7));
    await captureScreen('report-invalid');
  });

  test('a completed report', async ({ app, page, captureScreen }) => {
    await app.evaluateFakes(({ monitors }) => monitors[0].setChannelFault(3, 'open'));
    await app.advanceTime(20_000);
    await app.evaluateFakes(({ monitors }) => monitors[0].setChannelFault(3, 'none'));
    await app.openTab('Configuration');
    await app.pressButton(/^Thresholds/);
    await saveTrip(app, '105');
    await saveTrip(app, '120');
    await openReport(app);
    await app.enterText('Site', 'Riverside substation');
    await app.enterText('Transformer', 'T2, 2,500 kVA cast resin');
    await app.enterText('Technician', 'Dana Whitfield');
    await app.enterText(
      'Notes',
      'Channel 3 plug was loose; reseated.\nThe 4–20 mA loop is open at the panel.',
    );
    for (const name of ['Sensors: Pass', 'Fans: Pass', 'Trip circuit: Pass', '4–20 mA: Fail']) {
      await app.pressElement(page.getByRole('radio', { name }));
    }
    await page.getByText(/^Everything here is optional/).scrollIntoViewIfNeeded();
    await captureScreen('report', { isFullLength: true });
    await printReport(page, 'report', await shareReport(app));
  });

  test('a stale report with an unconfirmed save', async ({ app, page, captureScreen }) => {
    await app.openTab('Configuration');
    await app.pressButton(/^Thresholds/);
    await app.evaluateFakes(({ monitors: [monitor] }) => {
      monitor.failOperation({ operation: 'writeBlock', errorCode: 'disconnected' });
      monitor.addDropListener(() => (monitor.flags.isHeldByAnotherPhone = true));
    });
    await saveTrip(app, '105');
    await app.openTab('Device Info');
    await app.pressButton('Discard');
    await app.advanceTime(5_000);
    await app.pressButton('Commissioning report');
    await captureScreen('report-stale');
    await printReport(page, 'report-stale', await shareReport(app));
  });
});

test('a Demo report', async ({ app, page }) => {
  await app.launch();
  await app.startDemo();
  await app.pressButton(/^DEMO/);
  await app.pressElement(page.getByRole('radio', { name: /^Overheating/ }));
  await openReport(app);
  await app.advanceTime(125_000);
  await printReport(page, 'report-demo', await shareReport(app));
});

test('a report with other scripts and markup', async ({ page }) => {
  const texts = {
    site: 'محطة التحويل رقم ٤ (الرياض)',
    transformer: '<b>主变压器</b> & "T2"',
    technician: 'Żaneta Øvergård-Иванова',
    notes: `<script>alert(1)</script>\n</pre><h1>変圧器の点検</h1>\nבדיקה הושלמה בהצלחה.\n${'W'.repeat(150)}`,
  };
  const current = {
    ...DEFAULT_CONFIG,
    names: {
      ...LONG_NAMES,
      relays: { ...DEFAULT_NAMES.relays, spare1: '<i>Horn</i>', spare2: 'W'.repeat(16) },
    },
  };
  const report = createReportData({
    form: { ...EMPTY_REPORT_FORM, texts },
    displayName: 'Υποσταθμός <img src=x> 4',
    tempUnit: 'F',
    configs: { asFound: DEFAULT_CONFIG, current, unconfirmedSave: null },
  });
  await printReport(page, 'report-scripts', renderReport(report));
});

test('a report with a long change log and alert history', async ({ page }) => {
  const { thresholds } = DEFAULT_CONFIG;
  const entries: ChangeLogEntry[] = [
    createSaveEntry({ requestedValue: { ...thresholds, tripC: 82, alarmC: 76 } }),
    createSaveEntry({ result: 'mismatch', actualValue: thresholds }),
    createSaveEntry({ result: 'notApplied', resolvedAt: CONNECTED_AT + 3_600_000 }),
    createSaveEntry({ result: 'rejected' }),
    createSaveEntry({ section: 'names', oldValue: DEFAULT_NAMES, requestedValue: LONG_NAMES }),
    {
      kind: 'peakReset',
      result: 'confirmed',
      oldPeaksC: [101.5, 111, 98.2, null, null, null, null, null],
      newPeaksC: [78.8, 83.5, 72.1, null, null, null, null, null],
      ts: CONNECTED_AT,
    },
  ];
  const changeLog = times(36, index => ({
    ...entries[index % entries.length],
    ts: CONNECTED_AT + index * 90_000,
  }));
  const history = times(MAX_ALERT_HISTORY_LENGTH, id => ({
    id,
    cause: { kind: 'channel', channelNumber: 5, fault: 'badConnection' } as const,
    firstSeen: CONNECTED_AT + id * 20_000,
    clearedAt: CONNECTED_AT + id * 20_000 + 6_000,
    wasChannelDisabled: false,
  })).reverse();
  const report = createReportData({
    isDemo: true,
    changeLog,
    alertLog: { active: [], history, raisedCount: 214 },
  });
  await printReport(page, 'report-long', renderReport(report));
});
