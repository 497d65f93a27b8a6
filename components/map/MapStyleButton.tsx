import {StyleSheet, View} from 'react-native';
import {mapColors} from '../../assets/colors/palette';
import {useLocalization, useSettings} from '../../redux/hooks/hooks';
import {AppText} from '../common/AppText';
import {CloudOff, Grid3x3, Satellite} from '../common/icons';
import {Touchable} from '../common/Touchable';
import {useUpdateSettings} from '../hooks/useUpdateSettings';

const STATE_ICONS = {
  satellite: Satellite,
  unavailable: CloudOff,
  grid: Grid3x3,
};

interface MapStyleButtonProps {
  isImageryLoaded: boolean;
  /** Without its label the button covers less of the map. */
  isLabelShown: boolean;
}

/** Names what the map shows, and switches between imagery and the grid. */
export function MapStyleButton({
  isImageryLoaded,
  isLabelShown,
}: MapStyleButtonProps) {
  const {t} = useLocalization();
  const isGrid = useSettings().mapStyle === 'grid';
  const updateSettings = useUpdateSettings();
  const imageryState = isImageryLoaded ? 'satellite' : 'unavailable';
  const state = isGrid ? 'grid' : imageryState;
  const StateIcon = STATE_ICONS[state];

  return (
    <Touchable
      aria-label={t(`map.${state}`)}
      accessibilityHint={t(isGrid ? 'map.showImagery' : 'map.showGrid')}
      onPress={() => updateSettings({mapStyle: isGrid ? 'satellite' : 'grid'})}
      style={styles.button}>
      <View style={styles.chip}>
        <StateIcon color={mapColors.label} size={17} />
        {isLabelShown && (
          <AppText
            variant="label"
            maxFontSizeMultiplier={1.2}
            style={styles.label}>
            {t(`map.${state}`)}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {position: 'absolute', top: 0, right: 0, padding: 10},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 20,
    backgroundColor: mapColors.control,
  },
  label: {color: mapColors.label},
});
