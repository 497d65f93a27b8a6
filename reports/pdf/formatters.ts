import {millisecondsInDay} from 'date-fns/constants';
import type {TFunction} from 'i18next';
import {getLocalDate} from '../../models/localDate';
import type {Operation} from '../../models/operation';
import type {Money} from '../../models/price';
import type {Quantity} from '../../models/quantity';
import type {Localization} from '../../utils/localization';

const NO_BREAK_SPACE = '\u00a0';

/** Example: `703 m³ + 96 t`. A line never breaks between a number and its unit. */
function joinFigures(figures: string[]): string {
  return figures
    .map(figure => figure.replace(/ /g, NO_BREAK_SPACE))
    .join(` +${NO_BREAK_SPACE}`);
}

export function formatQuantityList(
  quantities: Quantity[],
  {formatQuantity}: Localization,
): string {
  return joinFigures(quantities.map(formatQuantity));
}

/** Returns an empty string without an area. */
export function formatRateList(
  quantities: Quantity[],
  areaHa: number | null,
  {formatRate}: Localization,
): string {
  return areaHa === null
    ? ''
    : joinFigures(quantities.map(quantity => formatRate(quantity, areaHa)));
}

export function formatChargeList(
  charges: Money[],
  {formatMoney}: Localization,
): string {
  return joinFigures(charges.map(formatMoney));
}

/** Example: `9:45 AM – 2:36 PM`. A line can break only after the dash. */
export function formatWrappingTimeRange(
  operation: Operation,
  {formatTimeRange}: Localization,
): string {
  return formatTimeRange(operation).replace(/([^–]) /g, `$1${NO_BREAK_SPACE}`);
}

/** Example: `+1 day`. Null if `timestampMs` is on the operation's own date. */
export function formatDayOffset(
  timestampMs: number | null,
  {localDate, utcOffsetMin}: Operation,
  t: TFunction,
): string | null {
  if (timestampMs === null) {
    return null;
  }
  const date = getLocalDate(timestampMs, utcOffsetMin);
  const count = (Date.parse(date) - Date.parse(localDate)) / millisecondsInDay;
  return count > 0 ? t('pdf.dayOffset', {count}) : null;
}
