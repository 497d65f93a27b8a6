import {useState} from 'react';
import {useServices} from '../../context/RuntimeContext';
import {useThemeName} from '../../context/ThemeContext';
import {useLocalization} from '../../redux/hooks/hooks';
import {ValueRow} from './ValueRow';

interface DateTimeRowProps {
  label: string;
  mode: 'date' | 'time';
  value: Date;
  valueText: string;
  onChange: (value: Date) => void;
}

/** A label and value row that opens the system's date or time picker. */
export function DateTimeRow({
  label,
  mode,
  value,
  valueText,
  onChange,
}: DateTimeRowProps) {
  const {t, locale} = useLocalization();
  const {DateTimePicker} = useServices();
  const themeName = useThemeName();
  // The picker keeps the value that it opened with: a new one would reset it.
  const [pickerValue, setPickerValue] = useState<Date | null>(null);

  function confirmValue(chosenValue: Date) {
    setPickerValue(null);
    onChange(chosenValue);
  }

  return (
    <>
      <ValueRow
        label={label}
        value={valueText}
        onPress={() => setPickerValue(value)}
      />
      {pickerValue && (
        <DateTimePicker
          mode={mode}
          value={pickerValue}
          locale={locale}
          colorScheme={themeName}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onConfirm={confirmValue}
          onCancel={() => setPickerValue(null)}
        />
      )}
    </>
  );
}
