import {StyleSheet, View} from 'react-native';
import type {Zone} from '../../models/zone';
import {Card} from '../common/Card';
import {useLivePosition} from '../hooks/useLivePosition';
import {MapView} from '../map/MapView';
import {getLiveViewport} from '../map/viewports';

export function LiveMap({zone}: {zone: Zone}) {
  const position = useLivePosition();
  const driver = position?.fix ?? null;
  return (
    <Card style={styles.card}>
      <View testID="live-map" style={styles.frame}>
        <MapView
          viewport={getLiveViewport(zone, driver)}
          zone={zone}
          driver={driver}
          trail={position?.trail ?? []}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, padding: 4},
  frame: {flexGrow: 1, minHeight: 120, overflow: 'hidden', borderRadius: 12},
});
