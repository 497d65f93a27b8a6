import {z} from 'zod';
import {HECTARES_PER_UNIT, MAX_AREA_HA} from '../../models/area';
import {MAX_NAME_LENGTH, MAX_NOTE_LENGTH} from '../../models/entity';
import {normalizeName, type Farm, type Field} from '../../models/farm';
import type {Localization} from '../localization';
import {
  createOptionalNumberField,
  createOptionalTextField,
  createTextField,
} from './fields';

/** Names are unique because a restore matches farms and fields by name. */
function createUniqueNameField(
  localization: Localization,
  siblings: {name: string}[],
  duplicateMessage: string,
) {
  const usedNames = new Set(siblings.map(({name}) => normalizeName(name)));
  return createTextField(localization, MAX_NAME_LENGTH)
    .min(1, localization.t('farms.nameRequired'))
    .refine(name => !usedNames.has(normalizeName(name)), duplicateMessage);
}

export function createFarmFormSchema(
  localization: Localization,
  otherFarms: Farm[],
) {
  return z.object({
    name: createUniqueNameField(
      localization,
      otherFarms,
      localization.t('farms.duplicateFarm'),
    ),
    note: createOptionalTextField(localization, MAX_NOTE_LENGTH),
  });
}

export function createFieldFormSchema(
  localization: Localization,
  otherFields: Field[],
) {
  return z
    .object({
      name: createUniqueNameField(
        localization,
        otherFields,
        localization.t('farms.duplicateField'),
      ),
      area: createOptionalNumberField(localization, {max: MAX_AREA_HA}),
      note: createOptionalTextField(localization, MAX_NOTE_LENGTH),
    })
    .transform(({area, ...texts}) => ({
      ...texts,
      areaHa: area && area * HECTARES_PER_UNIT[localization.areaUnit],
    }));
}
