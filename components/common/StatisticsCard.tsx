import {StyleSheet, View} from 'react-native';
import {useColors} from '../../context/ThemeContext';
import {AppText} from './AppText';
import {Card} from './Card';

/** Above this many characters in all values, the figures are set smaller. */
const MAX_LARGE_FIGURES_LENGTH = 18;

interface Statistic {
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
      <View style={styles.cells}>
        {statistics.map(({label, value}) => (
          <View
            key={label}
            accessible
            aria-label={`${label}: ${value}`}
            style={[styles.cell, {borderColor: border}]}>
            <AppText variant={variant} isCentered>
              {value}
            </AppText>
            <AppText variant="caption" color="textMuted" isCentered>
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingHorizontal: 4, paddingVertical: 12},
  cells: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 12,
    overflow: 'hidden',
  },
  // The negative margin clips the divider of the first cell in each line.
  cell: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    marginLeft: -1,
    paddingHorizontal: 6,
    borderLeftWidth: 1,
  },
});
