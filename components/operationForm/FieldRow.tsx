import type {Field} from '../../models/farm';
import {
  findById,
  listFieldsOfFarm,
  type MasterData,
} from '../../models/masterData';
import {useLocalization} from '../../redux/hooks/hooks';
import {joinDetails} from '../../utils/textFormatters';
import {CreatableOptionDialog} from '../dialogs/CreatableOptionDialog';
import type {DialogProps} from '../dialogs/DialogProvider';
import {EditableRow} from '../dialogs/EditableRow';
import {FormDialog} from '../dialogs/FormDialog';
import {FieldInputs} from '../farms/FieldInputs';
import {useFieldForm} from '../farms/useFieldForm';

interface FieldRowProps {
  masterData: MasterData;
  farmId: string;
  fieldId: string | null;
  placeholder?: string;
  onChange: (fieldId: string | null) => void;
}

export function FieldRow({
  masterData,
  farmId,
  fieldId,
  placeholder,
  onChange,
}: FieldRowProps) {
  const {t, formatArea} = useLocalization();
  const fields = listFieldsOfFarm(masterData, farmId);
  const field = findById(fields, fieldId);
  const describeArea = ({areaHa}: Field) =>
    areaHa === null ? undefined : formatArea(areaHa);

  return (
    <EditableRow
      label={t('common.field')}
      valueText={field && joinDetails(field.name, describeArea(field))}
      placeholder={placeholder}
      onChange={onChange}
      renderDialog={dialogProps => (
        <CreatableOptionDialog
          title={t('common.field')}
          options={fields.map(option => ({
            value: option.id,
            label: option.name,
            description: describeArea(option),
          }))}
          selectedId={fieldId}
          addLabel={t('farms.newField')}
          renderForm={name => (
            <NewFieldDialog
              fields={fields}
              farmId={farmId}
              name={name}
              {...dialogProps}
            />
          )}
          {...dialogProps}
        />
      )}
    />
  );
}

interface NewFieldDialogProps extends DialogProps<string> {
  fields: Field[];
  farmId: string;
  name: string;
}

function NewFieldDialog({
  fields,
  farmId,
  name,
  onSubmit,
  onCancel,
}: NewFieldDialogProps) {
  const {t} = useLocalization();
  const {control, submitForm} = useFieldForm(fields, {farmId, name});
  return (
    <FormDialog
      title={t('farms.newField')}
      onDone={() => submitForm(onSubmit)}
      onCancel={onCancel}>
      <FieldInputs control={control} autoFocus />
    </FormDialog>
  );
}
