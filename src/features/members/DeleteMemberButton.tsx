import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Footnote } from '@/components/ui/Footnote';
import { countReadings } from '@/db/readingQueries';
import type { Member } from '@/domain/members/member';
import { formatCount } from '@/domain/units/quantity';
import { useAction } from '@/hooks/useAction';
import { useMembers } from '@/hooks/useMembers';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';

const FAILURE_MESSAGE = 'Couldn’t delete the member. Try again.';

interface DeleteMemberButtonProps {
  member: Member;
  onDeleted(): void;
}

export function DeleteMemberButton({ member, onDeleted }: DeleteMemberButtonProps): ReactElement {
  const { database, members } = useServices();
  const isLastMember = useMembers().length === 1;
  const showToast = useToast();
  /** Null while the confirmation is closed. */
  const [readingCount, setReadingCount] = useState<number | null>(null);

  const openConfirmation = useAction(async () => {
    setReadingCount(await database.read((db) => countReadings(db, member.id)));
  }, FAILURE_MESSAGE);

  const deleteMember = useAction(async () => {
    await members.deleteMember(member.id);
    setReadingCount(null);
    showToast(`${member.name} deleted`);
    onDeleted();
  }, FAILURE_MESSAGE);

  if (isLastMember) return <Footnote>The only member of a household can’t be deleted.</Footnote>;
  return (
    <>
      <Button
        label="Delete member"
        icon="trash-outline"
        variant="destructive"
        onPress={openConfirmation.run}
      />
      {readingCount !== null && (
        <ConfirmDialog
          title={`Delete ${member.name}?`}
          message={`This removes ${member.name} and their ${formatCount(readingCount, 'reading')} from all your phones. It can’t be undone.`}
          confirmLabel="Delete"
          isDestructive
          isBusy={deleteMember.isPending}
          onConfirm={deleteMember.run}
          onCancel={() => setReadingCount(null)}
        />
      )}
    </>
  );
}
