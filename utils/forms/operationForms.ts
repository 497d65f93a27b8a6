import {z} from 'zod';
import {HECTARES_PER_UNIT} from '../../models/area';
import {MAX_NAME_LENGTH} from '../../models/entity';
import {MAX_LOAD_COUNT, type Target} from '../../models/operation';
import {
  MAX_PRICE_MAJOR,
  MICROS_PER_MAJOR,
  PRICE_BASES,
  type Currency,
} from '../../models/price';
import {MAX_CAPACITY_AMOUNT, QUANTITY_UNITS} from '../../models/quantity';
import type {Localization} from '../localization';
import {createOptionalNumberField, createOptionalTextField} from './fields';

// An empty amount clears the value, so each result is nullable.

export function createNameFormSchema(localization: Localization) {
  return z.object({
    name: createOptionalTextField(localization, MAX_NAME_LENGTH),
  });
}

export function createCapacityFormSchema(localization: Localization) {
  return z
    .object({
      amount: createOptionalNumberField(localization, {
        max: MAX_CAPACITY_AMOUNT,
      }),
      unit: z.enum(QUANTITY_UNITS),
    })
    .transform(({amount, unit}) => ({
      capacity: amount === null ? null : {amount, unit},
    }));
}

export function createPriceFormSchema(
  localization: Localization,
  currency: Currency,
) {
  return z
    .object({
      amount: createOptionalNumberField(localization, {max: MAX_PRICE_MAJOR}),
      basis: z.enum(PRICE_BASES),
    })
    .transform(({amount, basis}) => {
      const amountMicros = Math.round((amount ?? 0) * MICROS_PER_MAJOR);
      return {price: amountMicros > 0 ? {basis, amountMicros, currency} : null};
    });
}

export function createTargetFormSchema(
  localization: Localization,
  type: Target['type'],
) {
  const limits =
    type === 'loads'
      ? {max: MAX_LOAD_COUNT, isInteger: true}
      : {max: MAX_CAPACITY_AMOUNT};

  function toTarget(amount: number): Target {
    return type === 'loads'
      ? {type, loadCount: amount}
      : {type, amountPerHa: amount / HECTARES_PER_UNIT[localization.areaUnit]};
  }

  return z
    .object({amount: createOptionalNumberField(localization, limits)})
    .transform(({amount}) => ({
      target: amount === null ? null : toTarget(amount),
    }));
}
