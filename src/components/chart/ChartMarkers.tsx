import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatDay } from '@/domain/time/dateFormat';
import { MARKER_HEIGHT, type PlacedMarker } from '@/domain/trend/markerLayout';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/layout';
import { createStylesHook } from '@/theme/theme';

import { MAX_LABEL_FONT_SCALE } from './chartStyle';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const TOUCH_PADDING = (MIN_TOUCH_SIZE - MARKER_HEIGHT) / 2;

interface ChartMarkersProps {
  markers: PlacedMarker[];
  onOpenReading(readingId: string): void;
}

/** The notes and changes of method above the plot. Each opens its reading. */
export function ChartMarkers({ markers, onOpenReading }: ChartMarkersProps): ReactElement[] {
  const styles = useStyles();
  return markers.map(({ kind, day, label, readingId, left, width, hasLabel }) => (
    <Touchable
      key={left}
      style={[styles.target, { left: hasLabel ? left : left - TOUCH_PADDING }]}
      aria-label={`${label}, ${formatDay(day, 'monthDayYear')}`}
      onPress={() => onOpenReading(readingId)}
    >
      <View style={[styles.pill, hasLabel && styles.labelPadding, { width }]}>
        {hasLabel ? (
          <Text
            variant="footnoteStrong"
            color="foregroundSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          >
            {label}
          </Text>
        ) : (
          <Icon
            name={kind === 'note' ? 'document-text' : 'options'}
            color="foregroundSecondary"
            size={12}
          />
        )}
      </View>
    </Touchable>
  ));
}

const useStyles = createStylesHook(({ colors }) => ({
  target: { position: 'absolute', top: -TOUCH_PADDING, alignItems: 'center' },
  pill: {
    height: MARKER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.progressTrack,
  },
  labelPadding: { paddingHorizontal: 7 },
}));
