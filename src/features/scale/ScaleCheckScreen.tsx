import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { CHECK_STEPS } from '@/domain/scale/scaleCheck';
import { useAction } from '@/hooks/useAction';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePlatform } from '@/hooks/usePlatform';
import { useServices } from '@/hooks/useServices';
import type { StackScreenProps } from '@/routes';

import { CheckFailureButton } from './CheckFailureButton';
import { CheckReadingNotice } from './CheckReadingNotice';
import { CheckStepRow } from './CheckStepRow';
import { describeCheckStep } from './checkStepText';
import { useScaleCheck } from './useScaleCheck';

export function ScaleCheckScreen({ navigation }: StackScreenProps<'ScaleCheck'>): ReactElement {
  const { systemActions } = usePlatform();
  const { scale } = useServices();
  const { check, restartCheck } = useScaleCheck();
  const isComplete = check.step === 'complete';
  const isRunning = !isComplete && check.failure === null;
  const shareReport = useAction(
    () => systemActions.shareText(scale.createConnectionReport()),
    'Couldn’t share the report. Try again.',
  );
  useAnnouncement(isComplete ? 'Your scale is working' : undefined);

  return (
    <Screen header={<ScreenHeader title="Scale check" onBack={navigation.goBack} />}>
      <ListCard isLeading>
        {CHECK_STEPS.map((step) => (
          <CheckStepRow key={step} {...describeCheckStep(check, step)}>
            {step === check.step && <CheckFailureButton check={check} />}
          </CheckStepRow>
        ))}
      </ListCard>
      {/* A restart ends the connection, which could lose a weigh-in that is under way. */}
      <Button
        label={isRunning ? 'Checking…' : 'Check again'}
        icon={isRunning ? undefined : 'refresh'}
        variant={check.failure ? 'filled' : 'tinted'}
        disabled={isRunning}
        onPress={restartCheck}
      />
      <CheckReadingNotice
        isPaired={check.pairedDeviceId !== null && check.failure !== 'notPaired'}
      />
      <SectionHeader title={isComplete ? 'Only works sometimes?' : 'Still stuck?'} />
      <ListCard>
        <ListRow
          title="Share a connection report"
          subtitle="Times and errors, with no name or weight"
          leading={<IconBadge icon="share-outline" />}
          onPress={shareReport.run}
        />
      </ListCard>
    </Screen>
  );
}
