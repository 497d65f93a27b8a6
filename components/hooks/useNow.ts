import {millisecondsInMinute} from 'date-fns/constants';
import {useEffect, useReducer} from 'react';
import {useServices} from '../../context/RuntimeContext';
import {getLocalDate, type LocalDate} from '../../models/localDate';
import {useIsVisible} from './useIsVisible';

/** Returns the time, and renders the caller every `intervalMs` while visible. */
export function useNow(intervalMs: number): number {
  const {clock} = useServices();
  const isVisible = useIsVisible();
  const [, requestRender] = useReducer((tickCount: number) => tickCount + 1, 0);

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    const intervalId = setInterval(requestRender, intervalMs);
    return () => clearInterval(intervalId);
  }, [intervalMs, isVisible]);

  return clock.now();
}

export function useToday(): LocalDate {
  const {clock} = useServices();
  const nowMs = useNow(millisecondsInMinute);
  return getLocalDate(nowMs, clock.getUtcOffsetMin(nowMs));
}
