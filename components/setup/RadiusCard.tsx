import Slider from '@react-native-community/slider';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../../context/ThemeContext';
import {MAX_RADIUS_M, MIN_RADIUS_M, RADIUS_STEP_M} from '../../models/zone';
import {useLocalization} from '../../redux/hooks/hooks';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {layout, MIN_TOUCH_SIZE} from '../common/layout';

interface RadiusCardProps {
  radiusM: number;
  onChange: (radiusM: number) => void;
}

export function RadiusCard({radiusM, onChange}: RadiusCardProps) {
  const {t, formatDistance} = useLocalization();
  const {primary, border} = useColors();
  return (
    <Card style={styles.card}>
      <View style={layout.row}>
        <AppText variant="bodyStrong" style={layout.fill}>
          {t('setup.radius')}
        </AppText>
        <AppText testID="radius-value" variant="figure">
          {formatDistance(radiusM)}
        </AppText>
      </View>
      <View style={layout.row}>
        <AppText variant="caption" color="textMuted">
          {MIN_RADIUS_M}
        </AppText>
        <Slider
          accessibilityLabel={t('setup.radius')}
          minimumValue={MIN_RADIUS_M}
          maximumValue={MAX_RADIUS_M}
          step={RADIUS_STEP_M}
          value={radiusM}
          onValueChange={onChange}
          minimumTrackTintColor={primary}
          maximumTrackTintColor={border}
          thumbTintColor={primary}
          thumbSize={30}
          style={styles.slider}
        />
        <AppText variant="caption" color="textMuted">
          {MAX_RADIUS_M}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: 10, paddingBottom: 2, gap: 0},
  slider: {flex: 1, height: MIN_TOUCH_SIZE},
});
