import type {ZoneEvent} from '../models/zoneEvent';
import type {SqlExecutor} from './connection';
import {selectChildRows, upsertRows} from './rows';

type ZoneEventRow = Omit<ZoneEvent, 'counted'> & {counted: number};

export async function listZoneEvents(
  executor: SqlExecutor,
  operationIds: string[],
): Promise<ZoneEvent[]> {
  const rows = await selectChildRows<ZoneEventRow>(
    executor,
    'zone_events',
    operationIds,
  );
  return rows.map(row => ({...row, counted: row.counted === 1}));
}

export function saveZoneEvents(
  executor: SqlExecutor,
  events: ZoneEvent[],
): Promise<void> {
  const rows = events.map(event => ({
    ...event,
    counted: Number(event.counted),
  }));
  return upsertRows(executor, 'zone_events', rows);
}
