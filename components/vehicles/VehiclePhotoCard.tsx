import {StyleSheet, View} from 'react-native';
import {useServices} from '../../context/RuntimeContext';
import type {VehicleType} from '../../models/vehicle';
import {useLocalization} from '../../redux/hooks/hooks';
import type {PhotoSource} from '../../services/PhotoPicker';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {IconButton} from '../common/IconButton';
import {Camera, Images, Trash2} from '../common/icons';
import {layout} from '../common/layout';
import {useTask} from '../hooks/useTask';
import {VehicleImage} from './VehicleImage';

interface VehiclePhotoCardProps {
  type: VehicleType;
  photoPath: string | null;
  pickedPhotoUri: string | null;
  /** Receives the picked photo's URI, or null when the photo is removed. */
  onChange: (pickedPhotoUri: string | null) => void;
}

export function VehiclePhotoCard({
  onChange,
  ...imageProps
}: VehiclePhotoCardProps) {
  const {t} = useLocalization();
  const {photoPicker} = useServices();
  const {runTask} = useTask();
  const hasPhoto = Boolean(imageProps.pickedPhotoUri ?? imageProps.photoPath);

  const pickPhoto = (source: PhotoSource) =>
    runTask(
      async () => {
        const uri = await photoPicker.pickPhoto(source);
        if (uri) {
          onChange(uri);
        }
      },
      () => t('vehicles.photo.failure', {returnObjects: true}),
    );

  return (
    <Card style={styles.card}>
      <VehicleImage {...imageProps} style={styles.image} />
      {hasPhoto && (
        <IconButton
          variant="outlined"
          icon={Trash2}
          color="danger"
          accessibilityLabel={t('vehicles.photo.remove')}
          onPress={() => onChange(null)}
          style={styles.removeButton}
        />
      )}
      <View style={layout.buttonRow}>
        <Button
          variant="secondary"
          size="small"
          icon={Camera}
          label={t('vehicles.photo.camera')}
          onPress={() => pickPhoto('camera')}
          style={layout.rowButton}
        />
        <Button
          variant="secondary"
          size="small"
          icon={Images}
          label={t('vehicles.photo.library')}
          onPress={() => pickPhoto('library')}
          style={layout.rowButton}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 12},
  image: {height: 136},
  removeButton: {position: 'absolute', top: 20, right: 20},
});
