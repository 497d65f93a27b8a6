import {useEffect} from 'react';
import {useTracker} from '../../context/RuntimeContext';
import {useAppSelector} from '../../redux/hooks/hooks';
import {selectLivePosition} from '../../redux/slices/liveSlice';
import type {LivePosition} from '../../tracking/trackerTypes';
import {useIsVisible} from './useIsVisible';

/**
 * Renders the caller on each fix. While its screen is hidden or `isEnabled` is
 * false, it keeps the last position and lets the tracker switch location off.
 */
export function useLivePosition(isEnabled = true): LivePosition | null {
  const tracker = useTracker();
  const isWatching = useIsVisible() && isEnabled;

  useEffect(
    () => (isWatching ? tracker.watchPosition() : undefined),
    [isWatching, tracker],
  );

  return useAppSelector(
    selectLivePosition,
    (previous, next) => !isWatching || previous === next,
  );
}
