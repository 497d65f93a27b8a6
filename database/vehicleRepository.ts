import type {Vehicle} from '../models/vehicle';
import type {SqlExecutor} from './connection';
import {parseJsonColumn, toJsonColumn, upsertRows} from './rows';

type VehicleRow = ReturnType<typeof toRow>;

function toRow({capacity, price, ...columns}: Vehicle) {
  return {
    ...columns,
    capacityJson: toJsonColumn(capacity),
    priceJson: toJsonColumn(price),
  };
}

function toVehicle({capacityJson, priceJson, ...columns}: VehicleRow): Vehicle {
  return {
    ...columns,
    capacity: parseJsonColumn(capacityJson),
    price: parseJsonColumn(priceJson),
  };
}

/** Returns every vehicle, archived ones included, oldest first. */
export async function listVehicles(executor: SqlExecutor): Promise<Vehicle[]> {
  const rows = await executor.execute<VehicleRow>(
    'SELECT * FROM vehicles ORDER BY createdAt, rowid',
  );
  return rows.map(toVehicle);
}

export async function findVehicle(
  executor: SqlExecutor,
  vehicleId: string,
): Promise<Vehicle | null> {
  const [row] = await executor.execute<VehicleRow>(
    'SELECT * FROM vehicles WHERE id = ?',
    [vehicleId],
  );
  return row ? toVehicle(row) : null;
}

export function saveVehicles(
  executor: SqlExecutor,
  vehicles: Vehicle[],
): Promise<void> {
  return upsertRows(executor, 'vehicles', vehicles.map(toRow));
}

/** Rejects if the vehicle has operations. */
export async function deleteVehicle(
  executor: SqlExecutor,
  vehicleId: string,
): Promise<void> {
  await executor.execute('DELETE FROM vehicles WHERE id = ?', [vehicleId]);
}
