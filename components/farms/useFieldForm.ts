import {useState} from 'react';
import {HECTARES_PER_UNIT} from '../../models/area';
import {createId} from '../../models/entity';
import type {Field} from '../../models/farm';
import {saveField} from '../../redux/actions/farmActions';
import {useAppDispatch, useLocalization} from '../../redux/hooks/hooks';
import {createFieldFormSchema} from '../../utils/forms/farmForms';
import {useSchemaForm} from '../hooks/useSchemaForm';
import {useTask} from '../hooks/useTask';

/** Land registers state areas to the square metre, which is 0.0001 ha. */
const AREA_FRACTION_DIGITS = 4;

/** Edits `field`, or creates one if it has no id. */
export function useFieldForm(
  fieldsOfFarm: Field[],
  field: Partial<Field> & Pick<Field, 'farmId'>,
) {
  const localization = useLocalization();
  const dispatch = useAppDispatch();
  const {runTask} = useTask();
  const [id] = useState(field.id ?? createId);
  const otherFields = fieldsOfFarm.filter(other => other.id !== id);
  const area = field.areaHa
    ? field.areaHa / HECTARES_PER_UNIT[localization.areaUnit]
    : null;
  const {control, formState, handleSubmit} = useSchemaForm(
    createFieldFormSchema(localization, otherFields),
    {
      name: field.name ?? '',
      area: localization.formatNumberInput(area, AREA_FRACTION_DIGITS),
      note: field.note ?? '',
    },
  );

  const submitForm = (onSaved: (fieldId: string) => void) =>
    runTask(
      handleSubmit(async values => {
        await dispatch(saveField({id, farmId: field.farmId, ...values}));
        onSaved(id);
      }),
    );

  return {control, hasChanges: formState.isDirty, submitForm};
}
