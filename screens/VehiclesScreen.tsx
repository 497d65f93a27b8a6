import {useNavigation} from '@react-navigation/native';
import {Button} from '../components/common/Button';
import {Archive, Plus} from '../components/common/icons';
import {QueryResult} from '../components/common/QueryResult';
import {Screen} from '../components/common/Screen';
import {NoVehicleState} from '../components/vehicles/NoVehicleState';
import {VehicleList} from '../components/vehicles/VehicleList';
import {listArchivedVehicles, listVehiclesInUse} from '../models/masterData';
import {useGetMasterDataQuery} from '../redux/api/recordsApi';
import {useLocalization} from '../redux/hooks/hooks';

export function VehiclesScreen() {
  const {t} = useLocalization();
  const navigation = useNavigation();
  const query = useGetMasterDataQuery();
  const vehicles = query.data ? listVehiclesInUse(query.data) : [];
  const archivedCount = query.data
    ? listArchivedVehicles(query.data).length
    : 0;

  return (
    <Screen
      title={t('vehicles.title')}
      description={t('vehicles.inUse', {count: vehicles.length})}
      accessory={
        <Button
          variant="secondary"
          size="pill"
          icon={Plus}
          label={t('common.add')}
          onPress={() => navigation.navigate('VehicleEdit', {})}
        />
      }>
      <QueryResult query={query}>
        {() => (
          <VehicleList
            vehicles={vehicles}
            footer={
              <>
                {vehicles.length === 0 && <NoVehicleState />}
                {archivedCount > 0 && (
                  <Button
                    variant="text"
                    icon={Archive}
                    label={t('vehicles.archived.link', {archivedCount})}
                    onPress={() => navigation.navigate('ArchivedVehicles')}
                  />
                )}
              </>
            }
          />
        )}
      </QueryResult>
    </Screen>
  );
}
