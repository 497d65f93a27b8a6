import type {OperationMode} from '../models/operation';
import type {PlausibilityWarning} from '../models/plausibility';
import {formatDuration} from './durationFormatters';
import type {Localization} from './localization';

/** The texts address nobody, because customers read them in the PDF too. */
export function describeWarning(
  warning: PlausibilityWarning,
  mode: OperationMode,
  {t, formatNumber}: Localization,
): {title: string; message: string} {
  switch (warning.code) {
    case 'zero_counts':
      return {
        title: t('warnings.zeroCounts.title'),
        message: t(`warnings.zeroCounts.${mode}`),
      };
    case 'short_intervals':
      return {
        title: t('warnings.shortIntervals.title'),
        message: t('warnings.shortIntervals.message', {
          duration: formatDuration(warning.averageIntervalMs),
        }),
      };
    case 'watchdog_restarts':
      return {
        title: t('warnings.watchdogRestarts.title'),
        message: t('warnings.watchdogRestarts.message', {
          restartCount: formatNumber(warning.restartCount),
        }),
      };
    case 'rejected_fixes':
      return {
        title: t('warnings.rejectedFixes.title'),
        message: t('warnings.rejectedFixes.message', {
          percentage: formatNumber(warning.rejectedRatio * 100),
        }),
      };
    case 'side_mismatch':
      return {
        title: t(`warnings.sideMismatch.${mode}.title`),
        message: t(`warnings.sideMismatch.${mode}.message`),
      };
  }
}
