import type { PropsWithChildren, ReactElement } from 'react';

import { isMinor, type Member } from '@/domain/members/member';
import type { Reading } from '@/domain/readings/reading';
import { getLocalDay } from '@/domain/time/localTime';
import { useIsCompact } from '@/hooks/useIsCompact';

import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import type { IconName } from '../ui/Icon';
import { IconBadge } from '../ui/IconBadge';
import { Text } from '../ui/Text';

interface MissingCompositionCardProps extends PropsWithChildren {
  reading: Reading;
  member: Member;
  isLeading?: boolean;
}

/** Says why a reading has only weight and BMI. */
export function MissingCompositionCard({
  reading,
  member,
  isLeading,
  children,
}: MissingCompositionCardProps): ReactElement {
  const isCompact = useIsCompact();
  const { icon, title, message } = getExplanation(reading, member);
  return (
    <Card isLeading={isLeading}>
      <Row align="flex-start" gap={14}>
        {!isCompact && <IconBadge icon={icon} />}
        <Column fills gap={4}>
          <Text role="heading" variant="headline">
            {title}
          </Text>
          <Text variant="callout" color="foregroundSecondary">
            {message}
          </Text>
          {children}
        </Column>
      </Row>
    </Card>
  );
}

function getExplanation(
  reading: Reading,
  member: Member,
): { icon: IconName; title: string; message: string } {
  if (reading.source === 'manual') {
    return {
      icon: 'pencil',
      title: 'Weight only',
      message: `This reading was ${reading.importSource ? 'imported' : 'entered'} without body fat or the other items.`,
    };
  }
  if (isMinor(member, getLocalDay(reading))) {
    return {
      icon: 'happy-outline',
      title: 'Weight and BMI',
      message: 'The estimates are made for adults, so members under 18 get weight and BMI only.',
    };
  }
  // An adult's reading with an impedance lacks estimates only if `birthDate` was corrected later.
  if (reading.impedanceOhm !== null) {
    return {
      icon: 'refresh-outline',
      title: 'Weight and BMI',
      message: `This reading was saved with a birth date that made ${member.name} under 18. To add body fat and the rest, choose “Check earlier readings” in their Estimates.`,
    };
  }
  return {
    icon: 'footsteps',
    title: 'Composition unavailable',
    message: 'Your weight is saved. For body fat and the rest, step on with bare, dry feet.',
  };
}
