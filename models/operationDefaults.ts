import {compact} from 'es-toolkit/array/compact';
import {uniq} from 'es-toolkit/array/uniq';
import {findById, listVehiclesInUse, type MasterData} from './masterData';
import type {Operation, OperationDetails, OperationMode} from './operation';
import type {Vehicle, VehicleType} from './vehicle';
import {getDistanceM, getZoneCenter, type Coordinates, type Zone} from './zone';

// In this file `recentOperations` is ordered newest first.

const MAX_RECENT_VALUE_COUNT = 6;

const DEFAULT_MODES: Record<VehicleType, OperationMode> = {
  slurry_tanker: 'spreading',
  forage_wagon: 'harvesting',
  forage_harvester: 'harvesting',
  trailer: 'harvesting',
  other: 'spreading',
};

export type TrackedOperation = Operation & {zone: Zone};

function isTrackedOperation(
  operation: Operation,
): operation is TrackedOperation {
  return operation.zone !== null;
}

/** Returns the last used vehicle that is not archived, else the first. */
export function findDefaultVehicle(
  masterData: MasterData,
  recentOperations: Operation[],
): Vehicle | undefined {
  const vehicles = listVehiclesInUse(masterData);
  return findById(vehicles, recentOperations[0]?.vehicleId) ?? vehicles[0];
}

/** Returns the details that follow from the choice of `vehicle`. */
export function getVehicleDefaults(
  vehicle: Vehicle,
  recentOperations: Operation[],
) {
  const lastUse = recentOperations.find(
    operation => operation.vehicleId === vehicle.id,
  );
  return {
    vehicleId: vehicle.id,
    capacity: vehicle.capacity,
    mode: lastUse?.mode ?? DEFAULT_MODES[vehicle.type],
    material: lastUse?.material ?? null,
  };
}

/** Farm and field start empty: a stale default would bill the wrong customer. */
export function getDefaultDetails(
  vehicle: Vehicle,
  recentOperations: Operation[],
): OperationDetails {
  return {
    ...getVehicleDefaults(vehicle, recentOperations),
    driverName: recentOperations[0]?.driverName ?? null,
    farmId: null,
    fieldId: null,
    target: null,
  };
}

export function getOperationDetails(operation: Operation): OperationDetails {
  const {
    vehicleId,
    farmId,
    fieldId,
    mode,
    capacity,
    material,
    driverName,
    target,
  } = operation;
  return {
    vehicleId,
    farmId,
    fieldId,
    mode,
    capacity,
    material,
    driverName,
    target,
  };
}

/** Returns the latest operation with a zone, if its vehicle is still in use. */
export function findRepeatableOperation(
  masterData: MasterData,
  recentOperations: Operation[],
): TrackedOperation | undefined {
  const operation = recentOperations.find(isTrackedOperation);
  return (
    findById(listVehiclesInUse(masterData), operation?.vehicleId) && operation
  );
}

/** Returns the latest operation whose zone contains `position`. */
export function findOperationAt(
  position: Coordinates,
  recentOperations: Operation[],
): TrackedOperation | undefined {
  return recentOperations
    .filter(isTrackedOperation)
    .find(
      ({zone}) => getDistanceM(position, getZoneCenter(zone)) <= zone.radiusM,
    );
}

export function listRecentValues(
  recentOperations: Operation[],
  property: 'material' | 'driverName',
): string[] {
  return uniq(
    compact(recentOperations.map(operation => operation[property])),
  ).slice(0, MAX_RECENT_VALUE_COUNT);
}
