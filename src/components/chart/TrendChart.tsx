import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { clampTo } from '@/domain/math/interval';
import { buildChartLayout, type ChartAnnotations } from '@/domain/trend/chartLayout';
import { isDaily, type Trend } from '@/domain/trend/trend';
import { formatMetric } from '@/domain/units/quantity';
import { useSetting } from '@/hooks/useServices';
import { useTheme } from '@/theme/theme';

import { ChartCanvas } from './ChartCanvas';
import { ChartCursor } from './ChartCursor';
import { ChartLabels, DAY_LABELS_HEIGHT } from './ChartLabels';
import { ChartMarkers } from './ChartMarkers';
import { MAX_LABEL_FONT_SCALE, useSeriesStyles } from './chartStyle';
import { ChartTouchArea } from './ChartTouchArea';
import { DailyReadout } from './DailyReadout';
import { HalfDayReadout } from './HalfDayReadout';
import type { ChartSource } from './readout';
import { SeriesLayer } from './SeriesLayer';
import { useChartSelection } from './useChartSelection';
import { useChartWidth } from './useChartWidth';

const PLOT_HEIGHT_RANGE = { min: 180, max: 292 };
/** The height of the rest of the screen, so that a short phone still shows the range picker. */
const RESERVED_HEIGHT = 500;

interface TrendChartProps {
  /** Must have enough points. */
  trend: Trend;
  annotations?: ChartAnnotations;
  /** "9.3 kg to go". It follows the goal's label where an axis break hides the distance. */
  goalRemainder?: string;
  source?: ChartSource;
}

/** The readout and the plot with its axes. */
export function TrendChart({
  trend,
  annotations = {},
  goalRemainder,
  source,
}: TrendChartProps): ReactElement {
  const { colors } = useTheme();
  const massUnit = useSetting('massUnit');
  const seriesStyles = useSeriesStyles();
  const selection = useChartSelection(trend);
  const { width, measureWidth } = useChartWidth();
  const height = clampTo(useSafeAreaFrame().height - RESERVED_HEIGHT, PLOT_HEIGHT_RANGE);
  const labelScale = Math.min(useWindowDimensions().fontScale, MAX_LABEL_FONT_SCALE);
  const layout = buildChartLayout(trend, annotations, { width, height, labelScale }, massUnit);
  const Readout = isDaily(trend) ? DailyReadout : HalfDayReadout;
  const goal = `Goal ${formatMetric('weightKg', annotations.targetWeightKg ?? null, massUnit)}`;
  const hasRemainder = layout.axisBreakY !== null && goalRemainder !== undefined;

  return (
    <View>
      <Readout trend={trend} store={selection.store} source={source} />
      <View style={[styles.plot, { height }]} onLayout={measureWidth}>
        <ChartCanvas layout={layout}>
          {layout.series.map((series) => (
            <SeriesLayer
              key={series.id}
              series={series}
              shape={seriesStyles[series.id].shape}
              color={colors[seriesStyles[series.id].color]}
              surfaceColor={colors.surface}
            />
          ))}
        </ChartCanvas>
        <ChartLabels
          layout={layout}
          goalLabel={hasRemainder ? `${goal} · ${goalRemainder}` : goal}
        />
        <ChartCursor series={layout.series} cursorDay={selection.cursorDay} />
        <ChartTouchArea trend={trend} layout={layout} selection={selection} />
        {source && <ChartMarkers markers={layout.markers} onOpenReading={source.openReading} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { marginTop: 10, marginBottom: DAY_LABELS_HEIGHT },
});
