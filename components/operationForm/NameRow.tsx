import {useLocalization} from '../../redux/hooks/hooks';
import {createNameFormSchema} from '../../utils/forms/operationForms';
import {ChipGroup} from '../common/ChipGroup';
import {FormTextField} from '../common/FormTextField';
import type {DialogProps} from '../dialogs/DialogProvider';
import {EditableRow} from '../dialogs/EditableRow';
import {FormDialog} from '../dialogs/FormDialog';
import {useSchemaForm} from '../hooks/useSchemaForm';

interface NameProps {
  label: string;
  name: string | null;
  suggestions: string[];
}

/** A free-text value that can also be chosen from `suggestions` with one tap. */
export function NameRow({
  onChange,
  ...nameProps
}: NameProps & {onChange: (name: string | null) => void}) {
  return (
    <EditableRow
      label={nameProps.label}
      valueText={nameProps.name}
      onChange={onChange}
      renderDialog={dialogProps => (
        <NameDialog {...nameProps} {...dialogProps} />
      )}
    />
  );
}

function NameDialog({
  label,
  name,
  suggestions,
  onSubmit,
  onCancel,
}: NameProps & DialogProps<string | null>) {
  const localization = useLocalization();
  const {control, handleSubmit} = useSchemaForm(
    createNameFormSchema(localization),
    {name: name ?? ''},
  );
  const submitName = handleSubmit(values => onSubmit(values.name));
  const hasSuggestions = suggestions.length > 0;

  return (
    <FormDialog title={label} onDone={submitName} onCancel={onCancel}>
      <FormTextField
        control={control}
        name="name"
        label={localization.t('common.name')}
        autoFocus={!hasSuggestions}
        onSubmitEditing={() => submitName()}
      />
      {hasSuggestions && (
        <ChipGroup
          accessibilityLabel={label}
          values={suggestions}
          selectedValue={name}
          onSelect={onSubmit}
        />
      )}
    </FormDialog>
  );
}
