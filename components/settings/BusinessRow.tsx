import type {Settings} from '../../models/settings';
import {useLocalization} from '../../redux/hooks/hooks';
import {createBusinessFormSchema} from '../../utils/forms/businessForm';
import {FormTextField} from '../common/FormTextField';
import type {DialogProps} from '../dialogs/DialogProvider';
import {EditableRow} from '../dialogs/EditableRow';
import {FormDialog} from '../dialogs/FormDialog';
import {useSchemaForm} from '../hooks/useSchemaForm';

type Business = Pick<Settings, 'businessName' | 'businessAddress'>;

export function BusinessRow({
  business,
  onChange,
}: {
  business: Business;
  onChange: (business: Business) => void;
}) {
  const {t} = useLocalization();
  return (
    <EditableRow
      label={t('settings.business.title')}
      valueText={business.businessName}
      onChange={onChange}
      renderDialog={dialogProps => (
        <BusinessDialog {...business} {...dialogProps} />
      )}
    />
  );
}

function BusinessDialog({
  businessName,
  businessAddress,
  onSubmit,
  onCancel,
}: Business & DialogProps<Business>) {
  const localization = useLocalization();
  const {t} = localization;
  const {control, handleSubmit} = useSchemaForm(
    createBusinessFormSchema(localization),
    {businessName, businessAddress},
  );
  return (
    <FormDialog
      title={t('settings.business.title')}
      message={t('settings.business.message')}
      onDone={handleSubmit(onSubmit)}
      onCancel={onCancel}>
      <FormTextField
        control={control}
        name="businessName"
        label={t('common.name')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="businessAddress"
        label={t('settings.business.address')}
        autoCapitalize="words"
        multiline
      />
    </FormDialog>
  );
}
