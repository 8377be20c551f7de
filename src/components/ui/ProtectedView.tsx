import { type PropsWithChildren, type ReactElement, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProtectionContext } from '@/hooks/useContentVisibility';

/**
 * Draws the overlay above `children`, which stay mounted so that no input is lost. A native modal
 * is above every other view, so each one needs its own `ProtectedView`.
 */
export function ProtectedView({ children }: PropsWithChildren): ReactElement {
  const { visibility, overlay } = use(ProtectionContext);
  const isLocked = visibility === 'locked';
  return (
    <>
      {/* A view that is flattened only while unlocked would reattach its native children. */}
      <View
        collapsable={false}
        aria-hidden={isLocked}
        style={[styles.content, isLocked && styles.hidden]}
      >
        {children}
      </View>
      {overlay}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
