import {screen} from '@testing-library/react-native';
import {buildRecord, buildVehicle, START_AT} from '../builders';
import {NO_RECORDS, renderApp, renderLiveOperation} from './renderApp';
import {doubleTap, tap, typeText} from './userActions';

const VEHICLE_NAME = 'Zunhammer SKE 18.5';
const PHOTO_PATH = 'photos/original.jpg';

async function openNewVehicle() {
  const app = await renderApp(NO_RECORDS);
  await tap('Vehicles', 'Add');
  return app;
}

async function openVehicleWithPhoto() {
  const app = await renderApp({
    vehicles: [buildVehicle({photoPath: PHOTO_PATH})],
    prepareDevice: ({fileStore}) =>
      fileStore.writeBytes(PHOTO_PATH, Uint8Array.of(9)),
  });
  await tap('Vehicles', VEHICLE_NAME);
  return app;
}

test('trims a plate and converts it to upper case', async () => {
  await openNewVehicle();

  await typeText('Licence plate', ' clp-k 470 ');
  await tap('Save');

  expect(screen.getByText('CLP-K 470')).toBeVisible();
});

test('reads a capacity with a decimal comma', async () => {
  await openNewVehicle();

  await tap('Load size');
  await typeText('Quantity', '16,5');
  await tap('Tonnes', 'Done', 'Save');

  expect(screen.getByText('Slurry tanker · 16.5 t')).toBeVisible();
});

test('a double tap on Save stores one vehicle', async () => {
  await openNewVehicle();

  await doubleTap('Save');

  expect(screen.getByText('1 in use')).toBeVisible();
});

test('asks before discarding typed text', async () => {
  await openNewVehicle();
  await typeText('Make', 'Krone');

  await tap('Back', 'Keep editing');

  expect(screen.getByLabelText('Make')).toHaveDisplayValue('Krone');
});

test('Discard closes the form without saving', async () => {
  await openNewVehicle();
  await typeText('Make', 'Krone');

  await tap('Back', 'Discard');

  expect(screen.getByText('Add a vehicle first')).toBeVisible();
});

test('a failed save is reported and keeps the form', async () => {
  const app = await openNewVehicle();
  await typeText('Make', 'Krone');
  app.sqlDatabase.setDiskFull(true);

  await tap('Save');

  expect(screen.getByText('Not saved')).toBeVisible();
  expect(screen.getByLabelText('Make')).toHaveDisplayValue('Krone');
});

test('a failing camera is reported', async () => {
  const app = await openNewVehicle();
  jest
    .spyOn(app.photoPicker, 'pickPhoto')
    .mockRejectedValue(new Error('camera_unavailable'));

  await tap('Take photo');

  expect(screen.getByText('No photo was added')).toBeVisible();
});

test('replacing a photo deletes the previous file', async () => {
  const app = await openVehicleWithPhoto();

  await tap('Choose photo', 'Save');

  expect([...app.fileStore.files.values()]).toEqual([
    app.photoPicker.fileBytes,
  ]);
});

test('a failed save keeps only the previous photo', async () => {
  const app = await openVehicleWithPhoto();
  app.sqlDatabase.setDiskFull(true);

  await tap('Choose photo', 'Save');

  expect(await app.fileStore.listFiles('photos')).toEqual([PHOTO_PATH]);
});

test('removing a photo deletes its file', async () => {
  const app = await openVehicleWithPhoto();

  await tap('Remove photo', 'Save');

  expect(app.fileStore.files.size).toBe(0);
});

test('deleting a vehicle deletes its photo', async () => {
  const app = await openVehicleWithPhoto();

  await tap('Delete vehicle', 'Delete');

  expect(screen.getByText('Add a vehicle first')).toBeVisible();
  expect(app.fileStore.files.size).toBe(0);
});

test('a vehicle with operations is archived instead of deleted', async () => {
  await renderApp({records: [buildRecord(1)]});
  await tap('Vehicles', VEHICLE_NAME);
  expect(screen.queryByText('Delete vehicle')).toBeNull();

  await tap('Archive vehicle');

  expect(screen.getByText('Archived (1)')).toBeVisible();
});

test('an archived vehicle can be restored', async () => {
  await renderApp({vehicles: [buildVehicle({archivedAt: START_AT})]});

  await tap(
    'Vehicles',
    'Archived (1)',
    VEHICLE_NAME,
    'Put back in use',
    'Back',
  );

  expect(screen.getByText('1 in use')).toBeVisible();
});

test('the vehicle of the active operation can be neither archived nor deleted', async () => {
  await renderLiveOperation();

  await tap('Vehicles', VEHICLE_NAME);

  expect(screen.getByText('This vehicle is counting')).toBeVisible();
  expect(screen.queryByText(/^(Archive|Delete) vehicle$/)).toBeNull();
});

test('changing the capacity and the price leaves past operations unchanged', async () => {
  const vehicle = buildVehicle({
    capacity: {amount: 18, unit: 'tonne'},
    price: {basis: 'load', amountMicros: 40_000_000, currency: 'GBP'},
  });
  const app = await renderLiveOperation(
    {capacity: vehicle.capacity},
    {vehicles: [vehicle]},
  );
  await tap('End Operation', 'Save', 'Back');

  await tap('Vehicles', VEHICLE_NAME, 'Load size');
  await typeText('Quantity', '25');
  await tap('Done', 'Price');
  await typeText('Amount', '55');
  await tap('Done', 'Save');

  expect(screen.getByText('Slurry tanker · 25 t')).toBeVisible();
  expect(await app.readOperations()).toMatchObject([
    {capacity: vehicle.capacity, price: vehicle.price},
  ]);
});
