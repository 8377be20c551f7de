import { useNavigation } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useState } from 'react';
import { BackHandler } from 'react-native';

import { useIsScreenFocused } from '@/hooks/useIsScreenFocused';
import { usePlatform } from '@/hooks/usePlatform';

export interface Selection {
  isActive: boolean;
  readingIds: string[];
  start(): void;
  stop(): void;
  /** Starts the selection if it is not active. */
  toggleReading(readingId: string): void;
}

/** While the selection is active, its actions replace the tab bar and Android's Back ends it. */
export function useSelection(isEnabled: boolean): Selection {
  const navigation = useNavigation();
  const isFocused = useIsScreenFocused();
  const { haptics } = usePlatform();
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const isActive = isEnabled && selectedIds !== null;
  const readingIds = selectedIds ?? [];

  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: isActive ? 'none' : 'flex' } });
  }, [isActive, navigation]);

  useEffect(() => {
    if (!isActive || !isFocused) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setSelectedIds(null);
      return true;
    });
    return () => subscription.remove();
  }, [isActive, isFocused]);

  return {
    isActive,
    readingIds,
    start: () => setSelectedIds([]),
    stop: () => setSelectedIds(null),
    toggleReading(readingId) {
      haptics.playSelection();
      const otherIds = readingIds.filter((id) => id !== readingId);
      setSelectedIds(readingIds.includes(readingId) ? otherIds : [...otherIds, readingId]);
    },
  };
}
