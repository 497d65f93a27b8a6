import {compact} from 'es-toolkit/array/compact';
import {sumBy} from 'es-toolkit/math/sumBy';
import type {NameSnapshot, Operation} from './operation';
import {
  getCharge,
  getTotalQuantity,
  getWorkingTimeMs,
} from './operationFigures';
import {sumMoney, type Money} from './price';
import {sumQuantities, type Quantity} from './quantity';

export interface Totals {
  loadCount: number;
  /** One entry per unit. */
  quantities: Quantity[];
  workingTimeMs: number;
  /** One entry per currency. */
  charges: Money[];
}

export interface OperationGroup {
  key: string;
  /** The names in the group's last operation. */
  snapshot: NameSnapshot;
  operations: Operation[];
  totals: Totals;
}

export function sumOperations(operations: Operation[]): Totals {
  return {
    loadCount: sumBy(operations, operation => operation.finalCount),
    quantities: sumQuantities(compact(operations.map(getTotalQuantity))),
    workingTimeMs: sumBy(operations, getWorkingTimeMs),
    charges: sumMoney(compact(operations.map(getCharge))),
  };
}

/** Returns the groups in order of first appearance. */
export function groupOperations(
  operations: Operation[],
  getKey: (operation: Operation) => string,
): OperationGroup[] {
  const groups = new Map<string, Omit<OperationGroup, 'totals'>>();
  for (const operation of operations) {
    const key = getKey(operation);
    const members = groups.get(key)?.operations ?? [];
    members.push(operation);
    groups.set(key, {key, snapshot: operation.snapshot, operations: members});
  }
  return [...groups.values()].map(group => ({
    ...group,
    totals: sumOperations(group.operations),
  }));
}

export function groupByVehicle(operations: Operation[]): OperationGroup[] {
  return groupOperations(operations, operation => operation.vehicleId);
}

/** Operations without a field, or with a deleted one, are grouped by name. */
export function groupByField(operations: Operation[]): OperationGroup[] {
  return groupOperations(
    operations,
    ({fieldId, snapshot}) =>
      fieldId ?? JSON.stringify([snapshot.farmName, snapshot.fieldName]),
  );
}

/** Returns null if the field was both spread and harvested: no rate covers both. */
export function getRateAreaHa({
  operations,
  snapshot,
}: OperationGroup): number | null {
  const modes = new Set(operations.map(operation => operation.mode));
  return modes.size > 1 ? null : snapshot.areaHa;
}
