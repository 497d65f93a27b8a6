import {useState, type PropsWithChildren} from 'react';
import {StyleSheet, View, type LayoutChangeEvent} from 'react-native';
import {mapColors} from '../../assets/colors/palette';
import {useServices} from '../../context/RuntimeContext';
import type {Coordinates} from '../../models/zone';
import {useSettings} from '../../redux/hooks/hooks';
import type {MapContent} from '../../services/SatelliteMap';
import {GridMap} from './GridMap';
import {MapLegend} from './MapLegend';
import {MapStyleButton} from './MapStyleButton';
import {fitCamera, type Size, type Viewport} from './projection';

/** Used until the first layout. */
const INITIAL_SIZE: Size = {width: 360, height: 240};

interface MapViewProps extends MapContent, PropsWithChildren {
  viewport: Viewport;
  /** Enables panning. */
  onPan?: (center: Coordinates) => void;
}

/** Shows the grid, and covers it with satellite imagery once that has loaded. */
export function MapView({viewport, children, ...layerProps}: MapViewProps) {
  const {SatelliteMap} = useServices();
  const {mapStyle} = useSettings();
  const [size, setSize] = useState(INITIAL_SIZE);
  const [isImageryLoaded, setIsImageryLoaded] = useState(false);
  const isPannable = layerProps.onPan !== undefined;
  const camera = fitCamera(viewport, size);

  if (isImageryLoaded && mapStyle === 'grid') {
    setIsImageryLoaded(false);
  }

  function updateSize({nativeEvent: {layout}}: LayoutChangeEvent) {
    // A hidden screen has no size.
    if (layout.width > 0 && layout.height > 0) {
      setSize(layout);
    }
  }

  return (
    <View onLayout={updateSize} style={styles.map}>
      {!isImageryLoaded && (
        <GridMap camera={camera} size={size} {...layerProps} />
      )}
      {SatelliteMap && mapStyle === 'satellite' && (
        <View
          style={[
            StyleSheet.absoluteFill,
            !isImageryLoaded && styles.loadingImagery,
          ]}>
          <SatelliteMap
            camera={camera}
            onLoad={() => setIsImageryLoaded(true)}
            {...layerProps}
          />
        </View>
      )}
      <MapLegend
        camera={camera}
        coordinates={isPannable ? camera.center : layerProps.driver}
      />
      {SatelliteMap && (
        <MapStyleButton
          isImageryLoaded={isImageryLoaded}
          isLabelShown={isPannable}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  map: {flex: 1, overflow: 'hidden', backgroundColor: mapColors.background},
  loadingImagery: {opacity: 0, pointerEvents: 'none'},
});
