import type {Operation} from '../../models/operation';
import {buildLocalization, buildOperation} from '../../test/builders';
import {getDocumentText} from '../../test/pdf/documentText';
import {buildMixedOperations, BUSINESS} from '../../test/pdf/samples';
import {createDailyDocument} from './dailyDocument';

function getText(operations: Operation[]) {
  const day = {localDate: '2027-03-17', operations};
  return getDocumentText(
    createDailyDocument(day, BUSINESS, buildLocalization()),
  );
}

test.each([
  ['one total per unit', '30 Loads 407 m³ + 96 t Quantity 9:51 h Working time'],
  [
    'the totals by vehicle',
    'Zunhammer SKE 18.5 AB-123 22 407 m³ 6:51 h Krone ZX 470 CD-456 8 96 t 3:00 h',
  ],
  [
    'the totals by field',
    'Long Acre Oakridge Farm · 13.2 ha 30.8 m³/ha 22 407 m³ 6:51 h',
  ],
  ['a corrected count', 'Corrected; GPS counted 14 15 277.5 m³ 4:51 h'],
  ['an operation that was entered by hand', 'Entered by hand 3 55.5 m³'],
  ['an end after midnight', '21:45 – 00:45 +1 day'],
])('shows %s', async (_, expected) => {
  expect(await getText(buildMixedOperations())).toContain(expected);
});

test('shows no prices', async () => {
  expect(await getText(buildMixedOperations())).not.toContain('€');
});

test('states how many loads the total quantity leaves out', async () => {
  const operations = [
    ...buildMixedOperations(),
    buildOperation({finalCount: 5}),
  ];

  expect(await getText(operations)).toContain('5 loads have no quantity');
});

test('states that a day has no operations', async () => {
  expect(await getText([])).toContain('No operations were recorded.');
});
