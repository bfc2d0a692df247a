export const CHECK_RESULTS = ['pass', 'fail', 'notTested'] as const;
export type CheckResult = (typeof CHECK_RESULTS)[number];

export const CHECK_RESULT_LABELS: Record<CheckResult, string> = {
  pass: 'Pass',
  fail: 'Fail',
  notTested: 'Not tested',
};

export const CHECKLIST = [
  { id: 'sensors', label: 'Sensors', criterion: 'Each enabled channel reads as expected' },
  { id: 'fans', label: 'Fans', criterion: 'Each bank starts and stops' },
  { id: 'alarmCircuit', label: 'Alarm circuit', criterion: 'The Alarm relay operates its circuit' },
  { id: 'tripCircuit', label: 'Trip circuit', criterion: 'The Trip relay operates its circuit' },
  { id: 'analogOutput', label: '4–20 mA', criterion: 'The loop current follows its source' },
  { id: 'modbus', label: 'Modbus', criterion: 'The monitor answers at its address' },
  { id: 'powerCycle', label: 'Power cycle', criterion: 'Settings are kept after a power cycle' },
] as const;

export type CheckId = (typeof CHECKLIST)[number]['id'];

export const REPORT_TEXT_FIELDS = {
  site: { label: 'Site', maxLength: 120 },
  transformer: { label: 'Transformer', maxLength: 120 },
  technician: { label: 'Technician', maxLength: 120 },
  notes: { label: 'Notes', maxLength: 4000 },
} as const;

export type ReportTextField = keyof typeof REPORT_TEXT_FIELDS;

/** What the user enters for a commissioning report. Every entry is optional. */
export interface ReportForm {
  texts: Record<ReportTextField, string>;
  checks: Record<CheckId, CheckResult>;
}

export const EMPTY_REPORT_FORM: ReportForm = {
  texts: { site: '', transformer: '', technician: '', notes: '' },
  checks: {
    sensors: 'notTested',
    fans: 'notTested',
    alarmCircuit: 'notTested',
    tripCircuit: 'notTested',
    analogOutput: 'notTested',
    modbus: 'notTested',
    powerCycle: 'notTested',
  },
};

/** Returns the error of `text` in `field`, or undefined if it is valid. */
export function validateReportText(field: ReportTextField, text: string): string | undefined {
  const { maxLength } = REPORT_TEXT_FIELDS[field];
  // Spreading counts code points, so a character outside the Basic Multilingual Plane counts once.
  const { length } = [...text.trim()];
  return length > maxLength
    ? `Too long: ${length} characters. The limit is ${maxLength}.`
    : undefined;
}

export function findInvalidReportField({ texts }: ReportForm): ReportTextField | undefined {
  const fields = Object.keys(texts) as ReportTextField[];
  return fields.find(field => validateReportText(field, texts[field]) !== undefined);
}

/** Counts the results that occur: "5 Pass · 1 Fail · 1 Not tested". */
export function summarizeChecks({ checks }: ReportForm): string {
  return CHECK_RESULTS.flatMap(result => {
    const count = CHECKLIST.filter(({ id }) => checks[id] === result).length;
    return count > 0 ? `${count} ${CHECK_RESULT_LABELS[result]}` : [];
  }).join(' · ');
}
