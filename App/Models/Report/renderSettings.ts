import { formatCount } from '../../Helpers/formatCount';
import { diffConfig } from '../Config/diffConfig';
import { SECTION_TITLES, type ConfigSection } from '../DeviceConfig';
import { compareWithAsFound, type AsFoundComparison } from '../Records/compareWithAsFound';
import { buildHtml, type Markup } from './buildHtml';
import type { ReportData } from './ReportData';
import {
  formatEventTime,
  renderColumns,
  renderTableRow,
  renderSection,
  renderStatus,
  renderTable,
} from './reportElements';

const DIFFERENCE_MARK = '●';

interface SettingsTable {
  sections: ConfigSection[];
  valueWidthPercent: number;
}

// The left table has the longest labels, and the right one the longest values: the names.
const LEFT_TABLE: SettingsTable = {
  sections: ['thresholds', 'thermocouples', 'outputs'],
  valueWidthPercent: 30,
};
const RIGHT_TABLE: SettingsTable = {
  sections: ['fansHeater', 'modbus', 'names'],
  valueWidthPercent: 33,
};

function renderSettingRow({
  label,
  oldText,
  newText,
  isChanged,
  unconfirmedText,
}: AsFoundComparison): Markup {
  const asLeft = [
    isChanged ? buildHtml`<b>${newText}</b>` : newText,
    unconfirmedText !== null &&
      buildHtml`<br />${renderStatus('warning', `Unconfirmed: may be ${unconfirmedText}`)}`,
  ];
  return isChanged
    ? renderTableRow([`${DIFFERENCE_MARK} ${label}`, oldText, asLeft], 'changed')
    : renderTableRow([label, oldText, asLeft]);
}

function renderSettingsTable(
  { sections, valueWidthPercent }: SettingsTable,
  { configs, tempUnit }: ReportData,
): Markup {
  const columns = [
    { title: 'Setting', widthPercent: 100 - 2 * valueWidthPercent },
    { title: 'As found', widthPercent: valueWidthPercent },
    { title: 'As left', widthPercent: valueWidthPercent },
  ];
  const rows = sections.map(section => [
    buildHtml`<tr class="group">
      <td colspan="${columns.length}">${SECTION_TITLES[section]}</td>
    </tr>`,
    compareWithAsFound(section, configs, tempUnit).map(renderSettingRow),
  ]);
  return renderTable(columns, rows);
}

export function renderSettings(report: ReportData): Markup {
  const { configs, tempUnit, isConfigStale, connectedAt, createdAt } = report;
  const differenceCount = diffConfig(configs.asFound, configs.current, tempUnit).length;
  const subtitle = [
    `As found: read at ${formatEventTime(connectedAt, createdAt)}. As left: `,
    isConfigStale
      ? renderStatus('warning', 'as last read, not current. ')
      : `read at ${formatEventTime(createdAt, createdAt)}. `,
    differenceCount === 0
      ? 'No differences between the values read.'
      : `${formatCount(differenceCount, 'difference')}, marked ${DIFFERENCE_MARK}.`,
  ];
  return renderSection(
    { title: 'Settings', subtitle },
    renderColumns(
      renderSettingsTable(LEFT_TABLE, report),
      renderSettingsTable(RIGHT_TABLE, report),
    ),
  );
}
