import {takeRight} from 'es-toolkit/array/takeRight';
import {isValidFix, type Fix, type SamplingProfile} from '../models/fix';
import {
  getDistanceM,
  getZoneCenter,
  type Coordinates,
  type Zone,
} from '../models/zone';
import {passesDistanceFilter} from './distanceFilter';
import type {TrackerListener} from './trackerTypes';

const MAX_TRAIL_LENGTH = 200;

export type PositionFeed = ReturnType<typeof createPositionFeed>;

/** Keeps the latest position, and reports it while a screen subscribes. */
export function createPositionFeed(listener: TrackerListener) {
  let subscriberCount = 0;
  let fix: Fix | null = null;
  let zone: Zone | null = null;
  let trail: Coordinates[] = [];

  function emitPosition() {
    if (fix && subscriberCount > 0) {
      const distanceM = zone && getDistanceM(fix, getZoneCenter(zone));
      listener.onPositionChange({fix, distanceM, trail});
    }
  }

  return {
    hasSubscriber: () => subscriberCount > 0,
    addSubscriber() {
      subscriberCount += 1;
      emitPosition();
    },
    removeSubscriber() {
      subscriberCount -= 1;
    },
    setFix(nextFix: Fix) {
      if (isValidFix(nextFix)) {
        fix = nextFix;
        emitPosition();
      }
    },
    /** Null means that no operation is active, and clears the trail. */
    setZone(nextZone: Zone | null) {
      if (nextZone !== zone) {
        zone = nextZone;
        trail = zone ? trail : [];
        emitPosition();
      }
    },
    extendTrail({lat, lon}: Coordinates, profile: SamplingProfile) {
      if (passesDistanceFilter({lat, lon}, trail.at(-1), profile)) {
        trail = takeRight([...trail, {lat, lon}], MAX_TRAIL_LENGTH);
      }
    },
  };
}
