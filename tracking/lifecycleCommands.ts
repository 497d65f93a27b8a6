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
import {createRecord, readEndedRecord} from './storedRecords';
import {getBlocker, type TrackerContext} from './trackerContext';
import type {FieldChange} from './trackerTypes';

/** A longer time between End and "Continue counting" is a break, such as a night. */
const MAX_ACCIDENTAL_END_MS = 2 * millisecondsInHour;

export async function resumeStoredOperation(
  context: TrackerContext,
): Promise<void> {
  if (context.isInitialized) {
    return;
  }
  await context.log.initialize();
  await context.store.initialize();
  context.isInitialized = true;
  if (context.store.getActive()) {
    startTicks(context);
  } else {
    stopTicks(context);
  }
  publishState(context);
}

function assertCanStart(context: TrackerContext) {
  const activeId = context.store.getActive()?.record.operation.id;
  if (activeId) {
    throw new Error(`activeOperationId must be null, received ${activeId}`);
  }
  const blocker = getBlocker(context);
  if (blocker) {
    throw new Error(`Location access must be "always", received ${blocker}`);
  }
}

function publishLifecycleChange(context: TrackerContext) {
  publishState(context);
  context.listener.onRecordsChange();
}

async function startCounting(context: TrackerContext, active: ActiveOperation) {
  await context.store.commit(active);
  context.log.resetDistanceFilter();
  startTicks(context);
  publishLifecycleChange(context);
}

export async function startOperation(
  context: TrackerContext,
  setup: OperationSetup,
): Promise<string> {
  assertCanStart(context);
  const {clock} = context.services;
  const startedAt = clock.now();
  const record = await createRecord(context.database, clock, {
    ...setup,
    startedAt,
  });
  await startCounting(
    context,
    activateRecord(record, {
      lastFixAt: startedAt,
      lastCountAt: null,
      hasPendingRemoval: false,
    }),
  );
  return record.operation.id;
}

export async function continueOperation(
  context: TrackerContext,
  operationId: string,
): Promise<void> {
  assertCanStart(context);
  const {database, services} = context;
  const endedRecord = await readEndedRecord(database, operationId);
  const [latestOperation] = await listRecentOperations(database, 1);
  const state = await readTrackerState(database);
  const nowMs = services.clock.now();
  const endedAt = endedRecord.operation.endedAt ?? nowMs;
  const isAccidentalEnd =
    latestOperation?.id === operationId &&
    nowMs - endedAt < MAX_ACCIDENTAL_END_MS;
  // Otherwise the time since the end would be billed as working time.
  const record = isAccidentalEnd
    ? endedRecord
    : closePause(openPause(endedRecord, endedAt), nowMs);
  await startCounting(
    context,
    activateRecord(reopenRecord(record), {...state, lastFixAt: endedAt}),
  );
}

export async function endOperation(context: TrackerContext): Promise<string> {
  const {store, services} = context;
  const ended = endActiveOperation(store.requireActive(), services.clock.now());
  await store.commit(ended);
  stopTicks(context);
  publishLifecycleChange(context);
  return ended.record.operation.id;
}

export async function changeField(
  context: TrackerContext,
  change: FieldChange,
): Promise<string> {
  const {
    store,
    database,
    services: {clock},
  } = context;
  const nowMs = clock.now();
  const ended = endActiveOperation(store.requireActive(), nowMs);
  const nextRecord = await createRecord(database, clock, {
    ...getNextSetup(ended, change),
    startedAt: nowMs,
  });
  const {finishedRecord, next} = handOverToNextField(
    ended,
    nextRecord,
    change.loadOnBoard,
  );
  await store.commit(next, finishedRecord);
  context.notifier.update('reminder', null);
  publishLifecycleChange(context);
  return finishedRecord.operation.id;
}
