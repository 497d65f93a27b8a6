import fc from 'fast-check';
import Papa from 'papaparse';
import {buildLocalization, GERMAN_LOCALE} from '../../test/builders';
import {formatCsvLines, getSpreadsheetDialect} from './csvFormat';

const british = getSpreadsheetDialect(buildLocalization());
const german = getSpreadsheetDialect(buildLocalization(GERMAN_LOCALE));
const swiss = getSpreadsheetDialect(
  buildLocalization({...GERMAN_LOCALE, countryCode: 'CH'}),
);

test.each([
  ['British', british, '1277.5,-8.25,,"a, b"\r\n'],
  ['German', german, '1277,5;-8,25;;a, b\r\n'],
  ['Swiss', swiss, '1277.5;-8.25;;a, b\r\n'],
])('uses the separators of %s Excel', (_, dialect, expected) => {
  expect(formatCsvLines([[1277.5, -8.25, null, 'a, b']], dialect)).toBe(
    expected,
  );
});

test.each([
  '=1+1',
  '+1',
  '-1+1',
  '@SUM(A1)',
  ' =1+1',
  '\t1',
  '=1+1\nx',
  '-1\n+1',
  '＝1+1',
])('keeps %j from running as a formula', text => {
  expect(formatCsvLines([[text]], british)).toBe(`"'${text}"\r\n`);
});

test('keeps any text in its own cell', () => {
  const unit = fc.constantFrom('a', 'ü', ' ', '"', ',', ';', '\r', '\n');

  fc.assert(
    fc.property(fc.string({unit}), suffix => {
      const row = [`a${suffix}`, 'b'];

      const {data} = Papa.parse(formatCsvLines([row], german), {
        delimiter: ';',
        newline: '\r\n',
      });

      expect(data[0]).toEqual(row);
    }),
  );
});
