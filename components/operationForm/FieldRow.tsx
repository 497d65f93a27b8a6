import type {Field} from '../../models/farm';
import {
  findById,
  listFieldsOfFarm,
  type MasterData,
} from '../../models/masterData';
import type {FieldSelection} from '../../models/operation';
import {useLocalization} from '../../redux/hooks/hooks';
import {joinDetails} from '../../utils/textFormatters';
import {CreatableOptionDialog} from '../dialogs/CreatableOptionDialog';
import type {DialogProps} from '../dialogs/DialogProvider';
import {EditableRow} from '../dialogs/EditableRow';
import {FormDialog} from '../dialogs/FormDialog';
import {OptionDialog} from '../dialogs/OptionDialog';
import {FieldInputs} from '../farms/FieldInputs';
import {useFieldForm} from '../farms/useFieldForm';

interface FieldRowProps {
  masterData: MasterData;
  selection: FieldSelection;
  placeholder?: string;
  onChange: (selection: FieldSelection) => void;
}

/** Without a farm it lists every field, and choosing one also chooses its farm. */
export function FieldRow({
  masterData,
  selection: {farmId, fieldId},
  placeholder,
  onChange,
}: FieldRowProps) {
  const {t, formatArea} = useLocalization();
  const title = t('common.field');
  const fields = farmId
    ? listFieldsOfFarm(masterData, farmId)
    : masterData.fields;
  const selectedField = findById(fields, fieldId);
  const describeArea = ({areaHa}: Field) =>
    areaHa !== null && formatArea(areaHa);
  const options = fields.map(field => ({
    value: field.id,
    label: field.name,
    description: joinDetails(
      !farmId && findById(masterData.farms, field.farmId)?.name,
      describeArea(field),
    ),
  }));

  return (
    <EditableRow<string | null>
      label={title}
      valueText={
        selectedField &&
        joinDetails(selectedField.name, describeArea(selectedField))
      }
      placeholder={placeholder}
      onChange={id =>
        onChange({farmId: findById(fields, id)?.farmId ?? farmId, fieldId: id})
      }
      renderDialog={dialogProps =>
        farmId ? (
          <CreatableOptionDialog
            title={title}
            options={options}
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
        ) : (
          <OptionDialog
            title={title}
            options={options}
            selectedValue={fieldId}
            {...dialogProps}
          />
        )
      }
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
