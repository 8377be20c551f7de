import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';

export function RestoreWaitCard({ message }: { message: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Card isLeading aria-live="polite">
      <EmptyState
        illustration="cloud-download-outline"
        title="Still restoring your readings"
        message={message}
      >
        <Button
          label="See progress"
          variant="tinted"
          onPress={() => navigation.navigate('Backup')}
        />
      </EmptyState>
    </Card>
  );
}
