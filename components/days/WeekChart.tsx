import {range} from 'es-toolkit/math/range';
import {sumBy} from 'es-toolkit/math/sumBy';
import {View} from 'react-native';
import {shiftLocalDate, type LocalDate} from '../../models/localDate';
import type {OperationGroup} from '../../models/totals';
import {useLocalization} from '../../redux/hooks/hooks';
import {AppText} from '../common/AppText';
import {BarChart} from '../common/BarChart';
import {Card} from '../common/Card';
import {layout} from '../common/layout';

const DAY_OFFSETS = range(-6, 1);

export function WeekChart({
  days,
  today,
}: {
  days: OperationGroup[];
  today: LocalDate;
}) {
  const {t, formatDate, formatNumber} = useLocalization();
  const bars = DAY_OFFSETS.map(dayOffset => {
    const date = shiftLocalDate(today, dayOffset);
    const value = days.find(day => day.key === date)?.totals.loadCount ?? 0;
    return {
      label: formatDate(date, 'weekday'),
      value,
      valueLabel: value > 0 ? formatNumber(value) : undefined,
      isHighlighted: date === today,
    };
  });
  const count = sumBy(bars, bar => bar.value);

  return (
    <Card>
      <View style={layout.spacedRow}>
        <AppText role="heading" variant="heading">
          {t('days.lastWeek')}
        </AppText>
        <AppText variant="figure">
          {formatNumber(count)}{' '}
          <AppText variant="caption" color="textMuted">
            {t('common.loadUnit', {count})}
          </AppText>
        </AppText>
      </View>
      <BarChart
        bars={bars}
        height={72}
        accessibilityLabel={bars
          .map(({label, value}) => `${label} ${value}`)
          .join(', ')}
      />
    </Card>
  );
}
