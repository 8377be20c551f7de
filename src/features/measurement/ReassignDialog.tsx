import type { ReactElement } from 'react';

import type { Reading } from '@/domain/readings/reading';
import { ReadingOwnerDialog } from '@/features/members';
import { useMember, useSelectMember } from '@/hooks/useMembers';
import { useServices } from '@/hooks/useServices';

interface ReassignDialogProps {
  reading: Reading;
  onClose(): void;
}

/** Asks whose reading it is, then selects that member, who is the one looking at the screen. */
export function ReassignDialog({ reading, onClose }: ReassignDialogProps): ReactElement | null {
  const { scale } = useServices();
  const owner = useMember(reading.memberId);
  const selectMember = useSelectMember();

  function showResult(memberId: string | null): void {
    scale.recorder.clearResult();
    if (memberId !== null) selectMember(memberId);
    onClose();
  }

  if (!owner) return null;
  return (
    <ReadingOwnerDialog reading={reading} owner={owner} onResolve={showResult} onClose={onClose} />
  );
}
