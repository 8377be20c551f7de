import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { TextButton } from '@/components/ui/TextButton';
import type { BackupCounts } from '@/domain/sync/backupStatus';
import { useIsDeletionPending } from '@/features/deletion';
import { useServices } from '@/hooks/useServices';

import { useBackupCounts } from './queries';
import { useBackup } from './useBackup';

/** The account's e-mail address and backup status. It opens the Backup screen. */
export function BackupStatusCard(): ReactElement {
  const navigation = useNavigation();
  const { account } = useServices();
  const { data: counts } = useBackupCounts();
  const isDeletionPending = useIsDeletionPending();
  const rowProps = {
    title: account.email,
    maxTitleLineCount: 1,
    onPress: () => navigation.navigate('Backup'),
  };
  if (isDeletionPending) {
    const icon = <Icon name="trash-outline" color="danger" size={22} />;
    return (
      <ListCard>
        <ListRow leading={icon} subtitle="Deleting your account" {...rowProps} />
      </ListCard>
    );
  }
  return (
    <ListCard>
      {counts ? (
        <StatusRow counts={counts} {...rowProps} />
      ) : (
        <ListRow icon="cloud-outline" subtitle="Backup" {...rowProps} />
      )}
    </ListCard>
  );
}

function StatusRow({ counts, ...rowProps }: ListRowProps & { counts: BackupCounts }): ReactElement {
  const { icon, color, title, summary = title, needsRetry, retry } = useBackup(counts);
  return (
    <Row gap={8}>
      <Column fills>
        <ListRow
          leading={<Icon name={icon} color={color} size={22} />}
          subtitle={summary}
          trailing={needsRetry ? null : undefined}
          {...rowProps}
        />
      </Column>
      {needsRetry && <TextButton label="Retry" onPress={retry.run} />}
    </Row>
  );
}
