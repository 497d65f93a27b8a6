import {chunk} from 'es-toolkit/array/chunk';
import {compact} from 'es-toolkit/array/compact';
import type {Settings} from '../../models/settings';
import {
  createRow,
  createSpacer,
  createStack,
  createText,
  fitsOnOneLine,
  getFlexibleWidthPt,
  type Block,
  type Column,
} from './layout/blocks';
import type {Section} from './layout/paginate';
import {CONTENT_WIDTH_PT} from './layout/styles';

const MAX_ADDRESS_LINE_COUNT = 6;
const LETTERHEAD_COLUMNS: Column[] = [{}, {widthPt: 200, align: 'right'}];
const DETAIL_COLUMNS: Column[] = [{}, {}, {}, {}];
const NOTICE_COLUMNS: Column[] = [{widthPt: CONTENT_WIDTH_PT - 24}];

export type Business = Pick<Settings, 'businessName' | 'businessAddress'>;

/** It is omitted if `value` is empty or absent. */
export interface LabelledValue {
  label: string;
  value: string | null;
  caption?: string | null;
}

function listAddressLines(address: string): string[] {
  const lines = compact(address.split('\n').map(line => line.trim()));
  return lines.length > MAX_ADDRESS_LINE_COUNT ? [lines.join(', ')] : lines;
}

export function createLetterhead(
  title: string,
  subtitles: string[],
  {businessName, businessAddress}: Business,
): Section {
  const titleCell = createStack(
    createText('title', title),
    ...subtitles.map(line => createText('subtitle', line)),
  );
  const businessCell = createStack(
    createSpacer(3),
    createText('value', businessName),
    ...listAddressLines(businessAddress).map(line =>
      createText('subtitle', line),
    ),
  );
  return {
    rows: [
      createRow('letterhead', LETTERHEAD_COLUMNS, [titleCell, businessCell]),
    ],
  };
}

export function createDetailGrid(details: LabelledValue[]): Section[] {
  const cells = details
    .filter(detail => detail.value)
    .map(({label, value, caption}) =>
      createStack(
        createText('caption', label),
        createText('value', value),
        createText('body', caption),
      ),
    );
  return chunk(cells, DETAIL_COLUMNS.length).map(rowCells => ({
    rows: [createRow('plain', DETAIL_COLUMNS, rowCells)],
  }));
}

/** If one figure is too long for its cell, all of them use a smaller size. */
export function createFigurePanel(candidates: LabelledValue[]): Section {
  const figures = candidates.flatMap(({label, value}) =>
    value ? [{label, value}] : [],
  );
  const columns = figures.map((): Column => ({align: 'center'}));
  const cellWidthPt = getFlexibleWidthPt(columns, CONTENT_WIDTH_PT);
  const isLarge = figures.every(({value}) =>
    fitsOnOneLine('figure', value, cellWidthPt),
  );
  const cells = figures.map(({label, value}) =>
    createStack(
      createText(isLarge ? 'figure' : 'heading', value),
      createText('subtitle', label),
    ),
  );
  return {rows: [createRow('panel', columns, cells)]};
}

/** A highlighted box. It is omitted if `paragraphs` is empty. */
export function createNotice(paragraphs: Block[]): Section {
  const row = createRow('notice', NOTICE_COLUMNS, [createStack(...paragraphs)]);
  return {rows: paragraphs.length > 0 ? [row] : []};
}
