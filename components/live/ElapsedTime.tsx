import {millisecondsInSecond} from 'date-fns/constants';
import {StyleSheet, View} from 'react-native';
import {getUnpausedMs} from '../../counting/pauseTime';
import type {OperationRecord} from '../../models/operationRecord';
import {useLocalization} from '../../redux/hooks/hooks';
import {formatElapsedTime, formatHours} from '../../utils/durationFormatters';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {Timer} from '../common/icons';
import {useNow} from '../hooks/useNow';

export function ElapsedTime({record}: {record: OperationRecord}) {
  const {t} = useLocalization();
  const nowMs = useNow(millisecondsInSecond);
  const elapsedMs = getUnpausedMs(
    record.pauses,
    record.operation.startedAt,
    nowMs,
  );
  return (
    <View
      accessible
      aria-label={`${t('common.workingTime')}: ${formatHours(elapsedMs)}`}
      style={styles.timer}>
      <Icon icon={Timer} color="onHeader" size={20} />
      <AppText variant="figureSmall" color="onHeader">
        {formatElapsedTime(elapsedMs)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  timer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 4,
  },
});
