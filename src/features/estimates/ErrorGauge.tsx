import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Interval } from '@/domain/math/interval';
import { withOpacity } from '@/theme/colors';
import { RADIUS } from '@/theme/layout';
import { createStylesHook } from '@/theme/theme';

const MARKER_SIZE = 16;
const MIN_AXIS_END_PCT = 45;
const AXIS_MARGIN_PCT = 5;

interface ErrorGaugeProps {
  fatPct: number;
  /** Where a scan would probably lie; null if that was not measured. */
  likelyRange: Interval | null;
}

/** A decorative axis of body fat from 0. The text beside it states the values. */
export function ErrorGauge({ fatPct, likelyRange }: ErrorGaugeProps): ReactElement {
  const styles = useStyles();
  const axisEndPct = Math.max(MIN_AXIS_END_PCT, (likelyRange?.max ?? fatPct) + AXIS_MARGIN_PCT);
  const toLength = (points: number): `${number}%` => `${(100 * points) / axisEndPct}%`;
  return (
    <View aria-hidden style={styles.track}>
      {likelyRange && (
        <View
          style={[
            styles.range,
            { left: toLength(likelyRange.min), width: toLength(likelyRange.max - likelyRange.min) },
          ]}
        />
      )}
      <View style={[styles.marker, { left: toLength(fatPct) }]} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    height: 10,
    marginBottom: 4,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.progressTrack,
  },
  range: {
    position: 'absolute',
    height: '100%',
    borderRadius: RADIUS.pill,
    backgroundColor: withOpacity(colors.accent, 0.4),
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
}));
