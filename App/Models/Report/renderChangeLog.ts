import unionBy from 'lodash/unionBy';

import { formatCount } from '../../Helpers/formatCount';
import { NO_VALUE } from '../../Helpers/formatDecimal';
import { diffSection } from '../Config/diffConfig';
import { SECTION_TITLES } from '../DeviceConfig';
import { CHANNEL_NUMBERS } from '../LiveFrame';
import type { ChangeLogEntry, PeakResetEntry, SaveEntry } from '../Records/ChangeLogEntry';
import type { TemperatureUnit } from '../temperature';
import { buildHtml, type Content, type Markup } from './buildHtml';
import type { ReportData } from './ReportData';
import {
  formatEventTime,
  formatOptionalTemperature,
  renderCells,
  renderTableRow,
  renderSecondary,
  renderSection,
  renderStatus,
  renderTable,
  type ReportTone,
} from './reportElements';

const COLUMNS = [
  { title: 'Time', widthPercent: 10 },
  { title: 'Action', widthPercent: 15 },
  { title: 'Setting', widthPercent: 20 },
  { title: 'Old', widthPercent: 17 },
  { title: 'New', widthPercent: 18 },
  { title: 'Result', widthPercent: 20 },
];

const RESULTS: Record<ChangeLogEntry['result'], { tone: ReportTone; label: string }> = {
  verified: { tone: 'success', label: 'Verified' },
  confirmed: { tone: 'success', label: 'Confirmed' },
  mismatch: { tone: 'critical', label: 'Not accepted' },
  rejected: { tone: 'critical', label: 'Refused' },
  notApplied: { tone: 'critical', label: 'Not applied' },
  unconfirmed: { tone: 'warning', label: 'Unconfirmed' },
};

type ValueCells = [label: string, oldValue: string, newValue: Content];

function listSavedValues(save: SaveEntry, unit: TemperatureUnit): ValueCells[] {
  const { section, oldValue, requestedValue } = save;
  const requestedChanges = diffSection(section, oldValue, requestedValue, unit);
  const mismatches =
    save.result === 'mismatch' ? diffSection(section, requestedValue, save.actualValue, unit) : [];
  // The read-back can also differ in a setting that the user did not change.
  const unchangedSettings = mismatches.map(setting => ({ ...setting, newText: setting.oldText }));

  return unionBy(requestedChanges, unchangedSettings, 'path').map(
    ({ path, label, oldText, newText }) => {
      const mismatch = mismatches.find(setting => setting.path === path);
      const readBack = mismatch
        ? buildHtml`<br />${renderStatus('critical', `Read back: ${mismatch.newText}`)}`
        : null;
      return [label, oldText, [newText, readBack]];
    },
  );
}

function listResetPeaks(
  { oldPeaksC, newPeaksC }: PeakResetEntry,
  unit: TemperatureUnit,
): ValueCells[] {
  return CHANNEL_NUMBERS.flatMap((channelNumber): ValueCells[] => {
    const oldPeakC = oldPeaksC[channelNumber - 1];
    const newPeakC = newPeaksC?.[channelNumber - 1] ?? null;
    return oldPeakC === null && newPeakC === null
      ? []
      : [
          [
            `Channel ${channelNumber} peak`,
            formatOptionalTemperature(oldPeakC, unit),
            formatOptionalTemperature(newPeakC, unit),
          ],
        ];
  });
}

function describeResult(entry: ChangeLogEntry, createdAt: number): string | null {
  if (entry.kind === 'save' && entry.resolvedAt !== null) {
    return `Checked at ${formatEventTime(entry.resolvedAt, createdAt)}, after the link dropped`;
  }
  return entry.result === 'unconfirmed' ? 'May have been applied' : null;
}

function renderEntry(entry: ChangeLogEntry, { tempUnit, createdAt }: ReportData): Markup {
  const isSave = entry.kind === 'save';
  const values = isSave ? listSavedValues(entry, tempUnit) : listResetPeaks(entry, tempUnit);
  const [firstRow = [NO_VALUE, NO_VALUE, NO_VALUE], ...otherRows] = values;
  const rowCount = otherRows.length + 1;
  const { tone, label } = RESULTS[entry.result];
  const resultDetail = describeResult(entry, createdAt);
  return buildHtml`<tbody class="entry unbroken">
    <tr>
      <td rowspan="${rowCount}">${formatEventTime(entry.ts, createdAt)}</td>
      <td rowspan="${rowCount}">${isSave ? SECTION_TITLES[entry.section] : 'Peak reset'}</td>
      ${renderCells(firstRow)}
      <td rowspan="${rowCount}">
        ${renderStatus(tone, label)}${resultDetail !== null && buildHtml`<br />${renderSecondary(resultDetail)}`}
      </td>
    </tr>
    ${otherRows.map(cells => renderTableRow(cells))}
  </tbody>`;
}

export function renderChangeLog(report: ReportData): Markup {
  const { changeLog } = report;
  if (changeLog.length === 0) {
    return renderSection(
      {
        title: 'Change log',
        subtitle: 'No saves or peak resets from this phone since it connected.',
      },
      null,
    );
  }
  const subtitle = `${formatCount(changeLog.length, 'action')} from this phone, oldest first. Verified means that the monitor read back the new values.`;
  return renderSection(
    { title: 'Change log', subtitle, canSpanPages: true },
    renderTable(
      COLUMNS,
      changeLog.map(entry => renderEntry(entry, report)),
    ),
  );
}
