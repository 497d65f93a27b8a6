import {noop} from 'es-toolkit/function/noop';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useServices, useTracker} from '../../context/RuntimeContext';
import {useAppDispatch} from '../../redux/hooks/hooks';
import {setDeviceLocale} from '../../redux/slices/settingsSlice';

/** Rereads what the user may have changed in the system settings. */
export function useForegroundRefresh() {
  const {getDeviceLocale} = useServices();
  const tracker = useTracker();
  const dispatch = useAppDispatch();

  useEffect(() => {
    function refreshDeviceState() {
      dispatch(setDeviceLocale(getDeviceLocale()));
      // After a failed check the last known permissions stay in effect.
      tracker.refreshPermissions().catch(noop);
    }

    refreshDeviceState();
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        refreshDeviceState();
      }
    });
    return () => subscription.remove();
  }, [dispatch, getDeviceLocale, tracker]);
}
