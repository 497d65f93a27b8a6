import {compact} from 'es-toolkit/array/compact';
import {uniq} from 'es-toolkit/array/uniq';
import type {TFunction} from 'i18next';
import {REVIEW_THRESHOLDS} from '../counting/reviewThresholds';
import {
  isActiveCorrection,
  isFindingCause,
  type Correction,
  type Evidence,
  type FindingCause,
} from '../models/correction';
import {formatDuration} from './durationFormatters';
import type {Localization} from './localization';
import {EMPTY_VALUE} from './textFormatters';

/** The fields that a Correction and a Finding share. Only the former has a note. */
type CorrectionOrFinding = Pick<
  Correction,
  'type' | 'cause' | 'loadAt' | 'evidence'
> &
  Partial<Pick<Correction, 'note'>>;

/** What `Evidence.typicalDurationMs` measures. */
const COMPARISON_SUBJECTS = {
  drive_through: 'stop',
  repeated_crossing: 'trip',
  missed_visit: 'stop',
  tracking_gap: 'cycle',
  short_last_visit: 'stop',
} as const satisfies Record<FindingCause, string>;

/** States what happened, in words that hold whether or not it was applied. */
export function describeCorrection(
  correction: CorrectionOrFinding,
  utcOffsetMin: number,
  {t, formatTime}: Localization,
): string {
  const {cause, loadAt, evidence, note} = correction;
  const time = loadAt === null ? EMPTY_VALUE : formatTime(loadAt, utcOffsetMin);
  const sentence =
    isFindingCause(cause) && evidence
      ? describeEvidence(cause, evidence, time, t)
      : describeAction(correction, time, t);
  return note ? t('corrections.withNote', {sentence, note}) : sentence;
}

/** Returns the typed note, or else a short label for the cause. */
export function formatCorrectionCause(
  {cause, note}: Pick<CorrectionOrFinding, 'cause' | 'note'>,
  t: TFunction,
): string {
  return note || t(`corrections.cause.${cause}`);
}

/**
 * Returns the text for `correctionReason`. A revoked correction contributes
 * only its note, which is the reason that the user typed for revoking it.
 */
export function summarizeCorrections(
  corrections: Correction[],
  t: TFunction,
): string {
  const reasons = corrections.map(correction =>
    isActiveCorrection(correction)
      ? formatCorrectionCause(correction, t)
      : correction.note,
  );
  return uniq(compact(reasons)).join('; ');
}

function describeEvidence(
  cause: FindingCause,
  {durationMs, typicalDurationMs}: Evidence,
  time: string,
  t: TFunction,
): string {
  const comparison =
    typicalDurationMs === null
      ? ''
      : t(`corrections.comparison.${COMPARISON_SUBJECTS[cause]}`, {
          duration: formatDuration(typicalDurationMs),
        });
  const isWithoutStop =
    cause === 'drive_through' && durationMs < REVIEW_THRESHOLDS.minStopMs;
  return t(`corrections.finding.${isWithoutStop ? 'withoutStop' : cause}`, {
    time,
    duration: formatDuration(durationMs),
    comparison,
  });
}

function describeAction(
  {type, cause}: CorrectionOrFinding,
  time: string,
  t: TFunction,
): string {
  switch (cause) {
    case 'undo':
      return t('corrections.action.undo', {time});
    case 'added_load':
      return t('corrections.action.addedLoad', {time});
    case 'count_edit':
      return type === 'add'
        ? t('corrections.action.addedByHand')
        : t('corrections.action.removedByHand', {time});
    case 'field_change':
      return type === 'add'
        ? t('corrections.action.movedIn')
        : t('corrections.action.movedOut', {time});
    case 'manual_entry':
      return t('corrections.action.manualEntry');
    default:
      return t(`corrections.cause.${cause}`);
  }
}
