import { millisecondsInMinute } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';

import { type EpochDay, getLocalDay } from '@/domain/time/localTime';
import { getLocalInstant } from '@/platform/clock';

import { usePlatform } from './usePlatform';

/** Returns the phone's calendar day, checked on resume and once a minute. */
export function useToday(): EpochDay {
  const { appState, clock } = usePlatform();
  function subscribe(checkDay: () => void): () => void {
    const timer = setInterval(checkDay, millisecondsInMinute);
    const unsubscribe = appState.subscribe(checkDay);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }
  return useSyncExternalStore(subscribe, () => getLocalDay(getLocalInstant(clock)));
}
