import {Button} from '../components/common/Button';
import {Card} from '../components/common/Card';
import {FormTextField} from '../components/common/FormTextField';
import {Trash2} from '../components/common/icons';
import {QueryResult} from '../components/common/QueryResult';
import {Screen, ScreenContent, ScreenFooter} from '../components/common/Screen';
import {useConfirm} from '../components/dialogs/useConfirm';
import {useFarmForm} from '../components/farms/useFarmForm';
import {useDiscardGuard} from '../components/hooks/useDiscardGuard';
import {useTask} from '../components/hooks/useTask';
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
  const confirm = useConfirm();
  const {runTask} = useTask();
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

  async function deleteIfConfirmed({id, name}: Farm) {
    const count = listFieldsOfFarm(masterData, id).length;
    const hasUnbilled = unbilledTotals.some(totals => totals.farmId === id);
    const consequence = t(
      hasUnbilled ? 'farms.deleteFarm.unbilled' : 'farms.recordsKeepNames',
    );
    const isConfirmed = await confirm({
      title: t('farms.deleteFarm.title'),
      message: `${t('farms.deleteFarm.message', {name, count})} ${consequence}`,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(deleteFarm(id));
      disableGuard();
      navigation.popToTop();
    }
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
          <Button
            variant="dangerSecondary"
            icon={Trash2}
            label={t('farms.deleteFarm.button')}
            onPress={() => runTask(() => deleteIfConfirmed(farm))}
          />
        )}
      </ScreenContent>
      <ScreenFooter>
        <Button label={t('common.save')} onPress={() => submitForm(showFarm)} />
      </ScreenFooter>
    </>
  );
}
