import {millisecondsInHour} from 'date-fns/constants';
import {listRecentOperations} from '../database/operationRepository';
import {readTrackerState} from '../database/trackerStateRepository';
import type {OperationSetup} from '../models/operation';
import {
  activateRecord,
  endActiveOperation,
  type ActiveOperation,
} from './activeOperation';
import {getNextSetup, handOverToNextField} from './fieldChange';
import {startTicks, stopTicks} from './handleTick';
import {publishState} from './publishState';
import {closePause, openPause, reopenRecord} from './record/lifecycleEdits';
import {getBlocker, type Runtime} from './runtime';
import {createRecord, readEndedRecord} from './storedRecords';
import type {FieldChange} from './trackerTypes';

/** A longer time between End and "Continue counting" is a break, such as a night. */
const MAX_ACCIDENTAL_END_MS = 2 * millisecondsInHour;

export async function resumeStoredOperation(runtime: Runtime): Promise<void> {
  if (runtime.isInitialized) {
    return;
  }
  await runtime.log.initialize();
  await runtime.store.initialize();
  runtime.isInitialized = true;
  if (runtime.store.getActive()) {
    startTicks(runtime);
  } else {
    stopTicks(runtime);
  }
  publishState(runtime);
}

function assertCanStart(runtime: Runtime) {
  const activeId = runtime.store.getActive()?.record.operation.id;
  if (activeId) {
    throw new Error(`activeOperationId must be null, received ${activeId}`);
  }
  const blocker = getBlocker(runtime);
  if (blocker) {
    throw new Error(`Location access must be "always", received ${blocker}`);
  }
}

function publishLifecycleChange(runtime: Runtime) {
  publishState(runtime);
  runtime.listener.onRecordsChange();
}

async function startCounting(runtime: Runtime, active: ActiveOperation) {
  await runtime.store.commit(active);
  runtime.log.resetDistanceFilter();
  startTicks(runtime);
  publishLifecycleChange(runtime);
}

export async function startOperation(
  runtime: Runtime,
  setup: OperationSetup,
): Promise<string> {
  assertCanStart(runtime);
  const {clock} = runtime.services;
  const startedAt = clock.now();
  const record = await createRecord(runtime.database, clock, {
    ...setup,
    startedAt,
  });
  await startCounting(
    runtime,
    activateRecord(record, {
      lastFixAt: startedAt,
      lastCountAt: null,
      hasPendingRemoval: false,
    }),
  );
  return record.operation.id;
}

export async function continueOperation(
  runtime: Runtime,
  operationId: string,
): Promise<void> {
  assertCanStart(runtime);
  const {database, services} = runtime;
  const endedRecord = await readEndedRecord(database, operationId);
  const [latestOperation] = await listRecentOperations(database, 1);
  const state = await readTrackerState(database);
  const now = services.clock.now();
  const endedAt = endedRecord.operation.endedAt ?? now;
  const wasAccidental =
    latestOperation?.id === operationId &&
    now - endedAt < MAX_ACCIDENTAL_END_MS;
  // Otherwise the time since the end would be billed as working time.
  const record = wasAccidental
    ? endedRecord
    : closePause(openPause(endedRecord, endedAt), now);
  await startCounting(
    runtime,
    activateRecord(reopenRecord(record), {...state, lastFixAt: endedAt}),
  );
}

export async function endOperation(runtime: Runtime): Promise<string> {
  const {store, services} = runtime;
  const ended = endActiveOperation(store.requireActive(), services.clock.now());
  await store.commit(ended);
  stopTicks(runtime);
  publishLifecycleChange(runtime);
  return ended.record.operation.id;
}

export async function changeField(
  runtime: Runtime,
  change: FieldChange,
): Promise<string> {
  const {
    store,
    database,
    services: {clock},
  } = runtime;
  const now = clock.now();
  const ended = endActiveOperation(store.requireActive(), now);
  const nextRecord = await createRecord(database, clock, {
    ...getNextSetup(ended, change),
    startedAt: now,
  });
  const {finishedRecord, next} = handOverToNextField(
    ended,
    nextRecord,
    change.loadOnBoard,
  );
  await store.commit(next, finishedRecord);
  runtime.notifier.update('reminder', null);
  publishLifecycleChange(runtime);
  return finishedRecord.operation.id;
}
