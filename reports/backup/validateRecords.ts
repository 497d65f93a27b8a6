import {listLoads} from '../../models/loads';
import type {MasterData} from '../../models/masterData';
import type {OperationRecord} from '../../models/operationRecord';
import {PHOTO_DIRECTORY} from '../../services/FileStore';
import {ArchiveError} from './ArchiveError';

// The schemas validate single rows. These are the rules between rows.

const PHOTO_PATH_PATTERN = new RegExp(`^${PHOTO_DIRECTORY}/\\w[\\w.-]{0,127}$`);

type IdSet = Set<string>;

function rejectRecords(message: string): never {
  throw new ArchiveError('invalid_records', message);
}

function addUniqueId(ids: IdSet, id: string): IdSet {
  if (ids.has(id)) {
    rejectRecords(`id must be unique, received ${id} twice`);
  }
  return ids.add(id);
}

function collectUniqueIds(rows: {id: string}[]): IdSet {
  return rows.map(row => row.id).reduce(addUniqueId, new Set());
}

function assertReference(
  column: string,
  id: string | null,
  validIds: IdSet,
): void {
  if (id !== null && !validIds.has(id)) {
    rejectRecords(`${column} must name an archived row, received ${id}`);
  }
}

function assertEqual<Value extends string | number>(
  column: string,
  actual: Value,
  expected: Value,
): void {
  if (actual !== expected) {
    rejectRecords(`${column} must be ${expected}, received ${actual}`);
  }
}

function validateChildRows({operation, ...childRows}: OperationRecord): void {
  for (const rows of Object.values(childRows)) {
    for (const row of rows) {
      assertEqual('operationId', row.operationId, operation.id);
    }
  }
  const eventIds = collectUniqueIds(childRows.events);
  for (const correction of childRows.corrections) {
    assertReference('zoneEventId', correction.zoneEventId, eventIds);
  }
}

function validateCounts({
  operation,
  events,
  corrections,
}: OperationRecord): void {
  const {id, autoCount, finalCount} = operation;
  const countedEvents = events.filter(event => event.counted);
  const loads = listLoads(events, corrections);
  assertEqual(`autoCount of ${id}`, autoCount, countedEvents.length);
  assertEqual(`finalCount of ${id}`, finalCount, loads.length);
}

export function validateMasterData({
  vehicles,
  farms,
  fields,
}: MasterData): void {
  const farmIds = collectUniqueIds(farms);
  for (const field of fields) {
    assertReference('farmId', field.farmId, farmIds);
  }
  for (const {photoPath} of vehicles) {
    if (photoPath !== null && !PHOTO_PATH_PATTERN.test(photoPath)) {
      throw new ArchiveError(
        'unsafe_path',
        `photoPath must name a file in ${PHOTO_DIRECTORY}/, received ${photoPath}`,
      );
    }
  }
}

/** The validator remembers each operation's id, to reject a second copy. */
export function createRecordValidator(
  masterData: MasterData,
): (record: OperationRecord) => void {
  const vehicleIds = collectUniqueIds(masterData.vehicles);
  const farmIds = collectUniqueIds(masterData.farms);
  const fieldIds = collectUniqueIds(masterData.fields);
  const operationIds: IdSet = new Set();

  return record => {
    const {id, vehicleId, farmId, fieldId} = record.operation;
    addUniqueId(operationIds, id);
    assertReference('vehicleId', vehicleId, vehicleIds);
    assertReference('farmId', farmId, farmIds);
    assertReference('fieldId', fieldId, fieldIds);
    validateChildRows(record);
    validateCounts(record);
  };
}
