import {StyleSheet, View} from 'react-native';
import {useColors} from '../../context/ThemeContext';
import {AppText} from './AppText';
import {Card} from './Card';

/** Above this many characters in all values, the figures are set smaller. */
const MAX_LARGE_FIGURES_LENGTH = 18;

export interface Statistic {
  label: string;
  value: string;
}

export function StatisticsCard({statistics}: {statistics: Statistic[]}) {
  const {border} = useColors();
  const valuesLength = statistics.map(({value}) => value).join('').length;
  const variant =
    valuesLength > MAX_LARGE_FIGURES_LENGTH ? 'figureSmall' : 'figure';
  return (
    <Card style={styles.card}>
      {statistics.map(({label, value}, index) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={[
            styles.cell,
            index > 0 && styles.dividedCell,
            {borderColor: border},
          ]}>
          <AppText variant={variant} isCentered>
            {value}
          </AppText>
          <AppText
            variant="caption"
            color="textMuted"
            isCentered
            maxFontSizeMultiplier={1.5}>
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    paddingHorizontal: 4,
    paddingVertical: 12,
    gap: 0,
  },
  cell: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 76,
    justifyContent: 'flex-end',
    paddingHorizontal: 6,
  },
  dividedCell: {borderLeftWidth: 1},
});
