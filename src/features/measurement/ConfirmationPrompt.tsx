import { type ReactElement, useState } from 'react';

import { Notice } from '@/components/ui/Notice';
import { listUnconfirmedReadings } from '@/db/readingQueries';
import { readings as readingsTable } from '@/db/schema/readings';
import type { Reading } from '@/domain/readings/reading';
import { formatMetric } from '@/domain/units/quantity';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useMember } from '@/hooks/useMembers';
import { useSetting } from '@/hooks/useServices';

import { ReassignDialog } from './ReassignDialog';

/** Asks about the oldest unconfirmed reading. Closing the dialog leaves a notice that reopens it. */
export function ConfirmationPrompt(): ReactElement | null {
  const massUnit = useSetting('massUnit');
  const { data: readings = [] } = useDatabaseQuery(
    ['unconfirmedReadings'],
    [readingsTable],
    listUnconfirmedReadings,
  );
  const [reading] = readings;
  const owner = useMember(reading?.memberId);
  // A further unconfirmed reading changes `readings`, which opens the dialog again.
  const [dismissedReadings, setDismissedReadings] = useState<Reading[] | null>(null);
  if (!reading || !owner) return null;

  if (readings !== dismissedReadings) {
    return (
      <ReassignDialog
        key={reading.id}
        reading={reading}
        onClose={() => setDismissedReadings(readings)}
      />
    );
  }
  return (
    <Notice
      icon="help-circle"
      title={`Is this ${owner.name}?`}
      message={formatMetric('weightKg', reading.weightKg, massUnit)}
      action={{ label: 'Answer', onPress: () => setDismissedReadings(null) }}
    />
  );
}
