import { type ReactElement, useState } from 'react';

import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { RecalculationDialog } from '@/features/recalculation';

interface EstimateEditGuardProps {
  memberId: string;
  hasChanges: boolean;
  isSaved: boolean;
}

/** Guards an unsaved edit. After the save it offers the recalculation, then closes the screen. */
export function EstimateEditGuard({
  memberId,
  hasChanges,
  isSaved,
}: EstimateEditGuardProps): ReactElement {
  const [isFinished, setIsFinished] = useState(false);
  return (
    <>
      {isSaved && !isFinished && (
        <RecalculationDialog memberId={memberId} onClose={() => setIsFinished(true)} />
      )}
      <UnsavedChangesGuard hasChanges={hasChanges && !isSaved} isFinished={isFinished} />
    </>
  );
}
