import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Notice } from '@/components/Notice';
import { findUnconfirmedReading } from '@/db/readingQueries';
import { formatMetric } from '@/domain/quantity';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useMember } from '@/hooks/useMembers';
import { useSetting } from '@/hooks/useServices';

import { ReassignDialog } from './ReassignDialog';

/** Asks about the oldest unconfirmed reading. Closing the dialog leaves a notice that reopens it. */
export function ConfirmationPrompt(): ReactElement | null {
  const massUnit = useSetting('massUnit');
  const isFocused = useIsFocused();
  const { data: reading } = useDatabaseQuery(['unconfirmedReading'], findUnconfirmedReading);
  const owner = useMember(reading?.memberId);
  const [dismissedReadingId, setDismissedReadingId] = useState<string | null>(null);
  if (!reading || !owner) return null;

  if (isFocused && reading.id !== dismissedReadingId) {
    return (
      <ReassignDialog
        key={reading.id}
        reading={reading}
        onClose={() => setDismissedReadingId(reading.id)}
      />
    );
  }
  return (
    <Notice
      icon="help-circle"
      title={`Is this ${owner.name}?`}
      message={formatMetric('weightKg', reading.weightKg, massUnit)}
      action={{ label: 'Answer', onPress: () => setDismissedReadingId(null) }}
    />
  );
}
