import { useIsFocused } from '@react-navigation/native';
import { useStore } from 'zustand';

import { useContentVisibility } from '@/hooks/useContentVisibility';

import { usePlatform } from './usePlatform';

/**
 * Returns whether this screen is focused, the app is on screen and the lock is open. The `inactive`
 * status counts, so that a system alert on iOS does not interrupt a weigh-in.
 */
export function useIsInForeground(): boolean {
  const isFocused = useIsFocused();
  const { status } = useStore(usePlatform().appState);
  const visibility = useContentVisibility();
  return isFocused && status !== 'background' && visibility !== 'locked';
}
