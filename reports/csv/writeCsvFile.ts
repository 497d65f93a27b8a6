import {strToU8} from 'fflate';
import type {ExportFile} from '../../services/ShareService';
import type {ReportContext} from '../reportContext';
import {yieldToUi} from '../yieldToUi';
import {formatCsvLines, type CsvColumn, type CsvDialect} from './csvFormat';

const BYTE_ORDER_MARK = '\ufeff';

interface CsvFile<Batch, Row> {
  path: string;
  dialect: CsvDialect;
  columns: CsvColumn<Row>[];
  batches: Batch[];
  loadRows: (batch: Batch) => Row[] | Promise<Row[]>;
}

/** Appends batch by batch, so that memory use does not grow with the file. */
export async function writeCsvFile<Batch, Row>(
  {services: {fileStore}, onProgress}: ReportContext,
  {path, dialect, columns, batches, loadRows}: CsvFile<Batch, Row>,
): Promise<ExportFile> {
  const prefix = dialect.hasByteOrderMark ? BYTE_ORDER_MARK : '';
  const headers = columns.map(([header]) => header);
  await fileStore.writeText(path, prefix + formatCsvLines([headers], dialect));

  const valueGetters = columns.map(([, getValue]) => getValue);
  for (const [index, batch] of batches.entries()) {
    onProgress(index / batches.length);
    const rows = await loadRows(batch);
    await yieldToUi();
    const values = rows.map(row => valueGetters.map(getValue => getValue(row)));
    const lines = formatCsvLines(values, dialect);
    await yieldToUi();
    await fileStore.appendBytes(path, strToU8(lines));
  }
  onProgress(1);
  return {path, mimeType: 'text/csv'};
}
