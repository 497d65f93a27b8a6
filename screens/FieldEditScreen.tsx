import {Button} from '../components/common/Button';
import {Card} from '../components/common/Card';
import {FormTextField} from '../components/common/FormTextField';
import {QueryResult} from '../components/common/QueryResult';
import {Screen, ScreenContent, ScreenFooter} from '../components/common/Screen';
import {DeleteButton} from '../components/dialogs/DeleteButton';
import {FieldInputs} from '../components/farms/FieldInputs';
import {useFieldForm} from '../components/farms/useFieldForm';
import {useDiscardGuard} from '../components/hooks/useDiscardGuard';
import type {Field} from '../models/farm';
import {findById, listFieldsOfFarm} from '../models/masterData';
import type {ScreenProps} from '../navigation/routes';
import {deleteField} from '../redux/actions/farmActions';
import {useGetMasterDataQuery} from '../redux/api/recordsApi';
import {useAppDispatch, useLocalization} from '../redux/hooks/hooks';

export function FieldEditScreen({navigation, route}: ScreenProps<'FieldEdit'>) {
  const {farmId, fieldId} = route.params;
  const {t} = useLocalization();
  const query = useGetMasterDataQuery();
  const closeScreen = () => navigation.goBack();

  return (
    <Screen
      title={t(fieldId ? 'farms.editField' : 'farms.newField')}
      description={findById(query.data?.farms ?? [], farmId)?.name ?? ''}
      onBack={closeScreen}>
      <QueryResult query={query}>
        {masterData => (
          <FieldForm
            fieldsOfFarm={listFieldsOfFarm(masterData, farmId)}
            farmId={farmId}
            field={findById(masterData.fields, fieldId)}
            onDone={closeScreen}
          />
        )}
      </QueryResult>
    </Screen>
  );
}

interface FieldFormProps {
  fieldsOfFarm: Field[];
  farmId: string;
  field: Field | undefined;
  onDone: () => void;
}

function FieldForm({fieldsOfFarm, farmId, field, onDone}: FieldFormProps) {
  const {t} = useLocalization();
  const dispatch = useAppDispatch();
  const {control, hasChanges, submitForm} = useFieldForm(
    fieldsOfFarm,
    field ?? {farmId},
  );
  const disableGuard = useDiscardGuard(hasChanges);

  function closeForm() {
    disableGuard();
    onDone();
  }

  async function deleteAndClose(fieldId: string) {
    await dispatch(deleteField(fieldId));
    closeForm();
  }

  return (
    <>
      <ScreenContent>
        <Card>
          <FieldInputs control={control} autoFocus={!field} />
          <FormTextField
            control={control}
            name="note"
            label={t('farms.note')}
            placeholder={t('common.optional')}
            multiline
          />
        </Card>
        {field && (
          <DeleteButton
            label={t('farms.deleteField.button')}
            question={t('farms.deleteField.title')}
            consequence={[
              t('farms.deleteField.message', {name: field.name}),
              t('farms.recordsKeepNames'),
            ].join(' ')}
            onDelete={() => deleteAndClose(field.id)}
          />
        )}
      </ScreenContent>
      <ScreenFooter>
        <Button
          label={t('common.save')}
          onPress={() => submitForm(closeForm)}
        />
      </ScreenFooter>
    </>
  );
}
