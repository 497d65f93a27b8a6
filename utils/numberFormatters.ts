import {memoize} from 'es-toolkit/function/memoize';
import {round} from 'es-toolkit/math/round';
import type {TFunction} from 'i18next';
import {HECTARES_PER_UNIT, type AreaUnit} from '../models/area';
import {
  MICROS_PER_MAJOR,
  MINOR_UNITS_PER_MAJOR,
  type Currency,
  type Money,
  type Price,
} from '../models/price';
import type {Quantity} from '../models/quantity';
import type {DecimalSeparator} from './parseNumber';

const METRES_PER_KILOMETRE = 1_000;
const MAX_DISTANCE_IN_METRES_M = 9_999;

export function createNumberFormatters(
  locale: string,
  areaUnit: AreaUnit,
  t: TFunction,
) {
  // Constructing an Intl formatter costs far more than using one.
  const getDecimalFormat = memoize(
    (maximumFractionDigits: number) =>
      new Intl.NumberFormat(locale, {maximumFractionDigits}),
  );
  const getMoneyFormat = memoize(
    (currency: Currency) =>
      new Intl.NumberFormat(locale, {style: 'currency', currency}),
  );
  const getPriceFormat = memoize(
    (currency: Currency) =>
      new Intl.NumberFormat(locale, {
        style: 'currency',
        currency,
        maximumFractionDigits: 6,
      }),
  );

  function formatNumber(value: number, maxFractionDigits = 0): string {
    return getDecimalFormat(maxFractionDigits).format(value);
  }

  const decimalSeparator: DecimalSeparator = formatNumber(1.5, 1).includes(',')
    ? ','
    : '.';
  const areaSymbol = t(`units.area.${areaUnit}`);

  /** Returns the text for an input field: no grouping, and empty for null. */
  function formatNumberInput(value: number | null, maxFractionDigits = 6) {
    return value === null
      ? ''
      : String(round(value, maxFractionDigits)).replace('.', decimalSeparator);
  }

  /** Example: `277.5 m³`. */
  function formatQuantity({amount, unit}: Quantity): string {
    return `${formatNumber(amount, 3)} ${t(`units.symbol.${unit}`)}`;
  }

  /** Example: `703 m³ + 96 t`. Empty for an empty list. */
  function formatQuantities(quantities: Quantity[]): string {
    return quantities.map(formatQuantity).join(' + ');
  }

  /** Example: `13.2 ha`. */
  function formatArea(areaHa: number): string {
    const area = areaHa / HECTARES_PER_UNIT[areaUnit];
    return `${formatNumber(area, 2)} ${areaSymbol}`;
  }

  /** Example: `16.8 m³/ha`. */
  function formatRate({amount, unit}: Quantity, areaHa: number): string {
    const rate = (amount / areaHa) * HECTARES_PER_UNIT[areaUnit];
    return `${formatNumber(rate, 1)} ${t(`units.symbol.${unit}`)}/${areaSymbol}`;
  }

  /** Examples: `230 m`, `12.4 km`. */
  function formatDistance(distanceM: number): string {
    return distanceM > MAX_DISTANCE_IN_METRES_M
      ? `${formatNumber(distanceM / METRES_PER_KILOMETRE, 1)} km`
      : `${formatNumber(distanceM)} m`;
  }

  /** Example: `€1,250.00`. */
  function formatMoney({amountMinor, currency}: Money): string {
    return getMoneyFormat(currency).format(amountMinor / MINOR_UNITS_PER_MAJOR);
  }

  /** Example: `€1,250.00 + £80.00`. Empty for an empty list. */
  function formatCharges(charges: Money[]): string {
    return charges.map(formatMoney).join(' + ');
  }

  /** Example: `€3.20 per m³`. */
  function formatPrice({amountMicros, currency, basis}: Price): string {
    const amount = amountMicros / MICROS_PER_MAJOR;
    return `${getPriceFormat(currency).format(amount)} ${t(`units.priceBasis.${basis}`)}`;
  }

  return {
    areaSymbol,
    decimalSeparator,
    formatArea,
    formatCharges,
    formatDistance,
    formatMoney,
    formatNumber,
    formatNumberInput,
    formatPrice,
    formatQuantities,
    formatQuantity,
    formatRate,
  };
}
