import {useLocalization} from '../../redux/hooks/hooks';
import {FormTextField} from '../common/FormTextField';
import type {useFieldForm} from './useFieldForm';

interface FieldInputsProps {
  control: ReturnType<typeof useFieldForm>['control'];
  autoFocus: boolean;
}

export function FieldInputs({control, autoFocus}: FieldInputsProps) {
  const {t, areaSymbol} = useLocalization();
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('farms.fieldName')}
        autoCapitalize="words"
        autoFocus={autoFocus}
      />
      <FormTextField
        control={control}
        name="area"
        label={t('farms.area')}
        placeholder={t('common.optional')}
        suffix={areaSymbol}
        inputMode="decimal"
      />
    </>
  );
}
