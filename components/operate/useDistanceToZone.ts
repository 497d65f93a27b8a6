import {useEffect, useState} from 'react';
import {useServices} from '../../context/RuntimeContext';
import {getSetupReadiness} from '../../counting/setupReadiness';
import {getDistanceM, getZoneCenter, type Zone} from '../../models/zone';
import {useIsVisible} from '../hooks/useIsVisible';
import {useLivePosition} from '../hooks/useLivePosition';

/** Indoors no usable fix arrives, and location must not stay on for a label. */
const MEASUREMENT_TIMEOUT_MS = 20_000;

/** Measures once each time the screen appears, then lets location switch off. */
export function useDistanceToZone(zone: Zone): number | null {
  const {clock} = useServices();
  const isVisible = useIsVisible();
  const [distanceM, setDistanceM] = useState<number | null>(null);
  const [isMeasuring, setIsMeasuring] = useState(false);
  const fix = useLivePosition(isMeasuring)?.fix;

  useEffect(() => {
    setDistanceM(null);
    setIsMeasuring(isVisible);
    const timeoutId = setTimeout(
      () => setIsMeasuring(false),
      MEASUREMENT_TIMEOUT_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [isVisible, zone]);

  if (
    isMeasuring &&
    fix &&
    getSetupReadiness(fix, zone, clock.now()).canConfirm
  ) {
    setDistanceM(getDistanceM(fix, getZoneCenter(zone)));
    setIsMeasuring(false);
  }
  return distanceM;
}
