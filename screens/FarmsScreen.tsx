import {useNavigation} from '@react-navigation/native';
import {FarmArtwork} from '../assets/svgs';
import {Button} from '../components/common/Button';
import {EmptyState} from '../components/common/EmptyState';
import {Plus} from '../components/common/icons';
import {QueryResult} from '../components/common/QueryResult';
import {Screen, ScreenContent} from '../components/common/Screen';
import {FarmList} from '../components/farms/FarmList';
import {useGetMasterDataQuery} from '../redux/api/recordsApi';
import {useLocalization} from '../redux/hooks/hooks';

export function FarmsScreen() {
  const {t} = useLocalization();
  const navigation = useNavigation();
  const query = useGetMasterDataQuery();
  const addFarm = () => navigation.navigate('FarmEdit', {});

  return (
    <Screen
      title={t('farms.title')}
      description={t('farms.description')}
      accessory={
        <Button
          variant="secondary"
          size="pill"
          icon={Plus}
          label={t('common.add')}
          onPress={addFarm}
        />
      }>
      <QueryResult query={query}>
        {masterData =>
          masterData.farms.length > 0 ? (
            <FarmList masterData={masterData} />
          ) : (
            <ScreenContent>
              <EmptyState
                artwork={FarmArtwork}
                title={t('farms.empty.title')}
                message={t('farms.empty.message')}>
                <Button
                  icon={Plus}
                  label={t('farms.addFarm')}
                  onPress={addFarm}
                />
              </EmptyState>
            </ScreenContent>
          )
        }
      </QueryResult>
    </Screen>
  );
}
