import {chunk} from 'es-toolkit/array/chunk';
import {strToU8} from 'fflate';
import type {ExportFile} from '../../services/ShareService';
import type {ReportContext} from '../reportContext';
import {yieldToUi} from '../yieldToUi';
import {formatCsvLines, type CsvColumn, type CsvDialect} from './csvFormat';

const BYTE_ORDER_MARK = '\ufeff';
const ROWS_PER_YIELD = 20;

interface CsvFile<Batch, Row> {
  path: string;
  dialect: CsvDialect;
  columns: CsvColumn<Row>[];
  batches: Batch[];
  readRows: (batch: Batch) => Row[] | Promise<Row[]>;
}

async function formatRows<Row>(
  rows: Row[],
  columns: CsvColumn<Row>[],
  dialect: CsvDialect,
): Promise<string> {
  const valueGetters = columns.map(([, getValue]) => getValue);
  const listValues = (row: Row) => valueGetters.map(getValue => getValue(row));
  let lines = '';
  for (const rowChunk of chunk(rows, ROWS_PER_YIELD)) {
    lines += formatCsvLines(rowChunk.map(listValues), dialect);
    await yieldToUi();
  }
  return lines;
}

/** Appends batch by batch, so that memory use does not grow with the file. */
export async function writeCsvFile<Batch, Row>(
  {services: {fileStore}, onProgress}: ReportContext,
  {path, dialect, columns, batches, readRows}: CsvFile<Batch, Row>,
): Promise<ExportFile> {
  const prefix = dialect.hasByteOrderMark ? BYTE_ORDER_MARK : '';
  const headers = columns.map(([header]) => header);
  await fileStore.writeText(path, prefix + formatCsvLines([headers], dialect));

  for (const [index, batch] of batches.entries()) {
    onProgress(index / batches.length);
    const lines = await formatRows(await readRows(batch), columns, dialect);
    await fileStore.appendBytes(path, strToU8(lines));
  }
  onProgress(1);
  return {path, mimeType: 'text/csv'};
}
