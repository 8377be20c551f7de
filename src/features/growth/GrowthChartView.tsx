import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, type TextStyle, View } from 'react-native';
import Svg, { Circle, Polygon, Polyline } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { CURVE_PERCENTILES, type GrowthChart, type GrowthPoint } from '@/domain/growth/growthChart';
import { formatOrdinal } from '@/domain/growth/growthText';
import { withOpacity } from '@/theme/colors';
import { useTheme } from '@/theme/theme';

const PLOT_HEIGHT = 178;
const AGE_AXIS_HEIGHT = 24;
const CURVE_LABEL_WIDTH = 36;
const LABEL_HEIGHT = 15;
/** Keeps the dots inside the plot. */
const PLOT_INSET = 8;
/** A path with more points than this is drawn as a line only. */
const MAX_DOT_COUNT = 9;
/** The labels have fixed positions; `summary` carries their content for larger text. */
const MAX_LABEL_FONT_SCALE = 1.15;

interface GrowthChartViewProps {
  chart: GrowthChart;
  /** What a screen reader says in place of the drawing. */
  summary: string;
}

export function GrowthChartView({ chart, summary }: GrowthChartViewProps): ReactElement {
  const { ageRange, bmiRange, curves, path } = chart;
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);

  const plotWidth = Math.max(width - CURVE_LABEL_WIDTH - PLOT_INSET, 0);
  const getX = (ageYears: number): number =>
    PLOT_INSET + (plotWidth * (ageYears - ageRange.min)) / (ageRange.max - ageRange.min);
  const getY = (bmi: number): number =>
    PLOT_INSET +
    ((PLOT_HEIGHT - 2 * PLOT_INSET) * (bmiRange.max - bmi)) / (bmiRange.max - bmiRange.min);
  const getEndY = (points: GrowthPoint[]): number => getY(points.at(-1)?.bmi ?? 0);
  const formatPoints = (points: GrowthPoint[]): string =>
    points.map(({ ageYears, bmi }) => `${getX(ageYears)},${getY(bmi)}`).join(' ');

  const ages = Array.from(
    { length: ageRange.max - ageRange.min },
    (_, index) => ageRange.min + index + 1,
  );
  const dots = path.length > MAX_DOT_COUNT ? [] : path.slice(0, -1);
  const latest = path.at(-1);
  // A BMI far outside the curves compresses them until their labels would overlap.
  const isCrowded = getEndY(curves[5]) - getEndY(curves[50]) < LABEL_HEIGHT;
  const labeledPercentiles = isCrowded ? ([5, 95] as const) : CURVE_PERCENTILES;

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={styles.chart}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width={width} height={PLOT_HEIGHT}>
        <Polygon
          points={formatPoints([...curves[85], ...[...curves[5]].reverse()])}
          fill={withOpacity(colors.success, 0.13)}
        />
        {CURVE_PERCENTILES.map((percentile) => (
          <Polyline
            key={percentile}
            points={formatPoints(curves[percentile])}
            fill="none"
            stroke={colors.fieldBorder}
            strokeWidth={1.25}
          />
        ))}
        <Polyline
          points={formatPoints(path)}
          fill="none"
          stroke={colors.accent}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {dots.map(({ ageYears, bmi }) => (
          <Circle key={ageYears} cx={getX(ageYears)} cy={getY(bmi)} r={4} fill={colors.accent} />
        ))}
        {latest && (
          <Circle
            cx={getX(latest.ageYears)}
            cy={getY(latest.bmi)}
            r={6}
            fill={colors.accent}
            stroke={colors.surface}
            strokeWidth={2}
          />
        )}
      </Svg>
      {labeledPercentiles.map((percentile) => (
        <AxisLabel
          key={percentile}
          text={formatOrdinal(percentile)}
          position={{ right: 0, top: getEndY(curves[percentile]) - LABEL_HEIGHT / 2 }}
        />
      ))}
      <AxisLabel text={`Age ${ageRange.min}`} position={{ left: 0, bottom: 0 }} />
      {ages.map((age) => (
        <AxisLabel key={age} text={String(age)} position={[styles.ageLabel, { left: getX(age) }]} />
      ))}
    </View>
  );
}

function AxisLabel({
  text,
  position,
}: {
  text: string;
  position: StyleProp<TextStyle>;
}): ReactElement {
  return (
    <Text
      variant="footnote"
      color="foregroundTertiary"
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      style={[styles.label, position]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  chart: { height: PLOT_HEIGHT + AGE_AXIS_HEIGHT },
  label: { position: 'absolute' },
  ageLabel: { bottom: 0, width: 24, marginLeft: -12, textAlign: 'center' },
});
