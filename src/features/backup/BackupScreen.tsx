import { type ReactElement, useState } from 'react';

import { Footnote } from '@/components/ui/Footnote';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import {
  DeleteAccountDialog,
  DeletionProgressCard,
  useIsDeletionPending,
} from '@/features/deletion';
import { useServices } from '@/hooks/useServices';
import type { StackScreenProps } from '@/routes';

import { BackupOverviewCard } from './BackupOverviewCard';
import { useBackupCounts } from './queries';
import { SignOutDialog } from './SignOutDialog';
import { useSignOut } from './useSignOut';

export function BackupScreen({ navigation }: StackScreenProps<'Backup'>): ReactElement {
  const { account } = useServices();
  const query = useBackupCounts();
  const signOut = useSignOut();
  const hasLargeText = useHasLargeText();
  const [dialog, setDialog] = useState<'signOut' | 'deleteAccount' | null>(null);
  const isDeletionPending = useIsDeletionPending();
  const header = <ScreenHeader title="Backup" onBack={navigation.goBack} />;

  if (isDeletionPending) {
    return (
      <Screen header={header}>
        <DeletionProgressCard />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <QueryView query={query} skeletonHeights={[220]}>
        {(counts) => <BackupOverviewCard counts={counts} />}
      </QueryView>
      <Footnote>
        Members, goals and readings are backed up. Settings, alarms and the paired scale stay on
        this phone.
      </Footnote>

      <SectionHeader title="Your account" />
      <ListCard>
        {hasLargeText ? (
          <ListRow title="Signed in" subtitle={account.email} />
        ) : (
          <ListRow icon="mail-outline" title={account.email} subtitle="Signed in" />
        )}
        <ListRow icon="log-out-outline" title="Sign out" onPress={() => setDialog('signOut')} />
      </ListCard>
      <ListCard>
        <ListRow
          icon="trash-outline"
          color="danger"
          title="Delete account"
          onPress={() => setDialog('deleteAccount')}
        />
      </ListCard>

      {dialog === 'signOut' && (
        <SignOutDialog counts={query.data} onSignOut={signOut} onClose={() => setDialog(null)} />
      )}
      {dialog === 'deleteAccount' && <DeleteAccountDialog onClose={() => setDialog(null)} />}
    </Screen>
  );
}
