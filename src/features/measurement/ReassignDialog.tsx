import type { ReactElement } from 'react';

import type { Reading } from '@/domain/readings/reading';
import { ReadingOwnerDialog } from '@/features/members';
import { useAction } from '@/hooks/useAction';
import { useMember } from '@/hooks/useMembers';
import { useServices } from '@/hooks/useServices';

interface ReassignDialogProps {
  reading: Reading;
  onResolve?(): void;
  /** Called when the dialog is closed without an answer. */
  onClose(): void;
}

/** Asks whose reading it is, then selects that member, who is the one looking at the screen. */
export function ReassignDialog({
  reading,
  onResolve,
  onClose,
}: ReassignDialogProps): ReactElement | null {
  const { scale } = useServices();
  const selectOwner = useAction(scale.recorder.selectOwner, 'Couldn’t switch member. Try again.');
  const owner = useMember(reading.memberId);

  function showResult(savedReading: Reading | null): void {
    if (savedReading) selectOwner.run(savedReading);
    onResolve?.();
  }

  if (!owner) return null;
  return (
    <ReadingOwnerDialog reading={reading} owner={owner} onResolve={showResult} onClose={onClose} />
  );
}
