import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {useColors} from '../../context/ThemeContext';
import {reviewLoads} from '../../counting/reviewLoads';
import {suggestZone} from '../../counting/zoneSuggestion';
import type {OperationRecord} from '../../models/operationRecord';
import {useLocalization} from '../../redux/hooks/hooks';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {ChevronRight, ClipboardCheck} from '../common/icons';
import {CONTROL_RADIUS, layout} from '../common/layout';
import {Touchable} from '../common/Touchable';
import {useOpenDialog} from '../dialogs/DialogProvider';
import {FindingsDialog} from './FindingsDialog';

/** One silent line that appears when the load review has something to offer. */
export function FindingsNotice({record}: {record: OperationRecord}) {
  const {t} = useLocalization();
  const {warningBackground} = useColors();
  const openDialog = useOpenDialog();
  const {count, suggestedZone} = useMemo(
    () => ({
      count: reviewLoads(record).filter(finding => finding.status === 'open')
        .length,
      suggestedZone: suggestZone(record),
    }),
    [record],
  );

  if (count === 0 && !suggestedZone) {
    return null;
  }
  return (
    <Touchable
      onPress={() =>
        openDialog(({onCancel}) => <FindingsDialog onClose={onCancel} />)
      }
      style={[layout.row, styles.notice, {backgroundColor: warningBackground}]}>
      <Icon icon={ClipboardCheck} color="warning" />
      <AppText variant="label" color="warning" style={layout.fill}>
        {count > 0
          ? t('live.findings.notice', {count})
          : t('live.zoneSuggestion.title')}
      </AppText>
      <Icon icon={ChevronRight} color="warning" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {paddingHorizontal: 14, borderRadius: CONTROL_RADIUS},
});
