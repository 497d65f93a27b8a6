import {difference} from 'es-toolkit/array/difference';
import {readStoredState} from '../../database/backupQueries';
import type {SqlExecutor} from '../../database/connection';
import {
  mergeTombstones,
  type Tombstone,
} from '../../database/deletedOperationRepository';
import {saveFarms} from '../../database/farmRepository';
import {saveFields} from '../../database/fieldRepository';
import {applyStagedRecords} from '../../database/restoreStaging';
import {listVehicles, saveVehicles} from '../../database/vehicleRepository';
import type {MasterData} from '../../models/masterData';
import {mergeMasterData, type MasterDataMerge} from './mergeMasterData';
import {
  shouldRestoreOperation,
  type ArchivedVersion,
  type RestoreOptions,
} from './mergeOutcome';
import {listPhotoPaths} from './restorePhotos';

export interface StagedRestore {
  /** Lists only the vehicles to write, with the paths of their copied photos. */
  masterData: MasterData;
  tombstones: Tombstone[];
  /** The operations in the staging tables. */
  operations: ArchivedVersion[];
}

export interface AppliedRestore {
  restoredOperationCount: number;
  /** Photos that were superseded, or copied for a vehicle that was not written. */
  unusedPhotoPaths: string[];
}

function mapReferences(
  {id, farmId, fieldId}: ArchivedVersion,
  {farms, fields}: MasterDataMerge,
) {
  return {
    id,
    farmId: farmId && (farms.idMap.get(farmId) ?? farmId),
    fieldId: fieldId && (fields.idMap.get(fieldId) ?? fieldId),
  };
}

/**
 * Makes every change to the records. The merge rules run again here, because an
 * operation can be edited, billed, continued or deleted during staging.
 */
export async function applyRestore(
  transaction: SqlExecutor,
  staged: StagedRestore,
  options: RestoreOptions,
): Promise<AppliedRestore> {
  const stored = await readStoredState(transaction);
  const merge = mergeMasterData(staged.masterData, stored);
  const references = staged.operations
    .filter(operation => shouldRestoreOperation(operation, stored, options))
    .map(operation => mapReferences(operation, merge));

  await saveVehicles(transaction, merge.changedVehicles);
  await saveFarms(transaction, merge.farms.changedRows);
  await saveFields(transaction, merge.fields.changedRows);
  await applyStagedRecords(transaction, references);
  await mergeTombstones(transaction, staged.tombstones);

  return {
    restoredOperationCount: references.length,
    unusedPhotoPaths: difference(
      listPhotoPaths([
        ...stored.masterData.vehicles,
        ...staged.masterData.vehicles,
      ]),
      listPhotoPaths(await listVehicles(transaction)),
    ),
  };
}
