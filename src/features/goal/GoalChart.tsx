import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Area } from 'victory-native';

import { ChartCanvas } from '@/components/chart/ChartCanvas';
import { ChartLabels, DAY_LABELS_HEIGHT } from '@/components/chart/ChartLabels';
import { toVictoryPoints } from '@/components/chart/chartStyle';
import { CURVE_TYPE, TrendLine } from '@/components/chart/SeriesLayer';
import { useChartWidth } from '@/components/chart/useChartWidth';
import { Icon } from '@/components/ui/Icon';
import type { EpochDay } from '@/domain/time/localTime';
import { buildChartLayout, type PlotPoint } from '@/domain/trend/chartLayout';
import { describeTrend } from '@/domain/trend/chartText';
import { formatCount, formatMetric } from '@/domain/units/quantity';
import { useSetting } from '@/hooks/useServices';
import type { StartedGoalOverview } from '@/services/goal/loadGoalOverview';
import { createStylesHook, useTheme } from '@/theme/theme';

const PLOT_HEIGHT = 140;
const CHECK_SIZE = 20;

/** The trend weight since the start, with a check at each milestone and the forecast. */
export function GoalChart({ overview }: { overview: StartedGoalOverview }): ReactElement {
  const { goal, trend, milestones, forecast } = overview;
  const styles = useStyles();
  const { colors } = useTheme();
  const massUnit = useSetting('massUnit');
  const { width, measureWidth } = useChartWidth();
  const annotations = { targetWeightKg: goal.targetWeightKg, forecast };
  const layout = buildChartLayout(trend, annotations, { width, height: PLOT_HEIGHT }, massUnit);
  const linePoints = layout.series.flatMap((series) => series.linePoints);
  const milestoneCount = formatCount(milestones.reachedDays.length, 'milestone');

  return (
    <View
      accessible
      role="img"
      aria-label={`${describeTrend(trend, massUnit)} ${milestoneCount} reached.`}
      onLayout={measureWidth}
      style={styles.plot}
    >
      <ChartCanvas layout={layout}>
        <Area
          points={toVictoryPoints(linePoints)}
          y0={layout.axisBreakY ?? layout.goalY ?? PLOT_HEIGHT}
          curveType={CURVE_TYPE}
          color={colors.accent}
          opacity={0.08}
        />
        <TrendLine points={linePoints} color={colors.accent} surfaceColor={colors.surface} />
      </ChartCanvas>
      <ChartLabels
        layout={layout}
        goalLabel={`Goal ${formatMetric('weightKg', goal.targetWeightKg, massUnit)}`}
      />
      {findPointsFrom(linePoints, milestones.reachedDays).map(({ day, x, y }) => (
        <View key={day} style={[styles.check, { left: x, top: y }]}>
          <Icon name="checkmark" color="onAccent" size={12} />
        </View>
      ))}
    </View>
  );
}

/** Returns the first point on or after each of `days`, without repeats. */
function findPointsFrom(points: PlotPoint[], days: EpochDay[]): PlotPoint[] {
  const matches = new Set(days.map((day) => points.find((point) => point.day >= day)));
  return points.filter((point) => matches.has(point));
}

const useStyles = createStylesHook(({ colors }) => ({
  plot: { height: PLOT_HEIGHT, marginTop: 16, marginBottom: DAY_LABELS_HEIGHT },
  check: {
    position: 'absolute',
    width: CHECK_SIZE,
    height: CHECK_SIZE,
    margin: -CHECK_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CHECK_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
}));
