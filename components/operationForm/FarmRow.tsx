import type {Farm} from '../../models/farm';
import {findById} from '../../models/masterData';
import {useLocalization} from '../../redux/hooks/hooks';
import {FormTextField} from '../common/FormTextField';
import {CreatableOptionDialog} from '../dialogs/CreatableOptionDialog';
import type {DialogProps} from '../dialogs/DialogProvider';
import {EditableRow} from '../dialogs/EditableRow';
import {FormDialog} from '../dialogs/FormDialog';
import {useFarmForm} from '../farms/useFarmForm';

interface FarmRowProps {
  farms: Farm[];
  farmId: string | null;
  placeholder?: string;
  onChange: (farmId: string | null) => void;
}

export function FarmRow({farms, farmId, placeholder, onChange}: FarmRowProps) {
  const {t} = useLocalization();
  return (
    <EditableRow<string | null>
      label={t('common.farm')}
      valueText={findById(farms, farmId)?.name}
      placeholder={placeholder}
      onChange={chosenId => chosenId !== farmId && onChange(chosenId)}
      renderDialog={dialogProps => (
        <CreatableOptionDialog
          title={t('common.farm')}
          options={farms.map(farm => ({value: farm.id, label: farm.name}))}
          selectedId={farmId}
          addLabel={t('farms.newFarm')}
          renderForm={name => (
            <NewFarmDialog farms={farms} name={name} {...dialogProps} />
          )}
          {...dialogProps}
        />
      )}
    />
  );
}

function NewFarmDialog({
  farms,
  name,
  onSubmit,
  onCancel,
}: {farms: Farm[]; name: string} & DialogProps<string>) {
  const {t} = useLocalization();
  const {control, submitForm} = useFarmForm(farms, {name});
  return (
    <FormDialog
      title={t('farms.newFarm')}
      onDone={() => submitForm(onSubmit)}
      onCancel={onCancel}>
      <FormTextField
        control={control}
        name="name"
        label={t('farms.farmName')}
        autoCapitalize="words"
        autoFocus
      />
    </FormDialog>
  );
}
