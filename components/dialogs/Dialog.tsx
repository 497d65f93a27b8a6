import type {PropsWithChildren, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useColors} from '../../context/ThemeContext';
import {useLocalization} from '../../redux/hooks/hooks';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {layout, SCREEN_PADDING} from '../common/layout';
import {BottomInset} from '../common/Screen';

interface DialogFrameProps extends PropsWithChildren {
  title: string;
  onCancel: () => void;
  cancelLabel?: string;
  /** Shown beside the cancel button. */
  mainButton?: ReactNode;
}

/** A panel at the bottom edge, where the thumb is. */
export function Dialog({
  title,
  onCancel,
  cancelLabel,
  mainButton,
  children,
}: DialogFrameProps) {
  const {t} = useLocalization();
  const {surface} = useColors();
  return (
    <View
      style={[styles.panel, {backgroundColor: surface}]}
      onAccessibilityEscape={onCancel}>
      <AppText role="heading" variant="dialogTitle" style={styles.title}>
        {title}
      </AppText>
      {children}
      <View style={styles.buttons}>
        <View style={layout.buttonRow}>
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={onCancel}
            style={layout.rowButton}
          />
          {mainButton}
        </View>
        <BottomInset />
      </View>
    </View>
  );
}

/** The scrolling part of a Dialog. */
export function DialogContent({
  message,
  children,
}: PropsWithChildren<{message?: string}>) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layout.stack}>
      {message ? (
        <AppText color="textMuted" style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    gap: 12,
    padding: SCREEN_PADDING,
    paddingTop: 22,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
  },
  title: {flexShrink: 0, paddingHorizontal: 4},
  message: {paddingHorizontal: 4},
  buttons: {marginTop: 8},
});
