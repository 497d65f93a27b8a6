import {z} from 'zod';
import {MAX_NAME_LENGTH} from '../../models/entity';
import {MAX_ADDRESS_LENGTH} from '../../models/settings';
import type {Localization} from '../localization';
import {createTextField} from './fields';

export function createBusinessFormSchema(localization: Localization) {
  return z.object({
    businessName: createTextField(localization, MAX_NAME_LENGTH),
    businessAddress: createTextField(localization, MAX_ADDRESS_LENGTH),
  });
}
