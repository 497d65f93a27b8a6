import {EditableRow} from './EditableRow';
import {OptionDialog, type Option} from './OptionDialog';

interface SelectRowProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SelectRow<Value>({
  label,
  options,
  value,
  onChange,
}: SelectRowProps<Value>) {
  return (
    <EditableRow
      label={label}
      valueText={options.find(option => option.value === value)?.label}
      onChange={onChange}
      renderDialog={dialogProps => (
        <OptionDialog
          title={label}
          options={options}
          selectedValue={value}
          {...dialogProps}
        />
      )}
    />
  );
}
