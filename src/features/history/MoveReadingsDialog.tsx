import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import type { Member } from '@/domain/members/member';
import { formatCount } from '@/domain/units/quantity';
import { AddMemberRow, MemberRadioList } from '@/features/members';
import { useAction } from '@/hooks/useAction';
import { useIsScreenFocused } from '@/hooks/useIsScreenFocused';
import { useMembers } from '@/hooks/useMembers';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';

import { describeResult } from './readingLabels';

interface MoveReadingsDialogProps {
  readingIds: string[];
  owner: Member;
  onMoved(): void;
  onClose(): void;
}

export function MoveReadingsDialog({
  readingIds,
  owner,
  onMoved,
  onClose,
}: MoveReadingsDialogProps): ReactElement | null {
  const { readings } = useServices();
  const showToast = useToast();
  const isFocused = useIsScreenFocused();
  const otherMembers = useMembers().filter(({ id }) => id !== owner.id);
  const [targetId, setTargetId] = useState<string | null>(null);
  const target = otherMembers.find(({ id }) => id === targetId) ?? otherMembers[0];

  const move = useAction(async (member: Member) => {
    const movedReadings = await readings.moveReadings(readingIds, member.id);
    showToast(describeResult(movedReadings.length, `moved to ${member.name}`));
    onMoved();
  }, 'Couldn’t move. Try again.');

  // The dialog would cover the form for a new member.
  if (!isFocused) return null;
  return (
    <Dialog
      title={`Move ${formatCount(readingIds.length, 'reading')}`}
      onClose={onClose}
      actions={
        target && (
          <Button
            label={`Move to ${target.name}`}
            isBusy={move.isPending}
            onPress={() => move.run(target)}
          />
        )
      }
    >
      <Text color="foregroundSecondary">
        Weights, times and notes stay. BMI and the scale’s estimates are worked out again.
      </Text>
      <MemberRadioList
        members={otherMembers}
        selectedMemberId={target?.id ?? null}
        onSelect={setTargetId}
      >
        <AddMemberRow />
      </MemberRadioList>
    </Dialog>
  );
}
