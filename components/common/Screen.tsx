import type {PropsWithChildren} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useColors} from '../../context/ThemeContext';
import {Header, type HeaderProps} from './Header';
import {layout, SCREEN_PADDING} from './layout';

/** A header above `children`, which shrink to stay clear of the keyboard. */
export function Screen({
  children,
  ...headerProps
}: PropsWithChildren<HeaderProps>) {
  const {background} = useColors();
  return (
    // An edge-to-edge Android window does not resize, so it needs padding too.
    <KeyboardAvoidingView
      behavior="padding"
      style={[layout.fill, {backgroundColor: background}]}>
      <Header {...headerProps} />
      {children}
    </KeyboardAvoidingView>
  );
}

export function ScreenContent({children}: PropsWithChildren) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layout.screenContent}>
      {children}
    </ScrollView>
  );
}

/** Holds a screen's main buttons at its bottom edge. */
export function ScreenFooter({children}: PropsWithChildren) {
  const {surface, border} = useColors();
  return (
    <View
      style={[styles.footer, {backgroundColor: surface, borderColor: border}]}>
      <View style={layout.stack}>{children}</View>
      <BottomInset />
    </View>
  );
}

/** Ends the content of a screen that has neither a footer nor the tab bar. */
export function BottomInset() {
  const {bottom} = useSafeAreaInsets();
  return <View style={{height: bottom}} />;
}

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 12,
    borderTopWidth: 1,
  },
});
