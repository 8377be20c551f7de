import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { type ReactElement, use } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';

import { useIncomingRequestCount } from '@/features/friends';
import { usePlatform } from '@/hooks/usePlatform';
import type { TabRoutes } from '@/routes';
import { withOpacity } from '@/theme/colors';
import { createStylesHook, useTheme } from '@/theme/theme';

import { HomeTabButton, TabButton } from './TabButton';

const MIN_BOTTOM_PADDING = 8;
/** The labels may reach this far into the home indicator's inset, which iOS leaves empty. */
const INSET_OVERLAP = Platform.OS === 'android' ? 0 : 12;
const HAS_BLUR = Platform.OS !== 'android';

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { scheme } = useTheme();
  const { haptics } = usePlatform();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const requestCount = useIncomingRequestCount();
  const paddingBottom = Math.max(insets.bottom - INSET_OVERLAP, MIN_BOTTOM_PADDING);

  const tabBarStyle = descriptors[state.routes[state.index]?.key ?? '']?.options.tabBarStyle;

  function openTab({ key, name, params }: (typeof state.routes)[number]): void {
    haptics.playSelection();
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name, params);
  }

  return (
    <Animated.View
      role="tablist"
      style={[styles.bar, { paddingBottom }, tabBarStyle]}
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
    >
      {HAS_BLUR && <BlurView tint={scheme} intensity={60} style={StyleSheet.absoluteFill} />}
      <View style={[StyleSheet.absoluteFill, styles.fill]} />
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const props = { isSelected: index === state.index, onPress: () => openTab(route) };
        if (name === 'Measurement') return <HomeTabButton key={name} {...props} />;
        return (
          <TabButton
            key={name}
            name={name}
            requestCount={name === 'Friends' ? requestCount : 0}
            {...props}
          />
        );
      })}
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    paddingHorizontal: 8,
    paddingTop: 7,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
  },
  fill: { backgroundColor: withOpacity(colors.surface, HAS_BLUR ? 0.72 : 1) },
}));
