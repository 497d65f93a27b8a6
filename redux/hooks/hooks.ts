import {useDispatch, useSelector} from 'react-redux';
import {selectLocalization, selectSettings} from '../slices/settingsSlice';
import type {AppDispatch, RootState} from '../store/store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function useSettings() {
  return useAppSelector(selectSettings);
}

export function useLocalization() {
  return useAppSelector(selectLocalization);
}
