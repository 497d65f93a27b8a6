import {compact} from 'es-toolkit/array/compact';
import {sum} from 'es-toolkit/math/sum';
import {sumBy} from 'es-toolkit/math/sumBy';
import {html, type Html} from './html';
import {
  COLUMN_GAP_PT,
  ROW_STYLES,
  TEXT_STYLES,
  type RowStyle,
  type TextStyle,
} from './styles';
import {estimateLineCount} from './textMetrics';

/** Markup together with an upper bound of its printed height. */
export interface Box {
  markup: Html;
  heightPt: number;
}

/** Content that can be laid out at any width. It is never split across pages. */
export type Block = (widthPt: number) => Box;

export interface Column {
  /** Columns without a width share the remaining width equally. */
  widthPt?: number;
  align?: 'left' | 'center' | 'right';
}

export const EMPTY_BLOCK: Block = () => ({markup: html``, heightPt: 0});

/** Takes no space if `text` is empty or absent. */
export function createText(
  style: TextStyle,
  text: string | false | null | undefined,
): Block {
  if (!text) {
    return EMPTY_BLOCK;
  }
  const {sizePt, lineHeightPt} = TEXT_STYLES[style];
  return widthPt => ({
    markup: html`<div class="text-${style}">${text}</div>`,
    heightPt: estimateLineCount(text, widthPt / sizePt) * lineHeightPt,
  });
}

export function fitsOnOneLine(
  style: TextStyle,
  text: string,
  widthPt: number,
): boolean {
  return estimateLineCount(text, widthPt / TEXT_STYLES[style].sizePt) === 1;
}

export function createSpacer(heightPt: number): Block {
  return () => ({
    markup: html`<div style="height: ${heightPt}pt"></div>`,
    heightPt,
  });
}

/** Postpones `createBlock` until pagination, which yields between rows. */
export function deferBlock(createBlock: () => Block): Block {
  return widthPt => createBlock()(widthPt);
}

/** Arranges `blocks` from top to bottom. */
export function createStack(...blocks: Block[]): Block {
  return widthPt => {
    const boxes = blocks.map(block => block(widthPt));
    return {
      markup: html`${boxes.map(box => box.markup)}`,
      heightPt: sumBy(boxes, box => box.heightPt),
    };
  };
}

/** Returns the width of each column that has no `widthPt`. */
export function getFlexibleWidthPt(
  columns: Column[],
  rowWidthPt: number,
): number {
  const fixedWidthsPt = compact(columns.map(column => column.widthPt));
  const usedWidthPt = sum(fixedWidthsPt) + (columns.length - 1) * COLUMN_GAP_PT;
  return (rowWidthPt - usedWidthPt) / (columns.length - fixedWidthsPt.length);
}

function layOutCell(cell: Block, widthPt: number, align = 'left'): Box {
  const {markup, heightPt} = cell(widthPt);
  const style = `width: ${widthPt}pt; text-align: ${align}`;
  return {
    markup: html`<div class="cell" style="${style}">${markup}</div>`,
    heightPt,
  };
}

/** Arranges `cells` from left to right, one per column. */
export function createRow(
  style: RowStyle,
  columns: Column[],
  cells: Block[],
): Block {
  const {topPt, bottomPt, borderPt} = ROW_STYLES[style];
  return widthPt => {
    const flexibleWidthPt = getFlexibleWidthPt(columns, widthPt);
    const boxes = columns.map((column, index) =>
      layOutCell(
        cells[index] ?? EMPTY_BLOCK,
        column.widthPt ?? flexibleWidthPt,
        column.align,
      ),
    );
    const content = boxes.map(box => box.markup);
    const contentHeightPt = Math.max(...boxes.map(box => box.heightPt));
    return {
      markup: html`<div class="row row-${style}">${content}</div>`,
      heightPt: topPt + contentHeightPt + bottomPt + borderPt,
    };
  };
}
