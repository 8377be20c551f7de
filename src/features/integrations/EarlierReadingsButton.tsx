import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import type { Member } from '@/domain/members/member';
import { formatCount } from '@/domain/units/quantity';
import { useAction } from '@/hooks/useAction';
import { useIsRestorePending } from '@/hooks/useIsRestorePending';
import { usePlatform } from '@/hooks/usePlatform';
import { useServices } from '@/hooks/useServices';

import { useEarlierReadingCount } from './queries';

export function EarlierReadingsButton({ member }: { member: Member }): ReactElement | null {
  const { healthStore } = usePlatform();
  const { exports } = useServices();
  const readingCount = useEarlierReadingCount(member.id);
  const isRestorePending = useIsRestorePending();
  const [isConfirming, setIsConfirming] = useState(false);
  const sendReadings = useAction(async () => {
    await exports.sendEarlierReadings(member.id);
    setIsConfirming(false);
  }, 'Couldn’t start sending. Try again.');

  if (readingCount === 0 || isRestorePending) return null;
  return (
    <>
      <Button
        label="Send earlier readings too"
        variant="tinted"
        isSmall
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Send ${formatCount(readingCount, 'reading')}?`}
          message={`${healthStore.name} gets ${member.name}’s earlier and imported readings, except those that came from it. If you close Barefoot, it carries on the next time you open it.`}
          confirmLabel="Send"
          isBusy={sendReadings.isPending}
          onConfirm={sendReadings.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
