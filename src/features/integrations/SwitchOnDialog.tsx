import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Column } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { MemberRadioList } from '@/features/members';
import { useAction } from '@/hooks/useAction';
import { useMember, useMembers, useSelectedMember } from '@/hooks/useMembers';
import { useServices, useSetting } from '@/hooks/useServices';

import { SampleChips } from './SampleChips';
import { useExportMember } from './useExportMember';
import type { Integration } from './useIntegration';

interface SwitchOnDialogProps {
  integration: Integration;
  onClose(): void;
}

/** Stays open under the system's prompt, because iOS presents nothing from a closing modal. */
export function SwitchOnDialog({ integration, onClose }: SwitchOnDialogProps): ReactElement {
  const { destination, name } = integration;
  const { exports } = useServices();
  const [chosenMemberId, setChosenMemberId] = useState(useSetting('exportMemberId'));
  const chosenMember = useMember(chosenMemberId ?? undefined);
  const selectedMember = useSelectedMember();
  const member = chosenMember ?? selectedMember;
  const isMemberFixed = useExportMember() !== undefined;
  const canChooseMember = useMembers().length > 1 && !isMemberFixed;

  const switchOn = useAction(async () => {
    await exports.switchOn(destination, member.id);
    onClose();
  }, `Couldn’t connect to ${name}. Try again.`);

  return (
    <Dialog
      title={`Send to ${name}`}
      onClose={onClose}
      actions={<Button label="Continue" isBusy={switchOn.isPending} onPress={switchOn.run} />}
    >
      <Text color="foregroundSecondary">
        Barefoot will add these items from {member.name}’s new readings, to keep that health record
        up to date.
      </Text>
      <SampleChips integration={integration} />
      {canChooseMember && (
        <Column role="radiogroup" aria-label="Whose readings">
          <MemberRadioList selectedMemberId={member.id} onSelect={setChosenMemberId} />
        </Column>
      )}
      <Text variant="caption" color="foregroundTertiary">
        {destination === 'fitness'
          ? `Next, sign in with ${member.name}’s Google account.`
          : `Next, ${name} asks what Barefoot may add.`}
      </Text>
    </Dialog>
  );
}
