import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useRef } from 'react';

import type { HistoryItem } from '@/domain/readings/history';
import { useIsScreenFocused } from '@/hooks/useIsScreenFocused';

interface ScrollRestoration {
  listRef: RefObject<FlashListRef<HistoryItem> | null>;
  savePosition(): void;
}

/** A list on a hidden screen loses its layout, so it returns to its first visible row on focus. */
export function useScrollRestoration(): ScrollRestoration {
  const navigation = useNavigation();
  const isFocused = useIsScreenFocused();
  const listRef = useRef<FlashListRef<HistoryItem>>(null);
  const positionRef = useRef<{ index: number; viewOffset: number }>(null);

  useEffect(() => {
    if (isFocused && positionRef.current) void listRef.current?.scrollToIndex(positionRef.current);
  }, [isFocused]);

  function savePosition(): void {
    const list = listRef.current;
    if (!list || !navigation.isFocused()) return;
    const index = list.getFirstVisibleIndex();
    const viewOffset = list.getAbsoluteLastScrollOffset() - (list.getLayout(index)?.y ?? 0);
    positionRef.current = { index, viewOffset };
  }

  return { listRef, savePosition };
}
