import {Archive} from '../components/common/icons';
import {Notice} from '../components/common/Notice';
import {QueryResult} from '../components/common/QueryResult';
import {BottomInset, Screen} from '../components/common/Screen';
import {VehicleList} from '../components/vehicles/VehicleList';
import {listArchivedVehicles} from '../models/masterData';
import type {ScreenProps} from '../navigation/routes';
import {useGetMasterDataQuery} from '../redux/api/recordsApi';
import {useLocalization} from '../redux/hooks/hooks';

export function ArchivedVehiclesScreen({
  navigation,
}: ScreenProps<'ArchivedVehicles'>) {
  const {t} = useLocalization();
  const query = useGetMasterDataQuery();

  return (
    <Screen
      title={t('vehicles.archived.title')}
      description={t('vehicles.archived.description')}
      onBack={() => navigation.goBack()}>
      <QueryResult
        query={{
          ...query,
          data: query.data && listArchivedVehicles(query.data),
        }}>
        {vehicles => (
          <VehicleList
            vehicles={vehicles}
            footer={
              vehicles.length > 0 ? (
                <BottomInset />
              ) : (
                <Notice
                  tone="info"
                  icon={Archive}
                  title={t('vehicles.archived.empty')}
                />
              )
            }
          />
        )}
      </QueryResult>
    </Screen>
  );
}
