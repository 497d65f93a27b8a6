import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  ForageHarvesterArtwork,
  ForageWagonArtwork,
  SlurryTankerArtwork,
  TractorArtwork,
  TrailerArtwork,
} from '../../assets/svgs';
import {useServices} from '../../context/RuntimeContext';
import {useColors} from '../../context/ThemeContext';
import type {VehicleType} from '../../models/vehicle';

const ARTWORKS = {
  slurry_tanker: SlurryTankerArtwork,
  forage_wagon: ForageWagonArtwork,
  forage_harvester: ForageHarvesterArtwork,
  trailer: TrailerArtwork,
  other: TractorArtwork,
};

interface VehicleImageProps {
  type: VehicleType;
  photoPath: string | null;
  /** A photo that is not stored yet. It takes precedence over `photoPath`. */
  pickedPhotoUri?: string | null;
  style: StyleProp<ViewStyle>;
}

/** The type's artwork, covered by the photo if there is one and it loads. */
export function VehicleImage({
  type,
  photoPath,
  pickedPhotoUri,
  style,
}: VehicleImageProps) {
  const {fileStore} = useServices();
  const {artworkBackground} = useColors();
  const Artwork = ARTWORKS[type];
  const uri = pickedPhotoUri ?? (photoPath && fileStore.getUri(photoPath));

  return (
    <View style={[styles.frame, {backgroundColor: artworkBackground}, style]}>
      <Artwork width="88%" height="88%" />
      {uri ? (
        <Image
          testID="vehicle-photo"
          accessibilityIgnoresInvertColors
          source={{uri}}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 10,
  },
});
