import { type ReactElement, useState } from 'react';

import { Notice } from '@/components/ui/Notice';
import { formatDayAndTime } from '@/domain/time/dateFormat';
import { useMember } from '@/hooks/useMembers';
import { useToday } from '@/hooks/useToday';

import { useUnconfirmedReadings } from './queries';
import { ReassignDialog } from './ReassignDialog';
import { useRecorder } from './useRecorder';

/** Asks about the oldest unconfirmed reading. Closing the dialog leaves a notice that reopens it. */
export function ConfirmationPrompt(): ReactElement | null {
  const today = useToday();
  const isWeighing = useRecorder(({ weighIn }) => weighIn !== null && weighIn.phase !== 'saved');
  const readings = useUnconfirmedReadings().data ?? [];
  const [postponedIds, setPostponedIds] = useState<string[]>([]);
  const [reading] = readings;
  const owner = useMember(reading?.memberId);
  if (!reading || !owner) return null;

  const isPostponed = readings.every(({ id }) => postponedIds.includes(id));
  // The dialog would cover the dial of the next person.
  if (isPostponed || isWeighing) {
    return (
      <Notice
        icon="help-circle"
        title={`Is this ${owner.name}?`}
        message={
          readings.length > 1 ? `${readings.length} readings` : formatDayAndTime(reading, today)
        }
        action={{ label: 'Answer', onPress: () => setPostponedIds([]) }}
      />
    );
  }
  return (
    <ReassignDialog
      key={reading.id}
      reading={reading}
      onClose={() => setPostponedIds(readings.map(({ id }) => id))}
    />
  );
}
