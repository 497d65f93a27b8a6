import type {Database} from '../database/connection';
import {saveFarms} from '../database/farmRepository';
import {saveFields} from '../database/fieldRepository';
import {saveOperationRecord} from '../database/operationRecords';
import {saveVehicles} from '../database/vehicleRepository';
import type {Farm, Field} from '../models/farm';
import type {OperationRecord} from '../models/operationRecord';
import type {Vehicle} from '../models/vehicle';
import {buildFarm, buildField, buildVehicle} from './builders';

export interface SeedData {
  vehicles?: Vehicle[];
  farms?: Farm[];
  fields?: Field[];
  records?: OperationRecord[];
}

/** Stores the default vehicle, farm and field unless their lists are given. */
export function seedDatabase(
  database: Database,
  {
    vehicles = [buildVehicle()],
    farms = [buildFarm()],
    fields = farms.length > 0 ? [buildField()] : [],
    records = [],
  }: SeedData = {},
): Promise<void> {
  return database.runTransaction(async transaction => {
    await saveVehicles(transaction, vehicles);
    await saveFarms(transaction, farms);
    await saveFields(transaction, fields);
    for (const record of records) {
      await saveOperationRecord(transaction, record);
    }
  });
}
