import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Column } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { useIsRestorePending } from '@/hooks/useIsRestorePending';
import { useMember } from '@/hooks/useMembers';
import type { RecalculationRequest } from '@/services/estimates/recalculateReadings';

import { useOutdatedCount } from './queries';
import { RecalculationProgress } from './RecalculationProgress';
import { RecalculationQuestion } from './RecalculationQuestion';
import { useRecalculation } from './useRecalculation';

interface RecalculationDialogProps extends RecalculationRequest {
  onClose(): void;
  /** Called before `onClose` when no reading would change. */
  onUpToDate?(): void;
}

/**
 * Asks whether a saved change of a member also corrects their earlier readings. It closes itself
 * without appearing when none would change.
 */
export function RecalculationDialog({
  onClose,
  onUpToDate,
  ...request
}: RecalculationDialogProps): ReactElement | null {
  const member = useMember(request.memberId);
  const isRestorePending = useIsRestorePending();
  const [countProgress, setCountProgress] = useState<number | null>(null);
  const { data: readingCount, isError, refetch } = useOutdatedCount(request, setCountProgress);
  const recalculation = useRecalculation(request, onClose);

  const hasNothingToAsk = !member || (readingCount === 0 && !isRestorePending);
  const closeWithoutAsking = useEffectEvent(() => {
    if (member) onUpToDate?.();
    onClose();
  });
  useEffect(() => {
    if (hasNothingToAsk) closeWithoutAsking();
  }, [hasNothingToAsk]);

  const isCountStarting = readingCount === undefined && countProgress === null && !isError;
  if (hasNothingToAsk || isCountStarting) return null;

  const renderContent = (): ReactElement => {
    if (isRestorePending) {
      const message = `Some of ${member.name}’s readings haven’t arrived on this phone yet. Keep this open to recalculate them once the restore has finished.`;
      return (
        <UnavailableMessage message={message} actionLabel="Only from now on" onPress={onClose} />
      );
    }
    if (isError) {
      const message = 'Couldn’t check the earlier readings. They keep their values.';
      return (
        <UnavailableMessage
          message={message}
          actionLabel="Try again"
          onPress={() => void refetch()}
        />
      );
    }
    if (readingCount === undefined) {
      return <RecalculationProgress label="Checking" progress={countProgress ?? 0} />;
    }
    return (
      <RecalculationQuestion
        member={member}
        readingCount={readingCount}
        previousHeightCm={request.previousHeightCm}
        recalculation={recalculation}
        onKeep={onClose}
      />
    );
  };

  return (
    <Dialog
      title="Earlier readings"
      onClose={recalculation.isRunning ? recalculation.cancel : onClose}
    >
      {renderContent()}
    </Dialog>
  );
}

interface UnavailableMessageProps {
  message: string;
  actionLabel: string;
  onPress(): void;
}

function UnavailableMessage({
  message,
  actionLabel,
  onPress,
}: UnavailableMessageProps): ReactElement {
  return (
    <Column gap={14}>
      <Text color="foregroundSecondary">{message}</Text>
      <Button label={actionLabel} variant="tinted" onPress={onPress} />
    </Column>
  );
}
