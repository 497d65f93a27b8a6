import {sumBy} from 'es-toolkit/math/sumBy';
import {z} from 'zod';

export const QUANTITY_UNITS = [
  'cubic_metre',
  'tonne',
  'us_gallon',
  'imperial_gallon',
  'us_ton',
  'bushel',
] as const;
export type QuantityUnit = (typeof QUANTITY_UNITS)[number];

export const MAX_CAPACITY_AMOUNT = 100_000;

export interface Quantity {
  amount: number;
  unit: QuantityUnit;
}

/** The quantity of one load. */
export const capacitySchema = z.object({
  amount: z.number().positive().max(MAX_CAPACITY_AMOUNT),
  unit: z.enum(QUANTITY_UNITS),
});

/** Returns one sum per unit. Units are never converted into each other. */
export function sumQuantities(quantities: Quantity[]): Quantity[] {
  return QUANTITY_UNITS.flatMap(unit => {
    const addends = quantities.filter(quantity => quantity.unit === unit);
    return addends.length > 0
      ? [{amount: sumBy(addends, addend => addend.amount), unit}]
      : [];
  });
}
