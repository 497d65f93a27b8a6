import {uniq} from 'es-toolkit/array/uniq';
import {isActiveCorrection} from '../../models/correction';
import {isManualOperation} from '../../models/operation';
import type {OperationRecord} from '../../models/operationRecord';
import {useLocalization} from '../../redux/hooks/hooks';
import {describeCorrection} from '../../utils/correctionTexts';
import {Pencil} from '../common/icons';
import {Notice} from '../common/Notice';

/** Says how the count departs from the GPS evidence, if it does. */
export function CorrectionNotice({
  record: {operation, corrections},
}: {
  record: OperationRecord;
}) {
  const localization = useLocalization();
  const {t} = localization;
  const {autoCount, finalCount, utcOffsetMin} = operation;

  if (isManualOperation(operation)) {
    return (
      <Notice
        tone="info"
        icon={Pencil}
        title={t('common.enteredByHand')}
        message={t('detail.noGpsRecord')}
      />
    );
  }
  const sentences = corrections
    .filter(isActiveCorrection)
    .map(correction =>
      describeCorrection(correction, utcOffsetMin, localization),
    );
  return (
    sentences.length > 0 && (
      <Notice
        tone="warning"
        icon={Pencil}
        title={
          finalCount === autoCount
            ? t('detail.correctedSameTotal')
            : t('detail.corrected', {autoCount, finalCount})
        }
        message={uniq(sentences).join('\n')}
      />
    )
  );
}
