import {reviewLoads} from '../../counting/reviewLoads';
import type {OperationRecord} from '../../models/operationRecord';
import {useLocalization} from '../../redux/hooks/hooks';
import {describeCorrection} from '../../utils/correctionTexts';
import {Info} from '../common/icons';
import {Notice} from '../common/Notice';

/** Lists the findings that the driver reversed or left unanswered. */
export function UnappliedFindingsNotice({record}: {record: OperationRecord}) {
  const localization = useLocalization();
  const sentences = reviewLoads(record)
    .filter(finding => finding.status !== 'applied')
    .map(finding =>
      describeCorrection(finding, record.operation.utcOffsetMin, localization),
    );

  return (
    sentences.length > 0 && (
      <Notice
        tone="info"
        icon={Info}
        title={localization.t('detail.unappliedFindings')}
        message={sentences.join('\n')}
      />
    )
  );
}
