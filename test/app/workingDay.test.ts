import {screen} from '@testing-library/react-native';
import {countBy} from 'es-toolkit/array';
import Papa from 'papaparse';
import {buildFarm, buildField, buildVehicle} from '../builders';
import {renderLiveOperation, type TestApp} from './renderApp';
import {getControl, tap} from './userActions';

// The day, worked out by hand at 20 m³ a load and £3 a cubic metre:
//
//   Field        Farm       Time         Pause  Loads  m³   m³/ha  Hours  Amount
//   Long Acre    Oakridge   09:45–10:05         3      60   6      0:20   £180
//   Mill Meadow  Oakridge   10:05–10:40  0:10   2      40   10     0:25   £120
//   River Flat   Millbrook  10:40–11:10         3 + 1  80   16     0:30   £240

const capacity = {amount: 20, unit: 'cubic_metre'} as const;

const MASTER_DATA = {
  vehicles: [
    buildVehicle({
      capacity,
      price: {basis: 'cubic_metre', amountMicros: 3_000_000, currency: 'GBP'},
    }),
  ],
  farms: [buildFarm(), buildFarm({id: 'farm-2', name: 'Millbrook Dairy'})],
  fields: [
    buildField({areaHa: 10}),
    buildField({id: 'field-2', name: 'Mill Meadow', areaHa: 4}),
    buildField({
      id: 'field-3',
      farmId: 'farm-2',
      name: 'River Flat',
      areaHa: 5,
    }),
  ],
};

async function driveDay() {
  const app = await renderLiveOperation(
    {capacity, farmId: 'farm-1', fieldId: 'field-1'},
    MASTER_DATA,
  );
  const standUntil = (time: string) =>
    app.standStill(Date.parse(`2027-03-17T${time}+01:00`) - app.clock.now());

  await app.driveCycles(3);
  await standUntil('10:05');
  await tap('More', 'Next field', 'Field', 'Mill Meadow');
  await tap('I am empty', 'Start next field', 'Save');

  await app.driveCycles(2);
  await standUntil('10:20');
  await tap('Pause');
  await app.driveCycles(1);
  await standUntil('10:30');
  await tap('Resume');
  await standUntil('10:40');
  await tap('More', 'Next field', 'Farm', 'Millbrook Dairy');
  await tap('Field', 'River Flat', 'I am empty', 'Start next field', 'Save');

  await app.driveCycles(3);
  await tap('Add a load', 'Add it');
  await standUntil('11:10');
  await tap('End Operation', 'Save', 'Back');
  return app;
}

async function sharePdf(app: TestApp) {
  await tap('Share');
  return (await app.readLastSharedText()).replace(/(<[^>]*>|\s)+/g, ' ');
}

async function shareCsv(app: TestApp, buttonLabel: string) {
  await tap(buttonLabel);
  return Papa.parse<Record<string, unknown>>(await app.readLastSharedText(), {
    header: true,
    dynamicTyping: true,
    skipEmptyLines: true,
  }).data;
}

test('Days, the daily PDF, the statements and the CSV files agree on a working day', async () => {
  const app = await driveDay();

  await tap('Days');
  expect(getControl('Today')).toHaveTextContent(
    'Today3 operations · 2 farms9loads',
  );

  await tap('Today');
  expect(await sharePdf(app)).toContain(
    '9 Loads 180 m³ Quantity 1:15 h Working time',
  );

  await tap('Back', 'Statement', 'Farm', 'Millbrook Dairy');
  expect(screen.getByText('£240.00')).toBeVisible();
  expect(await sharePdf(app)).toContain(
    'River Flat 5 ha 16 m³/ha 4 80 m³ 0:30 h £240.00',
  );

  await tap('Farm', 'Oakridge Farm');
  expect(screen.getByText('£300.00')).toBeVisible();
  expect(await sharePdf(app)).toContain(
    'Long Acre 10 ha 6 m³/ha 3 60 m³ 0:20 h £180.00 ' +
      'Mill Meadow 4 ha 10 m³/ha 2 40 m³ 0:25 h £120.00 ' +
      'Total 5 100 m³ 0:45 h £300.00',
  );

  await tap('Farm', 'All farms');
  expect(await shareCsv(app, 'Operations')).toMatchObject([
    {Field: 'Long Acre', Loads: 3, Quantity: 60, Amount: 180},
    {Field: 'Mill Meadow', Loads: 2, Quantity: 40, Amount: 120},
    {Field: 'River Flat', Loads: 4, Quantity: 80, Amount: 240},
  ]);
  const loadRows = await shareCsv(app, 'Single loads');
  expect(countBy(loadRows, row => String(row.Field))).toEqual({
    'Long Acre': 3,
    'Mill Meadow': 2,
    'River Flat': 4,
  });
});
