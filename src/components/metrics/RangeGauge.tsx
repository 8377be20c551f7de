import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { RangeLevel, RangeMatch, ReferenceRange } from '@/domain/composition/referenceRanges';
import { GROWTH_LEVEL_LABELS, type GrowthLevel } from '@/domain/growth/bmiForAge';
import { withOpacity } from '@/theme/colors';
import { RADIUS } from '@/theme/layout';
import { type ColorToken, createStylesHook, useTheme } from '@/theme/theme';

import { Text } from '../ui/Text';

const MARKER_SIZE = 10;

export const RANGE_COLORS: Record<RangeLevel, ColorToken> = {
  low: 'info',
  normal: 'success',
  high: 'warning',
  veryHigh: 'danger',
};

/** One segment per reference range, with a marker at the value. */
export function RangeGauge({ match }: { match: RangeMatch }): ReactElement {
  const styles = useStyles();
  const color = useTheme().colors[RANGE_COLORS[match.range.level]];
  const markerPosition = (match.ranges.indexOf(match.range) + match.position) / match.ranges.length;
  return (
    <View aria-hidden style={styles.gauge}>
      {match.ranges.map((range) => (
        <View
          key={range.label}
          style={[
            styles.segment,
            range === match.range && { backgroundColor: withOpacity(color, 0.55) },
          ]}
        />
      ))}
      <View style={[styles.marker, { left: `${100 * markerPosition}%`, backgroundColor: color }]} />
    </View>
  );
}

export function RangeLabel({ range }: { range: ReferenceRange }): ReactElement {
  return (
    <Text variant="footnoteStrong" color={RANGE_COLORS[range.level]}>
      {range.label}
    </Text>
  );
}

/** A child's BMI outside the usual range has no warning color. */
export function GrowthLabel({ level }: { level: GrowthLevel }): ReactElement {
  return (
    <Text variant="footnoteStrong" color={level === 'usual' ? 'success' : 'foregroundSecondary'}>
      {GROWTH_LEVEL_LABELS[level]}
    </Text>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  gauge: { height: MARKER_SIZE, flexDirection: 'row', alignItems: 'center', gap: 2 },
  segment: { flex: 1, height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.progressTrack },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.surface,
  },
}));
