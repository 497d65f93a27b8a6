import {Button} from '../components/common/Button';
import {Card} from '../components/common/Card';
import {FormTextField} from '../components/common/FormTextField';
import {QueryResult} from '../components/common/QueryResult';
import {Screen, ScreenContent, ScreenFooter} from '../components/common/Screen';
import {DeleteButton} from '../components/dialogs/DeleteButton';
import {useFarmForm} from '../components/farms/useFarmForm';
import {useDiscardGuard} from '../components/hooks/useDiscardGuard';
import type {Farm} from '../models/farm';
import {
  findById,
  listFieldsOfFarm,
  type MasterData,
} from '../models/masterData';
import type {ScreenProps} from '../navigation/routes';
import {deleteFarm} from '../redux/actions/farmActions';
import {
  useGetMasterDataQuery,
  useListUnbilledTotalsQuery,
} from '../redux/api/recordsApi';
import {useAppDispatch, useLocalization} from '../redux/hooks/hooks';

export function FarmEditScreen({navigation, route}: ScreenProps<'FarmEdit'>) {
  const {t} = useLocalization();
  const query = useGetMasterDataQuery();
  return (
    <Screen
      title={t(route.params.farmId ? 'farms.editFarm' : 'farms.newFarm')}
      description={t('farms.farmFormDescription')}
      onBack={() => navigation.goBack()}>
      <QueryResult query={query}>
        {masterData => (
          <FarmForm
            masterData={masterData}
            navigation={navigation}
            route={route}
          />
        )}
      </QueryResult>
    </Screen>
  );
}

function FarmForm({
  masterData,
  navigation,
  route,
}: ScreenProps<'FarmEdit'> & {masterData: MasterData}) {
  const {t} = useLocalization();
  const dispatch = useAppDispatch();
  const {data: unbilledTotals = []} = useListUnbilledTotalsQuery();
  const farm = findById(masterData.farms, route.params.farmId);
  const {control, hasChanges, submitForm} = useFarmForm(
    masterData.farms,
    farm ?? {},
  );
  const disableGuard = useDiscardGuard(hasChanges);

  function showFarm(farmId: string) {
    disableGuard();
    navigation.popTo('FarmDetail', {farmId});
  }

  function describeDeletion({id, name}: Farm) {
    const count = listFieldsOfFarm(masterData, id).length;
    const hasUnbilled = unbilledTotals.some(totals => totals.farmId === id);
    return [
      t('farms.deleteFarm.message', {name, count}),
      t(hasUnbilled ? 'farms.deleteFarm.unbilled' : 'farms.recordsKeepNames'),
    ].join(' ');
  }

  async function deleteAndClose(farmId: string) {
    await dispatch(deleteFarm(farmId));
    disableGuard();
    navigation.popToTop();
  }

  return (
    <>
      <ScreenContent>
        <Card>
          <FormTextField
            control={control}
            name="name"
            label={t('farms.farmName')}
            autoCapitalize="words"
            autoFocus={!farm}
          />
          <FormTextField
            control={control}
            name="note"
            label={t('farms.note')}
            placeholder={t('common.optional')}
            multiline
          />
        </Card>
        {farm && (
          <DeleteButton
            label={t('farms.deleteFarm.button')}
            question={t('farms.deleteFarm.title')}
            consequence={describeDeletion(farm)}
            onDelete={() => deleteAndClose(farm.id)}
          />
        )}
      </ScreenContent>
      <ScreenFooter>
        <Button label={t('common.save')} onPress={() => submitForm(showFarm)} />
      </ScreenFooter>
    </>
  );
}
