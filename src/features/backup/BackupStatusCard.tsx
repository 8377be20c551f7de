import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { TextButton } from '@/components/ui/TextButton';
import { members } from '@/db/schema/members';
import { readings } from '@/db/schema/readings';
import { unreadableDocuments } from '@/db/schema/sync';
import { getBackupCounts } from '@/db/sync/queueQueries';
import type { BackupCounts } from '@/domain/sync/backupStatus';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useServices } from '@/hooks/useServices';

import { useBackup } from './useBackup';

/** The account's e-mail address and backup status. It opens the Backup screen. */
export function BackupStatusCard(): ReactElement {
  const navigation = useNavigation();
  const { account } = useServices();
  const { data: counts } = useDatabaseQuery(
    ['backupCounts'],
    [members, readings, unreadableDocuments],
    getBackupCounts,
  );
  const rowProps = {
    title: account.email,
    maxTitleLineCount: 1,
    onPress: () => navigation.navigate('Backup'),
  };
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
