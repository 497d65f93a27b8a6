import {useNavigation} from '@react-navigation/native';
import {TractorArtwork} from '../../assets/svgs';
import {useLocalization} from '../../redux/hooks/hooks';
import {Button} from '../common/Button';
import {EmptyState} from '../common/EmptyState';
import {Plus} from '../common/icons';

export function NoVehicleState() {
  const {t} = useLocalization();
  const navigation = useNavigation();
  return (
    <EmptyState
      artwork={TractorArtwork}
      title={t('vehicles.empty.title')}
      message={t('vehicles.empty.message')}>
      <Button
        icon={Plus}
        label={t('vehicles.add')}
        onPress={() => navigation.navigate('VehicleEdit', {})}
      />
    </EmptyState>
  );
}
