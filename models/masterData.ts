import type {Farm, Field} from './farm';
import type {Vehicle} from './vehicle';

/** The records that operations refer to. */
export interface MasterData {
  vehicles: Vehicle[];
  farms: Farm[];
  fields: Field[];
}

export function findById<Entity extends {id: string}>(
  entities: Entity[],
  id: string | null | undefined,
): Entity | undefined {
  return entities.find(entity => entity.id === id);
}

export function listVehiclesInUse({vehicles}: MasterData): Vehicle[] {
  return vehicles.filter(vehicle => vehicle.archivedAt === null);
}

export function listArchivedVehicles({vehicles}: MasterData): Vehicle[] {
  return vehicles.filter(vehicle => vehicle.archivedAt !== null);
}

export function listFieldsOfFarm(
  {fields}: MasterData,
  farmId: string,
): Field[] {
  return fields.filter(field => field.farmId === farmId);
}
