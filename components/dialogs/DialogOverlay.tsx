import {useState, type PropsWithChildren} from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useColors} from '../../context/ThemeContext';
import {layout} from '../common/layout';
import {FailureBanner} from './FailureProvider';

export function DialogOverlay({
  onRequestClose,
  children,
}: PropsWithChildren<{onRequestClose: () => void}>) {
  const {scrim} = useColors();
  const insets = useSafeAreaInsets();
  // On Android, an input that mounts before the window shows gets no keyboard.
  const [isShown, setIsShown] = useState(false);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onShow={() => setIsShown(true)}
      onRequestClose={onRequestClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[layout.fill, {backgroundColor: scrim, paddingTop: insets.top}]}>
        {/* A stray tap in a shaking cab must not discard typed text. */}
        <Pressable
          aria-hidden
          onPress={() => Keyboard.dismiss()}
          tabIndex={-1}
          style={styles.backdrop}
        />
        {isShown && children}
      </KeyboardAvoidingView>
      <FailureBanner />
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flexGrow: 1,
    minHeight: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
