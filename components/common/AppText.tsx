import {StyleSheet, Text, type TextProps} from 'react-native';
import type {ColorRole} from '../../assets/colors/palette';
import {useColors} from '../../context/ThemeContext';
import {MAX_FONT_SCALES, typography, type TextVariant} from './typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  isCentered?: boolean;
}

/** Prevents a line break between a number and the word that follows it. */
function bindNumbersToUnits(text: string): string {
  return text.replace(/(\d) (?=[a-z])/gi, '$1\u00a0');
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  children,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        styles.text,
        typography[variant],
        isCentered && styles.centered,
        {color: colors[color]},
        style,
      ]}
      {...textProps}>
      {typeof children === 'string' ? bindNumbersToUnits(children) : children}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: {flexShrink: 1, includeFontPadding: false},
  centered: {textAlign: 'center'},
});
