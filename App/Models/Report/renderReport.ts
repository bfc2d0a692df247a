import { buildHtml, type Markup } from './buildHtml';
import { renderAlerts } from './renderAlerts';
import { renderChangeLog } from './renderChangeLog';
import { renderReadings } from './renderReadings';
import { renderSettings } from './renderSettings';
import type { ReportData } from './ReportData';
import {
  formatTimestamp,
  renderFacts,
  renderTableRow,
  renderSecondary,
  renderSection,
  renderStatus,
  renderTable,
  type ReportTone,
} from './reportElements';
import { listReportFlags, type ReportFlag } from './reportFlags';
import {
  CHECK_RESULT_LABELS,
  CHECKLIST,
  REPORT_TEXT_FIELDS,
  summarizeChecks,
  type CheckResult,
  type ReportForm,
} from './ReportForm';
import { renderFooterStyle, REPORT_STYLE } from './reportStyle';

// The phones' web views run JavaScript. The policy is a second guard, after escaping.
const CONTENT_POLICY = "default-src 'none'; style-src 'unsafe-inline'; img-src data:";

const CHECK_TONES: Record<CheckResult, ReportTone> = {
  pass: 'success',
  fail: 'critical',
  notTested: 'secondary',
};

function getTitle({ isDemo }: ReportData): string {
  return isDemo ? 'DEMO commissioning report' : 'Commissioning report';
}

function describeReport(report: ReportData): string {
  return `${getTitle(report)} · Serial ${report.info.serial} · ${formatTimestamp(report.createdAt)}`;
}

function renderHeader(report: ReportData): Markup {
  return buildHtml`<header>
    <table>
      <tr>
        <td style="width: 64%">
          <h1>${getTitle(report)}</h1>
          <p>Transformer temperature monitor</p>
        </td>
        <td class="right"><b>Coilwatch</b><br />${formatTimestamp(report.createdAt)}</td>
      </tr>
    </table>
  </header>`;
}

function renderFlag({ tone, title, message }: ReportFlag): Markup {
  return buildHtml`<p class="notice unbroken ${tone}"><b>${title}.</b> <span>${message}</span></p>`;
}

function renderIdentity({ form, displayName, info }: ReportData): Markup {
  const jobFields = ['site', 'transformer', 'technician'] as const;
  return renderFacts([
    jobFields.map(field => ({ label: REPORT_TEXT_FIELDS[field].label, value: form.texts[field] })),
    [
      { label: 'Monitor', value: displayName },
      { label: 'Serial number', value: info.serial },
      { label: 'Model and firmware', value: `${info.model} · ${info.firmware}` },
    ],
  ]);
}

function renderChecklist(form: ReportForm): Markup {
  const columns = [
    { title: 'Check', widthPercent: 33 },
    { title: 'Criterion', widthPercent: 51 },
    { title: 'Result', widthPercent: 16 },
  ];
  const rows = CHECKLIST.map(({ id, label, criterion }) => {
    const result = form.checks[id];
    return renderTableRow([
      label,
      renderSecondary(criterion),
      renderStatus(CHECK_TONES[result], CHECK_RESULT_LABELS[result]),
    ]);
  });
  return renderSection(
    { title: 'Checklist', subtitle: `As marked by the technician: ${summarizeChecks(form)}` },
    renderTable(columns, rows),
  );
}

function renderNotes({ texts }: ReportForm): Markup | null {
  const notes = texts.notes.trim();
  return notes === ''
    ? null
    : renderSection(
        { title: 'Notes', canSpanPages: true },
        buildHtml`<pre class="notes">${notes}</pre>`,
      );
}

function renderSignature({ texts }: ReportForm): Markup {
  return renderSection(
    {
      title: 'Sign-off',
      subtitle: 'Covers the whole report, including the settings, change log and alerts below.',
    },
    buildHtml`<table class="signature">
        <tr>
          <td style="width: 36%"><bdi>${texts.technician.trim()}</bdi><small>Technician</small></td>
          <td><small>Signature</small></td>
          <td style="width: 22%"><small>Date</small></td>
        </tr>
      </table>
      <p class="footnote">
        This report records values read from the monitor and the technician’s own entries. It does
        not certify compliance with any standard. Times are from the phone’s clock.
      </p>`,
  );
}

/** Returns the commissioning report as a self-contained HTML document for printing on A4. */
export function renderReport(report: ReportData): string {
  return buildHtml`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_POLICY}" />
        <title>${getTitle(report)}: ${report.displayName}</title>
        ${REPORT_STYLE} ${renderFooterStyle(describeReport(report))}
      </head>
      <body>
        <main>
          ${[
            renderHeader(report),
            listReportFlags(report).map(renderFlag),
            renderIdentity(report),
            renderChecklist(report.form),
            renderReadings(report),
            renderNotes(report.form),
            renderSignature(report.form),
            renderSettings(report),
            renderChangeLog(report),
            renderAlerts(report),
            buildHtml`<p class="footnote ending">End of report. ${describeReport(report)}</p>`,
            report.isDemo && buildHtml`<div class="demo-mark"></div>`,
          ]}
        </main>
      </body>
    </html>`.source;
}
