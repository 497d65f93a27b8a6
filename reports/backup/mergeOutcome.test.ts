import {deleteFarm} from '../../database/farmRepository';
import {
  buildArchive,
  createEmptyPhone,
  createTestPhone,
  wrapTestPhone,
} from '../../test/backup/createTestPhone';
import {buildRecord, HOUR_MS, START_AT} from '../../test/builders';
import {startTestOperation} from '../../test/createTestTracker';
import {
  deleteEndedOperation,
  setOperationsBilled,
} from '../../tracking/operationEdits';

const id = 'operation-1';
const olderRecord = buildRecord(3, {id, updatedAt: START_AT});
const newerRecord = buildRecord(2, {id, updatedAt: START_AT + HOUR_MS});

test('adds an operation and keeps those that the archive lacks', async () => {
  const addedRecord = buildRecord(4);
  const phone = await createTestPhone({records: [olderRecord]});

  await phone.restoreArchive(await buildArchive({records: [addedRecord]}));

  expect(await phone.readRecords()).toEqual([olderRecord, addedRecord]);
});

test('replaces an older operation together with its child rows', async () => {
  const phone = await createTestPhone({records: [olderRecord]});

  await phone.restoreArchive(await buildArchive({records: [newerRecord]}));

  expect(await phone.readRecords()).toEqual([newerRecord]);
});

test('keeps an operation that is newer on this phone', async () => {
  const phone = await createTestPhone({records: [newerRecord]});

  await phone.restoreArchive(await buildArchive({records: [olderRecord]}));

  expect(await phone.readRecords()).toEqual([newerRecord]);
});

test('never overwrites a billed operation', async () => {
  const billedRecord = buildRecord(3, {
    id,
    updatedAt: START_AT,
    billedAt: START_AT,
  });
  const phone = await createTestPhone({records: [billedRecord]});

  await phone.restoreArchive(await buildArchive({records: [newerRecord]}));

  expect(await phone.readRecords()).toEqual([billedRecord]);
});

test('never overwrites an operation that is billed during the restore', async () => {
  const phone = await createTestPhone({records: [olderRecord]});
  phone.onProgress.mockImplementationOnce(() => {
    void setOperationsBilled(phone, [id], true);
  });

  await phone.restoreArchive(await buildArchive({records: [newerRecord]}));

  expect(await phone.readRecords()).toMatchObject([
    {
      operation: {finalCount: 3, billedAt: START_AT},
      events: olderRecord.events,
    },
  ]);
});

test('never overwrites the operation that is running on this phone', async () => {
  const app = await startTestOperation();
  const phone = wrapTestPhone(app, app.database);
  const expectedRecords = await phone.readRecords();
  const finishedRecord = buildRecord(5, {id: app.operationId});

  await phone.restoreArchive(await buildArchive({records: [finishedRecord]}));

  expect(await phone.readRecords()).toEqual(expectedRecords);
});

test('links an operation to its deleted farm and field again', async () => {
  const phone = await createTestPhone({records: [olderRecord]});
  const archive = await phone.createArchive();
  await deleteFarm(phone.database, 'farm-1');

  await phone.restoreArchive(archive);

  expect(await phone.readRecords()).toEqual([olderRecord]);
});

describe('a partial copy that was edited after the operation finished', () => {
  const finishedRecord = buildRecord(5, {
    id,
    receivedFixCount: 900,
    updatedAt: START_AT,
  });
  const partialRecord = buildRecord(2, {
    id,
    receivedFixCount: 300,
    updatedAt: START_AT + HOUR_MS,
  });

  test('is replaced by the finished operation', async () => {
    const phone = await createTestPhone({records: [partialRecord]});

    await phone.restoreArchive(await buildArchive({records: [finishedRecord]}));

    expect(await phone.readRecords()).toEqual([finishedRecord]);
  });

  test('does not replace the finished operation', async () => {
    const phone = await createTestPhone({records: [finishedRecord]});

    await phone.restoreArchive(await buildArchive({records: [partialRecord]}));

    expect(await phone.readRecords()).toEqual([finishedRecord]);
  });
});

describe('a deleted operation', () => {
  async function deleteAfterBackup() {
    const phone = await createTestPhone({records: [olderRecord]});
    const archive = await phone.createArchive();
    await deleteEndedOperation(phone, id);
    return {phone, archive};
  }

  test('stays deleted by default', async () => {
    const {phone, archive} = await deleteAfterBackup();

    await phone.restoreArchive(archive);

    expect(await phone.readRecords()).toEqual([]);
  });

  test('returns with includeDeleted, and loses its tombstone', async () => {
    const {phone, archive} = await deleteAfterBackup();

    await phone.restoreArchive(archive, {includeDeleted: true});

    expect(await phone.readContent()).toMatchObject({
      records: [olderRecord],
      tombstones: [],
    });
  });

  test('stays deleted on a replacement phone', async () => {
    const {phone, archive} = await deleteAfterBackup();
    const newPhone = await createEmptyPhone();
    await newPhone.restoreArchive(await phone.createArchive());

    await newPhone.restoreArchive(archive);

    expect(await newPhone.readRecords()).toEqual([]);
  });

  test('is not deleted on a phone that still holds it', async () => {
    const {phone} = await deleteAfterBackup();
    const officePhone = await createTestPhone({records: [olderRecord]});

    await officePhone.restoreArchive(await phone.createArchive());

    expect(await officePhone.readContent()).toMatchObject({
      records: [olderRecord],
      tombstones: [],
    });
  });
});
