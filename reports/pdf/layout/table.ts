import {
  createRow,
  createStack,
  createText,
  deferBlock,
  EMPTY_BLOCK,
  type Block,
  type Column,
} from './blocks';
import type {Section} from './paginate';

export interface TitledColumn extends Column {
  title: string;
}

export interface TableColumn<Item> extends TitledColumn {
  createCell: (item: Item) => Block;
  /** The table ends with a total row if any column has this cell. */
  totalCell?: Block;
}

/** Returns `column` with a second line under each cell. */
export function addCaption<Item>(
  column: TableColumn<Item>,
  getCaption: (item: Item) => string | null,
): TableColumn<Item> {
  return {
    ...column,
    createCell: item =>
      createStack(
        column.createCell(item),
        createText('caption', getCaption(item)),
      ),
  };
}

export function createHeaderRow(columns: TitledColumn[]): Block {
  const cells = columns.map(column => createText('label', column.title));
  return createRow('header', columns, cells);
}

export function createTable<Item>(
  title: string,
  columns: TableColumn<Item>[],
  items: Item[],
): Section {
  const header = createStack(
    createText('heading', title),
    createHeaderRow(columns),
  );
  const createCells = (item: Item) =>
    columns.map(column => column.createCell(item));
  const rows = items.map(item =>
    deferBlock(() => createRow('entry', columns, createCells(item))),
  );
  const lastRow = rows.at(-1);
  if (!lastRow || !columns.some(column => column.totalCell)) {
    return {header, rows};
  }
  const totalCells = columns.map(column => column.totalCell ?? EMPTY_BLOCK);
  const totalRow = createRow('total', columns, totalCells);
  // One block, so that the total row never starts a page.
  return {header, rows: [...rows.slice(0, -1), createStack(lastRow, totalRow)]};
}
