import {StyleSheet, View} from 'react-native';
import {useColors} from '../../context/ThemeContext';

interface ProgressBarProps {
  /** From 0 to 1. */
  ratio: number;
  accessibilityLabel: string;
}

export function ProgressBar({ratio, accessibilityLabel}: ProgressBarProps) {
  const {tint, primary} = useColors();
  const percentage = Math.round(ratio * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, {backgroundColor: tint}]}>
      <View
        style={[
          styles.bar,
          {width: `${percentage}%`, backgroundColor: primary},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {height: 10, borderRadius: 5},
});
