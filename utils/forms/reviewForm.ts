import {z} from 'zod';
import {MIN_REASON_LENGTH} from '../../models/correction';
import {MAX_NOTE_LENGTH} from '../../models/entity';
import {MAX_LOAD_COUNT} from '../../models/operation';
import type {Localization} from '../localization';
import {parseNumber} from '../parseNumber';
import {createTextField} from './fields';

export function createLoadCountField(
  {t, decimalSeparator}: Localization,
  min: number,
) {
  const message = t('review.invalidCount', {min, max: MAX_LOAD_COUNT});
  return z
    .string()
    .transform(text => parseNumber(text, decimalSeparator))
    .pipe(z.int(message).min(min, message).max(MAX_LOAD_COUNT, message));
}

export function createReasonField(localization: Localization) {
  return createTextField(localization, MAX_NOTE_LENGTH).min(
    MIN_REASON_LENGTH,
    localization.t('review.reasonRequired', {min: MIN_REASON_LENGTH}),
  );
}
