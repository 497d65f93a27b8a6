import {difference} from 'es-toolkit/array/difference';
import {groupBy} from 'es-toolkit/array/groupBy';
import type {Operation} from '../models/operation';
import type {OperationRecord} from '../models/operationRecord';
import type {SqlExecutor} from './connection';
import {listCorrections, saveCorrections} from './correctionRepository';
import {findOperation, saveOperations} from './operationRepository';
import {listPauses, savePauses} from './pauseRepository';
import {listTrackingGaps, saveTrackingGaps} from './trackingGapRepository';
import {listVisits, saveVisits} from './visitRepository';
import {listZoneChanges, saveZoneChanges} from './zoneChangeRepository';
import {listZoneEvents, saveZoneEvents} from './zoneEventRepository';

function groupByOperation<Row extends {operationId: string}>(rows: Row[]) {
  return groupBy(rows, row => row.operationId);
}

/** Reads the child rows of `operations` with one query per table. */
export async function loadOperationRecords(
  executor: SqlExecutor,
  operations: Operation[],
): Promise<OperationRecord[]> {
  const ids = operations.map(operation => operation.id);
  const events = groupByOperation(await listZoneEvents(executor, ids));
  const corrections = groupByOperation(await listCorrections(executor, ids));
  const visits = groupByOperation(await listVisits(executor, ids));
  const gaps = groupByOperation(await listTrackingGaps(executor, ids));
  const pauses = groupByOperation(await listPauses(executor, ids));
  const zoneChanges = groupByOperation(await listZoneChanges(executor, ids));

  return operations.map(operation => ({
    operation,
    events: events[operation.id] ?? [],
    corrections: corrections[operation.id] ?? [],
    visits: visits[operation.id] ?? [],
    gaps: gaps[operation.id] ?? [],
    pauses: pauses[operation.id] ?? [],
    zoneChanges: zoneChanges[operation.id] ?? [],
  }));
}

export async function findOperationRecord(
  executor: SqlExecutor,
  operationId: string,
): Promise<OperationRecord | null> {
  const operation = await findOperation(executor, operationId);
  if (!operation) {
    return null;
  }
  const [record] = await loadOperationRecords(executor, [operation]);
  return record ?? null;
}

/**
 * Writes `record`, skipping the child rows that it shares by reference with
 * `storedRecord`. Child rows are added or updated, never deleted.
 */
export async function saveOperationRecord(
  transaction: SqlExecutor,
  record: OperationRecord,
  storedRecord: OperationRecord | null = null,
): Promise<void> {
  function listChanged<Row>(getRows: (source: OperationRecord) => Row[]) {
    return difference(
      getRows(record),
      storedRecord ? getRows(storedRecord) : [],
    );
  }

  await saveOperations(transaction, [record.operation]);
  await saveZoneEvents(
    transaction,
    listChanged(({events}) => events),
  );
  await saveCorrections(
    transaction,
    listChanged(({corrections}) => corrections),
  );
  await saveVisits(
    transaction,
    listChanged(({visits}) => visits),
  );
  await saveTrackingGaps(
    transaction,
    listChanged(({gaps}) => gaps),
  );
  await savePauses(
    transaction,
    listChanged(({pauses}) => pauses),
  );
  await saveZoneChanges(
    transaction,
    listChanged(({zoneChanges}) => zoneChanges),
  );
}
