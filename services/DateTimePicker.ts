/** Props of the system's picker dialog, which is open while it is mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** Shown and returned in the device's time zone. */
  value: Date;
  /** BCP 47 language tag. */
  locale: string;
  colorScheme: 'light' | 'dark';
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}
