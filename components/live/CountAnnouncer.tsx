import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useAppSelector, useLocalization} from '../../redux/hooks/hooks';
import {selectLiveCount} from '../../redux/slices/liveSlice';

/** Reads each change of the count to screen readers, on any screen. */
export function CountAnnouncer() {
  const {t} = useLocalization();
  const count = useAppSelector(selectLiveCount);

  useEffect(() => {
    if (count !== null) {
      AccessibilityInfo.announceForAccessibility(
        t('common.loadCount', {count}),
      );
    }
  }, [count, t]);

  return null;
}
