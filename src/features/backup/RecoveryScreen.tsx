import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorCard } from '@/components/ui/ErrorCard';
import { Column } from '@/components/ui/Flex';
import { Footnote } from '@/components/ui/Footnote';
import { Screen } from '@/components/ui/Screen';
import { usePlatform } from '@/hooks/usePlatform';
import { signOutAccount } from '@/services/account/signOutAccount';
import { CARD_GAP } from '@/theme/layout';

import { SignOutDialog } from './SignOutDialog';

interface RecoveryScreenProps {
  isDatabaseDamaged: boolean;
  onRetry(): void;
  onRestore(): void;
}

/** Replaces the app when the signed-in account cannot be opened. It uses no account service. */
export function RecoveryScreen({
  isDatabaseDamaged,
  onRetry,
  onRestore,
}: RecoveryScreenProps): ReactElement {
  const platform = usePlatform();
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <Screen>
      <Column fills justify="center" gap={CARD_GAP}>
        {isDatabaseDamaged ? (
          <Card isLeading>
            <EmptyState
              illustration="construct-outline"
              color="warning"
              title="This phone’s copy is damaged"
              message="Restore your household from your backup. Alarms and anything that wasn’t backed up won’t come back."
            >
              <Button
                label="Restore from backup"
                icon="cloud-download-outline"
                onPress={onRestore}
              />
              <Button label="Try again" variant="tinted" isSmall onPress={onRetry} />
              <Footnote>The damaged copy is set aside, not deleted.</Footnote>
            </EmptyState>
          </Card>
        ) : (
          <ErrorCard title="Couldn’t open your readings" onRetry={onRetry} />
        )}
        <Button label="Sign out" variant="plain" onPress={() => setIsSigningOut(true)} />
      </Column>
      {isSigningOut && (
        <SignOutDialog
          counts={undefined}
          onSignOut={() => signOutAccount(platform)}
          onClose={() => setIsSigningOut(false)}
        />
      )}
    </Screen>
  );
}
