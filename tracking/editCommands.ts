import {isEqual} from 'es-toolkit/predicate/isEqual';
import type {OperationRecord} from '../models/operationRecord';
import {zoneSchema, type Zone} from '../models/zone';
import {replaceZone} from './activeOperation';
import {announceCountChange} from './feedback';
import {publishState} from './publishState';
import {resolveFinding} from './record/findingEdits';
import {closePause, openPause} from './record/lifecycleEdits';
import {addLoad, removeLastLoad} from './record/loadEdits';
import type {Runtime} from './runtime';

async function editActiveRecord(
  runtime: Runtime,
  edit: (record: OperationRecord, now: number) => OperationRecord,
) {
  const active = runtime.store.requireActive();
  const record = edit(active.record, runtime.services.clock.now());
  await runtime.store.commit({...active, record});
  announceCountChange(runtime, active.record.operation);
  publishState(runtime);
}

export function addActiveLoad(runtime: Runtime): Promise<void> {
  return editActiveRecord(runtime, (record, now) =>
    addLoad(record, now, {cause: 'added_load', createdAt: now}),
  );
}

export function undoLastLoad(runtime: Runtime): Promise<void> {
  return editActiveRecord(runtime, (record, now) =>
    removeLastLoad(record, {cause: 'undo', createdAt: now}),
  );
}

export function resolveActiveFinding(
  runtime: Runtime,
  findingKey: string,
  isApplied: boolean,
): Promise<void> {
  return editActiveRecord(runtime, (record, now) =>
    resolveFinding(record, findingKey, isApplied, now),
  );
}

export async function setPaused(
  runtime: Runtime,
  isPaused: boolean,
): Promise<void> {
  await editActiveRecord(runtime, isPaused ? openPause : closePause);
  runtime.notifier.update('reminder', null);
}

export async function changeZone(runtime: Runtime, zone: Zone): Promise<void> {
  const {store, services} = runtime;
  const active = store.requireActive();
  if (!isEqual(zone, active.zone)) {
    await store.commit(
      replaceZone(active, zoneSchema.parse(zone), services.clock.now()),
    );
    publishState(runtime);
  }
}
