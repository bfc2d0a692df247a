import { formatCount } from '../../Helpers/formatCount';
import { describeAlert, getAlertSeverity } from '../AlertEvent';
import { SECTION_TITLES } from '../DeviceConfig';
import type { Toast } from '../Toast';
import type { ReportData } from './ReportData';
import { formatEventTime } from './reportElements';

/** A fact that the reader must know before relying on the report. */
export interface ReportFlag {
  tone: Toast['tone'];
  title: string;
  message: string;
}

export function listReportFlags(report: ReportData): ReportFlag[] {
  const { createdAt, frame, configs, alertLog } = report;
  const flags: ReportFlag[] = [];
  if (report.isDemo) {
    flags.push({
      tone: 'info',
      title: 'DEMO',
      message: 'Every value is simulated. This is not the record of a real monitor.',
    });
  }
  if (!frame) {
    flags.push({
      tone: 'warning',
      title: 'No readings',
      message: 'The monitor sent no live data, so its readings, relays and alerts are not known.',
    });
  }
  if (frame && report.isFrameStale) {
    flags.push({
      tone: 'warning',
      title: 'Stale readings',
      message: `The last data arrived at ${formatEventTime(frame.ts, createdAt)}. Readings, relays and alerts may have changed since.`,
    });
  }
  if (report.isConfigStale) {
    flags.push({
      tone: 'warning',
      title: 'Settings not current',
      message:
        'The monitor could not be read for this report. “As left” shows the values last read.',
    });
  }
  if (configs.unconfirmedSave) {
    const { section, ts } = configs.unconfirmedSave;
    flags.push({
      tone: 'warning',
      title: 'Unconfirmed save',
      message: `The save of ${SECTION_TITLES[section]} at ${formatEventTime(ts, createdAt)} was not read back. It may have been applied.`,
    });
  }
  if (alertLog.active.length > 0) {
    const summaries = alertLog.active.map(
      ({ cause }) => describeAlert(cause, configs.current.names).summary,
    );
    flags.push({
      tone: getAlertSeverity(alertLog.active[0].cause),
      title: formatCount(summaries.length, 'active alert'),
      message: `${summaries.join('; ')}.`,
    });
  }
  return flags;
}
