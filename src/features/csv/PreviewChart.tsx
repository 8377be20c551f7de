import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Sparkline } from '@/components/chart/Sparkline';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import type { RowSummary } from '@/domain/import/rowSummary';
import { formatMetric } from '@/domain/units/quantity';
import { useSetting } from '@/hooks/useServices';
import { RADIUS } from '@/theme/layout';
import { createStylesHook } from '@/theme/theme';

interface PreviewChartProps {
  summary: RowSummary;
  height: number;
}

export function PreviewChart({ summary, height }: PreviewChartProps): ReactElement {
  const styles = useStyles();
  const massUnit = useSetting('massUnit');
  const [width, setWidth] = useState(0);
  const { chartWeights, weightRangeKg } = summary;
  const extremes = [
    { label: 'Lowest', weightKg: weightRangeKg.min },
    { label: 'Highest', weightKg: weightRangeKg.max },
  ];

  return (
    <Column gap={8} accessible style={styles.panel}>
      {chartWeights.length > 1 && (
        <View style={{ height }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
          <Sparkline weights={chartWeights} width={width} height={height} />
        </View>
      )}
      <Row wraps justify="center" style={styles.extremes}>
        {extremes.map(({ label, weightKg }) => (
          <Text key={label} variant="caption" color="foregroundTertiary">
            {label}{' '}
            <Text variant="labelStrong">{formatMetric('weightKg', weightKg, massUnit)}</Text>
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panel: { padding: 10, borderRadius: RADIUS.control, backgroundColor: colors.surfaceInset },
  extremes: { columnGap: 18 },
}));
