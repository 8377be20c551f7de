import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Logo } from '@/components/ui/Logo';
import { Dial } from '@/features/scale';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useIsRestorePending } from '@/hooks/useIsRestorePending';
import { useServices } from '@/hooks/useServices';

const RESTORE_MESSAGE = 'Your readings appear here as they arrive. You can weigh in meanwhile.';

export function NoReadingsCard(): ReactElement {
  const navigation = useNavigation();
  const isPaired = useStore(useServices().scale, ({ device }) => device !== null);
  const dialSize = useIsCompact() ? 170 : 228;
  const isRestorePending = useIsRestorePending();
  const nextStep = isPaired
    ? 'Your scale is paired. Step on with bare feet and hold still for a few seconds.'
    : 'Pair your scale once. After that, open the app, step on barefoot, and you’re done.';
  return (
    <Card isLeading>
      <EmptyState
        illustration={
          <Dial size={dialSize}>
            <Logo size={dialSize * 0.48} />
          </Dial>
        }
        title={isRestorePending ? 'Still restoring' : 'No readings yet'}
        message={isRestorePending ? RESTORE_MESSAGE : nextStep}
      >
        {!isPaired && (
          <Button
            label="Pair your scale"
            icon="bluetooth"
            onPress={() => navigation.navigate('ScalePairing')}
          />
        )}
        <Button
          label="Enter a reading by hand"
          icon="pencil"
          variant="tinted"
          onPress={() => navigation.navigate('ManualEntry')}
        />
        {!isRestorePending && (
          <Button
            label="Import from another app"
            icon="download-outline"
            variant="plain"
            onPress={() => navigation.navigate('CsvImport')}
          />
        )}
      </EmptyState>
    </Card>
  );
}
