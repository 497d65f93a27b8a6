import {Children, type PropsWithChildren} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {useColors} from '../../context/ThemeContext';
import {CARD_RADIUS} from './layout';

export function Card({style, ...viewProps}: ViewProps) {
  const {surface, shadow} = useColors();
  return (
    <View
      style={[
        styles.card,
        {backgroundColor: surface, boxShadow: `0 2px 8px ${shadow}`},
        style,
      ]}
      {...viewProps}
    />
  );
}

/** A card whose children are rows, with a divider between them. */
export function CardList({children}: PropsWithChildren) {
  return (
    <Card style={styles.list}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}

interface CardSegmentProps extends PropsWithChildren {
  index: number;
  rowCount: number;
}

/** One row of a virtualized list that looks like a CardList. */
export function CardSegment({index, rowCount, children}: CardSegmentProps) {
  const {surface} = useColors();
  return (
    <View
      style={[
        styles.segment,
        index === 0 && styles.firstSegment,
        index === rowCount - 1 && styles.lastSegment,
        {backgroundColor: surface},
      ]}>
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

export function Divider() {
  const {border} = useColors();
  return <View style={[styles.divider, {backgroundColor: border}]} />;
}

const styles = StyleSheet.create({
  card: {padding: 16, gap: 12, borderRadius: CARD_RADIUS},
  list: {paddingVertical: 2, gap: 0},
  segment: {paddingHorizontal: 16},
  firstSegment: {
    borderTopLeftRadius: CARD_RADIUS,
    borderTopRightRadius: CARD_RADIUS,
  },
  lastSegment: {
    borderBottomLeftRadius: CARD_RADIUS,
    borderBottomRightRadius: CARD_RADIUS,
  },
  divider: {height: 1},
});
