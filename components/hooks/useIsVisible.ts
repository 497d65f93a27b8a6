import {useIsFocused} from '@react-navigation/native';
import {useIsForeground} from './useIsForeground';

/** True while the user can see the enclosing screen. */
export function useIsVisible(): boolean {
  const isFocused = useIsFocused();
  return useIsForeground() && isFocused;
}
