import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { AppIcon } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { Avatar } from '@/features/members';
import { useMembers } from '@/hooks/useMembers';

import { useExportMember } from './useExportMember';

export function ExportMemberCard(): ReactElement {
  const member = useExportMember();
  const memberCount = useMembers().length;
  const color = member ? 'accent' : 'foregroundTertiary';
  const arrow = <Icon name="arrow-forward" color={color} size={16} />;

  function getExplanation(): string {
    if (memberCount === 1) return 'New readings go to the apps you switch on.';
    return member
      ? 'No one else’s are sent from this phone. To choose another member, switch both off.'
      : 'A health record belongs to one person, so you choose whose readings this phone sends.';
  }

  return (
    <Card isLeading gap={12}>
      <Row justify="center" gap={12}>
        {member ? <Avatar member={member} /> : <IconBadge icon="person" color={color} isRound />}
        {arrow}
        <AppIcon size={52} />
        {arrow}
        <IconBadge icon="fitness" color={color} isRound />
      </Row>
      <Column gap={2}>
        <Text variant="button" align="center">
          {member ? `${member.name}’s readings` : 'Keep health apps up to date'}
        </Text>
        <Text variant="callout" color="foregroundSecondary" align="center">
          {getExplanation()}
        </Text>
      </Column>
    </Card>
  );
}
