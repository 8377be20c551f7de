import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Footnote } from '@/components/ui/Footnote';
import { Notice } from '@/components/ui/Notice';
import type { Reading } from '@/domain/readings/reading';
import { useMember } from '@/hooks/useMembers';
import { useServices } from '@/hooks/useServices';

/** Says what became of the weigh-in. It shows no number, so it also suits a member who hides them. */
export function CheckReadingNotice({ isPaired }: { isPaired: boolean }): ReactElement {
  const { recorder } = useServices().scale;
  const result = useStore(recorder, (state) => state.lastResult);
  const hasUnsavedFrames = useStore(recorder, (state) => state.unsavedFrames.length > 0);

  if (hasUnsavedFrames) {
    const action = { label: 'Try again', onPress: recorder.retryUnsavedFrames };
    return <Notice title="Couldn’t save the reading" color="danger" action={action} />;
  }
  if (!isPaired) return <Footnote>A weigh-in is saved only once the scale is paired.</Footnote>;
  switch (result?.type) {
    case 'saved':
      return <SavedReadingNotice reading={result.reading} />;
    case 'duplicate':
      return <Notice title="Already saved" icon="checkmark-circle" color="accent" />;
    case 'outOfRange':
      return <Notice title="Not saved" message="The weight was too low or too high" />;
    case 'interrupted':
      return <Notice title="Nothing was saved" message="Step on again" />;
    case undefined:
      return <Footnote>A weigh-in during the check is saved like any other.</Footnote>;
  }
}

function SavedReadingNotice({ reading }: { reading: Reading }): ReactElement {
  const navigation = useNavigation();
  const member = useMember(reading.memberId);

  if (reading.needsConfirmation || !member) {
    const openMeasurement = (): void =>
      navigation.navigate('Tabs', { screen: 'Measurement' }, { pop: true });
    return (
      <Notice
        title="Reading saved"
        message="Whose is it?"
        icon="help-circle"
        color="accent"
        action={{ label: 'Answer', onPress: openMeasurement }}
      />
    );
  }
  const openReading = (): void => navigation.navigate('ReadingDetail', { readingId: reading.id });
  return (
    <Notice
      title={`Reading saved for ${member.name}`}
      icon="checkmark-circle"
      color="accent"
      action={{ label: 'View', onPress: openReading }}
    />
  );
}
