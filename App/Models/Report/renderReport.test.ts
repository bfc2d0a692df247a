import fc from 'fast-check';

import { DEFAULT_CONFIG } from '../../../dev/FakeTransport';
import {
  CONNECTED_AT,
  CREATED_AT,
  createReportData,
  createSaveEntry,
} from '../../../dev/testing/records/reportSamples';
import { getSectionText, getVisibleText } from '../../../dev/testing/records/reportText';
import { DEFAULT_NAMES } from '../names';
import { renderReport } from './renderReport';
import { EMPTY_REPORT_FORM } from './ReportForm';

const { frame, configs, info } = createReportData();

function renderSectionText(title, overrides = {}) {
  return getSectionText(renderReport(createReportData(overrides)), title);
}

function createAlert(overrides) {
  const cause = { kind: 'channel', channelNumber: 3, fault: 'open' };
  return {
    id: 1,
    cause,
    firstSeen: CONNECTED_AT,
    clearedAt: null,
    wasChannelDisabled: false,
    ...overrides,
  };
}

describe('the report', () => {
  const text = getVisibleText(renderReport(createReportData()));

  it('identifies the monitor', () => {
    expect(text).toContain(
      'Monitor Substation 4 Serial number SIM8-20417 Model and firmware SIM8 · 2.1.0',
    );
  });

  it('has a signature line', () => {
    expect(text).toContain('Technician Signature Date');
  });

  it('claims compliance with no standard', () => {
    expect(text).toContain('It does not certify compliance with any standard.');
  });

  it('flags nothing for a current, real monitor', () => {
    expect(text).not.toMatch(/DEMO|stale|unconfirmed|not current/i);
  });
});

describe('readings', () => {
  it('lists readings and peaks with the time of their frame', () => {
    expect(renderSectionText('Readings')).toMatch(
      /12 Mar 2026, 15:29:59 UTC.* Ch 2 62\.0 °C 82\.0 °C/,
    );
  });

  it('follows the temperature unit', () => {
    expect(renderSectionText('Readings', { tempUnit: 'F' })).toContain('Ch 2 143.6 °F 179.6 °F');
  });

  it('shows a fault in place of the temperature', () => {
    const channels = [{ index: 1, tempC: null, peakC: null, fault: 'shorted' }];

    expect(renderSectionText('Readings', { frame: { ...frame, channels } })).toContain(
      'Ch 1 Shorted —',
    );
  });

  it('shows no value for a disabled channel', () => {
    expect(renderSectionText('Readings')).toContain('Ch 7 Disabled —');
  });

  it('says so when no frame has arrived', () => {
    expect(renderSectionText('Readings', { frame: null })).toBe(
      'Readings The monitor sent no readings.',
    );
  });
});

describe('settings', () => {
  const current = { ...DEFAULT_CONFIG, thresholds: { ...DEFAULT_CONFIG.thresholds, tripC: 120 } };

  it('marks only the settings that differ', () => {
    const text = renderSectionText('Settings', { configs: { ...configs, current } });

    expect(text).toContain('● Trip 110 °C 120 °C Trip deadband 5 °C 5 °C');
    expect(text).toContain('1 difference');
  });
});

describe('change log', () => {
  const { thresholds } = DEFAULT_CONFIG;

  it.each([
    [{ result: 'rejected', actualValue: null }, '105 °C Refused'],
    [{ result: 'unconfirmed', actualValue: null }, '105 °C Unconfirmed May have been applied'],
    [{ result: 'mismatch', actualValue: thresholds }, '105 °C Read back: 110 °C Not accepted'],
    [
      { result: 'notApplied', actualValue: thresholds, resolvedAt: CREATED_AT },
      '105 °C Not applied Checked at 15:30:00',
    ],
  ])('shows a save with $result', (outcome, expectedText) => {
    expect(renderSectionText('Change log', { changeLog: [createSaveEntry(outcome)] })).toContain(
      `14:06:00 Thresholds Trip 110 °C ${expectedText}`,
    );
  });

  it('lists a read-back difference in a setting that the user did not change', () => {
    const actualValue = { ...thresholds, tripC: 105, alarmC: 90 };
    const changeLog = [createSaveEntry({ result: 'mismatch', actualValue })];

    expect(renderSectionText('Change log', { changeLog })).toContain(
      'Alarm 95 °C 95 °C Read back: 90 °C',
    );
  });

  it('lists a peak reset that had no known peaks', () => {
    const oldPeaksC = Array(8).fill(null);
    const changeLog = [
      { kind: 'peakReset', result: 'unconfirmed', oldPeaksC, newPeaksC: null, ts: CONNECTED_AT },
    ];

    expect(renderSectionText('Change log', { changeLog })).toContain(
      '14:05:00 Peak reset — — — Unconfirmed',
    );
  });

  it('dates an entry from an earlier day', () => {
    const changeLog = [createSaveEntry({ ts: new Date(2026, 2, 11, 23, 59).getTime() })];

    expect(renderSectionText('Change log', { changeLog })).toContain('11 Mar, 23:59:00');
  });
});

describe('alerts', () => {
  const history = [createAlert({ clearedAt: CONNECTED_AT + 20_000 })];

  it('lists a cleared alert with its duration', () => {
    expect(
      renderSectionText('Alerts', { alertLog: { active: [], history, raisedCount: 1 } }),
    ).toMatch(/cleared\. First seen .* 14:05:00 Ch 3 Open Cleared 14:05:20 after 20 s$/);
  });

  it('counts the alerts that the history no longer holds', () => {
    expect(
      renderSectionText('Alerts', { alertLog: { active: [], history, raisedCount: 15 } }),
    ).toContain('Not listed: 14 older alerts.');
  });

  it('flags active alerts before the monitor’s identity', () => {
    const alertLog = { active: [createAlert({})], history: [], raisedCount: 1 };

    expect(getVisibleText(renderReport(createReportData({ alertLog })))).toContain(
      '1 active alert. Ch 3 sensor is open. Site',
    );
  });

  it('does not present an alert from stale data as current', () => {
    const alertLog = { active: [createAlert({})], history: [], raisedCount: 1 };

    expect(renderSectionText('Alerts', { alertLog, isFrameStale: true })).toContain(
      'Active at the last reading',
    );
  });
});

describe('text from users and monitors', () => {
  function listTags(text) {
    const names = {
      channels: Array(8).fill(text),
      relays: { ...DEFAULT_NAMES.relays, spare1: text },
    };
    const report = createReportData({
      form: {
        ...EMPTY_REPORT_FORM,
        texts: { site: text, transformer: text, technician: text, notes: text },
      },
      displayName: text,
      info: { ...info, model: text, serial: text, firmware: text },
      configs: { ...configs, current: { ...DEFAULT_CONFIG, names } },
      changeLog: [
        createSaveEntry({ section: 'names', oldValue: DEFAULT_NAMES, requestedValue: names }),
      ],
      alertLog: { active: [createAlert({})], history: [], raisedCount: 1 },
    });
    return renderReport(report).match(/<[^>]*>/g);
  }

  it('never adds or changes a tag', () => {
    const markup = fc.constantFrom(
      '<script>',
      '</style>',
      '</pre>',
      '</title>',
      '<!--',
      '"',
      "'",
      '&',
      '>',
    );
    const expectedTags = listTags('x');

    fc.assert(
      fc.property(fc.array(fc.oneof(markup, fc.string({ unit: 'grapheme' }))), parts => {
        expect(listTags(`x${parts.join('')}`)).toEqual(expectedTags);
      }),
    );
  });
});
