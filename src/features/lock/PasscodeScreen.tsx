import { type ReactElement, useState } from 'react';

import { Column } from '@/components/ui/Flex';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import type { StackScreenProps } from '@/routes';

import { CurrentPasscodeForm } from './CurrentPasscodeForm';
import { NewPasscodeForm } from './NewPasscodeForm';

const ACTION_TEXTS = {
  enable: { title: 'Set a passcode', confirmation: 'Passcode is on' },
  change: { title: 'Change passcode', confirmation: 'Passcode changed' },
  disable: { title: 'Turn off passcode', confirmation: 'Passcode is off' },
};

export function PasscodeScreen({ navigation, route }: StackScreenProps<'Passcode'>): ReactElement {
  const { action } = route.params;
  const { title, confirmation } = ACTION_TEXTS[action];
  const { lock } = useServices();
  const showToast = useToast();
  const [step, setStep] = useState<'current' | 'new'>(action === 'enable' ? 'new' : 'current');

  function finishAction(): void {
    showToast(confirmation);
    navigation.goBack();
  }

  const disableLock = useAction(async () => {
    await lock.disableLock();
    finishAction();
  }, 'Couldn’t turn off the passcode. Try again.');
  const continueAction = action === 'disable' ? disableLock.run : () => setStep('new');

  return (
    <Screen header={<ScreenHeader title={title} onBack={navigation.goBack} />}>
      <Column fills justify="center">
        {step === 'new' ? (
          <NewPasscodeForm onSaved={finishAction} />
        ) : (
          <CurrentPasscodeForm
            onPasscodeVerified={continueAction}
            onPasswordVerified={continueAction}
          />
        )}
      </Column>
    </Screen>
  );
}
