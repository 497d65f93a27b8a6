import type {ZoneChange} from '../models/operationRecord';
import type {Zone} from '../models/zone';
import type {SqlExecutor} from './connection';
import {selectChildRows, upsertRows} from './rows';

type ZoneChangeRow = ReturnType<typeof toRow>;

function toRow({previousZone, zone, ...columns}: ZoneChange) {
  return {
    ...columns,
    previousZoneJson: JSON.stringify(previousZone),
    zoneJson: JSON.stringify(zone),
  };
}

export async function listZoneChanges(
  executor: SqlExecutor,
  operationIds: string[],
): Promise<ZoneChange[]> {
  const rows = await selectChildRows<ZoneChangeRow>(
    executor,
    'zone_changes',
    operationIds,
  );
  return rows.map(({previousZoneJson, zoneJson, ...columns}) => ({
    ...columns,
    previousZone: JSON.parse(previousZoneJson) as Zone,
    zone: JSON.parse(zoneJson) as Zone,
  }));
}

export function saveZoneChanges(
  executor: SqlExecutor,
  zoneChanges: ZoneChange[],
): Promise<void> {
  return upsertRows(executor, 'zone_changes', zoneChanges.map(toRow));
}
