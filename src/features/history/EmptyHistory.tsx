import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Member } from '@/domain/members/member';
import { useIsRestorePending } from '@/hooks/useIsRestorePending';

export function EmptyHistory({ member }: { member: Member }): ReactElement {
  const navigation = useNavigation();
  const isRestorePending = useIsRestorePending();
  return (
    <Card isLeading>
      {isRestorePending ? (
        <EmptyState
          illustration="cloud-download-outline"
          title="Still restoring"
          message={`Readings for ${member.name} appear here as they arrive from your backup.`}
        />
      ) : (
        <EmptyState
          illustration="time-outline"
          title="Nothing here yet"
          message={`Every reading for ${member.name} will be listed here. Used another scale app? Bring those readings along.`}
        >
          <Button
            label="Enter a reading by hand"
            icon="pencil"
            onPress={() => navigation.navigate('ManualEntry')}
          />
          <Button
            label="Import from another app"
            icon="download-outline"
            variant="tinted"
            onPress={() => navigation.navigate('CsvImport')}
          />
        </EmptyState>
      )}
    </Card>
  );
}
