import moment from 'moment';

import { NO_VALUE } from '../../Helpers/formatDecimal';
import { formatClockTime } from '../../Helpers/timeText';
import { formatTemperature, type TemperatureUnit } from '../temperature';
import type { Toast } from '../Toast';
import { buildHtml, type Content, type Markup } from './buildHtml';

export type ReportTone = Toast['tone'] | 'secondary';

export interface Column {
  title: string;
  widthPercent: number;
}

/** Formats local time with its date and offset: "10 Jan 2027, 14:31:52 UTC+01:00". */
export function formatTimestamp(timestampMs: number): string {
  return moment(timestampMs).format('D MMM YYYY, HH:mm:ss [UTC]Z');
}

/** Formats the time of an event, with its date unless that is the date of the report. */
export function formatEventTime(timestampMs: number, reportCreatedAt: number): string {
  const time = formatClockTime(timestampMs);
  const date = moment(timestampMs);
  return date.isSame(reportCreatedAt, 'day') ? time : `${date.format('D MMM')}, ${time}`;
}

export function formatOptionalTemperature(valueC: number | null, unit: TemperatureUnit): string {
  return valueC === null ? NO_VALUE : formatTemperature(valueC, unit);
}

export function renderStatus(tone: ReportTone, text: string): Markup {
  return buildHtml`<b class="${tone}">${text}</b>`;
}

export function renderSecondary(content: Content): Markup {
  return buildHtml`<span class="secondary">${content}</span>`;
}

export function renderCells(cells: Content[]): Markup[] {
  return cells.map(cell => buildHtml`<td>${cell}</td>`);
}

export function renderTableRow(cells: Content[], className = ''): Markup {
  return buildHtml`<tr class="${className}">
    ${renderCells(cells)}
  </tr>`;
}

export function renderColumns(left: Markup, right: Markup): Markup {
  return buildHtml`<table>
    <tr>
      <td class="left-column">${left}</td>
      <td class="right-column">${right}</td>
    </tr>
  </table>`;
}

export function renderTable(columns: Column[], rows: Content): Markup {
  const headers = columns.map(
    ({ title, widthPercent }) => buildHtml`<th style="width: ${widthPercent}%">${title}</th>`,
  );
  return buildHtml`<table class="data">
    <thead>
      <tr>
        ${headers}
      </tr>
    </thead>
    ${rows}
  </table>`;
}

interface Section {
  title: string;
  subtitle?: Content;
  /** False keeps the section on one page. */
  canSpanPages?: boolean;
}

export function renderSection(
  { title, subtitle = null, canSpanPages = false }: Section,
  body: Content,
): Markup {
  return buildHtml`<section class="${canSpanPages ? '' : 'unbroken'}">
    <div class="heading unbroken">
      <h2>${title}</h2>
      <p class="secondary">${subtitle}</p>
    </div>
    ${body}
  </section>`;
}

/** Renders rows of labelled values in equal columns. A blank value shows a dash. */
export function renderFacts(rows: { label: string; value: string }[][]): Markup {
  const tableRows = rows.map(facts =>
    renderTableRow(
      facts.map(
        ({ label, value }) =>
          buildHtml`<small>${label}</small><bdi>${value.trim() || NO_VALUE}</bdi>`,
      ),
    ),
  );
  return buildHtml`<table class="facts">
    ${tableRows}
  </table>`;
}
