import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import type { Member } from '@/domain/members/member';
import type { Reading } from '@/domain/readings/reading';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';

interface OwnerActionsProps {
  reading: Reading;
  owner: Member;
  /** Undefined in a household of one. */
  target: Member | undefined;
  isOwnerNearest: boolean;
  onResolve(memberId: string | null): void;
}

/** The buttons of `ReadingOwnerDialog`. The likelier answer is the filled one. */
export function OwnerActions({
  reading,
  owner,
  target,
  isOwnerNearest,
  onResolve,
}: OwnerActionsProps): ReactElement {
  const { readings } = useServices();
  const showToast = useToast();
  const suggestsOwner = reading.needsConfirmation && isOwnerNearest;

  const assignReading = useAction(async (member: Member | null) => {
    if (member === null) await readings.deleteReading(reading.id);
    else if (member.id === owner.id) await readings.confirmReading(reading.id);
    else await readings.moveReading(reading.id, member.id);
    showToast(member ? `Saved for ${member.name}` : 'Reading discarded');
    onResolve(member?.id ?? null);
  }, 'Couldn’t save your answer. Try again.');

  return (
    <>
      {target && (
        <Button
          label={`Move to ${target.name}`}
          variant={suggestsOwner ? 'tinted' : 'filled'}
          onPress={() => assignReading.run(target)}
        />
      )}
      {reading.needsConfirmation && (
        <>
          <Button
            label={`Yes, it’s ${owner.name}`}
            variant={suggestsOwner ? 'filled' : 'tinted'}
            onPress={() => assignReading.run(owner)}
          />
          <Button label="Discard reading" variant="plain" onPress={() => assignReading.run(null)} />
        </>
      )}
    </>
  );
}
