import {buildOperation} from '../test/builders';
import {groupByField, sumOperations} from './totals';

test('never adds different units', () => {
  const {quantities} = sumOperations([
    buildOperation({finalCount: 2, capacity: {amount: 10, unit: 'tonne'}}),
    buildOperation({
      finalCount: 1,
      capacity: {amount: 18, unit: 'cubic_metre'},
    }),
    buildOperation({finalCount: 1, capacity: {amount: 5, unit: 'tonne'}}),
  ]);

  expect(quantities).toEqual([
    {amount: 18, unit: 'cubic_metre'},
    {amount: 25, unit: 'tonne'},
  ]);
});

test('never adds different currencies', () => {
  const {charges} = sumOperations([
    buildOperation({
      finalCount: 1,
      price: {basis: 'load', amountMicros: 1_000_000, currency: 'EUR'},
    }),
    buildOperation({
      finalCount: 2,
      price: {basis: 'load', amountMicros: 1_000_000, currency: 'CHF'},
    }),
  ]);

  expect(charges).toEqual([
    {amountMinor: 100, currency: 'EUR'},
    {amountMinor: 200, currency: 'CHF'},
  ]);
});

test('keeps deleted fields apart by their names', () => {
  const operation = buildOperation({fieldId: null});
  const otherOperation = {
    ...operation,
    snapshot: {...operation.snapshot, fieldName: 'Mill Meadow'},
  };

  const groups = groupByField([operation, otherOperation, operation]);

  expect(groups.map(group => group.operations.length)).toEqual([2, 1]);
});
