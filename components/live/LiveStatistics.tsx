import {StyleSheet} from 'react-native';
import {useServices} from '../../context/RuntimeContext';
import {getTypicalCycleMs} from '../../counting/cycles';
import {listLoads} from '../../models/loads';
import {getTargetLoadCount} from '../../models/operationFigures';
import type {OperationRecord} from '../../models/operationRecord';
import {useLocalization} from '../../redux/hooks/hooks';
import {formatDuration} from '../../utils/durationFormatters';
import {EMPTY_VALUE} from '../../utils/textFormatters';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {layout} from '../common/layout';
import {StatisticsCard} from '../common/StatisticsCard';
import {useIsCompact} from '../hooks/useIsCompact';

export function LiveStatistics({record}: {record: OperationRecord}) {
  const {t, formatNumber, formatTime} = useLocalization();
  const {clock} = useServices();
  const isCompact = useIsCompact();
  const labels = t(isCompact ? 'live.shortStatistics' : 'live.statistics', {
    returnObjects: true,
  });
  const lastLoadAt = listLoads(record.events, record.corrections).at(-1)?.at;
  const cycleMs = getTypicalCycleMs(record);
  const targetLoadCount = getTargetLoadCount(record.operation);

  const statistics = [
    {
      label: labels.lastLoad,
      value: lastLoadAt
        ? formatTime(lastLoadAt, clock.getUtcOffsetMin(lastLoadAt))
        : EMPTY_VALUE,
    },
    {
      label: labels.cycle,
      value: cycleMs === null ? EMPTY_VALUE : formatDuration(cycleMs),
    },
  ];
  if (targetLoadCount !== null) {
    const remainingCount = targetLoadCount - record.operation.finalCount;
    statistics.push(
      remainingCount > 0
        ? {label: labels.remaining, value: formatNumber(remainingCount)}
        : {
            label: t('operationForm.target.title'),
            value: t('live.targetReached'),
          },
    );
  }

  return isCompact ? (
    <Card style={[layout.wrappingRow, styles.line]}>
      {statistics.map(({label, value}) => (
        <AppText key={label} variant="caption" color="textMuted">
          {label} <AppText variant="bodyStrong">{value}</AppText>
        </AppText>
      ))}
    </Card>
  ) : (
    <StatisticsCard statistics={statistics} />
  );
}

const styles = StyleSheet.create({
  line: {
    justifyContent: 'space-evenly',
    paddingHorizontal: 4,
    paddingVertical: 8,
    rowGap: 0,
  },
});
