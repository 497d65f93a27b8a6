import {useState} from 'react';
import {createId} from '../../models/entity';
import type {Farm} from '../../models/farm';
import {saveFarm} from '../../redux/actions/farmActions';
import {useAppDispatch, useLocalization} from '../../redux/hooks/hooks';
import {createFarmFormSchema} from '../../utils/forms/farmForms';
import {useSchemaForm} from '../hooks/useSchemaForm';
import {useTask} from '../hooks/useTask';

/** Edits `farm`, or creates one if it has no id. */
export function useFarmForm(farms: Farm[], farm: Partial<Farm>) {
  const localization = useLocalization();
  const dispatch = useAppDispatch();
  const {runTask} = useTask();
  const [id] = useState(farm.id ?? createId);
  const otherFarms = farms.filter(other => other.id !== id);
  const {control, formState, handleSubmit} = useSchemaForm(
    createFarmFormSchema(localization, otherFarms),
    {
      name: farm.name ?? '',
      note: farm.note ?? '',
    },
  );

  const submitForm = (onSaved: (farmId: string) => void) =>
    runTask(
      handleSubmit(async values => {
        await dispatch(saveFarm({id, ...values}));
        onSaved(id);
      }),
    );

  return {control, hasChanges: formState.isDirty, submitForm};
}
