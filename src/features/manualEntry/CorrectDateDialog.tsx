import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import type { Member } from '@/domain/members/member';
import { getInstantError } from '@/domain/readings/manualEntry';
import { formatDay } from '@/domain/time/dateFormat';
import { getLocalDay, type LocalInstant } from '@/domain/time/localTime';
import { useAction } from '@/hooks/useAction';
import { useIsCompact } from '@/hooks/useIsCompact';
import { usePlatform } from '@/hooks/usePlatform';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { getLocalInstant } from '@/platform/clock';

import { InstantFields } from './InstantFields';

interface CorrectDateDialogProps {
  reading: LocalInstant & { id: string };
  member: Member;
  onClose(): void;
}

/** Sets the time of a reading that a wrong clock dated in the future. */
export function CorrectDateDialog({
  reading,
  member,
  onClose,
}: CorrectDateDialogProps): ReactElement {
  const { birthDate } = member;
  const { clock } = usePlatform();
  const { readings } = useServices();
  const showToast = useToast();
  const isCompact = useIsCompact();
  const [instant, setInstant] = useState(() => getLocalInstant(clock));
  const [error, setError] = useState<string>();

  function validateInstant(value: LocalInstant): boolean {
    const message = getInstantError(value, { now: getLocalInstant(clock), birthDate });
    setError(message);
    return message === undefined;
  }

  function changeInstant(value: LocalInstant): void {
    setInstant(value);
    validateInstant(value);
  }

  const correction = useAction(async () => {
    if (!validateInstant(instant)) return;
    await readings.correctTime(reading.id, instant);
    showToast('Date corrected');
    onClose();
  }, 'Couldn’t save the date. Try again.');

  return (
    <ConfirmDialog
      title="When was this?"
      message={`This reading is dated ${formatDay(getLocalDay(reading), 'monthDayYear')}, so a phone’s clock was probably wrong. It doesn’t count towards the trend or the goal until the date is right.`}
      confirmLabel="Save date"
      isBusy={correction.isPending}
      onConfirm={correction.run}
      onCancel={onClose}
    >
      <InstantFields
        value={instant}
        error={error}
        birthDate={birthDate}
        columnCount={isCompact ? 1 : 2}
        onChange={changeInstant}
      />
    </ConfirmDialog>
  );
}
