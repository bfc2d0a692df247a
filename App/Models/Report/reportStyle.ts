import { LIGHT_THEME } from '../../Theme/palette';
import { buildHtml, type Markup } from './buildHtml';

const { colors } = LIGHT_THEME;

// WebKit repeats neither fixed elements nor page margin boxes, so the mark is a tiled background.
const DEMO_MARK_URI = `data:image/svg+xml,${encodeURIComponent(
  '<svg xmlns="http://www.w3.org/2000/svg" width="400" height="230"><text x="200" y="150" transform="rotate(-15 200 115)" text-anchor="middle" font-family="Roboto,Arial,sans-serif" font-size="104" font-weight="700" fill-opacity="0.09">DEMO</text></svg>',
)}`;

/**
 * Android prints with Chromium and iOS with WebKit, which scale pages differently. The layout
 * therefore uses only block flow, tables and relative widths.
 */
export const REPORT_STYLE = buildHtml`<style>
  @page {
    size: A4;
    margin: 14mm;
    font: 8pt Roboto, Arial, sans-serif;
    color: ${colors.textSecondary};
    @bottom-right {
      content: 'Page ' counter(page) ' of ' counter(pages);
    }
  }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body {
    margin: 0;
    font: 9pt/1.35 Roboto, -apple-system, 'Helvetica Neue', Arial, sans-serif;
    color: ${colors.text};
    overflow-wrap: break-word;
  }
  main { position: relative; }
  h1, h2, p { margin: 0; }
  h1 { font-size: 20pt; line-height: 1.2; }
  h2 { font-size: 12pt; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: 2.5pt 4pt; text-align: left; vertical-align: top; }
  th { font-size: 8pt; font-weight: 500; color: ${colors.textSecondary}; }
  tr, .unbroken { page-break-inside: avoid; break-inside: avoid; }
  section { margin-top: 16pt; }

  header { padding: 10pt 8pt; border-radius: 8pt; background: ${colors.primary}; }
  header td { vertical-align: middle; }
  .heading { margin-bottom: 4pt; padding: 0 4pt; page-break-after: avoid; break-after: avoid; }
  .data th { border-bottom: 1pt solid ${colors.text}; }
  .data td { border-bottom: 0.5pt solid ${colors.divider}; }
  .group td { font-weight: 700; background: ${colors.surfaceMuted}; }
  .entry { border-bottom: 0.5pt solid ${colors.divider}; }
  .entry td { border: none; }
  .facts { margin-top: 8pt; }
  .facts td { padding-bottom: 5pt; font-size: 10.5pt; font-weight: 500; }
  .facts small { display: block; font-size: 8pt; font-weight: 400; color: ${colors.textSecondary}; }
  .left-column { padding: 0 6pt 0 0; }
  .right-column { padding: 0 0 0 6pt; }
  .changed td { background: ${colors.accentBackground}; }
  .notes {
    margin: 0;
    font: inherit;
    padding: 0 4pt;
    white-space: pre-wrap;
    unicode-bidi: plaintext;
  }
  .notice { margin-top: 8pt; padding: 6pt 10pt; border-left: 3pt solid; border-radius: 4pt; }
  .notice span { color: ${colors.text}; }
  .notice.info { background: ${colors.accentBackground}; }
  .notice.warning { background: ${colors.warningBackground}; }
  .notice.critical { background: ${colors.criticalBackground}; }
  .badge {
    display: inline-block;
    width: 12pt;
    margin-right: 5pt;
    border-radius: 3pt;
    font-size: 8pt;
    font-weight: 700;
    line-height: 12pt;
    vertical-align: top;
    text-align: center;
    color: ${colors.onFill};
  }
  .signature td { height: 44pt; vertical-align: bottom; }
  .signature small {
    display: block;
    padding-top: 2pt;
    border-top: 0.75pt solid ${colors.text};
    font-size: 8pt;
    color: ${colors.textSecondary};
  }
  .footnote { margin-top: 10pt; padding: 0 4pt; font-size: 8pt; color: ${colors.textSecondary}; }
  .ending { page-break-before: avoid; break-before: avoid; }
  .demo-mark {
    position: absolute;
    top: 0;
    left: 0;
    width: 100%;
    height: 100%;
    background: url('${DEMO_MARK_URI}') top center repeat-y;
  }

  .right { text-align: right; }
  .secondary { color: ${colors.textSecondary}; }
  .success { color: ${colors.success}; }
  .info { color: ${colors.accent}; }
  .warning { color: ${colors.warning}; }
  .critical { color: ${colors.critical}; }
</style>`;

/** Prints `text` at the foot of every page, in engines that support page margin boxes. */
export function renderFooterStyle(text: string): Markup {
  // HTML escapes do not apply inside a style element, so each character becomes a CSS escape.
  const cssText = [...text].map(character => `\\${character.codePointAt(0)?.toString(16)} `);
  return buildHtml`<style>
    @page {
      @bottom-left {
        content: '${cssText}';
      }
    }
  </style>`;
}
