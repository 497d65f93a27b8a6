import {listOperationIds, listRecordsByIds} from '../../database/backupQueries';
import type {Database} from '../../database/connection';
import {listTombstones} from '../../database/deletedOperationRepository';
import {readMasterData} from '../../database/masterDataQueries';
import {
  BRITISH_LOCALE,
  createFakeServices,
  type FakeServices,
} from '../../dev/fakes/createFakeServices';
import {createMemoryDatabase} from '../../dev/fakes/createMemoryDatabase';
import {getDefaultSettings} from '../../models/settings';
import {createBackup} from '../../reports/backup/createBackup';
import {previewRestore} from '../../reports/backup/previewRestore';
import {restoreBackup} from '../../reports/backup/restoreBackup';
import type {ReportContext} from '../../reports/reportContext';
import {TEMPORARY_DIRECTORY} from '../../services/FileStore';
import {buildLocalization} from '../builders';
import {seedDatabase, type SeedData} from '../seedDatabase';

/** It has no extension: a restore must not depend on the name of the file. */
const PICKED_FILE_PATH = 'temporary/picked-file';

/** The backup functions on one phone. Archives pass between phones as bytes. */
export function wrapTestPhone(services: FakeServices, database: Database) {
  const {fileStore} = services;
  const context = {
    services,
    database,
    localization: buildLocalization(),
    settings: getDefaultSettings(BRITISH_LOCALE),
    onProgress: jest.fn<void, [number]>(),
  } satisfies ReportContext;

  async function readRecords() {
    return listRecordsByIds(database, await listOperationIds(database));
  }

  return {
    ...services,
    ...context,
    readRecords,
    async createArchive() {
      const {path} = await createBackup(context);
      return fileStore.readBytes(path);
    },
    previewArchive(archive: Uint8Array) {
      fileStore.files.set(PICKED_FILE_PATH, archive);
      return previewRestore(context, PICKED_FILE_PATH);
    },
    restoreArchive(archive: Uint8Array, options = {includeDeleted: false}) {
      fileStore.files.set(PICKED_FILE_PATH, archive);
      return restoreBackup(context, PICKED_FILE_PATH, options);
    },
    /** Returns everything that a restore can change. */
    async readContent() {
      const files = [...fileStore.files].filter(
        ([path]) => !path.startsWith(TEMPORARY_DIRECTORY),
      );
      return {
        ...(await readMasterData(database)),
        tombstones: await listTombstones(database),
        records: await readRecords(),
        files: Object.fromEntries(files),
        schemaNames: await database.execute(
          'SELECT name FROM sqlite_schema ORDER BY name',
        ),
      };
    },
  };
}

/** `databaseBytes` is the content of an existing database file. */
export async function openTestPhone(databaseBytes?: Uint8Array) {
  const {database, sqlDatabase} = await createMemoryDatabase(databaseBytes);
  return wrapTestPhone(createFakeServices(sqlDatabase), database);
}

export function createEmptyPhone() {
  return openTestPhone();
}

/** A phone with the default vehicle, farm and field, unless `seedData` differs. */
export async function createTestPhone(seedData?: SeedData) {
  const phone = await createEmptyPhone();
  await seedDatabase(phone.database, seedData);
  return phone;
}

/** Returns the backup of another phone that holds `seedData` and `photos`. */
export async function buildArchive(
  seedData?: SeedData,
  photos: Record<string, Uint8Array> = {},
) {
  const phone = await createTestPhone(seedData);
  for (const [path, bytes] of Object.entries(photos)) {
    await phone.fileStore.writeBytes(path, bytes);
  }
  return phone.createArchive();
}
