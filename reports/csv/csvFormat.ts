import Papa from 'papaparse';
import {toWallClock} from '../../models/localDate';
import type {Localization} from '../../utils/localization';
import type {DecimalSeparator} from '../../utils/parseNumber';

export type CsvValue = string | number | null | undefined;

export type CsvColumn<Row> = [header: string, getValue: (row: Row) => CsvValue];

export interface CsvDialect {
  delimiter: ',' | ';';
  decimalSeparator: DecimalSeparator;
  /** Excel reads a file as UTF-8 only if it starts with a byte order mark. */
  hasByteOrderMark: boolean;
}

const LINE_BREAK = '\r\n';
/** These countries combine a decimal point with a semicolon as list separator. */
const SEMICOLON_COUNTRY_CODES = ['CH', 'LI'];
/**
 * Matches text that a spreadsheet would evaluate, but no negative number.
 * Papa Parse's default pattern misses text that contains a line break.
 */
const FORMULA_PATTERN = /^(?!-\d+([.,]\d+)?$)(\s*[=+\-@＝＋－＠]|[\t\r\n])/;

/** Returns the dialect that Excel expects on a computer with this locale. */
export function getSpreadsheetDialect({
  decimalSeparator,
  countryCode,
}: Localization): CsvDialect {
  const usesSemicolon =
    decimalSeparator === ',' || SEMICOLON_COUNTRY_CODES.includes(countryCode);
  return {
    delimiter: usesSemicolon ? ';' : ',',
    decimalSeparator,
    hasByteOrderMark: true,
  };
}

/** Returns one terminated line per row. `rows` must not be empty. */
export function formatCsvLines(
  rows: CsvValue[][],
  {delimiter, decimalSeparator}: CsvDialect,
): string {
  const formatValue = (value: CsvValue) =>
    typeof value === 'number'
      ? String(value).replace('.', decimalSeparator)
      : value;
  const lines = Papa.unparse(
    rows.map(row => row.map(formatValue)),
    {delimiter, newline: LINE_BREAK, escapeFormulae: FORMULA_PATTERN},
  );
  return lines + LINE_BREAK;
}

/** Example: `2027-03-17 09:45:00`, which Excel parses in every locale. */
export function formatDateTime(
  timestampMs: number | null,
  utcOffsetMin: number,
): string | null {
  if (timestampMs === null) {
    return null;
  }
  const isoTime = toWallClock(timestampMs, utcOffsetMin).toISOString();
  return isoTime.slice(0, 19).replace('T', ' ');
}
