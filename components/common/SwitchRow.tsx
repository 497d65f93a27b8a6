import {StyleSheet, Switch, View} from 'react-native';
import {useColors} from '../../context/ThemeContext';
import {AppText} from './AppText';
import {layout} from './layout';
import {Touchable} from './Touchable';

interface SwitchRowProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row toggles, because the switch alone is too small for gloves. */
export function SwitchRow({label, value, onChange}: SwitchRowProps) {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[layout.row, styles.row]}>
      <AppText variant="caption" style={layout.fill}>
        {label}
      </AppText>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          trackColor={{false: colors.inputBorder, true: colors.primary}}
          thumbColor={colors.onHeader}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: 8},
  indicator: {pointerEvents: 'none'},
});
