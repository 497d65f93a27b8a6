import {z} from 'zod';
import {MAX_NAME_LENGTH} from '../../models/entity';
import {MAX_PLATE_LENGTH, vehicleSchema} from '../../models/vehicle';
import type {Localization} from '../localization';
import {createTextField} from './fields';

export function createVehicleFormSchema(localization: Localization) {
  return vehicleSchema.extend({
    make: createTextField(localization, MAX_NAME_LENGTH),
    model: createTextField(localization, MAX_NAME_LENGTH),
    plate: z
      .string()
      .toUpperCase()
      .pipe(createTextField(localization, MAX_PLATE_LENGTH)),
    /** A photo that is chosen but not yet stored. */
    pickedPhotoUri: z.string().nullable(),
  });
}
