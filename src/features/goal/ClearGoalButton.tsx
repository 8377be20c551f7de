import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import type { Member } from '@/domain/members/member';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';

interface ClearGoalButtonProps {
  member: Member;
  onCleared(): void;
}

export function ClearGoalButton({ member, onCleared }: ClearGoalButtonProps): ReactElement {
  const { members } = useServices();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const clearGoal = useAction(async () => {
    await members.editMember(member.id, { targetWeightKg: null });
    showToast('Goal cleared');
    onCleared();
  }, 'Couldn’t clear the goal. Try again.');

  return (
    <>
      <Button label="Clear goal" variant="destructive" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title="Clear this goal?"
          message={`${member.name}’s target and progress go away. Every reading stays.`}
          confirmLabel="Clear goal"
          isDestructive
          isBusy={clearGoal.isPending}
          onConfirm={clearGoal.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
