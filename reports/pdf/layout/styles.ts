import {lightColors as colors} from '../../../assets/colors/palette';
import type {PaperSize} from '../../../services/PdfRenderer';
import {trustMarkup, type Html} from './html';

// Every length that affects pagination is declared here once, and is used by
// both the stylesheet and the height calculation.

/** The same on every paper size; the side margins take the difference. */
export const CONTENT_WIDTH_PT = 507;
export const TOP_MARGIN_PT = 36;
/** Contains the footer. */
export const BOTTOM_MARGIN_PT = 54;
export const COLUMN_GAP_PT = 9;
/** Without the quiet zone, which the row padding and the column gap provide. */
export const QR_CODE_SIZE_PT = 60;

/** Keeps a WebView's rounding from pushing a page onto a second sheet. */
const PAGE_TOLERANCE_PT = 6;

// Line heights, paddings and borders are multiples of 0.75 pt, one CSS pixel,
// because browser engines round them to whole pixels.
export const TEXT_STYLES = {
  title: {sizePt: 23, lineHeightPt: 28.5, weight: 700, color: colors.text},
  figure: {sizePt: 17, lineHeightPt: 21, weight: 700, color: colors.text},
  heading: {sizePt: 12, lineHeightPt: 15, weight: 700, color: colors.text},
  value: {sizePt: 10.5, lineHeightPt: 14.25, weight: 700, color: colors.text},
  subtitle: {
    sizePt: 10,
    lineHeightPt: 13.5,
    weight: 400,
    color: colors.textMuted,
  },
  strong: {sizePt: 9.5, lineHeightPt: 12.75, weight: 700, color: colors.text},
  warning: {
    sizePt: 9.5,
    lineHeightPt: 12.75,
    weight: 700,
    color: colors.warning,
  },
  body: {sizePt: 9.5, lineHeightPt: 12.75, weight: 400, color: colors.text},
  label: {sizePt: 8.5, lineHeightPt: 12, weight: 700, color: colors.textMuted},
  caption: {
    sizePt: 8.5,
    lineHeightPt: 12,
    weight: 400,
    color: colors.textMuted,
  },
  mark: {sizePt: 8.5, lineHeightPt: 12, weight: 700, color: colors.warning},
};
export type TextStyle = keyof typeof TEXT_STYLES;

export const ROW_STYLES = {
  plain: {topPt: 0, bottomPt: 0, borderPt: 0},
  letterhead: {topPt: 0, bottomPt: 10.5, borderPt: 2.25},
  panel: {topPt: 10.5, bottomPt: 10.5, borderPt: 0},
  notice: {topPt: 7.5, bottomPt: 7.5, borderPt: 0},
  header: {topPt: 3, bottomPt: 4.5, borderPt: 0.75},
  entry: {topPt: 5.25, bottomPt: 5.25, borderPt: 0.75},
  note: {topPt: 4.5, bottomPt: 0, borderPt: 0},
  event: {topPt: 7.5, bottomPt: 7.5, borderPt: 0.75},
  total: {topPt: 6, bottomPt: 6, borderPt: 1.5},
};
export type RowStyle = keyof typeof ROW_STYLES;

const TEXT_RULES = Object.entries(TEXT_STYLES).map(
  ([name, {sizePt, lineHeightPt, weight, color}]) => `
    .text-${name} {
      font-size: ${sizePt}pt; line-height: ${lineHeightPt}pt;
      font-weight: ${weight}; color: ${color};
    }`,
);

const ROW_RULES = Object.entries(ROW_STYLES).map(
  ([name, {topPt, bottomPt, borderPt}]) => `
    .row-${name} {
      padding: ${topPt}pt 0 ${bottomPt}pt; border-bottom-width: ${borderPt}pt;
    }`,
);

/**
 * `body` has the paper's width because iOS prints one CSS pixel as 0.8 pt, not
 * 0.75 pt, unless it has to shrink the document to fit the sheet.
 * `font-size-adjust` scales any substitute font to the digit width of Arial, so
 * that it stays close to the bounds in textMetrics.ts.
 */
export function createStylesheet({widthPt, heightPt}: PaperSize): Html {
  return trustMarkup(`
    @page { size: ${widthPt}pt ${heightPt}pt; margin: 0; }
    * { box-sizing: border-box; }
    body {
      width: ${widthPt}pt; margin: 0;
      font-family: 'Helvetica Neue', Roboto, Arial, sans-serif;
      font-size-adjust: ch-width 0.556;
      overflow-wrap: break-word;
      -webkit-text-size-adjust: none;
      -webkit-print-color-adjust: exact; print-color-adjust: exact;
    }
    .page {
      position: relative; width: ${CONTENT_WIDTH_PT}pt; margin: 0 auto;
      min-height: ${heightPt - PAGE_TOLERANCE_PT}pt;
      padding: ${TOP_MARGIN_PT}pt 0 ${BOTTOM_MARGIN_PT - 2 * PAGE_TOLERANCE_PT}pt;
    }
    .page + .page { page-break-before: always; }
    footer {
      position: absolute; right: 0; bottom: 22pt; left: 0;
      display: flex; justify-content: space-between; white-space: nowrap;
    }
    .footer-title { max-width: 75%; overflow: hidden; text-overflow: ellipsis; }
    svg { display: block; width: ${QR_CODE_SIZE_PT}pt; height: ${QR_CODE_SIZE_PT}pt; }
    ${TEXT_RULES.join('')}
    .text-title, .text-figure { letter-spacing: -0.02em; }
    .row { display: flex; justify-content: center; border: 0 solid ${colors.border}; }
    .cell { flex: none; }
    .cell + .cell { margin-left: ${COLUMN_GAP_PT}pt; }
    ${ROW_RULES.join('')}
    .row-letterhead, .row-total { border-color: ${colors.primary}; }
    .row-panel { align-items: flex-end; border-radius: 8pt; background: ${colors.tint}; }
    .row-panel .cell { position: relative; }
    .row-panel .cell + .cell::before {
      content: ''; position: absolute; top: 0; bottom: 0; left: -${COLUMN_GAP_PT / 2}pt;
      border-left: 0.75pt solid ${colors.surface};
    }
    .row-notice { border-radius: 6pt; background: ${colors.warningBackground}; }
    .row-event, .row-event .row { align-items: center; }
  `);
}
