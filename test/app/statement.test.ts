import {screen} from '@testing-library/react-native';
import {buildRecord, START_AT} from '../builders';
import {renderApp} from './renderApp';
import {pickDateTime, tap, typeText} from './userActions';

const BILLED_PRICE = {
  basis: 'load',
  amountMicros: 30_000_000,
  currency: 'GBP',
} as const;

async function openStatement() {
  const app = await renderApp({
    records: [
      buildRecord(1, {localDate: '2027-03-15'}),
      buildRecord(2, {localDate: '2027-03-14'}),
      buildRecord(4, {
        localDate: '2027-03-01',
        billedAt: START_AT,
        price: BILLED_PRICE,
      }),
      buildRecord(8, {localDate: '2027-02-28'}),
    ],
  });
  await tap('Days', 'Statement');
  return app;
}

async function setPrice(amount: string) {
  await tap('Set a price');
  await typeText('Amount', amount);
  await tap('Done');
}

test.each([
  ['This week', 1],
  ['This month', 3],
  ['Last month', 8],
])(
  '"%s" totals the unbilled loads of that period',
  async (period, expectedCount) => {
    await openStatement();

    await tap(period);

    expect(screen.getByLabelText(`Loads: ${expectedCount}`)).toBeVisible();
  },
);

test('a custom range includes both of its bounds', async () => {
  const app = await openStatement();

  await tap('Other dates');
  await pickDateTime(app, 'From', '2027-02-28T00:00');
  await pickDateTime(app, 'To', '2027-03-14T00:00');

  expect(screen.getByLabelText('Loads: 10')).toBeVisible();
});

test('includes billed operations on request', async () => {
  await openStatement();

  await tap('Include 1 billed operation');

  expect(screen.getByLabelText('Loads: 7')).toBeVisible();
});

test('a price gives the amount', async () => {
  await openStatement();

  await setPrice('42,50');

  expect(screen.getByText('£127.50')).toBeVisible();
});

test('a new price does not change a billed operation', async () => {
  await openStatement();
  await tap('Include 1 billed operation');

  await setPrice('50');

  // 3 unbilled loads at £50, and 4 billed loads at £30.
  expect(screen.getByText('£270.00')).toBeVisible();
});

test("marking as billed reduces the farm's unbilled loads", async () => {
  await openStatement();

  await tap('Mark as billed', 'Yes, billed', 'Back', 'Farms');

  expect(screen.getByText('8 loads unbilled')).toBeVisible();
});

test('a farm opens a statement of all its unbilled work', async () => {
  await openStatement();

  await tap('Back', 'Farms', 'Oakridge Farm', 'Bill this work');

  expect(screen.getByLabelText('Loads: 11')).toBeVisible();
});
