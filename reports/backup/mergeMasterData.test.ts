import {
  buildArchive,
  createTestPhone,
  wrapTestPhone,
} from '../../test/backup/createTestPhone';
import {buildVehicle, START_AT} from '../../test/builders';
import {startTestOperation} from '../../test/createTestTracker';

const STORED_PHOTO = Uint8Array.of(1);
const ARCHIVED_PHOTO = Uint8Array.of(2);
const storedVehicle = buildVehicle({photoPath: 'photos/stored.jpg'});

/** Restores another copy of `storedVehicle`, and returns the phone's content. */
async function restoreVehicleCopy(photoPath: string, updatedAt: number) {
  const vehicles = [buildVehicle({plate: 'CD-456', photoPath, updatedAt})];
  const phone = await createTestPhone({vehicles: [storedVehicle]});
  await phone.fileStore.writeBytes('photos/stored.jpg', STORED_PHOTO);
  await phone.restoreArchive(
    await buildArchive({vehicles}, {[photoPath]: ARCHIVED_PHOTO}),
  );
  return phone.readContent();
}

test('a newer vehicle replaces the stored one and its photo', async () => {
  const {vehicles, files} = await restoreVehicleCopy(
    'photos/archived.jpg',
    START_AT + 1,
  );

  expect(vehicles).toMatchObject([
    {plate: 'CD-456', photoPath: 'photos/archived.jpg'},
  ]);
  expect(files).toEqual({'photos/archived.jpg': ARCHIVED_PHOTO});
});

test('an older vehicle changes neither the row nor the photo', async () => {
  const {vehicles, files} = await restoreVehicleCopy(
    'photos/archived.jpg',
    START_AT - 1,
  );

  expect(vehicles).toEqual([storedVehicle]);
  expect(files).toEqual({'photos/stored.jpg': STORED_PHOTO});
});

test('a photo whose path is in use gets another path', async () => {
  const {vehicles, files} = await restoreVehicleCopy(
    'photos/stored.jpg',
    START_AT + 1,
  );

  const photoPath = String(vehicles[0]?.photoPath);
  expect(photoPath).toMatch(/^photos\/[\da-f-]{36}\.jpg$/);
  expect(files).toEqual({[photoPath]: ARCHIVED_PHOTO});
});

test('the vehicle of the running operation is not archived', async () => {
  const vehicles = [
    buildVehicle({archivedAt: START_AT, updatedAt: START_AT + 1}),
  ];
  const app = await startTestOperation();
  const phone = wrapTestPhone(app, app.database);

  await phone.restoreArchive(await buildArchive({vehicles}));

  expect((await phone.readContent()).vehicles).toMatchObject([
    {archivedAt: null},
  ]);
});
