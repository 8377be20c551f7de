import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type PropsWithChildren, type ReactElement, type ReactNode, use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_GAP, SCREEN_MARGIN } from '@/theme/layout';
import { createStylesHook } from '@/theme/theme';

import { ScreenBackground } from './ScreenBackground';
import { useToastOffset } from './Toast';

const FOOTER_PADDING = 12;
/** Room for a field's error message between the focused field and the keyboard. */
const FIELD_CLEARANCE = 48;

interface ScreenProps extends PropsWithChildren {
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Covers the content, below the header. */
  overlay?: ReactNode;
  /** False when the content is a list that scrolls itself; pad it with `useBottomPadding`. */
  isScrollable?: boolean;
  /** The distance that the keyboard keeps from the focused field. */
  keyboardClearance?: number;
}

/** Returns the padding that keeps scrolling content clear of the tab bar or the home indicator. */
export function useBottomPadding(): number {
  const insets = useSafeAreaInsets();
  return (use(BottomTabBarHeightContext) ?? insets.bottom) + SCREEN_MARGIN;
}

export function Screen({
  header,
  footer,
  overlay,
  isScrollable = true,
  keyboardClearance = FIELD_CLEARANCE,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const [footerHeight, setFooterHeight] = useState(0);
  useToastOffset(footer ? footerHeight + insets.bottom : bottomPadding - SCREEN_MARGIN);

  return (
    <View style={[styles.fill, { paddingTop: insets.top }]}>
      <ScreenBackground />
      {header}
      <View style={styles.fill}>
        {isScrollable ? (
          <KeyboardAwareScrollView
            // In the default mode, an Android form can jump when a dialog opens above it.
            mode="layout"
            bottomOffset={footerHeight + keyboardClearance}
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: footer ? SCREEN_MARGIN : bottomPadding },
            ]}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          children
        )}
        {overlay}
      </View>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            style={[styles.footer, { paddingBottom: insets.bottom + FOOTER_PADDING }]}
            onLayout={({ nativeEvent }) =>
              setFooterHeight(nativeEvent.layout.height - insets.bottom)
            }
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: CARD_GAP, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
  footer: {
    gap: CARD_GAP,
    paddingTop: FOOTER_PADDING,
    paddingHorizontal: SCREEN_MARGIN,
    backgroundColor: colors.surface,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
  },
}));
