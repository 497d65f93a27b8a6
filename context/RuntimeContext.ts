import {createContext} from 'react';
import type {AppDependencies} from '../redux/store/store';
import {useRequiredContext} from './useRequiredContext';

export const RuntimeContext = createContext<AppDependencies | null>(null);

export function useServices() {
  return useRequiredContext(RuntimeContext, 'RuntimeContext').services;
}

export function useTracker() {
  return useRequiredContext(RuntimeContext, 'RuntimeContext').tracker;
}
