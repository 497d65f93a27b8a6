import type {Correction} from '../../models/correction';
import {listLoads} from '../../models/loads';
import type {NameSnapshot, Operation} from '../../models/operation';
import type {OperationRecord} from '../../models/operationRecord';
import type {Price} from '../../models/price';
import type {DeviceLocale} from '../../models/settings';
import {
  buildCorrection,
  buildOperation,
  buildRecord,
  HOUR_MS,
  MINUTE_MS,
  START_AT,
  ZONE,
} from '../builders';

export const AMERICAN_LOCALE: DeviceLocale = {
  languageCode: 'en',
  countryCode: 'US',
  currencyCode: 'USD',
  uses24HourClock: false,
};

export const BUSINESS = {
  businessName: 'Brookfield Contracting',
  businessAddress: '4 Mill Road\nBrookfield BR1 2CD',
};

/** 80 characters, the maximum. */
export const LONG_NAME =
  'Landwirtschaftliche Betriebsgemeinschaft Müller & Söhne <Nord> Großenkneten GbR.';

export const MARCH = {startDate: '2027-03-01', endDate: '2027-03-31'};

export const SLURRY_DETAILS = {
  capacity: {amount: 18.5, unit: 'cubic_metre'},
  material: 'Cattle slurry',
  driverName: 'Tom Hale',
} satisfies Partial<Operation>;

/** €3.20 per m³. */
export const SLURRY_PRICE: Price = {
  basis: 'cubic_metre',
  amountMicros: 3_200_000,
  currency: 'EUR',
};

export function buildSnapshot(overrides: Partial<NameSnapshot>): NameSnapshot {
  return {...buildOperation().snapshot, ...overrides};
}

/** Sets every name of an operation to `name`. */
export function buildNames(name: string): Partial<Operation> {
  return {
    material: name,
    driverName: name,
    snapshot: buildSnapshot({
      farmName: name,
      fieldName: name,
      vehicle: {
        type: 'trailer',
        make: name,
        model: name,
        plate: name.slice(0, 20),
      },
    }),
  };
}

/** Returns `record` with these corrections and the count that follows from them. */
export function addCorrections(
  record: OperationRecord,
  overrides: Partial<Correction>[],
): OperationRecord {
  const corrections = overrides.map(correction =>
    buildCorrection({operationId: record.operation.id, ...correction}),
  );
  const finalCount = listLoads(record.events, corrections).length;
  return {
    ...record,
    corrections,
    operation: {...record.operation, finalCount, correctionReason: 'Corrected'},
  };
}

/** The overrides for a correction that takes off count number `countNo`. */
export function buildRemoval(
  {events}: OperationRecord,
  countNo: number,
): Partial<Correction> {
  const event = events.find(candidate => candidate.countNo === countNo);
  return {
    type: 'remove',
    cause: 'undo',
    zoneEventId: event?.id,
    loadAt: event?.at,
  };
}

export function buildManualRecord(loadCount: number): OperationRecord {
  return addCorrections(
    buildRecord(0, {
      ...SLURRY_DETAILS,
      zone: null,
      endedAt: START_AT + 4 * HOUR_MS,
    }),
    Array.from({length: loadCount}, () => ({cause: 'manual_entry'})),
  );
}

/** 14 counts corrected to 15, with a pause, a zone change and a warning. */
export function buildCorrectedRecord(
  overrides: Partial<Operation> = {},
  note = 'First load left before I started',
): OperationRecord {
  const record = buildRecord(14, {
    ...SLURRY_DETAILS,
    pausedDurationMs: 10 * MINUTE_MS,
    warnings: [{code: 'watchdog_restarts', restartCount: 4}],
    ...overrides,
  });
  const operationId = record.operation.id;
  const getTime = (minuteCount: number) => START_AT + minuteCount * MINUTE_MS;
  return {
    ...addCorrections(record, [
      {
        ...buildRemoval(record, 3),
        cause: 'drive_through',
        evidence: {durationMs: 0, typicalDurationMs: 5 * MINUTE_MS},
      },
      {loadAt: getTime(112)},
      {cause: 'count_edit', note},
    ]),
    pauses: [
      {
        id: 'pause-1',
        operationId,
        startedAt: getTime(67),
        endedAt: getTime(77),
      },
    ],
    zoneChanges: [
      {
        id: 'change-1',
        operationId,
        previousZone: {...ZONE, radiusM: 80},
        zone: ZONE,
        at: getTime(90),
      },
    ],
  };
}

/** Two fields, vehicles and units; one operation each is unpriced, manual and billed. */
export function buildMixedOperations(): Operation[] {
  const slurry = {...SLURRY_DETAILS, price: SLURRY_PRICE};
  return [
    buildOperation({
      ...slurry,
      finalCount: 15,
      autoCount: 14,
      correctionReason: 'Corrected',
      endedAt: START_AT + 291 * MINUTE_MS,
    }),
    buildOperation({
      ...slurry,
      finalCount: 4,
      price: null,
      startedAt: START_AT + 5 * HOUR_MS,
    }),
    buildOperation({
      ...slurry,
      finalCount: 3,
      autoCount: 0,
      zone: null,
      correctionReason: 'Entered by hand',
      startedAt: START_AT + 7 * HOUR_MS,
    }),
    buildOperation({
      vehicleId: 'vehicle-2',
      fieldId: null,
      mode: 'harvesting',
      finalCount: 8,
      capacity: {amount: 12, unit: 'tonne'},
      material: 'Grass silage',
      price: {basis: 'hour', amountMicros: 95_000_000, currency: 'EUR'},
      billedAt: START_AT,
      startedAt: START_AT + 12 * HOUR_MS,
      endedAt: START_AT + 15 * HOUR_MS,
      snapshot: buildSnapshot({
        fieldName: 'Mill Meadow',
        areaHa: 6.4,
        vehicle: {
          type: 'forage_wagon',
          make: 'Krone',
          model: 'ZX 470',
          plate: 'CD-456',
        },
      }),
    }),
  ];
}
