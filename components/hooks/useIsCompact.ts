import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

const MIN_REGULAR_HEIGHT = 740;

/** True on a short screen, and on any screen at a large system font size. */
export function useIsCompact(): boolean {
  const {height, fontScale} = useWindowDimensions();
  const {top, bottom} = useSafeAreaInsets();
  return (height - top - bottom) / Math.max(1, fontScale) < MIN_REGULAR_HEIGHT;
}
