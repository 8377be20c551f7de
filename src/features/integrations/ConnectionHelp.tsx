import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { ConnectionStatus } from '@/domain/exports/connectionStatus';
import { useAction } from '@/hooks/useAction';
import { usePlatform } from '@/hooks/usePlatform';

import type { Integration } from './useIntegration';

interface Help {
  title: string;
  message: string;
  button?: { label: string; onPress(): void };
}

interface ConnectionHelpProps {
  integration: Integration;
  onReconnect(): void;
}

/** Explains a status that needs the user, and offers the next step. */
export function ConnectionHelp({
  integration,
  onReconnect,
}: ConnectionHelpProps): ReactElement | null {
  const { destination, name, status } = integration;
  const { healthStore } = usePlatform();
  const openSettings = useAction(() => healthStore.openSettings(), `Couldn’t open ${name}.`).run;
  const permissionHelp = {
    message: healthStore.permissionSteps,
    button: { label: `Open ${name}`, onPress: openSettings },
  };

  const helpByStatus: Partial<Record<ConnectionStatus, Help>> = {
    denied: { title: 'Allow Barefoot to add readings', ...permissionHelp },
    partlyPermitted: { title: 'Some items are left out', ...permissionHelp },
    notInstalled: {
      title: `${name} is needed`,
      message: 'Install or update it, then come back here.',
      button: { label: `Get ${name}`, onPress: openSettings },
    },
    unavailable: {
      title: 'Can’t be switched on',
      message:
        destination === 'fitness'
          ? `This version of Barefoot isn’t set up for ${name}.`
          : `This phone doesn’t offer ${name}.`,
    },
    linkInvalid: {
      title: 'Google needs your permission',
      message: 'Sign in and let Barefoot add readings.',
      button: { label: 'Reconnect', onPress: onReconnect },
    },
    profileMissing: {
      title: `Set up ${name} first`,
      message: `Open the ${name} app and create a profile with the same Google account.`,
    },
  };

  const help = helpByStatus[status];
  if (!help) return null;
  const appearance =
    status === 'unavailable' && ({ icon: 'information-circle', color: 'info' } as const);
  return (
    <>
      <Notice title={help.title} message={help.message} {...appearance} />
      {help.button && <Button {...help.button} variant="tinted" isSmall />}
    </>
  );
}
