import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

import { ControlSection } from './ControlSection';
import { ControlSwitch } from './ControlSwitch';
import type { BrowserPlatform } from '../browser/browserPlatform';

export function DeviceControls({ platform }: { platform: BrowserPlatform }): ReactElement {
  const { appState, clock, network, systemActions } = platform;
  const { isOnline } = useStore(network);
  const { status } = useStore(appState);
  const { lastAction } = useStore(systemActions.store);

  function reopenAfterTwoMinutes(): void {
    appState.setState({ status: 'background' });
    clock.advanceTime(2 * millisecondsInMinute);
    appState.setState({ status: 'active' });
  }

  return (
    <ControlSection title="Phone">
      <ControlSwitch
        label="Airplane mode"
        isOn={!isOnline}
        onChange={(isOn) => network.setState({ isOnline: !isOn })}
      />
      <ControlSwitch
        label="App in the background"
        isOn={status !== 'active'}
        onChange={(isOn) => appState.setState({ status: isOn ? 'background' : 'active' })}
      />
      <Button
        label="Reopen after 2 minutes"
        variant="tinted"
        isSmall
        onPress={reopenAfterTwoMinutes}
      />
      {lastAction !== null && <Text variant="caption">{lastAction}</Text>}
    </ControlSection>
  );
}
