import { EMPTY_REPORT_FORM, summarizeChecks, validateReportText } from './ReportForm';

describe('validateReportText', () => {
  it.each([
    ['site', 120],
    ['notes', 4000],
  ] as const)('limits %s to %i characters', (field, maxLength) => {
    expect(validateReportText(field, 'a'.repeat(maxLength))).toBeUndefined();
    expect(validateReportText(field, 'a'.repeat(maxLength + 1))).toBe(
      `Too long: ${maxLength + 1} characters. The limit is ${maxLength}.`,
    );
  });

  it('counts a surrogate pair as one character', () => {
    expect(validateReportText('site', '𠮷'.repeat(120))).toBeUndefined();
  });
});

describe('summarizeChecks', () => {
  it('counts the results that occur', () => {
    const checks = { ...EMPTY_REPORT_FORM.checks, fans: 'fail', modbus: 'fail' } as const;

    expect(summarizeChecks({ ...EMPTY_REPORT_FORM, checks })).toBe('2 Fail · 5 Not tested');
  });
});
