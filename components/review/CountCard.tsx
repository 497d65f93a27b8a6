import type {PropsWithChildren} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {useColors, useThemeName} from '../../context/ThemeContext';
import {MAX_LOAD_COUNT} from '../../models/operation';
import {useLocalization} from '../../redux/hooks/hooks';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {IconButton} from '../common/IconButton';
import {Minus, Plus} from '../common/icons';
import {layout, MAIN_BUTTON_HEIGHT} from '../common/layout';
import {typography} from '../common/typography';

interface CountCardProps extends PropsWithChildren {
  label: string;
  description: string;
  /** The count as typed. */
  text: string;
  /** The value from which the buttons step. */
  count: number;
  errorMessage: string | undefined;
  onChangeText: (text: string) => void;
}

/** A load count that can be stepped or typed. `children` follow it. */
export function CountCard({
  label,
  description,
  text,
  count,
  errorMessage,
  onChangeText,
  children,
}: CountCardProps) {
  const {t} = useLocalization();
  const colors = useColors();
  const themeName = useThemeName();

  return (
    <Card>
      <View style={layout.wrappingRow}>
        <View style={styles.labels}>
          <AppText variant="heading">{label}</AppText>
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        </View>
        <View style={styles.stepper}>
          <IconButton
            variant="outlined"
            icon={Minus}
            accessibilityLabel={t('review.decrease')}
            isDisabled={count <= 0}
            onPress={() => onChangeText(String(count - 1))}
          />
          <TextInput
            aria-label={label}
            value={text}
            onChangeText={onChangeText}
            inputMode="numeric"
            keyboardAppearance={themeName}
            maxFontSizeMultiplier={1}
            selectTextOnFocus
            style={[styles.input, {color: colors.text}]}
          />
          <IconButton
            variant="outlined"
            icon={Plus}
            accessibilityLabel={t('review.increase')}
            isDisabled={count >= MAX_LOAD_COUNT}
            onPress={() => onChangeText(String(count + 1))}
          />
        </View>
      </View>
      {errorMessage ? (
        <AppText role="alert" variant="label" color="danger">
          {errorMessage}
        </AppText>
      ) : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  labels: {flexGrow: 1, flexShrink: 1},
  stepper: {flexDirection: 'row', marginLeft: 'auto'},
  input: {
    width: 72,
    height: MAIN_BUTTON_HEIGHT,
    padding: 0,
    fontFamily: typography.figure.fontFamily,
    fontSize: 42,
    textAlign: 'center',
  },
});
