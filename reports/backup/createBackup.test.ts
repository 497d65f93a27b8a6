import {unzipSync} from 'fflate';
import {deleteFarm} from '../../database/farmRepository';
import {
  buildArchive,
  createEmptyPhone,
  createTestPhone,
} from '../../test/backup/createTestPhone';
import {buildRecord, buildVehicle} from '../../test/builders';
import {createBackup} from './createBackup';

const vehicles = [buildVehicle({photoPath: 'photos/tanker.jpg'})];
const records = Array.from({length: 9}, () => buildRecord(2));

test('names the file after the local date and time', async () => {
  const phone = await createTestPhone();

  expect(await createBackup(phone)).toEqual({
    path: 'temporary/Tallygate_Backup_2027-03-17_09-45.zip',
    mimeType: 'application/zip',
  });
});

test('writes operation batches, used photos, the master data and the manifest', async () => {
  const archive = await buildArchive(
    {vehicles, records},
    {
      'photos/tanker.jpg': Uint8Array.of(1),
      'photos/unused.jpg': Uint8Array.of(2),
    },
  );

  expect(Object.keys(unzipSync(archive))).toEqual([
    'operations/00001.json',
    'operations/00002.json',
    'operations/00003.json',
    'photos/tanker.jpg',
    'master-data.json',
    'tallygate-backup.json',
  ]);
});

test('reports progress after each batch', async () => {
  const phone = await createTestPhone({records});

  await createBackup(phone);

  expect(phone.onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
});

test('backs up a vehicle whose photo file is missing', async () => {
  const archive = await buildArchive({vehicles});
  const phone = await createEmptyPhone();

  await phone.restoreArchive(archive);

  expect((await phone.readContent()).vehicles).toEqual([
    buildVehicle({photoPath: null}),
  ]);
});

test('writes a valid file when it is called twice at once', async () => {
  const phone = await createTestPhone({records});

  const [{path}] = await Promise.all([
    createBackup(phone),
    createBackup(phone),
  ]);

  const archive = await phone.fileStore.readBytes(path);
  expect(await phone.previewArchive(archive)).toMatchObject({
    operationCount: 9,
  });
});

test('keeps references valid if a farm is deleted meanwhile', async () => {
  const phone = await createTestPhone({records});
  phone.onProgress.mockImplementationOnce(() => {
    void deleteFarm(phone.database, 'farm-1');
  });

  const archive = await phone.createArchive();

  expect(await phone.previewArchive(archive)).toMatchObject({
    operationCount: 9,
    farmCount: 1,
  });
});

test('leaves no partial file if a write fails', async () => {
  const phone = await createTestPhone({records});
  jest
    .spyOn(phone.fileStore, 'appendBytes')
    .mockRejectedValue(new Error('ENOSPC'));

  await expect(createBackup(phone)).rejects.toThrow('ENOSPC');

  expect(phone.fileStore.files.size).toBe(0);
});
