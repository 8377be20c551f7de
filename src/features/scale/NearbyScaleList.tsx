import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { getIdSuffix, hasStrongSignal } from '@/domain/scale/advertisement';
import type { NearbyScale } from '@/services/scale/scaleDiscovery';

interface NearbyScaleListProps {
  /** The strongest signal first. */
  scales: NearbyScale[];
  onPair(scale: NearbyScale): void;
}

export function NearbyScaleList({ scales, onPair }: NearbyScaleListProps): ReactElement {
  return (
    <>
      <SectionHeader title="Found nearby" />
      <ListCard>
        {scales.map((scale, index) => (
          <ListRow
            key={scale.id}
            title={scale.name}
            subtitle={`${hasStrongSignal(scale.rssi) ? 'Strong' : 'Weak'} signal · ID ${getIdSuffix(scale.id)}`}
            badge="bluetooth"
            trailing={
              <Button
                label="Pair"
                aria-label={`Pair ${scale.name}`}
                variant={index === 0 ? 'filled' : 'tinted'}
                isSmall
                onPress={() => onPair(scale)}
              />
            }
          />
        ))}
      </ListCard>
    </>
  );
}
