import {useMemo} from 'react';
import {reviewLoads} from '../../counting/reviewLoads';
import {suggestZone} from '../../counting/zoneSuggestion';
import type {OperationRecord} from '../../models/operationRecord';
import {useLocalization} from '../../redux/hooks/hooks';
import {ClipboardCheck} from '../common/icons';
import {NoticeLink} from '../common/NoticeLink';
import {useOpenDialog} from '../dialogs/DialogProvider';
import {FindingsDialog} from './FindingsDialog';

/** One silent line that appears when the load review has something to offer. */
export function FindingsNotice({record}: {record: OperationRecord}) {
  const {t} = useLocalization();
  const openDialog = useOpenDialog();
  const count = useMemo(
    () => reviewLoads(record).filter(({status}) => status === 'open').length,
    [record],
  );
  const suggestedZone = useMemo(() => suggestZone(record), [record]);

  function showFindings() {
    return openDialog(({onCancel}) => <FindingsDialog onClose={onCancel} />);
  }

  if (count === 0 && !suggestedZone) {
    return null;
  }
  return (
    <NoticeLink
      tone="warning"
      icon={ClipboardCheck}
      label={
        count > 0
          ? t('live.findings.notice', {count})
          : t('live.zoneSuggestion.title')
      }
      onPress={showFindings}
    />
  );
}
