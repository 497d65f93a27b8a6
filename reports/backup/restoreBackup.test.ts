import {markOperationDeleted} from '../../database/deletedOperationRepository';
import {listEndedOperations} from '../../database/operationRepository';
import {sumOperations} from '../../models/totals';
import {
  buildArchive,
  createEmptyPhone,
  createTestPhone,
  wrapTestPhone,
} from '../../test/backup/createTestPhone';
import {
  buildFarm,
  buildField,
  buildRecord,
  buildVehicle,
  START_AT,
} from '../../test/builders';
import {startTestOperation} from '../../test/createTestTracker';

const PHOTO_PATH = 'photos/tanker.jpg';
const PHOTO_BYTES = Uint8Array.of(255, 216, 255);
const vehicles = [buildVehicle({photoPath: PHOTO_PATH})];

describe('on an empty install', () => {
  test('gives identical records and photos', async () => {
    const app = await startTestOperation(
      {farmId: 'farm-1', fieldId: 'field-1'},
      {vehicles, records: [buildRecord(400)]},
    );
    await app.vehicle.driveCycles(2);
    await app.tracker.undoLastLoad();
    await app.tracker.setPaused(true);
    await app.tracker.endOperation();
    await app.fileStore.writeBytes(PHOTO_PATH, PHOTO_BYTES);
    await markOperationDeleted(app.database, 'deleted-operation', START_AT);
    const oldPhone = wrapTestPhone(app, app.database);
    const newPhone = await createEmptyPhone();

    await newPhone.restoreArchive(await oldPhone.createArchive());

    expect(await newPhone.readContent()).toEqual(await oldPhone.readContent());
  });

  test('gives the same statement totals', async () => {
    const records = [3, 4, 5, 6, 7].map(loadCount =>
      buildRecord(loadCount, {
        capacity: {amount: 18.5, unit: 'cubic_metre'},
        price: {basis: 'cubic_metre', amountMicros: 3_200_000, currency: 'EUR'},
      }),
    );
    const phone = await createEmptyPhone();

    await phone.restoreArchive(await buildArchive({records}));

    const operations = await listEndedOperations(phone.database, {
      farmId: 'farm-1',
      startDate: '2027-03-01',
      endDate: '2027-03-31',
    });
    expect(sumOperations(operations)).toEqual({
      loadCount: 25,
      quantities: [{amount: 462.5, unit: 'cubic_metre'}],
      workingTimeMs: 30_000_000,
      charges: [{amountMinor: 148_000, currency: 'EUR'}],
    });
  });

  test('keeps text with any characters', async () => {
    const farms = [
      buildFarm({name: 'Große Łąka 🚜', note: '"a"\\u0041\n\'); --'}),
    ];
    const phone = await createEmptyPhone();

    await phone.restoreArchive(await buildArchive({farms}));

    expect((await phone.readContent()).farms).toEqual(farms);
  });

  test('restores a photo that contains zip signatures', async () => {
    const photos = {
      [PHOTO_PATH]: Uint8Array.of(0x50, 0x4b, 7, 8, 0x50, 0x4b, 3, 4, 0),
    };
    const phone = await createEmptyPhone();

    await phone.restoreArchive(await buildArchive({vehicles}, photos));

    expect((await phone.readContent()).files).toEqual(photos);
  });

  test('returns the settings, apart from the state of onboarding', async () => {
    const oldPhone = await createTestPhone();
    oldPhone.settings.businessName = 'Meyer Contracting';
    oldPhone.settings.hasCompletedOnboarding = true;
    const newPhone = await createEmptyPhone();

    const {settings} = await newPhone.restoreArchive(
      await oldPhone.createArchive(),
    );

    expect(settings).toEqual({
      ...oldPhone.settings,
      hasCompletedOnboarding: false,
      lastBackupAt: START_AT,
    });
  });
});

test('returns no settings on an install with records', async () => {
  const phone = await createTestPhone();

  const {settings} = await phone.restoreArchive(await buildArchive());

  expect(settings).toBeNull();
});

test('restores once when it is called twice at once', async () => {
  const archive = await buildArchive({records: [buildRecord(2)]});
  const phone = await createEmptyPhone();

  const results = await Promise.all([
    phone.restoreArchive(archive),
    phone.restoreArchive(archive),
  ]);

  expect(results.map(result => result.restoredOperationCount)).toEqual([1, 0]);
});

test('reports progress after each batch and at the end', async () => {
  const records = Array.from({length: 8}, () => buildRecord(1));
  const phone = await createEmptyPhone();

  await phone.restoreArchive(await buildArchive({records}));

  expect(phone.onProgress.mock.calls.flat()).toEqual([0.45, 0.9, 1]);
});

test('lets the tracker count and store loads while rows are staged', async () => {
  const archive = await buildArchive(
    {
      vehicles: [
        buildVehicle({photoPath: PHOTO_PATH, updatedAt: START_AT + 1}),
      ],
      records: [buildRecord(5)],
    },
    {[PHOTO_PATH]: PHOTO_BYTES},
  );
  const app = await startTestOperation();
  const phone = wrapTestPhone(app, app.database);
  // The photo is written between staging and the final transaction.
  jest
    .spyOn(app.fileStore, 'writeBytes')
    .mockImplementationOnce(() => app.vehicle.driveCycles(2));

  await phone.restoreArchive(archive);

  expect(await phone.readRecords()).toMatchObject([
    {operation: {status: 'active', finalCount: 2}},
    {operation: {status: 'ended', finalCount: 5}},
  ]);
});

describe('with added and replaced rows and photos', () => {
  const storedRecord = buildRecord(2, {id: 'operation-1', updatedAt: START_AT});
  let archive: Uint8Array;

  beforeAll(async () => {
    archive = await buildArchive(
      {
        vehicles: [
          buildVehicle({photoPath: PHOTO_PATH, updatedAt: START_AT + 1}),
          buildVehicle({id: 'vehicle-2', photoPath: 'photos/wagon.jpg'}),
        ],
        farms: [buildFarm(), buildFarm({id: 'farm-2', name: 'Elm Farm'})],
        fields: [buildField(), buildField({id: 'field-2', farmId: 'farm-2'})],
        records: [
          buildRecord(3, {id: 'operation-1'}),
          ...Array.from({length: 4}, () => buildRecord(1)),
        ],
      },
      {[PHOTO_PATH]: Uint8Array.of(1), 'photos/wagon.jpg': Uint8Array.of(2)},
    );
  });

  async function createOfficePhone() {
    const phone = await createTestPhone({vehicles, records: [storedRecord]});
    await phone.fileStore.writeBytes(PHOTO_PATH, PHOTO_BYTES);
    return phone;
  }

  /** Returns the statements of a successful restore, up to its last COMMIT. */
  async function listRestoreStatements() {
    const phone = await createOfficePhone();
    const statements: string[] = [];
    phone.sqlDatabase.onExecute = sql => statements.push(sql);
    await phone.restoreArchive(archive);
    return statements.slice(0, statements.lastIndexOf('COMMIT') + 1);
  }

  test('a second restore changes nothing', async () => {
    const phone = await createOfficePhone();
    await phone.restoreArchive(archive);
    const expectedContent = await phone.readContent();

    const {restoredOperationCount} = await phone.restoreArchive(archive);

    expect(restoredOperationCount).toBe(0);
    expect(await phone.readContent()).toEqual(expectedContent);
  });

  test('a failure of any statement changes nothing', async () => {
    const statements = await listRestoreStatements();
    const phone = await createOfficePhone();
    const expectedContent = await phone.readContent();
    expect(statements.length).toBeGreaterThan(40);

    for (const failingIndex of statements.keys()) {
      let index = 0;
      phone.sqlDatabase.onExecute = () => {
        if (index++ === failingIndex) {
          throw new Error('disk I/O error');
        }
      };

      await expect(phone.restoreArchive(archive)).rejects.toThrow(
        'disk I/O error',
      );

      expect(await phone.readContent()).toEqual(expectedContent);
    }
  });

  test.each([1, 2])(
    'a partial write of photo %i changes nothing',
    async failingWrite => {
      const phone = await createOfficePhone();
      const expectedContent = await phone.readContent();
      let writeCount = 0;
      jest
        .spyOn(phone.fileStore, 'writeBytes')
        .mockImplementation(async (path, bytes) => {
          phone.fileStore.files.set(path, bytes);
          if (++writeCount === failingWrite) {
            throw new Error('ENOSPC');
          }
        });

      await expect(phone.restoreArchive(archive)).rejects.toThrow('ENOSPC');

      expect(await phone.readContent()).toEqual(expectedContent);
    },
  );

  test('succeeds although a superseded photo cannot be deleted', async () => {
    const phone = await createOfficePhone();
    jest.spyOn(phone.fileStore, 'delete').mockRejectedValue(new Error('EIO'));

    expect(await phone.restoreArchive(archive)).toMatchObject({
      restoredOperationCount: 5,
    });
  });

  test('discards the rows that a killed process had staged', async () => {
    const phone = await createOfficePhone();
    const {schemaNames} = await phone.readContent();
    await phone.database.execute(
      'CREATE TABLE staged_zone_events AS SELECT * FROM zone_events',
    );

    const {restoredOperationCount} = await phone.restoreArchive(archive);

    expect(restoredOperationCount).toBe(5);
    expect(await phone.readContent()).toMatchObject({schemaNames});
  });
});
