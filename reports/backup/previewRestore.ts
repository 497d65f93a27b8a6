import {sumBy} from 'es-toolkit/math/sumBy';
import {isEqual} from 'es-toolkit/predicate/isEqual';
import {readStoredState} from '../../database/backupQueries';
import type {DateRange, LocalDate} from '../../models/localDate';
import type {ReportContext} from '../reportContext';
import {openArchive, type ArchiveReader} from './archiveReader';
import {countMasterDataChanges, mergeMasterData} from './mergeMasterData';
import {getMergeOutcome, type MergeOutcome} from './mergeOutcome';
import {mergeSettings} from './mergeSettings';
import {listPhotoPaths} from './restorePhotos';

export interface RestorePreview {
  createdAt: number;
  /** Null if the archive holds no operation. */
  dateRange: DateRange | null;
  operationCount: number;
  loadCount: number;
  vehicleCount: number;
  farmCount: number;
  fieldCount: number;
  photoCount: number;
  /** The counts add up to `operationCount`. */
  operations: {
    newCount: number;
    updatedCount: number;
    unchangedCount: number;
    billedConflictCount: number;
    deletedHereCount: number;
  };
  /** Whether a restore without `includeDeleted` would change anything. */
  hasChanges: boolean;
}

interface OperationSummary {
  localDate: LocalDate;
  finalCount: number;
  outcome: MergeOutcome;
}

function getDateRange(summaries: OperationSummary[]): DateRange | null {
  const dates = summaries.map(summary => summary.localDate).sort();
  const [startDate] = dates;
  const endDate = dates.at(-1);
  return startDate && endDate ? {startDate, endDate} : null;
}

function countOutcomes(
  summaries: OperationSummary[],
): RestorePreview['operations'] {
  const countOutcome = (outcome: MergeOutcome) =>
    summaries.filter(summary => summary.outcome === outcome).length;
  return {
    newCount: countOutcome('new'),
    updatedCount: countOutcome('updated'),
    unchangedCount: countOutcome('unchanged'),
    billedConflictCount: countOutcome('billedConflict'),
    deletedHereCount: countOutcome('deletedHere'),
  };
}

/** Returns the number of photos. Rejects if one is missing or damaged. */
async function verifyPhotos(archive: ArchiveReader): Promise<number> {
  const paths = listPhotoPaths(archive.masterData.vehicles);
  for (const path of paths) {
    await archive.readPhoto(path);
  }
  return paths.length;
}

/** Validates the whole archive and summarizes it. Writes nothing. */
export async function previewRestore(
  {database, services, settings, onProgress}: ReportContext,
  archivePath: string,
): Promise<RestorePreview> {
  const archive = await openArchive(services.fileStore, archivePath);
  const photoCount = await verifyPhotos(archive);
  const stored = await database.runTransaction(readStoredState);
  const summaries: OperationSummary[] = [];
  await archive.readRecords((records, ratio) => {
    for (const {operation} of records) {
      const {localDate, finalCount} = operation;
      const outcome = getMergeOutcome(operation, stored);
      summaries.push({localDate, finalCount, outcome});
    }
    onProgress(ratio);
  });

  const operations = countOutcomes(summaries);
  const mergedSettings = mergeSettings(archive, stored.masterData, settings);
  return {
    createdAt: archive.createdAt,
    dateRange: getDateRange(summaries),
    operationCount: summaries.length,
    loadCount: sumBy(summaries, summary => summary.finalCount),
    vehicleCount: archive.masterData.vehicles.length,
    farmCount: archive.masterData.farms.length,
    fieldCount: archive.masterData.fields.length,
    photoCount,
    operations,
    hasChanges:
      operations.newCount + operations.updatedCount > 0 ||
      countMasterDataChanges(mergeMasterData(archive.masterData, stored)) > 0 ||
      !isEqual(mergedSettings ?? settings, settings),
  };
}
