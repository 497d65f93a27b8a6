import {useState, type Ref} from 'react';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {useColors, useThemeName} from '../../context/ThemeContext';
import {AppText} from './AppText';
import {CONTROL_RADIUS, layout} from './layout';
import {typography} from './typography';

export interface TextFieldProps extends Omit<
  TextInputProps,
  'style' | 'onFocus' | 'onBlur'
> {
  label: string;
  /** A unit, shown after the text. */
  suffix?: string;
  errorMessage?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  suffix,
  errorMessage,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const themeName = useThemeName();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.inputBorder;
  const borderColor = errorMessage ? colors.danger : validBorderColor;

  return (
    <View style={styles.field}>
      <AppText variant="label" color="textMuted" style={styles.caption}>
        {label}
      </AppText>
      <View
        style={[styles.frame, {backgroundColor: colors.surface, borderColor}]}>
        <TextInput
          aria-label={label}
          keyboardAppearance={themeName}
          placeholderTextColor={colors.textMuted}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            {color: colors.text},
          ]}
          {...inputProps}
        />
        {suffix ? (
          <AppText color="textMuted" style={layout.fixed}>
            {suffix}
          </AppText>
        ) : null}
      </View>
      {errorMessage ? (
        <AppText
          role="alert"
          aria-live="polite"
          variant="label"
          color="danger"
          style={styles.caption}>
          {errorMessage}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 4},
  caption: {paddingHorizontal: 4},
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: CONTROL_RADIUS,
  },
  // No lineHeight: on iOS it shifts the text of a single-line input.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multilineInput: {
    minHeight: 96,
    paddingVertical: 12,
    textAlignVertical: 'top',
  },
});
