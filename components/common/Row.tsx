import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from './Icon';
import {ChevronRight} from './icons';
import {layout, MIN_TOUCH_SIZE} from './layout';
import {Touchable} from './Touchable';

/** A row of a card. With `onPress` it is a button and ends in a chevron. */
export function Row({
  onPress,
  children,
}: PropsWithChildren<{onPress?: () => void}>) {
  return onPress ? (
    <Touchable onPress={onPress} style={[layout.row, styles.row]}>
      {children}
      <Icon icon={ChevronRight} color="textMuted" size={20} />
    </Touchable>
  ) : (
    <View style={[layout.row, styles.row]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: MIN_TOUCH_SIZE, paddingVertical: 12},
});
