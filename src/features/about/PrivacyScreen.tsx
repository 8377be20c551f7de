import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SAMPLE_LABELS } from '@/domain/exports/exportSamples';
import { usePlatform } from '@/hooks/usePlatform';
import type { StackScreenProps } from '@/routes';

import { CHOICE_TOPICS, getSharingTopics, PRIVACY_SUMMARY, STORAGE_TOPICS } from './privacyTopics';
import { TopicList } from './TopicList';

export function PrivacyScreen({ navigation }: StackScreenProps<'Privacy'>): ReactElement {
  return <PrivacyPolicy onBack={navigation.goBack} />;
}

export function PrivacyPolicy({ onBack }: { onBack(): void }): ReactElement {
  const { healthStore } = usePlatform();
  const itemLabels = healthStore.sampleTypes.map((type) => SAMPLE_LABELS[type]);
  return (
    <Screen header={<ScreenHeader title="Privacy" onBack={onBack} />}>
      <TopicList topics={[PRIVACY_SUMMARY]} isLeading />
      <SectionHeader title="What is kept" />
      <TopicList topics={STORAGE_TOPICS} />
      <SectionHeader title="What is shared" />
      <TopicList topics={getSharingTopics(healthStore.name, itemLabels)} />
      <SectionHeader title="Your choices" />
      <TopicList topics={CHOICE_TOPICS} />
    </Screen>
  );
}
