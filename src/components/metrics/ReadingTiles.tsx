import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ADULT_AGE_YEARS } from '@/domain/members/member';
import { COMPOSITION_KEYS, hasComposition, type MetricKey } from '@/domain/metrics/metrics';
import { useIsCompact, useScaledWidth } from '@/hooks/useIsCompact';
import { TILE_GAP } from '@/theme/layout';

import { BmiTile } from './BmiTile';
import { MetricTile, type TileProps } from './MetricTile';
import { WeightTile, type WeightTileProps } from './WeightTile';
import { FadeInView } from '../ui/FadeInView';
import { Column, Row } from '../ui/Flex';
import { Grid } from '../ui/Grid';

/** Below this scaled width, half of the screen is too narrow for "1,683 kcal". */
const MIN_TWO_COLUMN_WIDTH = 240;

interface ReadingTilesProps extends PropsWithChildren<WeightTileProps> {
  /** Why a single metric has no value. */
  missingValueText: string;
}

/**
 * All 11 tiles of a reading, or weight and BMI when it has no composition. `children` go between
 * the weight and the grid.
 */
export function ReadingTiles({
  missingValueText,
  recentWeights,
  weightFooter,
  children,
  ...tileProps
}: ReadingTilesProps): ReactElement {
  const isCompact = useIsCompact();
  const { values } = tileProps;
  const compactColumnCount = useScaledWidth() < MIN_TWO_COLUMN_WIDTH ? 1 : 2;
  const compositionKeys = listCompositionKeys(tileProps);
  const gridKeys: readonly MetricKey[] = isCompact ? ['bmi', ...compositionKeys] : compositionKeys;
  const columnCount = Math.min(isCompact ? compactColumnCount : 3, gridKeys.length);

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
      {children}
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

/** A child gets no estimates, so only their entered or imported items have a tile. */
function listCompositionKeys({ values, profile }: TileProps): readonly MetricKey[] {
  if (profile && profile.ageYears < ADULT_AGE_YEARS) {
    return COMPOSITION_KEYS.filter((key) => values[key] !== null);
  }
  return hasComposition(values) ? COMPOSITION_KEYS : [];
}

const styles = StyleSheet.create({
  /** Spans two grid columns and the gap between them. */
  weightCell: { flexGrow: 2, flexBasis: TILE_GAP },
  bmiCell: { flexGrow: 1, flexBasis: 0 },
  gridCell: { flexGrow: 1 },
});
