import {z} from 'zod';
import {createId, idSchema, MAX_NAME_LENGTH, timestampSchema} from './entity';
import {priceSchema} from './price';
import {capacitySchema} from './quantity';

export const VEHICLE_TYPES = [
  'slurry_tanker',
  'forage_wagon',
  'forage_harvester',
  'trailer',
  'other',
] as const;
export type VehicleType = (typeof VEHICLE_TYPES)[number];

export const MAX_PLATE_LENGTH = 20;

export const vehicleSchema = z.object({
  id: idSchema,
  type: z.enum(VEHICLE_TYPES),
  /** `make`, `model` and `plate` are empty strings when not given. */
  make: z.string().max(MAX_NAME_LENGTH),
  model: z.string().max(MAX_NAME_LENGTH),
  plate: z.string().max(MAX_PLATE_LENGTH),
  /** A FileStore path in `PHOTO_DIRECTORY`. */
  photoPath: z.string().nullable(),
  /** A new operation copies `capacity` and `price`. */
  capacity: capacitySchema.nullable(),
  price: priceSchema.nullable(),
  archivedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Vehicle = z.infer<typeof vehicleSchema>;

export const vehicleIdentitySchema = vehicleSchema.pick({
  type: true,
  make: true,
  model: true,
  plate: true,
});
export type VehicleIdentity = z.infer<typeof vehicleIdentitySchema>;

export function createBlankVehicle(createdAt: number): Vehicle {
  return {
    id: createId(),
    type: 'slurry_tanker',
    make: '',
    model: '',
    plate: '',
    photoPath: null,
    capacity: null,
    price: null,
    archivedAt: null,
    createdAt,
    updatedAt: createdAt,
  };
}
