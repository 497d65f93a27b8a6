import {StyleSheet, View} from 'react-native';
import {mapColors} from '../../assets/colors/palette';
import type {Coordinates} from '../../models/zone';
import {useLocalization} from '../../redux/hooks/hooks';
import type {MapCamera} from '../../services/SatelliteMap';
import {formatCoordinates} from '../../utils/textFormatters';
import {AppText} from '../common/AppText';
import {getGridStepM} from './projection';

interface MapLegendProps {
  camera: MapCamera;
  coordinates: Coordinates | null;
}

export function MapLegend({camera, coordinates}: MapLegendProps) {
  const {formatDistance} = useLocalization();
  const stepM = getGridStepM(camera);
  return (
    <View style={styles.legend}>
      <View style={styles.item}>
        <View
          style={[styles.scaleBar, {width: stepM / camera.metresPerPoint}]}
        />
        <AppText variant="small" style={styles.text}>
          {formatDistance(stepM)}
        </AppText>
      </View>
      {coordinates && (
        <View style={styles.item}>
          <AppText variant="small" style={styles.text}>
            {formatCoordinates(coordinates)}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    position: 'absolute',
    left: 8,
    right: 8,
    bottom: 6,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 6,
    backgroundColor: mapColors.labelBackground,
  },
  scaleBar: {
    height: 7,
    borderWidth: 2,
    borderTopWidth: 0,
    borderColor: mapColors.label,
  },
  text: {color: mapColors.label, fontVariant: ['tabular-nums']},
});
