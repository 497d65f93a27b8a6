import type {Operation} from '../../models/operation';
import {buildLocalization, buildOperation} from '../../test/builders';
import {getDocumentText} from '../../test/pdf/documentText';
import {
  buildMixedOperations,
  BUSINESS,
  MARCH,
  SLURRY_DETAILS,
  SLURRY_PRICE,
} from '../../test/pdf/samples';
import {createStatementDocument} from './statementDocument';

function getText(operations: Operation[]) {
  const statement = {
    farmName: 'Oakridge Farm',
    range: MARCH,
    issueDate: '2027-04-01',
    operations,
  };
  return getDocumentText(
    createStatementDocument(statement, BUSINESS, buildLocalization()),
  );
}

/** 185 m³ for €592.00. */
function buildPricedOperation(overrides: Partial<Operation> = {}) {
  return buildOperation({
    ...SLURRY_DETAILS,
    finalCount: 10,
    price: SLURRY_PRICE,
    ...overrides,
  });
}

test.each([
  ['the range', '1 Mar 2027 – 31 Mar 2027 Issued on 1 Apr 2027'],
  [
    'the totals',
    '30 Loads 407 m³ + 96 t Quantity 9:51 h Working time €1,350.60 Amount',
  ],
  [
    'the figures of a field',
    'Long Acre 13.2 ha 30.8 m³/ha 22 407 m³ 6:51 h €1,065.60 1 without a price',
  ],
  [
    'the figures of an operation',
    '15 277.5 m³ 21 m³/ha 4:51 h €888.00 €3.20 per m³',
  ],
  [
    'that an operation has no price',
    '1 operation has no price and is not included',
  ],
  [
    'that an operation is billed',
    'The totals include 1 operation that is marked as billed.',
  ],
  ['an operation that was entered by hand', 'Entered by hand 3 55.5 m³'],
])('shows %s', async (_, expected) => {
  expect(await getText(buildMixedOperations())).toContain(expected);
});

test('does not add different currencies', async () => {
  const operations = [
    buildPricedOperation(),
    buildPricedOperation({price: {...SLURRY_PRICE, currency: 'GBP'}}),
  ];

  expect(await getText(operations)).toContain('€592.00 + £592.00 Amount');
});

test('treats a price for another unit as no price', async () => {
  const operations = [
    buildPricedOperation(),
    buildPricedOperation({price: {...SLURRY_PRICE, basis: 'tonne'}}),
  ];

  expect(await getText(operations)).toContain(
    '€592.00 Amount 1 operation has no price',
  );
});

test('omits amounts if no operation has a price', async () => {
  expect(await getText([buildPricedOperation({price: null})])).not.toMatch(
    /Amount|price/,
  );
});

test('gives no combined rate for spreading and harvesting on one field', async () => {
  const operations = [
    buildPricedOperation(),
    buildPricedOperation({mode: 'harvesting'}),
  ];

  expect(await getText(operations)).toContain('Long Acre 13.2 ha – 20');
});

test('states that a range has no operations', async () => {
  expect(await getText([])).toContain('No operations were recorded.');
});
