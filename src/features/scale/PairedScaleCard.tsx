import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { formatShortDay } from '@/domain/time/dateFormat';
import { getLocalDay } from '@/domain/time/localTime';
import { useAction } from '@/hooks/useAction';
import { usePlatform } from '@/hooks/usePlatform';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import { getLocalInstant } from '@/platform/clock';
import type { ScaleDevice } from '@/services/scale/scaleService';

export function PairedScaleCard({ device }: { device: ScaleDevice }): ReactElement {
  const { clock } = usePlatform();
  const { scale } = useServices();
  const today = useToday();
  const [isConfirming, setIsConfirming] = useState(false);
  const forgetScale = useAction(scale.forgetScale, 'Couldn’t forget the scale. Try again.');
  const pairedDay = getLocalDay(getLocalInstant(clock, device.pairedAt));

  return (
    <>
      <ListCard isLeading>
        <ListRow
          title={device.name}
          subtitle={`Paired on ${formatShortDay(pairedDay, today)}`}
          badge="bluetooth"
          trailing={<Icon name="checkmark-circle" color="success" size={24} />}
        />
        <ListRow
          title="Forget scale"
          color="danger"
          trailing={null}
          onPress={() => setIsConfirming(true)}
        />
      </ListCard>
      {isConfirming && (
        <ConfirmDialog
          title="Forget this scale?"
          message="Your readings stay. You can pair it again at any time."
          confirmLabel="Forget scale"
          isDestructive
          onConfirm={forgetScale.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
