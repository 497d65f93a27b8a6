import {BRITISH_LOCALE} from '../dev/fakes/createFakeServices';
import type {Correction} from '../models/correction';
import {createId} from '../models/entity';
import type {Farm, Field} from '../models/farm';
import type {Operation, OperationSetup} from '../models/operation';
import {
  createEmptyRecord,
  type OperationRecord,
} from '../models/operationRecord';
import type {DeviceLocale} from '../models/settings';
import type {Vehicle, VehicleIdentity} from '../models/vehicle';
import type {Zone} from '../models/zone';
import type {ZoneEvent} from '../models/zoneEvent';
import {createLocalization} from '../utils/localization';

export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

/** 09:45 at UTC+1, which is also the initial time of FakeClock. */
export const START_AT = Date.parse('2027-03-17T08:45:00Z');
export const ZONE: Zone = {centerLat: 52.8431, centerLon: 8.04127, radiusM: 50};

export const GERMAN_LOCALE: DeviceLocale = {
  languageCode: 'de',
  countryCode: 'DE',
  currencyCode: 'EUR',
  uses24HourClock: true,
};

const VEHICLE_IDENTITY: VehicleIdentity = {
  type: 'slurry_tanker',
  make: 'Zunhammer',
  model: 'SKE 18.5',
  plate: 'AB-123',
};

export function buildLocalization(deviceLocale = BRITISH_LOCALE) {
  return createLocalization(deviceLocale, {
    language: 'system',
    areaUnit: 'hectare',
  });
}

export function buildVehicle(overrides: Partial<Vehicle> = {}): Vehicle {
  return {
    id: 'vehicle-1',
    ...VEHICLE_IDENTITY,
    photoPath: null,
    capacity: null,
    price: null,
    archivedAt: null,
    createdAt: START_AT,
    updatedAt: START_AT,
    ...overrides,
  };
}

export function buildFarm(overrides: Partial<Farm> = {}): Farm {
  return {
    id: 'farm-1',
    name: 'Oakridge Farm',
    note: null,
    createdAt: START_AT,
    updatedAt: START_AT,
    ...overrides,
  };
}

export function buildField(overrides: Partial<Field> = {}): Field {
  return {
    id: 'field-1',
    farmId: 'farm-1',
    name: 'Long Acre',
    areaHa: 13.2,
    note: null,
    updatedAt: START_AT,
    ...overrides,
  };
}

export function buildSetup(
  overrides: Partial<OperationSetup> = {},
): OperationSetup {
  return {
    vehicleId: 'vehicle-1',
    farmId: null,
    fieldId: null,
    mode: 'spreading',
    zone: ZONE,
    capacity: null,
    material: null,
    driverName: null,
    target: null,
    ...overrides,
  };
}

/** A saved one-hour operation of the default vehicle, farm and field. */
export function buildOperation(overrides: Partial<Operation> = {}): Operation {
  const {startedAt = START_AT, finalCount = 0} = overrides;
  const endedAt = startedAt + HOUR_MS;
  return {
    ...buildSetup({farmId: 'farm-1', fieldId: 'field-1'}),
    id: createId(),
    snapshot: {
      vehicle: VEHICLE_IDENTITY,
      farmName: 'Oakridge Farm',
      fieldName: 'Long Acre',
      areaHa: 13.2,
    },
    status: 'ended',
    startedAt,
    endedAt,
    localDate: '2027-03-17',
    utcOffsetMin: 60,
    pausedDurationMs: 0,
    autoCount: finalCount,
    finalCount,
    correctionReason: null,
    warnings: [],
    receivedFixCount: 0,
    rejectedFixCount: 0,
    watchdogRestarts: 0,
    price: null,
    savedAt: endedAt,
    billedAt: null,
    updatedAt: endedAt,
    ...overrides,
  };
}

/** A counted exit. */
export function buildZoneEvent(overrides: Partial<ZoneEvent> = {}): ZoneEvent {
  return {
    id: createId(),
    operationId: 'operation-1',
    type: 'exit',
    counted: true,
    countNo: 1,
    lat: 52.84371,
    lon: 8.0416,
    accuracyM: 4,
    at: START_AT,
    ...overrides,
  };
}

/** A load that the driver added. */
export function buildCorrection(
  overrides: Partial<Correction> = {},
): Correction {
  return {
    id: createId(),
    operationId: 'operation-1',
    type: 'add',
    cause: 'added_load',
    zoneEventId: null,
    visitId: null,
    loadAt: null,
    findingKey: null,
    evidence: null,
    note: null,
    createdAt: START_AT,
    revokedAt: null,
    ...overrides,
  };
}

/**
 * A saved spreading operation of 20-minute cycles: it starts inside the zone,
 * leaves after 5 minutes, and returns 15 minutes later, except after the last load.
 */
export function buildRecord(
  loadCount: number,
  overrides: Partial<Operation> = {},
): OperationRecord {
  const cycleMs = 20 * MINUTE_MS;
  const {startedAt = START_AT} = overrides;
  const operation = buildOperation({
    finalCount: loadCount,
    endedAt: startedAt + Math.max(1, loadCount) * cycleMs,
    ...overrides,
  });
  const operationId = operation.id;
  const cycles = Array.from({length: loadCount}, (_, index) => {
    const at = startedAt + index * cycleMs;
    return [
      buildZoneEvent({
        operationId,
        type: 'enter',
        counted: false,
        countNo: null,
        lat: 52.8434,
        at,
      }),
      buildZoneEvent({operationId, countNo: index + 1, at: at + 5 * MINUTE_MS}),
    ];
  });
  return {...createEmptyRecord(operation), events: cycles.flat().slice(1)};
}
