import type { ReactElement } from 'react';
import { type StyleProp, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { usePlatform } from '@/hooks/usePlatform';
import { RADIUS } from '@/theme/layout';
import { createStylesHook } from '@/theme/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

/** Above this scale, three labels in a row no longer fit. */
const MAX_FONT_SCALE = 1.4;

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  /** The spoken name, where `label` is an abbreviation. */
  accessibleLabel?: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  /** At the standard text size. Without it the control fills its parent, also in a row. */
  width?: number;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  width,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const { haptics } = usePlatform();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

  function selectOption(option: SegmentOption<Value>): void {
    haptics.playSelection();
    onChange(option.value);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { width: width && width * fontScale }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.accessibleLabel}
            aria-checked={isSelected}
            onPress={() => selectOption(option)}
            style={styles.segment}
          >
            {isSelected && <View style={styles.selection} />}
            <Text
              variant="labelStrong"
              color={isSelected ? 'accent' : 'foregroundSecondary'}
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    maxWidth: '100%',
    flexDirection: 'row',
    borderRadius: RADIUS.control,
    backgroundColor: colors.progressTrack,
  },
  segment: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 6 },
  selection: {
    position: 'absolute',
    inset: 3,
    borderRadius: RADIUS.control - 3,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  },
}));
