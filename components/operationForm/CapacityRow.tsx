import {QUANTITY_UNITS, type Quantity} from '../../models/quantity';
import {useLocalization} from '../../redux/hooks/hooks';
import {createCapacityFormSchema} from '../../utils/forms/operationForms';
import {ChipGroup} from '../common/ChipGroup';
import {FormTextField} from '../common/FormTextField';
import type {DialogProps} from '../dialogs/DialogProvider';
import {EditableRow} from '../dialogs/EditableRow';
import {FormDialog} from '../dialogs/FormDialog';
import {useSchemaForm} from '../hooks/useSchemaForm';

interface CapacityProps {
  capacity: Quantity | null;
}

export function CapacityRow({
  capacity,
  onChange,
}: CapacityProps & {onChange: (capacity: Quantity | null) => void}) {
  const {t, formatQuantity} = useLocalization();
  return (
    <EditableRow
      label={t('operationForm.capacity')}
      valueText={capacity && formatQuantity(capacity)}
      onChange={onChange}
      renderDialog={dialogProps => (
        <CapacityDialog capacity={capacity} {...dialogProps} />
      )}
    />
  );
}

function CapacityDialog({
  capacity,
  onSubmit,
  onCancel,
}: CapacityProps & DialogProps<Quantity | null>) {
  const localization = useLocalization();
  const {t, formatNumberInput} = localization;
  const {control, handleSubmit, setValue, watch} = useSchemaForm(
    createCapacityFormSchema(localization),
    {
      amount: formatNumberInput(capacity?.amount ?? null),
      unit: capacity?.unit ?? 'cubic_metre',
    },
  );
  const selectedUnit = watch('unit');

  return (
    <FormDialog
      title={t('operationForm.capacity')}
      onDone={handleSubmit(values => onSubmit(values.capacity))}
      onCancel={onCancel}>
      <FormTextField
        control={control}
        name="amount"
        label={t('common.quantity')}
        suffix={t(`units.symbol.${selectedUnit}`)}
        inputMode="decimal"
        autoFocus
      />
      <ChipGroup
        accessibilityLabel={t('common.unit')}
        values={QUANTITY_UNITS}
        selectedValue={selectedUnit}
        getLabel={unit => t(`units.name.${unit}`)}
        onSelect={unit => setValue('unit', unit)}
      />
    </FormDialog>
  );
}
