import {StyleSheet, View} from 'react-native';
import {useServices} from '../../context/RuntimeContext';
import {useLocalization} from '../../redux/hooks/hooks';
import {AppText} from '../common/AppText';
import {ProgressBar} from '../common/ProgressBar';

interface TaskProgressProps {
  /** Null while no task runs. */
  ratio: number | null;
  label?: string;
}

export function TaskProgress({ratio, label}: TaskProgressProps) {
  const {t} = useLocalization();
  const {KeepAwake} = useServices();
  const text = label ?? t('common.creatingFile');
  return (
    ratio !== null && (
      <View style={styles.progress}>
        {/* A locked screen would suspend the task. */}
        <KeepAwake />
        <AppText variant="label" color="textMuted">
          {text}
        </AppText>
        <ProgressBar ratio={ratio} accessibilityLabel={text} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  progress: {gap: 6},
});
