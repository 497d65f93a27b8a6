import {StyleSheet, View} from 'react-native';
import {useColors} from '../../context/ThemeContext';
import {AppText} from './AppText';
import {CONTROL_RADIUS, layout} from './layout';
import {Touchable} from './Touchable';

interface ChipGroupProps<Value extends string> {
  accessibilityLabel: string;
  values: readonly Value[];
  selectedValue: Value | null;
  getLabel?: (value: Value) => string;
  onSelect: (value: Value) => void;
  hasTwoColumns?: boolean;
}

export function ChipGroup<Value extends string>({
  accessibilityLabel,
  values,
  selectedValue,
  getLabel = String,
  onSelect,
  hasTwoColumns = false,
}: ChipGroupProps<Value>) {
  const {primary, surface, border} = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={layout.wrappingRow}>
      {values.map(value => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={[
              styles.chip,
              hasTwoColumns && styles.halfWidth,
              isSelected
                ? {backgroundColor: primary, borderColor: primary}
                : {backgroundColor: surface, borderColor: border},
            ]}>
            <AppText
              variant="label"
              color={isSelected ? 'onPrimary' : 'text'}
              isCentered>
              {getLabel(value)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: CONTROL_RADIUS,
  },
  halfWidth: {flexBasis: '40%'},
});
