import {View} from 'react-native';
import {getTypicalCycleMs, listCycles} from '../../counting/cycles';
import type {OperationRecord} from '../../models/operationRecord';
import {useLocalization} from '../../redux/hooks/hooks';
import {formatDuration} from '../../utils/durationFormatters';
import {AppText} from '../common/AppText';
import {BarChart} from '../common/BarChart';
import {Card} from '../common/Card';
import {layout} from '../common/layout';

/** Longer cycles are clipped, so that one breakdown does not flatten the rest. */
const MAX_BAR_RATIO = 3;

export function CycleChart({record}: {record: OperationRecord}) {
  const {t} = useLocalization();
  const cycles = listCycles(record);
  const typicalCycleMs = getTypicalCycleMs(record);
  if (typicalCycleMs === null) {
    return null;
  }

  return (
    <Card>
      <View style={layout.spacedRow}>
        <AppText role="heading" variant="heading">
          {t('review.cycles.title')}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t('review.cycles.typical', {
            duration: formatDuration(typicalCycleMs),
          })}
        </AppText>
      </View>
      <BarChart
        height={64}
        accessibilityLabel={cycles
          .map(cycle => formatDuration(cycle.durationMs))
          .join(', ')}
        bars={cycles.map(cycle => ({
          label: String(cycle.number),
          value: Math.min(cycle.durationMs, MAX_BAR_RATIO * typicalCycleMs),
          isHighlighted: cycle.isRemoved,
        }))}
      />
    </Card>
  );
}
