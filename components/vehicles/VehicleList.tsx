import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {FlatList} from 'react-native';
import type {Vehicle} from '../../models/vehicle';
import {useLocalization} from '../../redux/hooks/hooks';
import {joinDetails} from '../../utils/textFormatters';
import {layout} from '../common/layout';
import {SearchField} from '../common/SearchField';
import {useSearch} from '../hooks/useSearch';
import {VehicleCard} from './VehicleCard';

interface VehicleListProps {
  vehicles: Vehicle[];
  footer: ReactElement;
}

export function VehicleList({vehicles, footer}: VehicleListProps) {
  const {t} = useLocalization();
  const search = useSearch(vehicles, ({type, make, model, plate}) => [
    make,
    model,
    plate,
    t(`common.vehicleType.${type}`),
  ]);

  return (
    <FlatList
      data={search.matches}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layout.screenContent}
      ListHeaderComponent={
        search.isAvailable ? <SearchField search={search} /> : null
      }
      ListHeaderComponentStyle={layout.stack}
      ListFooterComponent={footer}
      ListFooterComponentStyle={layout.stack}
      renderItem={({item}) => <VehicleRow vehicle={item} />}
    />
  );
}

const VehicleRow = memo(({vehicle}: {vehicle: Vehicle}) => {
  const {t, formatQuantity} = useLocalization();
  const navigation = useNavigation();
  return (
    <VehicleCard
      vehicle={vehicle}
      photoPath={vehicle.photoPath}
      description={joinDetails(
        t(`common.vehicleType.${vehicle.type}`),
        vehicle.capacity && formatQuantity(vehicle.capacity),
      )}
      onPress={() =>
        navigation.navigate('VehicleEdit', {vehicleId: vehicle.id})
      }
    />
  );
});
