import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';

import type { DailyWeight } from '@/domain/trend/dailyWeights';
import { useTheme } from '@/theme/theme';

const END_DOT_RADIUS = 3.5;
/** Keeps a change of a few grams from filling the whole height. */
const MIN_SPAN_KG = 1;

interface SparklineProps {
  /** Oldest first. */
  weights: DailyWeight[];
  width: number;
  height: number;
}

/** A small decorative weight line. It draws nothing for fewer than two days. */
export function Sparkline({ weights, width, height }: SparklineProps): ReactElement | null {
  const { accent } = useTheme().colors;
  const [first, last] = [weights[0], weights.at(-1)];
  if (!first || !last || first.day === last.day) return null;

  const values = weights.map(({ weightKg }) => weightKg);
  const [minKg, maxKg] = [Math.min(...values), Math.max(...values)];
  const xScale = (width - 2 * END_DOT_RADIUS) / (last.day - first.day);
  const yScale = (height - 2 * END_DOT_RADIUS) / Math.max(maxKg - minKg, MIN_SPAN_KG);
  const getX = ({ day }: DailyWeight): number => END_DOT_RADIUS + (day - first.day) * xScale;
  const getY = ({ weightKg }: DailyWeight): number =>
    height / 2 - (weightKg - (minKg + maxKg) / 2) * yScale;

  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <Polyline
          points={weights.map((weight) => `${getX(weight)},${getY(weight)}`).join(' ')}
          fill="none"
          stroke={accent}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={getX(last)} cy={getY(last)} r={END_DOT_RADIUS} fill={accent} />
      </Svg>
    </View>
  );
}
