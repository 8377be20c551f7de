import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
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
import { Dial } from './Dial';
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

  return (
    <Screen header={<ScreenHeader title="Scale check" onBack={navigation.goBack} />}>
      <ListCard isLeading>
        {isComplete && <CompletionHeader />}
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
          badge="share-outline"
          onPress={shareReport.run}
        />
      </ListCard>
    </Screen>
  );
}

function CompletionHeader(): ReactElement {
  const title = 'Your scale is working';
  useAnnouncement(title);
  return (
    <Column align="center" gap={8} style={styles.completionHeader}>
      <Dial size={120} progress={1} durationMs={500} hasCheckmark />
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ completionHeader: { paddingTop: 22, paddingBottom: 16 } });
