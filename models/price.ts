import {sumBy} from 'es-toolkit/math/sumBy';
import {z} from 'zod';
import {QUANTITY_UNITS} from './quantity';

/** Every listed currency has `MINOR_UNITS_PER_MAJOR` minor units. */
export const CURRENCIES = [
  'EUR',
  'GBP',
  'USD',
  'CHF',
  'CAD',
  'AUD',
  'NZD',
  'DKK',
  'SEK',
  'NOK',
  'PLN',
  'CZK',
] as const;
export type Currency = (typeof CURRENCIES)[number];

export const MINOR_UNITS_PER_MAJOR = 100;
export const MICROS_PER_MAJOR = 1_000_000;
export const MAX_PRICE_MAJOR = 100_000;

export const PRICE_BASES = ['load', 'hour', ...QUANTITY_UNITS] as const;
export type PriceBasis = (typeof PRICE_BASES)[number];

export const priceSchema = z.object({
  basis: z.enum(PRICE_BASES),
  /** Millionths of the major unit: a gallon can cost less than one cent. */
  amountMicros: z
    .int()
    .positive()
    .max(MAX_PRICE_MAJOR * MICROS_PER_MAJOR),
  currency: z.enum(CURRENCIES),
});
export type Price = z.infer<typeof priceSchema>;

export interface Money {
  amountMinor: number;
  currency: Currency;
}

/**
 * Multiplies `price` by the fraction `numerator / denominator` in integer
 * arithmetic, and rounds half up to the minor unit.
 */
export function multiplyPrice(
  price: Price,
  numerator: number,
  denominator: number,
): Money {
  const dividend = BigInt(price.amountMicros) * BigInt(numerator);
  const divisor = BigInt(
    (denominator * MICROS_PER_MAJOR) / MINOR_UNITS_PER_MAJOR,
  );
  return {
    amountMinor: Number((dividend + divisor / 2n) / divisor),
    currency: price.currency,
  };
}

/** Returns one sum per currency. */
export function sumMoney(amounts: Money[]): Money[] {
  return CURRENCIES.flatMap(currency => {
    const addends = amounts.filter(amount => amount.currency === currency);
    return addends.length > 0
      ? [{amountMinor: sumBy(addends, addend => addend.amountMinor), currency}]
      : [];
  });
}
