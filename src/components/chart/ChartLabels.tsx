import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, type TextStyle, View } from 'react-native';

import type { ChartLayout } from '@/domain/trend/chartLayout';

import { MAX_LABEL_FONT_SCALE } from './chartStyle';
import { Text } from '../ui/Text';

/** The room that the day labels need below the plot. */
export const DAY_LABELS_HEIGHT = 26;

const LABEL_HEIGHT = 15;
const LABEL_MARGIN = 3;
const LABEL_CLEARANCE = LABEL_HEIGHT + LABEL_MARGIN;
const DAY_LABEL_WIDTH = 72;
/** A day label nearer than this to the left edge starts at the edge. */
const MIN_CENTERED_X = 11;
const PLOT_LABEL_WIDTH = 90;

interface ChartLabelsProps {
  layout: ChartLayout;
  goalLabel?: string;
}

/** The labels are native text: Skia's has no fallback font for other scripts and does not scale. */
export function ChartLabels({ layout, goalLabel }: ChartLabelsProps): ReactElement {
  const { plotHeight, gridLines, dayLabels, rangeBands, goalY } = layout;
  return (
    <View style={styles.layer}>
      <View aria-hidden style={styles.layer}>
        {gridLines.map(({ y, label }) => (
          <Label key={y} style={{ top: y - LABEL_HEIGHT / 2, right: 0 }}>
            {label}
          </Label>
        ))}
        {dayLabels.map(({ x, label }) => (
          <Label
            key={x}
            style={[{ top: plotHeight + 9 }, x >= MIN_CENTERED_X && [styles.centered, { left: x }]]}
          >
            {label}
          </Label>
        ))}
        {rangeBands
          .filter(({ top, bottom }) => bottom - top >= LABEL_HEIGHT + 2 * LABEL_MARGIN)
          .map(({ label, bottom }) => (
            <Label key={label} isStrong style={getRangeLabelPosition(layout, bottom)}>
              {label}
            </Label>
          ))}
      </View>
      {goalY !== null && (
        <Label isStrong style={{ top: getGoalLabelTop(layout, goalY) }}>
          {goalLabel}
        </Label>
      )}
    </View>
  );
}

function Label({
  isStrong = false,
  style,
  children,
}: Pick<ComponentProps<typeof Text>, 'style' | 'children'> & { isStrong?: boolean }): ReactElement {
  return (
    <Text
      variant={isStrong ? 'footnoteStrong' : 'footnote'}
      color={isStrong ? 'foregroundSecondary' : 'foregroundTertiary'}
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      style={[styles.label, style]}
    >
      {children}
    </Text>
  );
}

/** The label sits at the bottom left of its band, or at the right if a line is in the way. */
function getRangeLabelPosition(layout: ChartLayout, bottom: number): TextStyle {
  return {
    top: bottom - LABEL_CLEARANCE,
    width: layout.plotWidth,
    paddingHorizontal: 6,
    textAlign: hasLineAboveLeftEnd(layout, bottom) ? 'right' : 'left',
  };
}

/** The label sits above the goal line, or below it if a line or the plot's top is in the way. */
function getGoalLabelTop(layout: ChartLayout, goalY: number): number {
  const { plotHeight, axisBreakY } = layout;
  const isAtTop = goalY < LABEL_CLEARANCE || (axisBreakY !== null && goalY < axisBreakY);
  const hasRoomBelow = goalY + LABEL_CLEARANCE < plotHeight;
  const isBelow = isAtTop || (hasRoomBelow && hasLineAboveLeftEnd(layout, goalY));
  return isBelow ? goalY + LABEL_MARGIN : goalY - LABEL_CLEARANCE;
}

function hasLineAboveLeftEnd({ series }: ChartLayout, baseY: number): boolean {
  return series.some(({ linePoints }) =>
    linePoints.some(
      ({ x, y }) => x < PLOT_LABEL_WIDTH && y <= baseY && y > baseY - LABEL_CLEARANCE,
    ),
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  label: { position: 'absolute' },
  centered: { width: DAY_LABEL_WIDTH, marginLeft: -DAY_LABEL_WIDTH / 2, textAlign: 'center' },
});
