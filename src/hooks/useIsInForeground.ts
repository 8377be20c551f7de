import { useIsFocused } from '@react-navigation/native';
import { useStore } from 'zustand';

import { useContentVisibility } from '@/components/contentVisibility';

import { usePlatform } from './usePlatform';

/** Returns whether this screen is focused, the app is active and the lock is open. */
export function useIsInForeground(): boolean {
  const isFocused = useIsFocused();
  const { status } = useStore(usePlatform().appState);
  const visibility = useContentVisibility();
  return isFocused && status === 'active' && visibility === 'visible';
}
