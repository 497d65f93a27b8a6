import {readStoredState, type StoredState} from '../../database/backupQueries';
import {
  isConstraintViolation,
  runWithStagingTables,
  stageRecords,
} from '../../database/restoreStaging';
import type {Settings} from '../../models/settings';
import type {ReportContext} from '../reportContext';
import {applyRestore, type AppliedRestore} from './applyRestore';
import {ArchiveError} from './ArchiveError';
import {openArchive, type ArchiveReader} from './archiveReader';
import {backupMutex} from './backupMutex';
import {mergeMasterData} from './mergeMasterData';
import {
  shouldRestoreOperation,
  toArchivedVersion,
  type ArchivedVersion,
  type RestoreOptions,
} from './mergeOutcome';
import {mergeSettings} from './mergeSettings';
import {assignPhotoPaths, copyPhotos, deletePhotos} from './restorePhotos';

/** The photos and the final transaction take the rest. */
const STAGING_PROGRESS_SHARE = 0.9;

export interface RestoreResult {
  restoredOperationCount: number;
  /** The settings for the caller to apply; null unless the install was empty. */
  settings: Settings | null;
}

interface RestoreInput {
  archive: ArchiveReader;
  stored: StoredState;
  options: RestoreOptions;
}

async function stageOperations(
  {database, onProgress}: ReportContext,
  {archive, stored, options}: RestoreInput,
): Promise<ArchivedVersion[]> {
  const versions: ArchivedVersion[] = [];
  await archive.readRecords(async (batch, ratio) => {
    const records = batch.filter(({operation}) =>
      shouldRestoreOperation(operation, stored, options),
    );
    await stageRecords(database, records);
    versions.push(
      ...records.map(({operation}) => toArchivedVersion(operation)),
    );
    onProgress(ratio * STAGING_PROGRESS_SHARE);
  });
  return versions;
}

/** Photos are copied before the commit, so that no row refers to a missing file. */
async function writeRecordsAndPhotos(
  context: ReportContext,
  input: RestoreInput,
): Promise<AppliedRestore> {
  const {database, services} = context;
  const {archive, stored, options} = input;
  const {changedVehicles} = mergeMasterData(archive.masterData, stored);
  const photoPaths = await assignPhotoPaths(
    services.fileStore,
    changedVehicles,
  );
  const vehicles = changedVehicles.map(({photoPath, ...vehicle}) => ({
    ...vehicle,
    photoPath: photoPath && (photoPaths.get(photoPath) ?? null),
  }));

  try {
    return await runWithStagingTables(database, async () => {
      const operations = await stageOperations(context, input);
      await copyPhotos(services.fileStore, archive, photoPaths);
      const staged = {
        masterData: {...archive.masterData, vehicles},
        tombstones: archive.tombstones,
        operations,
      };
      return database.runTransaction(transaction =>
        applyRestore(transaction, staged, options),
      );
    });
  } catch (error) {
    await deletePhotos(services.fileStore, [...photoPaths.values()]);
    throw isConstraintViolation(error)
      ? new ArchiveError('invalid_records', String(error))
      : error;
  }
}

/** Merges the archive into this phone's records: completely, or not at all. */
export function restoreBackup(
  context: ReportContext,
  archivePath: string,
  options: RestoreOptions,
): Promise<RestoreResult> {
  const {database, services, settings, onProgress} = context;
  return backupMutex.runExclusive(async () => {
    const archive = await openArchive(services.fileStore, archivePath);
    const stored = await database.runTransaction(readStoredState);
    const {restoredOperationCount, unusedPhotoPaths} =
      await writeRecordsAndPhotos(context, {archive, stored, options});
    await deletePhotos(services.fileStore, unusedPhotoPaths);
    onProgress(1);
    return {
      restoredOperationCount,
      settings: mergeSettings(archive, stored.masterData, settings),
    };
  });
}
