import type {MasterData} from '../models/masterData';
import type {SqlExecutor} from './connection';
import {listFarms} from './farmRepository';
import {listFields} from './fieldRepository';
import {listVehicles} from './vehicleRepository';

export async function readMasterData(
  executor: SqlExecutor,
): Promise<MasterData> {
  return {
    vehicles: await listVehicles(executor),
    farms: await listFarms(executor),
    fields: await listFields(executor),
  };
}
