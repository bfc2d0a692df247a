import isEqual from 'lodash/isEqual';

import { EMPTY_REPORT_FORM, type ReportForm } from '../../Models/Report/ReportForm';
import type { RootState } from '../rootReducer';

export const selectReportForm = (state: RootState): ReportForm => state.report.form;

/** True if the form has entries that are in no shared report. */
export const selectHasUnsharedReport = ({ report }: RootState): boolean =>
  !isEqual(report.form, report.sharedForm) && !isEqual(report.form, EMPTY_REPORT_FORM);
