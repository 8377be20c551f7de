import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { HistoryItem } from '@/domain/readings/history';

interface ScrollRestoration {
  listRef: RefObject<FlashListRef<HistoryItem> | null>;
  /** True while the list's container has no height. The list must then be unmounted. */
  isCollapsed: boolean;
  /** The index at which to mount the list again; null if it was never scrolled and collapsed. */
  restoredIndex: number | null;
  handleContainerLayout(event: LayoutChangeEvent): void;
  handleScroll(): void;
}

/** FlashList loses its position when a navigator hides the screen, because every row measures 0. */
export function useScrollRestoration(): ScrollRestoration {
  const navigation = useNavigation();
  const listRef = useRef<FlashListRef<HistoryItem>>(null);
  const firstVisibleIndexRef = useRef<number>(null);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const [restoredIndex, setRestoredIndex] = useState<number | null>(null);

  return {
    listRef,
    isCollapsed,
    restoredIndex,
    handleContainerLayout({ nativeEvent: { layout } }) {
      setIsCollapsed(layout.height === 0);
      if (layout.height === 0) setRestoredIndex(firstVisibleIndexRef.current);
    },
    handleScroll() {
      if (!listRef.current || !navigation.isFocused()) return;
      firstVisibleIndexRef.current = listRef.current.getFirstVisibleIndex();
    },
  };
}
