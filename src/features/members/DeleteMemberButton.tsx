import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Footnote } from '@/components/ui/Footnote';
import type { Member } from '@/domain/members/member';
import { formatCount } from '@/domain/units/quantity';
import { useAction } from '@/hooks/useAction';
import { useExportRemovalText } from '@/hooks/useExportRemovalText';
import { useIsRestorePending } from '@/hooks/useIsRestorePending';
import { useMembers } from '@/hooks/useMembers';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';

import { useConfirmedReadingCount } from './queries';

interface DeleteMemberProps {
  member: Member;
  onDeleted(): void;
}

export function DeleteMemberButton(props: DeleteMemberProps): ReactElement {
  const isLastMember = useMembers().length === 1;
  const isRestorePending = useIsRestorePending();
  const [isConfirming, setIsConfirming] = useState(false);

  if (isRestorePending) {
    return <Footnote>You can delete a member once your readings have been restored.</Footnote>;
  }
  if (isLastMember) return <Footnote>The only member of a household can’t be deleted.</Footnote>;
  return (
    <>
      <Button
        label="Delete member"
        icon="trash-outline"
        variant="destructive"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <DeleteMemberDialog {...props} onClose={() => setIsConfirming(false)} />}
    </>
  );
}

function DeleteMemberDialog({
  member,
  onDeleted,
  onClose,
}: DeleteMemberProps & { onClose(): void }): ReactElement | null {
  const { members } = useServices();
  const showToast = useToast();
  const { data: readingCount, isPending } = useConfirmedReadingCount(member.id);
  const exportRemovalText = useExportRemovalText({ memberId: member.id });

  const deleteMember = useAction(async () => {
    await members.deleteMember(member.id);
    onClose();
    showToast(`${member.name} deleted`);
    onDeleted();
  }, 'Couldn’t delete the member. Try again.');

  if (isPending || exportRemovalText === undefined) return null;
  const readingsText =
    readingCount === undefined ? 'readings' : formatCount(readingCount, 'reading');
  return (
    <ConfirmDialog
      title={`Delete ${member.name}?`}
      message={`This removes ${member.name} and their ${readingsText} from all your phones. It can’t be undone. ${exportRemovalText}`.trim()}
      confirmLabel="Delete"
      isDestructive
      isBusy={deleteMember.isPending}
      onConfirm={deleteMember.run}
      onCancel={onClose}
    />
  );
}
