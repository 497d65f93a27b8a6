import type {Coordinates, Zone} from '../models/zone';

export interface MapCamera {
  center: Coordinates;
  /** Ground distance of one layout point. North is always up. */
  metresPerPoint: number;
}

/** What both the satellite map and the grid draw. */
export interface MapContent {
  zone: Zone | null;
  driver: Coordinates | null;
  /** The driver's recent positions, oldest first. */
  trail: Coordinates[];
}

/** Props of the imagery layer, which fills its parent. */
export interface SatelliteMapProps extends MapContent {
  camera: MapCamera;
  /** Enables panning, and reports the centre during and after each gesture. */
  onPan?: (center: Coordinates) => void;
  /** The imagery is drawn. Not called while it is unavailable. */
  onLoad: () => void;
}
