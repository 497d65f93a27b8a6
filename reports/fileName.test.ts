import fc from 'fast-check';
import {createExportPath, createFileName, listRangeParts} from './fileName';

test.each([
  ['Long Acre', 'Tallygate_2027-03-17_Long-Acre.pdf'],
  ['Müller & Söhne <Nord>', 'Tallygate_2027-03-17_Müller-Söhne-Nord.pdf'],
  [`O'Brien / "Top" field`, 'Tallygate_2027-03-17_OBrien-Top-field.pdf'],
  ['#7, 50% clay?', 'Tallygate_2027-03-17_7-50-clay.pdf'],
  ['../../database', 'Tallygate_2027-03-17_database.pdf'],
  ['???', 'Tallygate_2027-03-17.pdf'],
  [null, 'Tallygate_2027-03-17.pdf'],
])('names the file for %p', (name, expected) => {
  expect(createFileName(['2027-03-17', name], 'pdf')).toBe(expected);
});

test('stays within 255 bytes for the longest name', () => {
  const parts = ['Abrechnung', '2027-03-01', '2027-03-31', '🚜'.repeat(80)];

  const fileName = createFileName(parts, 'pdf');

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});

test('gives a name that survives a file URL for any text', () => {
  const textArbitrary = fc.oneof(fc.string(), fc.string({unit: 'binary'}));

  fc.assert(
    fc.property(textArbitrary, text => {
      const fileName = createFileName([text], 'pdf');

      const {pathname} = new URL(`file:///${fileName}`);

      expect(decodeURIComponent(pathname).split('/')).toEqual(['', fileName]);
    }),
  );
});

test('puts an export in the temporary directory', () => {
  expect(createExportPath(['Loads'], 'csv')).toBe(
    'temporary/Tallygate_Loads.csv',
  );
});

test('names a one-day range by one date', () => {
  const range = {startDate: '2027-03-17', endDate: '2027-03-17'};

  expect(listRangeParts(range)).toEqual(['2027-03-17']);
});
