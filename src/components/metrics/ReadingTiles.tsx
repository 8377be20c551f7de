import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COMPOSITION_KEYS, hasComposition, type MetricKey } from '@/domain/metrics/metrics';
import { useIsCompact } from '@/hooks/useIsCompact';
import { TILE_GAP } from '@/theme/layout';

import { BmiTile } from './BmiTile';
import { MetricTile } from './MetricTile';
import { WeightTile, type WeightTileProps } from './WeightTile';
import { FadeInView } from '../ui/FadeInView';
import { Column, Row } from '../ui/Flex';
import { Grid } from '../ui/Grid';

interface ReadingTilesProps extends WeightTileProps {
  /** Why a single metric has no value. */
  missingValueText: string;
}

/** All 11 tiles of a reading, or weight and BMI when it has no composition. */
export function ReadingTiles({
  missingValueText,
  recentWeights,
  weightFooter,
  ...tileProps
}: ReadingTilesProps): ReactElement {
  const isCompact = useIsCompact();
  const { values } = tileProps;
  const compositionKeys = hasComposition(values) ? COMPOSITION_KEYS : [];
  const gridKeys: readonly MetricKey[] = isCompact ? ['bmi', ...compositionKeys] : compositionKeys;
  const columnCount = Math.min(isCompact ? 2 : 3, gridKeys.length);

  return (
    <Column gap={TILE_GAP}>
      <Row align="stretch" gap={TILE_GAP}>
        <FadeInView style={styles.weightCell}>
          <WeightTile recentWeights={recentWeights} weightFooter={weightFooter} {...tileProps} />
        </FadeInView>
        {!isCompact && (
          <FadeInView style={styles.bmiCell}>
            <BmiTile {...tileProps} />
          </FadeInView>
        )}
      </Row>
      {gridKeys.length > 0 && (
        <Grid columnCount={columnCount} gap={TILE_GAP}>
          {gridKeys.map((metricKey, index) => (
            <FadeInView
              key={metricKey}
              index={1 + Math.floor(index / columnCount)}
              animationKey={values.takenAt}
              style={styles.gridCell}
            >
              <MetricTile
                metricKey={metricKey}
                missingValueText={missingValueText}
                {...tileProps}
              />
            </FadeInView>
          ))}
        </Grid>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  /** Spans two grid columns and the gap between them. */
  weightCell: { flexGrow: 2, flexBasis: TILE_GAP },
  bmiCell: { flexGrow: 1, flexBasis: 0 },
  gridCell: { flexGrow: 1 },
});
