import { EMPTY_ALERT_LOG } from '../../../App/Models/AlertLog';
import { CHANNEL_NUMBERS } from '../../../App/Models/LiveFrame';
import type { SaveEntry } from '../../../App/Models/Records/ChangeLogEntry';
import type { ReportData } from '../../../App/Models/Report/ReportData';
import { EMPTY_REPORT_FORM } from '../../../App/Models/Report/ReportForm';
import { DEFAULT_CONFIG } from '../../FakeTransport/defaultConfig';

/** Local time, so that formatted times are the same in every time zone. */
export const CONNECTED_AT = new Date(2026, 2, 12, 14, 5).getTime();
export const CREATED_AT = new Date(2026, 2, 12, 15, 30).getTime();

/** Returns the data of a healthy, unchanged monitor, with `overrides` applied. */
export function createReportData(overrides: Partial<ReportData> = {}): ReportData {
  return {
    createdAt: CREATED_AT,
    connectedAt: CONNECTED_AT,
    form: EMPTY_REPORT_FORM,
    displayName: 'Substation 4',
    info: { model: 'SIM8', serial: 'SIM8-20417', firmware: '2.1.0', supportsResetPeaks: true },
    isDemo: false,
    tempUnit: 'C',
    frame: {
      ts: CREATED_AT - 1_000,
      channels: CHANNEL_NUMBERS.map(index => ({
        index,
        tempC: 60 + index,
        peakC: 80 + index,
        fault: 'none',
      })),
      fanCurrentA: 4.8,
      heaterCurrentA: 0,
      boardTempC: 38.2,
      relays: {
        alarm: false,
        trip: false,
        fan1: true,
        fan2: true,
        heater: false,
        spare1: false,
        spare2: false,
      },
      fanFaults: [],
      alerts: [],
    },
    isFrameStale: false,
    configs: { asFound: DEFAULT_CONFIG, current: DEFAULT_CONFIG, unconfirmedSave: null },
    isConfigStale: false,
    changeLog: [],
    alertLog: EMPTY_ALERT_LOG,
    ...overrides,
  };
}

/** Returns a verified save that changes Trip from 110 to 105 °C, with `overrides` applied. */
export function createSaveEntry(overrides: Partial<SaveEntry> = {}): SaveEntry {
  const requestedValue = { ...DEFAULT_CONFIG.thresholds, tripC: 105 };
  return {
    kind: 'save',
    id: 1,
    section: 'thresholds',
    oldValue: DEFAULT_CONFIG.thresholds,
    requestedValue,
    actualValue: requestedValue,
    result: 'verified',
    ts: CONNECTED_AT + 60_000,
    resolvedAt: null,
    ...overrides,
  } as SaveEntry;
}
