import {chunk} from 'es-toolkit/array/chunk';
import {unionBy} from 'es-toolkit/array/unionBy';
import {listOperationIds, listRecordsByIds} from '../../database/backupQueries';
import {listTombstones} from '../../database/deletedOperationRepository';
import {readMasterData} from '../../database/masterDataQueries';
import {getLocalDate, toWallClock} from '../../models/localDate';
import type {MasterData} from '../../models/masterData';
import type {Vehicle} from '../../models/vehicle';
import type {Clock} from '../../services/Clock';
import {PHOTO_DIRECTORY, type FileStore} from '../../services/FileStore';
import type {ExportFile} from '../../services/ShareService';
import {createExportPath} from '../fileName';
import type {ReportContext} from '../reportContext';
import {MASTER_DATA_PATH, OPERATION_DIRECTORY} from './archiveFormat';
import {backupMutex} from './backupMutex';
import {createArchiveWriter, type ArchiveWriter} from './archiveWriter';

/** Bounds the memory, the database lock and the blocking time of one step. */
const OPERATIONS_PER_ENTRY = 4;

/** The time of day keeps several drivers' backups of one date apart. */
function createArchivePath(clock: Clock, createdAt: number): string {
  const utcOffsetMin = clock.getUtcOffsetMin(createdAt);
  const date = getLocalDate(createdAt, utcOffsetMin);
  const time = toWallClock(createdAt, utcOffsetMin).toISOString().slice(11, 16);
  return createExportPath(['Backup', date, time], 'zip');
}

async function writeOperations(
  {database, onProgress}: ReportContext,
  writer: ArchiveWriter,
): Promise<void> {
  const batches = chunk(await listOperationIds(database), OPERATIONS_PER_ENTRY);
  for (const [index, operationIds] of batches.entries()) {
    const records = await database.runTransaction(transaction =>
      listRecordsByIds(transaction, operationIds),
    );
    const baseName = String(index + 1).padStart(5, '0');
    await writer.addJson(`${OPERATION_DIRECTORY}/${baseName}.json`, records);
    // The photos and the master data count as one more step.
    onProgress((index + 1) / (batches.length + 1));
  }
}

/** Returns `vehicles`, with a null `photoPath` where the file is missing. */
async function writePhotos(
  fileStore: FileStore,
  writer: ArchiveWriter,
  vehicles: Vehicle[],
): Promise<Vehicle[]> {
  const photoPaths = (await fileStore.listFiles(PHOTO_DIRECTORY)).filter(path =>
    vehicles.some(vehicle => vehicle.photoPath === path),
  );
  for (const path of photoPaths) {
    await writer.addPhoto(path, await fileStore.readBytes(path));
  }
  return vehicles.map(vehicle => ({
    ...vehicle,
    photoPath: photoPaths.find(path => path === vehicle.photoPath) ?? null,
  }));
}

/**
 * Operations are read in many transactions, so one can refer to a row that was
 * added or deleted between the `earlier` and the `later` read of the master data.
 */
function combineMasterData(earlier: MasterData, later: MasterData): MasterData {
  const getId = ({id}: {id: string}) => id;
  return {
    ...later,
    vehicles: unionBy(later.vehicles, earlier.vehicles, getId),
    farms: unionBy(later.farms, earlier.farms, getId),
    fields: unionBy(later.fields, earlier.fields, getId),
  };
}

async function writeArchive(
  context: ReportContext,
  path: string,
  createdAt: number,
): Promise<void> {
  const {database, services, settings} = context;
  const writer = await createArchiveWriter(services.fileStore, path);
  const earlierMasterData = await database.runTransaction(readMasterData);
  await writeOperations(context, writer);
  const laterMasterData = await database.runTransaction(readMasterData);
  const masterData = combineMasterData(earlierMasterData, laterMasterData);
  const vehicles = await writePhotos(
    services.fileStore,
    writer,
    masterData.vehicles,
  );
  await writer.addJson(MASTER_DATA_PATH, {
    ...masterData,
    vehicles,
    tombstones: await listTombstones(database),
    settings,
  });
  await writer.close(createdAt);
}

/** Writes all records, settings and photos to one temporary zip file. */
export function createBackup(context: ReportContext): Promise<ExportFile> {
  const {clock, fileStore} = context.services;
  return backupMutex.runExclusive(async () => {
    const createdAt = clock.now();
    const path = createArchivePath(clock, createdAt);
    try {
      await writeArchive(context, path, createdAt);
    } catch (error) {
      await fileStore.delete(path);
      throw error;
    }
    context.onProgress(1);
    return {path, mimeType: 'application/zip'};
  });
}
