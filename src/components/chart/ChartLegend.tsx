import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { ChartLayout } from '@/domain/trend/chartLayout';
import { SERIES_LABELS, type SeriesId } from '@/domain/trend/trend';
import { RADIUS } from '@/theme/layout';
import { useTheme } from '@/theme/theme';

import { BAND_OPACITY, BAND_WIDTH, SCATTER_OPACITY, useSeriesStyles } from './chartStyle';
import { Column, Row } from '../ui/Flex';
import { Text } from '../ui/Text';

export const ChartLegend = memo(function ChartLegend({
  layout: { series, plotStyle },
}: {
  layout: ChartLayout;
}): ReactElement {
  const { colors } = useTheme();
  const seriesStyles = useSeriesStyles();
  const getColor = (id: SeriesId): string => colors[seriesStyles[id].color];

  function getMarkerStyle(id: SeriesId): ViewStyle {
    if (plotStyle === 'scatter') return { ...styles.dot, backgroundColor: getColor(id) };
    if (id === 'daily') return { ...styles.marker, borderWidth: 1.6, borderColor: getColor(id) };
    return { ...styles.marker, backgroundColor: getColor(id) };
  }

  return (
    <Row aria-hidden justify="center" wraps style={styles.legend}>
      {series.map(({ id }) => (
        <LegendItem key={id} label={SERIES_LABELS[id]}>
          <View style={[getMarkerStyle(id), seriesStyles[id].shape === 'circle' && styles.round]} />
        </LegendItem>
      ))}
      {plotStyle !== 'line' && (
        <LegendItem label="Smoothed trend">
          <Column gap={2}>
            {series.map(({ id }) => (
              <View
                key={id}
                style={[
                  styles.round,
                  plotStyle === 'scatter' ? styles.line : styles.band,
                  { backgroundColor: getColor(id) },
                ]}
              />
            ))}
          </Column>
        </LegendItem>
      )}
    </Row>
  );
});

function LegendItem({ label, children }: { label: string; children: ReactElement }): ReactElement {
  return (
    <Row gap={6}>
      {children}
      <Text variant="footnote" color="foregroundSecondary">
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: 18 },
  round: { borderRadius: RADIUS.pill },
  marker: { width: 8, height: 8 },
  dot: { width: 6, height: 6, opacity: SCATTER_OPACITY },
  line: { width: 18, height: 2.5 },
  band: { width: 22, height: BAND_WIDTH, opacity: BAND_OPACITY },
});
