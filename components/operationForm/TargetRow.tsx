import {useState} from 'react';
import {HECTARES_PER_UNIT} from '../../models/area';
import type {Target} from '../../models/operation';
import type {QuantityUnit} from '../../models/quantity';
import {useLocalization} from '../../redux/hooks/hooks';
import {createTargetFormSchema} from '../../utils/forms/operationForms';
import {ChipGroup} from '../common/ChipGroup';
import {FormTextField} from '../common/FormTextField';
import type {DialogProps} from '../dialogs/DialogProvider';
import {EditableRow} from '../dialogs/EditableRow';
import {FormDialog} from '../dialogs/FormDialog';
import {useSchemaForm} from '../hooks/useSchemaForm';

const TARGET_TYPES = ['loads', 'rate'] as const;

interface TargetProps {
  target: Target | null;
  /** Null unless both the capacity and the field's area are known. */
  rateUnit: QuantityUnit | null;
}

export function TargetRow({
  target,
  rateUnit,
  onChange,
}: TargetProps & {onChange: (target: Target | null) => void}) {
  const {t, formatRate} = useLocalization();
  const valueText =
    target?.type === 'loads'
      ? t('common.loadCount', {count: target.loadCount})
      : target &&
        rateUnit &&
        formatRate({amount: target.amountPerHa, unit: rateUnit}, 1);

  return (
    <EditableRow
      label={t('operationForm.target.title')}
      valueText={valueText}
      onChange={onChange}
      renderDialog={dialogProps => (
        <TargetDialog
          target={valueText ? target : null}
          rateUnit={rateUnit}
          {...dialogProps}
        />
      )}
    />
  );
}

function TargetDialog({
  target,
  rateUnit,
  onSubmit,
  onCancel,
}: TargetProps & DialogProps<Target | null>) {
  const localization = useLocalization();
  const {t, formatNumberInput, areaUnit, areaSymbol} = localization;
  const [type, setType] = useState(target?.type ?? 'loads');
  const amount =
    target?.type === 'loads'
      ? target.loadCount
      : target && target.amountPerHa * HECTARES_PER_UNIT[areaUnit];
  const {control, handleSubmit} = useSchemaForm(
    createTargetFormSchema(localization, type),
    {amount: formatNumberInput(amount)},
  );
  const isRate = type === 'rate' && rateUnit !== null;

  return (
    <FormDialog
      title={t('operationForm.target.title')}
      message={t(
        rateUnit
          ? 'operationForm.target.message'
          : 'operationForm.target.loadsOnlyMessage',
      )}
      onDone={handleSubmit(values => onSubmit(values.target))}
      onCancel={onCancel}>
      {rateUnit && (
        <ChipGroup
          accessibilityLabel={t('operationForm.target.title')}
          values={TARGET_TYPES}
          selectedValue={type}
          getLabel={value => t(`common.${value}`)}
          onSelect={setType}
        />
      )}
      <FormTextField
        control={control}
        name="amount"
        label={t(`common.${type}`)}
        suffix={
          isRate ? `${t(`units.symbol.${rateUnit}`)}/${areaSymbol}` : undefined
        }
        inputMode={isRate ? 'decimal' : 'numeric'}
        autoFocus
      />
    </FormDialog>
  );
}
