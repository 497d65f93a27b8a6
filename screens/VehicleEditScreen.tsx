import {useState} from 'react';
import {QueryResult} from '../components/common/QueryResult';
import {Screen} from '../components/common/Screen';
import {VehicleForm} from '../components/vehicles/VehicleForm';
import {useServices} from '../context/RuntimeContext';
import {findById} from '../models/masterData';
import {createBlankVehicle} from '../models/vehicle';
import type {ScreenProps} from '../navigation/routes';
import {useGetMasterDataQuery} from '../redux/api/recordsApi';
import {useLocalization} from '../redux/hooks/hooks';

export function VehicleEditScreen({
  navigation,
  route,
}: ScreenProps<'VehicleEdit'>) {
  const {vehicleId} = route.params;
  const {t} = useLocalization();
  const {clock} = useServices();
  const query = useGetMasterDataQuery();
  const [blankVehicle] = useState(() => createBlankVehicle(clock.now()));

  return (
    <Screen
      title={t(
        vehicleId ? 'vehicles.form.editTitle' : 'vehicles.form.newTitle',
      )}
      description={t('vehicles.form.description')}
      onBack={() => navigation.goBack()}>
      <QueryResult query={query}>
        {({vehicles}) => (
          <VehicleForm
            vehicle={findById(vehicles, vehicleId) ?? blankVehicle}
            isNew={!vehicleId}
            onDone={() => navigation.goBack()}
          />
        )}
      </QueryResult>
    </Screen>
  );
}
