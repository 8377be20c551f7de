import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { HIGHLIGHT_COLORS } from '@/theme/colors';

/** Overlays a filled parent with the vertical gradient. It rounds itself, so the parent needs no clipping. */
export function HighlightGradient({ borderRadius }: { borderRadius: number }): ReactElement {
  return (
    <LinearGradient colors={HIGHLIGHT_COLORS} style={[StyleSheet.absoluteFill, { borderRadius }]} />
  );
}
