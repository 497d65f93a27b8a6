import {chunk} from 'es-toolkit/array/chunk';
import type {GpsLogEntry} from '../../models/gpsLog';
import {getLocalDate, type DateRange} from '../../models/localDate';
import type {Operation} from '../../models/operation';
import type {ExportFile} from '../../services/ShareService';
import {createExportPath, listRangeParts} from '../fileName';
import type {ReportContext} from '../reportContext';
import {getSpreadsheetDialect} from './csvFormat';
import {GPS_LOG_COLUMNS, TRACE_DIALECT} from './gpsLogColumns';
import {listLoadColumns, readLoadRows} from './loadColumns';
import {listOperationColumns} from './operationColumns';
import {writeCsvFile} from './writeCsvFile';

const ROWS_PER_BATCH = 100;
/** Keeps each query short, since a fix waits for the database meanwhile. */
const OPERATIONS_PER_QUERY = 4;

interface CsvSelection {
  /** Null when the operations are not limited to one farm. */
  farmName: string | null;
  range: DateRange;
  operations: Operation[];
}

function createCsvPath(title: string, {farmName, range}: CsvSelection) {
  return createExportPath([title, ...listRangeParts(range), farmName], 'csv');
}

/** Writes one row per operation. */
export function exportOperationsCsv(
  context: ReportContext,
  selection: CsvSelection,
): Promise<ExportFile> {
  const {localization} = context;
  return writeCsvFile(context, {
    path: createCsvPath(localization.t('csv.fileName.operations'), selection),
    dialect: getSpreadsheetDialect(localization),
    columns: listOperationColumns(localization),
    batches: chunk(selection.operations, ROWS_PER_BATCH),
    readRows: operations => operations,
  });
}

/** Writes one row per load. */
export function exportLoadsCsv(
  context: ReportContext,
  selection: CsvSelection,
): Promise<ExportFile> {
  const {localization, database} = context;
  return writeCsvFile(context, {
    path: createCsvPath(localization.t('csv.fileName.loads'), selection),
    dialect: getSpreadsheetDialect(localization),
    columns: listLoadColumns(localization),
    batches: chunk(selection.operations, OPERATIONS_PER_QUERY),
    readRows: operations => readLoadRows(database, operations),
  });
}

/** Writes the fixes in `entries`, given newest first, as a replayable trace. */
export function exportGpsLogCsv(
  context: ReportContext,
  entries: GpsLogEntry[],
): Promise<ExportFile> {
  const {clock} = context.services;
  const nowMs = clock.now();
  const title = context.localization.t('csv.fileName.gpsLog');
  const localDate = getLocalDate(nowMs, clock.getUtcOffsetMin(nowMs));
  const fixes = entries.filter(entry => entry.type === 'fix').reverse();
  return writeCsvFile(context, {
    path: createExportPath([title, localDate], 'csv'),
    dialect: TRACE_DIALECT,
    columns: GPS_LOG_COLUMNS,
    batches: chunk(fixes, ROWS_PER_BATCH),
    readRows: batch => batch,
  });
}
