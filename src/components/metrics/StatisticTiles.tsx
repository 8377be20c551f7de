import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Quantity } from '@/domain/units/quantity';
import { useIsCompact } from '@/hooks/useIsCompact';
import { TILE_GAP } from '@/theme/layout';

import { QuantityText } from './QuantityText';
import { Card } from '../ui/Card';
import { Grid } from '../ui/Grid';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

export interface Statistic {
  label: string;
  quantity: Quantity;
  caption?: string;
}

/** A row of labelled values. It becomes a list on a narrow phone or with large text. */
export function StatisticTiles({ statistics }: { statistics: Statistic[] }): ReactElement {
  if (useIsCompact()) {
    return (
      <ListCard>
        {statistics.map(({ label, quantity, caption }) => (
          <ListRow
            key={label}
            title={label}
            subtitle={caption}
            trailing={<QuantityText quantity={quantity} variant="numberSmall" />}
          />
        ))}
      </ListCard>
    );
  }

  const hasStones = statistics.some(({ quantity }) => quantity.length > 1);
  return (
    <Grid columnCount={statistics.length} gap={TILE_GAP}>
      {statistics.map(({ label, quantity, caption }) => (
        <Card key={label} accessible testID="statistic-tile" style={styles.tile}>
          <Text variant="captionMedium" color="foregroundSecondary">
            {label}
          </Text>
          <QuantityText quantity={quantity} variant={hasStones ? 'numberSmall' : 'numberMedium'} />
          {caption !== undefined && (
            <Text variant="footnote" color="foregroundTertiary">
              {caption}
            </Text>
          )}
        </Card>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, paddingHorizontal: 10, paddingVertical: 9 },
});
