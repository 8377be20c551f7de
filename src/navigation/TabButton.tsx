import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { HighlightGradient } from '@/components/ui/HighlightGradient';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatCount } from '@/domain/units/quantity';
import { withOpacity } from '@/theme/colors';
import { RADIUS } from '@/theme/layout';
import { createStylesHook } from '@/theme/theme';

const TAB_HEIGHT = 52;
const MAX_LABEL_SCALE = 1.2;
/** VoiceOver has no trait for a single tab. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
const TAB_ICONS = {
  Trend: 'analytics',
  History: 'time',
  Friends: 'people',
  Account: 'person-circle',
} as const;

interface HomeTabButtonProps {
  isSelected: boolean;
  onPress(): void;
}

interface TabButtonProps extends HomeTabButtonProps {
  name: keyof typeof TAB_ICONS;
  requestCount: number;
}

export function TabButton({
  name,
  requestCount,
  isSelected,
  onPress,
}: TabButtonProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'foregroundTertiary';
  const label = requestCount > 0 ? `${name}, ${formatCount(requestCount, 'request')}` : name;
  return (
    <Touchable
      role={TAB_ROLE}
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      <View>
        <Icon
          name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
          color={color}
          size={23}
        />
        {requestCount > 0 && (
          <View style={styles.badge}>
            <Text variant="footnoteStrong" color="onAccent" align="center" allowFontScaling={false}>
              {requestCount > 9 ? '9+' : requestCount}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="footnoteStrong"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {name}
      </Text>
    </Touchable>
  );
}

export function HomeTabButton({ isSelected, onPress }: HomeTabButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={TAB_ROLE}
      feedback="scale"
      aria-label="Measurement"
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.home, isSelected ? styles.selectedHome : styles.unselectedHome]}>
        {isSelected && <HighlightGradient borderRadius={TAB_HEIGHT / 2} />}
        <Icon
          name={isSelected ? 'scale' : 'scale-outline'}
          color={isSelected ? 'onAccent' : 'accent'}
          size={26}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, getTint }) => ({
  tab: { flex: 1, height: TAB_HEIGHT, alignItems: 'center', borderRadius: RADIUS.pill },
  selectedTab: { backgroundColor: getTint('accent').backgroundColor },
  home: {
    width: TAB_HEIGHT,
    height: TAB_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  selectedHome: {
    backgroundColor: colors.accent,
    boxShadow: `0 3px 12px ${withOpacity(colors.accent, 0.4)}`,
  },
  unselectedHome: { ...getTint('accent'), borderWidth: 1 },
  badge: {
    position: 'absolute',
    top: -3,
    right: -11,
    minWidth: 17,
    paddingHorizontal: 3,
    paddingVertical: 1,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
