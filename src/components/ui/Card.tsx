import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { withOpacity } from '@/theme/colors';
import { CARD_PADDING, RADIUS } from '@/theme/layout';
import { createStylesHook, useTheme } from '@/theme/theme';

export interface CardProps extends ViewProps {
  /** Adds the accent top edge and gradient. Only a screen's leading card has them. */
  isLeading?: boolean;
  gap?: number;
  borderRadius?: number;
}

export function Card({
  isLeading = false,
  gap,
  borderRadius = RADIUS.card,
  style,
  children,
  ...props
}: CardProps): ReactElement {
  const styles = useStyles();
  const { accent } = useTheme().colors;
  return (
    <View style={[styles.card, { gap, borderRadius }, style]} {...props}>
      {isLeading && (
        // A separate layer clips the gradient, because clipping the card would cut off its shadow.
        <View style={[StyleSheet.absoluteFill, styles.clip, { borderRadius }]}>
          <View style={styles.accentEdge} />
          <LinearGradient
            colors={[withOpacity(accent, 0.15), withOpacity(accent, 0)]}
            style={styles.accentGradient}
          />
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, cardShadow }) => ({
  card: {
    padding: CARD_PADDING,
    backgroundColor: colors.surface,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
    boxShadow: cardShadow,
  },
  clip: { overflow: 'hidden', pointerEvents: 'none' },
  accentEdge: { height: 2, backgroundColor: colors.accent },
  accentGradient: { height: 62 },
}));
