import { formatCount } from '../../Helpers/formatCount';
import { formatElapsedTime } from '../../Helpers/timeText';
import { describeAlert, getAlertSeverity, type AlertEvent } from '../AlertEvent';
import type { Content, Markup } from './buildHtml';
import type { ReportData } from './ReportData';
import {
  formatEventTime,
  renderTableRow,
  renderSecondary,
  renderSection,
  renderStatus,
  renderTable,
} from './reportElements';

const COLUMNS = [
  { title: 'First seen', widthPercent: 16 },
  { title: 'Source', widthPercent: 28 },
  { title: 'Alert', widthPercent: 24 },
  { title: 'Status', widthPercent: 32 },
];

function renderAlertStatus(alert: AlertEvent, { createdAt, isFrameStale }: ReportData): Content {
  if (alert.clearedAt === null) {
    return renderStatus(
      getAlertSeverity(alert.cause),
      isFrameStale ? 'Active at the last reading' : 'Active',
    );
  }
  if (alert.wasClearedInOutage) {
    return [
      `Cleared by ${formatEventTime(alert.clearedAt, createdAt)} `,
      renderSecondary('while no data arrived'),
    ];
  }
  const ending = alert.wasChannelDisabled ? 'Channel disabled' : 'Cleared';
  return [
    `${ending} ${formatEventTime(alert.clearedAt, createdAt)} `,
    renderSecondary(`after ${formatElapsedTime(alert.clearedAt - alert.firstSeen)}`),
  ];
}

function renderAlertRow(alert: AlertEvent, report: ReportData): Markup {
  const { source, type } = describeAlert(alert.cause, report.configs.current.names);
  return renderTableRow([
    formatEventTime(alert.firstSeen, report.createdAt),
    source,
    type,
    renderAlertStatus(alert, report),
  ]);
}

export function renderAlerts(report: ReportData): Markup {
  const { active, history, raisedCount } = report.alertLog;
  if (raisedCount === 0) {
    const subtitle = report.frame ? 'None seen while connected.' : 'Not known.';
    return renderSection({ title: 'Alerts', subtitle }, null);
  }
  const alerts = [...active, ...history];
  const omittedCount = raisedCount - alerts.length;
  const subtitle = [
    `${formatCount(raisedCount, 'alert')} seen while connected. Active alerts are first, then the latest cleared. `,
    omittedCount > 0 &&
      renderStatus('warning', `Not listed: ${formatCount(omittedCount, 'older alert')}.`),
  ];
  return renderSection(
    { title: 'Alerts', subtitle, canSpanPages: true },
    renderTable(
      COLUMNS,
      alerts.map(alert => renderAlertRow(alert, report)),
    ),
  );
}
