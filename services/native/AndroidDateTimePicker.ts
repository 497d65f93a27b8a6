import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import type {DateTimePickerProps} from '../DateTimePicker';

/**
 * Uses the imperative API, because the library's component resets the user's
 * selection whenever a callback changes. Android picks the language and theme.
 */
export function AndroidDateTimePicker({
  mode,
  value,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const handleConfirm = useEffectEvent(onConfirm);
  const handleCancel = useEffectEvent(onCancel);
  const getDialogContent = useEffectEvent(() => ({
    value,
    positiveButton: {label: confirmLabel},
    negativeButton: {label: cancelLabel},
  }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      ...getDialogContent(),
      onValueChange: (_event, selectedValue) => handleConfirm(selectedValue),
      onDismiss: () => handleCancel(),
      onError: () => handleCancel(),
    });
    return () => {
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
