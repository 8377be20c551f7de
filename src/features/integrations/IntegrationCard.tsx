import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Column } from '@/components/ui/Flex';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListCard } from '@/components/ui/ListCard';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { ConnectionStatus } from '@/domain/exports/connectionStatus';
import type { ExportDestination } from '@/domain/exports/exportJob';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { CARD_GAP, CARD_PADDING } from '@/theme/layout';

import { ConnectionHelp } from './ConnectionHelp';
import { EarlierReadingsButton } from './EarlierReadingsButton';
import { FailedNotice, PendingNotice } from './QueueNotices';
import { SampleChips } from './SampleChips';
import { SwitchOnDialog } from './SwitchOnDialog';
import { useExportMember } from './useExportMember';
import { useIntegration } from './useIntegration';

const ICONS = { healthStore: 'heart', fitness: 'pulse' } as const;

const STATUS_LABELS: Record<ConnectionStatus, string> = {
  off: 'Off',
  connected: 'Connected',
  partlyPermitted: 'Partly permitted',
  denied: 'Permission denied',
  notInstalled: 'Not installed',
  unavailable: 'Unavailable',
  linkInvalid: 'Sign-in needed',
  profileMissing: 'No profile yet',
};

export function IntegrationCard({ destination }: { destination: ExportDestination }): ReactElement {
  const { exports } = useServices();
  const integration = useIntegration(destination, { checksWhileOff: true });
  const member = useExportMember();
  const { name, isOn, status } = integration;
  const [dialog, setDialog] = useState<'switchOn' | 'disconnect' | null>(null);

  const switchOff = useAction(async () => {
    await exports.switchOff(destination);
    setDialog(null);
  }, `Couldn’t switch ${name} off. Try again.`);

  function handleSwitchChange(isSwitchedOn: boolean): void {
    if (isSwitchedOn) setDialog('switchOn');
    else if (destination === 'fitness') setDialog('disconnect');
    else switchOff.run();
  }

  return (
    <>
      <ListCard>
        <SwitchRow
          title={name}
          subtitle={STATUS_LABELS[status]}
          leading={
            <IconBadge icon={ICONS[destination]} color={isOn ? 'accent' : 'foregroundTertiary'} />
          }
          isOn={isOn}
          disabled={!isOn && (status === 'unavailable' || status === 'notInstalled')}
          onChange={handleSwitchChange}
        />
        <Column gap={CARD_GAP} style={styles.details}>
          <SampleChips integration={integration} />
          <ConnectionHelp integration={integration} onReconnect={() => setDialog('switchOn')} />
          {integration.pendingCount > 0 && <PendingNotice integration={integration} />}
          {integration.failedCount > 0 && <FailedNotice integration={integration} />}
          {destination === 'healthStore' && isOn && member && status !== 'denied' && (
            <EarlierReadingsButton member={member} />
          )}
        </Column>
      </ListCard>
      {dialog === 'switchOn' && (
        <SwitchOnDialog integration={integration} onClose={() => setDialog(null)} />
      )}
      {dialog === 'disconnect' && (
        <ConfirmDialog
          title={`Disconnect ${name}?`}
          message="Barefoot gives up its access to this Google account, on every phone. Readings that were already sent stay there."
          confirmLabel="Disconnect"
          isDestructive
          isBusy={switchOff.isPending}
          onConfirm={switchOff.run}
          onCancel={() => setDialog(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ details: { paddingTop: 12, paddingBottom: CARD_PADDING } });
