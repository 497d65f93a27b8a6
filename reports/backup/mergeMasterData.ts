import type {StoredState} from '../../database/backupQueries';
import type {Farm, Field} from '../../models/farm';
import type {MasterData} from '../../models/masterData';
import type {Vehicle} from '../../models/vehicle';
import {mergeFarms, mergeFields, type RowMerge} from './mergeFarms';

export interface MasterDataMerge {
  /** The vehicles to insert or update. */
  changedVehicles: Vehicle[];
  farms: RowMerge<Farm>;
  fields: RowMerge<Field>;
}

/** Vehicles match by id only: two trailers can agree in every other column. */
function listChangedVehicles(
  archived: MasterData,
  stored: StoredState,
): Vehicle[] {
  const updatedAtById = new Map(
    stored.masterData.vehicles.map(({id, updatedAt}) => [id, updatedAt]),
  );
  const activeOperation = [...stored.operations.values()].find(
    ({status}) => status === 'active',
  );
  return archived.vehicles
    .filter(({id, updatedAt}) => updatedAt > (updatedAtById.get(id) ?? -1))
    .map(vehicle =>
      // The vehicle of the running operation cannot be archived.
      vehicle.id === activeOperation?.vehicleId
        ? {...vehicle, archivedAt: null}
        : vehicle,
    );
}

export function mergeMasterData(
  archived: MasterData,
  stored: StoredState,
): MasterDataMerge {
  const farms = mergeFarms(archived, stored.masterData);
  return {
    changedVehicles: listChangedVehicles(archived, stored),
    farms,
    fields: mergeFields(archived, stored.masterData, farms.idMap),
  };
}

export function countMasterDataChanges({
  changedVehicles,
  farms,
  fields,
}: MasterDataMerge): number {
  return (
    changedVehicles.length +
    farms.changedRows.length +
    fields.changedRows.length
  );
}
