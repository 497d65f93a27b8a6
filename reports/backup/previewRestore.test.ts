import {markOperationDeleted} from '../../database/deletedOperationRepository';
import {
  buildArchive,
  createEmptyPhone,
  createTestPhone,
} from '../../test/backup/createTestPhone';
import {
  buildField,
  buildRecord,
  buildVehicle,
  START_AT,
} from '../../test/builders';

test('summarizes what the archive holds', async () => {
  const archive = await buildArchive(
    {
      vehicles: [
        buildVehicle({photoPath: 'photos/tanker.jpg'}),
        buildVehicle({id: 'vehicle-2'}),
      ],
      records: [buildRecord(3, {localDate: '2027-04-02'}), buildRecord(4)],
    },
    {'photos/tanker.jpg': Uint8Array.of(1)},
  );
  const phone = await createEmptyPhone();

  expect(await phone.previewArchive(archive)).toMatchObject({
    createdAt: START_AT,
    dateRange: {startDate: '2027-03-17', endDate: '2027-04-02'},
    operationCount: 2,
    loadCount: 7,
    vehicleCount: 2,
    farmCount: 1,
    fieldCount: 1,
    photoCount: 1,
    hasChanges: true,
  });
});

test('counts each operation under its outcome', async () => {
  const records = ['new', 'updated', 'unchanged', 'billed', 'deleted'].map(id =>
    buildRecord(1, {id}),
  );
  const phone = await createTestPhone({
    records: [
      buildRecord(1, {id: 'updated', updatedAt: START_AT}),
      buildRecord(1, {id: 'unchanged'}),
      buildRecord(1, {id: 'billed', updatedAt: START_AT, billedAt: START_AT}),
    ],
  });
  await markOperationDeleted(phone.database, 'deleted', START_AT);

  const {operations} = await phone.previewArchive(
    await buildArchive({records}),
  );

  expect(operations).toEqual({
    newCount: 1,
    updatedCount: 1,
    unchangedCount: 1,
    billedConflictCount: 1,
    deletedHereCount: 1,
  });
});

test('finds no changes in the latest backup of this phone', async () => {
  const phone = await createTestPhone({
    records: [buildRecord(2, {billedAt: START_AT})],
  });

  const preview = await phone.previewArchive(await phone.createArchive());

  expect(preview).toMatchObject({
    operations: {unchangedCount: 1},
    hasChanges: false,
  });
});

test('finds a change if only a field is new', async () => {
  const archive = await buildArchive({
    fields: [buildField({id: 'field-2', name: 'Mill Field'})],
  });
  const phone = await createTestPhone();

  expect(await phone.previewArchive(archive)).toMatchObject({
    dateRange: null,
    hasChanges: true,
  });
});

test('writes nothing', async () => {
  const phone = await createEmptyPhone();
  const expectedContent = await phone.readContent();

  await phone.previewArchive(await buildArchive({records: [buildRecord(2)]}));

  expect(await phone.readContent()).toEqual(expectedContent);
});
