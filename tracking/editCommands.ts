import {isEqual} from 'es-toolkit/predicate/isEqual';
import type {OperationRecord} from '../models/operationRecord';
import {zoneSchema, type Zone} from '../models/zone';
import {replaceZone} from './activeOperation';
import {announceCountChange} from './feedback';
import {publishState} from './publishState';
import {resolveFinding} from './record/findingEdits';
import {closePause, openPause} from './record/lifecycleEdits';
import {addLoad, removeLastLoad} from './record/loadEdits';
import type {TrackerContext} from './trackerContext';

async function editActiveRecord(
  context: TrackerContext,
  edit: (record: OperationRecord, nowMs: number) => OperationRecord,
) {
  const active = context.store.requireActive();
  const record = edit(active.record, context.services.clock.now());
  await context.store.commit({...active, record});
  announceCountChange(context, active.record.operation);
  publishState(context);
}

export function addActiveLoad(context: TrackerContext): Promise<void> {
  return editActiveRecord(context, (record, nowMs) =>
    addLoad(record, nowMs, {cause: 'added_load', createdAt: nowMs}),
  );
}

export function undoLastLoad(context: TrackerContext): Promise<void> {
  return editActiveRecord(context, (record, nowMs) =>
    removeLastLoad(record, {cause: 'undo', createdAt: nowMs}),
  );
}

export function resolveActiveFinding(
  context: TrackerContext,
  findingKey: string,
  isApplied: boolean,
): Promise<void> {
  return editActiveRecord(context, (record, nowMs) =>
    resolveFinding(record, findingKey, isApplied, nowMs),
  );
}

export async function setPaused(
  context: TrackerContext,
  isPaused: boolean,
): Promise<void> {
  await editActiveRecord(context, isPaused ? openPause : closePause);
  context.notifier.update('reminder', null);
}

export async function changeZone(
  context: TrackerContext,
  zone: Zone,
): Promise<void> {
  const {store, services} = context;
  const active = store.requireActive();
  if (!isEqual(zone, active.zone)) {
    await store.commit(
      replaceZone(active, zoneSchema.parse(zone), services.clock.now()),
    );
    publishState(context);
  }
}
