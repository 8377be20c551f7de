import type { PropsWithChildren, ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAction } from '@/hooks/useAction';
import { usePlatform } from '@/hooks/usePlatform';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/theme/theme';

/** The state of a requested deletion. `children` are further buttons. */
export function DeletionProgressCard({ children }: PropsWithChildren): ReactElement {
  const { deletion } = useServices();
  const { colors } = useTheme();
  const { isOnline } = useStore(usePlatform().network);
  const { hasLastAttemptFailed } = useStore(deletion);
  const retry = useAction(deletion.retry, 'Couldn’t continue. Try again.');

  return (
    <Card isLeading aria-live="polite">
      {isOnline && !hasLastAttemptFailed ? (
        <EmptyState
          illustration="trash-outline"
          color="danger"
          title="Deleting your account"
          message="A long history can take a few minutes. This phone’s readings are erased last."
        >
          <ActivityIndicator aria-label="Deleting" color={colors.accent} />
          {children}
        </EmptyState>
      ) : (
        <EmptyState
          illustration="cloud-offline-outline"
          color="warning"
          title="Deletion not finished"
          message="Check your connection. Barefoot keeps trying, and erases this phone’s readings when it’s done."
        >
          <Button
            label="Retry"
            icon="refresh"
            disabled={!isOnline}
            isBusy={retry.isPending}
            onPress={retry.run}
          />
          {children}
        </EmptyState>
      )}
    </Card>
  );
}
