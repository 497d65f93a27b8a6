import DateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {Modal, Pressable, StyleSheet, Text, View} from 'react-native';
import {darkColors, lightColors} from '../../assets/colors/palette';
import type {DateTimePickerProps} from '../DateTimePicker';

/** iOS has a picker view but no picker dialog. */
export function IosDateTimePicker({
  mode,
  value,
  locale,
  colorScheme,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const [selectedValue, setSelectedValue] = useState(value);
  const colors = colorScheme === 'dark' ? darkColors : lightColors;

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={[styles.scrim, {backgroundColor: colors.scrim}]}>
        <View style={[styles.dialog, {backgroundColor: colors.surface}]}>
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={selectedValue}
            locale={locale}
            themeVariant={colorScheme}
            accentColor={colors.primary}
            onValueChange={(_event, nextValue) => setSelectedValue(nextValue)}
          />
          <View style={styles.buttons}>
            <DialogButton
              label={cancelLabel}
              color={colors.textMuted}
              onPress={onCancel}
            />
            <DialogButton
              label={confirmLabel}
              color={colors.primary}
              onPress={() => onConfirm(selectedValue)}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

interface DialogButtonProps {
  label: string;
  color: string;
  onPress: () => void;
}

function DialogButton({label, color, onPress}: DialogButtonProps) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({pressed}) => [styles.button, pressed && styles.pressedButton]}>
      <Text style={[styles.buttonLabel, {color}]}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  scrim: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  dialog: {borderRadius: 16, padding: 8},
  buttons: {flexDirection: 'row'},
  button: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressedButton: {opacity: 0.6},
  buttonLabel: {fontFamily: 'Barlow-SemiBold', fontSize: 18},
});
