import {ActivityIndicator, StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {mapColors} from '../../assets/colors/palette';
import {MAX_ACCURACY_M} from '../../counting/fixFilter';
import type {Fix} from '../../models/fix';
import type {Coordinates, Zone} from '../../models/zone';
import {useLocalization} from '../../redux/hooks/hooks';
import {AppText} from '../common/AppText';
import {Badge} from '../common/Badge';
import {IconButton} from '../common/IconButton';
import {Locate, LocateFixed} from '../common/icons';
import {MapView} from '../map/MapView';
import {getZoneViewport} from '../map/viewports';

interface ZoneMapProps {
  /** Null until the first fix gives the zone a centre. */
  zone: Zone | null;
  fix: Fix | null;
  onCenterChange: (center: Coordinates) => void;
}

/** The map that moves under a fixed crosshair. */
export function ZoneMap({zone, fix, onCenterChange}: ZoneMapProps) {
  const {t, formatDistance} = useLocalization();

  if (!zone) {
    return (
      <View style={[styles.centered, styles.placeholder]}>
        <ActivityIndicator
          accessibilityLabel={t('common.loading')}
          size="large"
          color={mapColors.zone}
        />
        <AppText variant="bodyStrong" color="onHeader">
          {t('setup.searching')}
        </AppText>
      </View>
    );
  }

  return (
    <MapView
      viewport={getZoneViewport(zone)}
      zone={zone}
      driver={fix}
      trail={[]}
      onPan={onCenterChange}>
      <View style={[StyleSheet.absoluteFill, styles.centered]}>
        <Svg width={46} height={46} viewBox="-23 -23 46 46">
          <Path
            d="M-20 0H-7M7 0H20M0-20V-7M0 7V20"
            stroke={mapColors.label}
            strokeWidth={3}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      {fix && (
        <>
          <View style={styles.accuracy}>
            <Badge
              tone={fix.accuracyM <= MAX_ACCURACY_M ? 'success' : 'warning'}
              icon={LocateFixed}
              label={t('setup.accuracy', {
                distance: formatDistance(fix.accuracyM),
              })}
            />
          </View>
          <IconButton
            variant="outlined"
            icon={Locate}
            color="primary"
            accessibilityLabel={t('setup.centerOnMe')}
            onPress={() => onCenterChange(fix)}
            style={styles.locateButton}
          />
        </>
      )}
    </MapView>
  );
}

const styles = StyleSheet.create({
  centered: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  placeholder: {flex: 1, gap: 12, backgroundColor: mapColors.background},
  accuracy: {position: 'absolute', top: 10, left: 10, pointerEvents: 'none'},
  locateButton: {position: 'absolute', right: 12, bottom: 34, borderRadius: 28},
});
