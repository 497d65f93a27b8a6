import Papa from 'papaparse';
import type {Fix} from '../../models/fix';
import {parseDecimal} from './parseDecimal';

const COLUMNS = ['timestampMs', 'lat', 'lon', 'accuracyM', 'speedMs'] as const;
type Column = (typeof COLUMNS)[number];

const DEFAULT_ACCURACY_M = 5;
/**
 * Milliseconds from 0 or since 1970. It excludes Unix time in seconds or
 * microseconds, and a spreadsheet's rounded `1.8E+12`.
 */
const TIMESTAMP_PATTERN = /^(\d{1,9}|\d{12,13})(\.0+)?$/;

interface Row {
  lineNumber: number;
  cells: string[];
}

function createLineError(lineNumber: number, message: string): Error {
  return new Error(`line ${lineNumber}: ${message}`);
}

/** Returns the rows that have content, with their cells trimmed. */
function parseRows(csvText: string): Row[] {
  const {data, errors} = Papa.parse<string[]>(csvText, {delimiter: ','});
  const [error] = errors;
  if (error) {
    throw createLineError((error.row ?? 0) + 1, error.message);
  }
  return data
    .map((cells, index) => ({
      lineNumber: index + 1,
      cells: cells.map(cell => cell.trim()),
    }))
    .filter(row => row.cells.some(cell => cell !== ''));
}

function validateHeader({lineNumber, cells}: Row) {
  for (const column of COLUMNS) {
    if (cells.filter(cell => cell === column).length !== 1) {
      throw createLineError(
        lineNumber,
        `the comma-separated header must name ${column} once, received ${JSON.stringify(cells.join())}`,
      );
    }
  }
}

/** NaN and values out of range are kept: the counting rules reject and log them. */
function parseFix({lineNumber, cells}: Row, header: string[]): Fix {
  if (cells.length !== header.length) {
    throw createLineError(
      lineNumber,
      `the row must have ${header.length} cells, received ${cells.length}`,
    );
  }
  const getText = (column: Column) => cells[header.indexOf(column)] ?? '';

  function getNumber(column: Column): number {
    const value =
      getText(column) === 'NaN' ? NaN : parseDecimal(getText(column));
    if (value === null) {
      throw createLineError(
        lineNumber,
        `${column} must be a number, received "${getText(column)}"`,
      );
    }
    return value;
  }

  if (!TIMESTAMP_PATTERN.test(getText('timestampMs'))) {
    throw createLineError(
      lineNumber,
      `timestampMs must be whole milliseconds since 1970, received "${getText('timestampMs')}"`,
    );
  }
  return {
    at: getNumber('timestampMs'),
    lat: getNumber('lat'),
    lon: getNumber('lon'),
    accuracyM: getText('accuracyM')
      ? getNumber('accuracyM')
      : DEFAULT_ACCURACY_M,
    speedMs: getText('speedMs') ? getNumber('speedMs') : null,
  };
}

/** Returns the fixes in file order. Columns are found by name; others are ignored. */
export function parseTrace(csvText: string): Fix[] {
  const [header = {lineNumber: 1, cells: []}, ...rows] = parseRows(csvText);
  validateHeader(header);
  if (rows.length === 0) {
    throw createLineError(
      header.lineNumber + 1,
      'a row must follow the header, received none',
    );
  }
  return rows.map(row => parseFix(row, header.cells));
}
