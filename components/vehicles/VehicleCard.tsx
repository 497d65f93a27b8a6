import {StyleSheet, View} from 'react-native';
import type {VehicleIdentity} from '../../models/vehicle';
import {useLocalization} from '../../redux/hooks/hooks';
import {formatVehicleName} from '../../utils/textFormatters';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {Row} from '../common/Row';
import {Plate} from './Plate';
import {VehicleImage} from './VehicleImage';

interface VehicleCardProps {
  vehicle: VehicleIdentity;
  photoPath: string | null;
  description: string;
  onPress?: () => void;
}

export function VehicleCard({
  vehicle,
  photoPath,
  description,
  onPress,
}: VehicleCardProps) {
  const {t} = useLocalization();
  return (
    <Card style={styles.card}>
      <Row onPress={onPress}>
        <VehicleImage
          type={vehicle.type}
          photoPath={photoPath}
          style={styles.thumbnail}
        />
        <View style={styles.texts}>
          <AppText variant="heading">{formatVehicleName(vehicle, t)}</AppText>
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
          <Plate plate={vehicle.plate} />
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: 0, paddingHorizontal: 12},
  thumbnail: {width: 88, height: 68},
  texts: {flex: 1, gap: 2},
});
