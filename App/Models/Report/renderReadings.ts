import { formatCurrent } from '../../Helpers/formatCurrent';
import { NO_VALUE } from '../../Helpers/formatDecimal';
import { LIGHT_THEME } from '../../Theme/palette';
import {
  CHANNEL_FAULT_LABELS,
  RELAY_IDS,
  type ChannelReading,
  type LiveFrame,
  type RelayId,
} from '../LiveFrame';
import { getRelayLabel } from '../names';
import { buildHtml, type Content, type Markup } from './buildHtml';
import type { ReportData } from './ReportData';
import {
  formatOptionalTemperature,
  formatTimestamp,
  renderColumns,
  renderFacts,
  renderTableRow,
  renderSecondary,
  renderSection,
  renderStatus,
  renderTable,
  type ReportTone,
} from './reportElements';

const ENERGIZED_RELAY_TONES: Partial<Record<RelayId, ReportTone>> = {
  trip: 'critical',
  alarm: 'warning',
};

function renderChannelRow(
  { index, tempC, peakC, fault }: ChannelReading,
  { configs, tempUnit }: ReportData,
): Markup {
  const { names, thermocouples } = configs.current;
  const badgeColor = LIGHT_THEME.seriesColors[index - 1];
  const name = buildHtml`<span class="badge" style="background: ${badgeColor}">${index}</span
    >${names.channels[index - 1]}`;
  if (!thermocouples.channelsEnabled[index - 1]) {
    return renderTableRow([name, 'Disabled', NO_VALUE], 'secondary');
  }
  const reading =
    fault === 'none'
      ? formatOptionalTemperature(tempC, tempUnit)
      : renderStatus('warning', CHANNEL_FAULT_LABELS[fault]);
  return renderTableRow([name, reading, formatOptionalTemperature(peakC, tempUnit)]);
}

function renderRelayState(relayId: RelayId, isOn: boolean): Content {
  const tone = ENERGIZED_RELAY_TONES[relayId];
  if (!isOn) {
    return renderSecondary('Off');
  }
  return tone ? renderStatus(tone, 'On') : buildHtml`<b>On</b>`;
}

function renderFrame(frame: LiveFrame, report: ReportData): Markup[] {
  const channelTable = renderTable(
    [
      { title: 'Channel', widthPercent: 46 },
      { title: 'Reading', widthPercent: 33 },
      { title: 'Peak', widthPercent: 21 },
    ],
    frame.channels.map(channel => renderChannelRow(channel, report)),
  );
  const relayTable = renderTable(
    [
      { title: 'Relay', widthPercent: 68 },
      { title: 'State', widthPercent: 32 },
    ],
    RELAY_IDS.map(relayId =>
      renderTableRow([
        getRelayLabel(report.configs.current.names, relayId),
        renderRelayState(relayId, frame.relays[relayId]),
      ]),
    ),
  );
  return [
    renderColumns(channelTable, relayTable),
    renderFacts([
      [
        { label: 'Fan current', value: formatCurrent(frame.fanCurrentA) },
        { label: 'Heater current', value: formatCurrent(frame.heaterCurrentA) },
        {
          label: 'Board temperature',
          value: formatOptionalTemperature(frame.boardTempC, report.tempUnit),
        },
      ],
    ]),
  ];
}

export function renderReadings(report: ReportData): Markup {
  const { frame, isFrameStale } = report;
  if (!frame) {
    return renderSection({ title: 'Readings', subtitle: 'The monitor sent no readings.' }, null);
  }
  const subtitle = [
    isFrameStale && renderStatus('warning', 'Stale. '),
    `Read on ${formatTimestamp(frame.ts)}. Peaks are the monitor’s own, as of that time.`,
  ];
  return renderSection({ title: 'Readings', subtitle }, renderFrame(frame, report));
}
