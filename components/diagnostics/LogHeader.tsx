import {StyleSheet, View} from 'react-native';
import {useTracker} from '../../context/RuntimeContext';
import {VISIBLE_LOG_ENTRY_COUNT} from '../../redux/api/recordsApi';
import {useLocalization} from '../../redux/hooks/hooks';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {layout} from '../common/layout';
import {useConfirm} from '../dialogs/useConfirm';
import {useTask} from '../hooks/useTask';

export function LogHeader({onCleared}: {onCleared: () => void}) {
  const {t} = useLocalization();
  const tracker = useTracker();
  const confirm = useConfirm();
  const {runTask} = useTask();

  async function clearIfConfirmed() {
    if (
      await confirm({
        ...t('diagnostics.clearConfirmation', {returnObjects: true}),
        isDestructive: true,
      })
    ) {
      await tracker.clearLog();
      onCleared();
    }
  }

  return (
    <View style={[layout.spacedRow, styles.header]}>
      <AppText role="heading" variant="label" color="textMuted">
        {t('diagnostics.logTitle', {entryCount: VISIBLE_LOG_ENTRY_COUNT})}
      </AppText>
      <Button
        variant="text"
        size="small"
        label={t('diagnostics.clearLog')}
        onPress={() => runTask(clearIfConfirmed)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {marginTop: -8, marginLeft: 4, marginRight: -10},
});
