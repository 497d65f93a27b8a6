import type {ReactNode} from 'react';
import {ValueRow} from '../common/ValueRow';
import {useOpenDialog, type DialogProps} from './DialogProvider';

interface EditableRowProps<Value> {
  label: string;
  valueText: string | null | undefined;
  placeholder?: string;
  renderDialog: (props: DialogProps<Value>) => ReactNode;
  onChange: (value: Value) => void;
}

/** A label and value row whose value is edited in a dialog. */
export function EditableRow<Value>({
  label,
  valueText,
  placeholder,
  renderDialog,
  onChange,
}: EditableRowProps<Value>) {
  const openDialog = useOpenDialog();

  async function editValue() {
    const value = await openDialog(renderDialog);
    if (value !== undefined) {
      onChange(value);
    }
  }

  return (
    <ValueRow
      label={label}
      value={valueText}
      placeholder={placeholder}
      onPress={editValue}
    />
  );
}
