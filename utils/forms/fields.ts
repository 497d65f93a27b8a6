import {z} from 'zod';
import type {Localization} from '../localization';
import {parseNumber} from '../parseNumber';

// Each schema converts the text of one input, with messages in the user's language.

export function createTextField({t}: Localization, maxLength: number) {
  return z
    .string()
    .trim()
    .normalize()
    .max(maxLength, t('common.validation.tooLong', {max: maxLength}));
}

/** Converts empty text to null. */
export function createOptionalTextField(
  localization: Localization,
  maxLength: number,
) {
  return createTextField(localization, maxLength).transform(
    text => text || null,
  );
}

interface NumberLimits {
  max: number;
  isInteger?: boolean;
}

/** Accepts a positive number as the user types it, and converts empty text to null. */
export function createOptionalNumberField(
  {t, decimalSeparator, formatNumber}: Localization,
  {max, isInteger = false}: NumberLimits,
) {
  const example = formatNumber(isInteger ? 12 : 12.5, 1);
  const numberSchema = z
    .number(t('common.validation.notANumber', {example}))
    .positive(t('common.validation.notPositive'))
    .max(max, t('common.validation.tooLarge', {max: formatNumber(max)}))
    .refine(
      value => !isInteger || Number.isInteger(value),
      t('common.validation.notWhole'),
    );

  return z
    .string()
    .trim()
    .transform(text =>
      text ? (parseNumber(text, decimalSeparator) ?? NaN) : null,
    )
    .pipe(numberSchema.nullable());
}
