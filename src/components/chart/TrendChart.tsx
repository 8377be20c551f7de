import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { buildChartLayout } from '@/domain/trend/chartLayout';
import type { Trend } from '@/domain/trend/trend';
import { describeDay, describeTrend } from '@/domain/trend/trendSummary';
import { formatMetric } from '@/domain/units/quantity';
import { useSetting } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';

import { ChartCanvas } from './ChartCanvas';
import { ChartCursor } from './ChartCursor';
import { DayLabels, GoalLabel, ValueLabels } from './ChartLabels';
import { ChartLegend } from './ChartLegend';
import { PLOT_INSET } from './chartStyle';
import { ChartTouchArea } from './ChartTouchArea';
import { DailyReadout } from './DailyReadout';
import { HalfDayReadout } from './HalfDayReadout';
import { useDaySelection } from './useDaySelection';
import { Column, Row } from '../ui/Flex';

interface TrendChartProps {
  /** Must have enough points, and keep its identity between renders. */
  trend: Trend;
  targetWeightKg: number | null;
}

/** The readout, the plot with its axes, and the legend. */
export function TrendChart({ trend, targetWeightKg }: TrendChartProps): ReactElement {
  const massUnit = useSetting('massUnit');
  const today = useToday();
  const { selectedDay, selectDay, toggleDay } = useDaySelection(trend);
  const layout = useMemo(
    () => buildChartLayout(trend, targetWeightKg, massUnit),
    [massUnit, targetWeightKg, trend],
  );
  const summary = useMemo(() => describeTrend(trend, massUnit, today), [massUnit, today, trend]);
  const selectionText =
    selectedDay === null ? undefined : describeDay(trend, selectedDay, massUnit, today);

  return (
    <Column>
      {trend.mode === 'daily' ? (
        <DailyReadout trend={trend} targetWeightKg={targetWeightKg} selectedDay={selectedDay} />
      ) : (
        <HalfDayReadout trend={trend} selectedDay={selectedDay} />
      )}
      <Row align="stretch" gap={PLOT_INSET} style={styles.plotRow}>
        <Column fills>
          <ChartCanvas layout={layout} />
          <DayLabels axis={layout.dayAxis} />
          <GoalLabel
            layout={layout}
            label={`Goal ${formatMetric('weightKg', targetWeightKg, massUnit)}`}
          />
          {selectedDay !== null && <ChartCursor layout={layout} day={selectedDay} />}
          <ChartTouchArea
            layout={layout}
            summary={summary}
            selectionText={selectionText}
            selectedDay={selectedDay}
            onSelectDay={selectDay}
            onTapDay={toggleDay}
          />
        </Column>
        <ValueLabels axis={layout.valueAxis} />
      </Row>
      <ChartLegend layout={layout} />
    </Column>
  );
}

const styles = StyleSheet.create({
  /** The bottom margin holds the day labels. */
  plotRow: { height: 196, marginTop: 16, marginBottom: 36 },
});
