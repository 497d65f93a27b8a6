import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useColors} from '../../context/ThemeContext';
import {SCREEN_PADDING} from './layout';

const CURVE_HEIGHT = 28;

interface CurvedBannerProps extends PropsWithChildren {
  /** How far the next element reaches into the banner, in points. */
  overlap: number;
}

/** Continues the header into ScreenContent, and ends it in a curve. */
export function CurvedBanner({overlap, children}: CurvedBannerProps) {
  const {header} = useColors();
  return (
    <View style={[styles.banner, {marginBottom: -overlap}]}>
      <View style={[styles.overscroll, {backgroundColor: header}]} />
      <View
        style={{
          backgroundColor: header,
          paddingBottom: overlap - CURVE_HEIGHT,
        }}>
        {children}
      </View>
      <Svg
        width="100%"
        height={CURVE_HEIGHT}
        viewBox="0 0 100 10"
        preserveAspectRatio="none"
        style={styles.curve}>
        <Path d="M0 0H100Q50 20 0 0Z" fill={header} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {marginTop: -SCREEN_PADDING, marginHorizontal: -SCREEN_PADDING},
  // Fills the gap under the header while iOS bounces the scroll view.
  overscroll: {position: 'absolute', top: -599, left: 0, right: 0, height: 600},
  // Hides the seam that pixel rounding can leave above the curve.
  curve: {marginTop: -1},
});
