import {compact} from 'es-toolkit/array/compact';
import {uniq} from 'es-toolkit/array/uniq';
import {
  MICROS_PER_MAJOR,
  type Price,
  type PriceBasis,
} from '../../models/price';
import type {QuantityUnit} from '../../models/quantity';
import {useLocalization, useSettings} from '../../redux/hooks/hooks';
import {createPriceFormSchema} from '../../utils/forms/operationForms';
import {ChipGroup} from '../common/ChipGroup';
import {FormTextField} from '../common/FormTextField';
import type {DialogProps} from '../dialogs/DialogProvider';
import {EditableRow} from '../dialogs/EditableRow';
import {FormDialog} from '../dialogs/FormDialog';
import {useSchemaForm} from '../hooks/useSchemaForm';

interface PriceProps {
  price: Price | null;
  /** The capacity's unit. Without it, no price per unit is offered. */
  unit: QuantityUnit | undefined;
  /** Says which operations the price applies to. */
  message: string;
}

interface PriceRowProps extends PriceProps {
  label: string;
  placeholder?: string;
  onChange: (price: Price | null) => void;
}

export function PriceRow({
  label,
  placeholder,
  onChange,
  ...priceProps
}: PriceRowProps) {
  const {formatPrice} = useLocalization();
  return (
    <EditableRow
      label={label}
      valueText={priceProps.price && formatPrice(priceProps.price)}
      placeholder={placeholder}
      onChange={onChange}
      renderDialog={dialogProps => (
        <PriceDialog {...priceProps} {...dialogProps} />
      )}
    />
  );
}

function PriceDialog({
  price,
  unit,
  message,
  onSubmit,
  onCancel,
}: PriceProps & DialogProps<Price | null>) {
  const localization = useLocalization();
  const {t, formatNumberInput} = localization;
  const {currency} = useSettings();
  const {control, handleSubmit, setValue, watch} = useSchemaForm(
    createPriceFormSchema(localization, currency),
    {
      amount: formatNumberInput(price && price.amountMicros / MICROS_PER_MAJOR),
      basis: price?.basis ?? 'load',
    },
  );

  return (
    <FormDialog
      title={t('common.price')}
      message={message}
      onDone={handleSubmit(values => onSubmit(values.price))}
      onCancel={onCancel}>
      <FormTextField
        control={control}
        name="amount"
        label={t('common.amount')}
        suffix={currency}
        inputMode="decimal"
        autoFocus
      />
      <ChipGroup
        accessibilityLabel={t('common.unit')}
        values={uniq(
          compact<PriceBasis | undefined>(['load', unit, 'hour', price?.basis]),
        )}
        selectedValue={watch('basis')}
        getLabel={basis => t(`units.priceBasis.${basis}`)}
        onSelect={basis => setValue('basis', basis)}
      />
    </FormDialog>
  );
}
