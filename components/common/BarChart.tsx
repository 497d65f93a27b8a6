import {StyleSheet, View} from 'react-native';
import {useColors} from '../../context/ThemeContext';
import {AppText} from './AppText';

const MAX_LABEL_COUNT = 14;
const MIN_BAR_HEIGHT = 4;

interface Bar {
  label: string;
  value: number;
  /** Printed above the bar. */
  valueLabel?: string;
  isHighlighted: boolean;
}

interface BarChartProps {
  bars: Bar[];
  height: number;
  accessibilityLabel: string;
}

export function BarChart({bars, height, accessibilityLabel}: BarChartProps) {
  const colors = useColors();
  const maxValue = Math.max(1, ...bars.map(bar => bar.value));
  const labelInterval = Math.ceil(bars.length / MAX_LABEL_COUNT);

  function getBarStyle({value, isHighlighted}: Bar) {
    const color = isHighlighted ? colors.accent : colors.primary;
    return {
      height: Math.max(MIN_BAR_HEIGHT, (value / maxValue) * height),
      backgroundColor: value > 0 ? color : colors.border,
    };
  }

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={styles.chart}>
      {bars.map((bar, index) => (
        <View key={index} style={styles.column}>
          {bar.valueLabel ? (
            <AppText variant="small">{bar.valueLabel}</AppText>
          ) : null}
          <View style={[styles.bar, getBarStyle(bar)]} />
          <AppText
            variant="small"
            color="textMuted"
            isCentered
            style={styles.label}>
            {index % labelInterval === 0 ? bar.label : ' '}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {flexDirection: 'row', alignItems: 'flex-end'},
  column: {flex: 1, alignItems: 'center', gap: 4},
  bar: {width: '70%', maxWidth: 34, borderRadius: 4},
  label: {width: 44},
});
