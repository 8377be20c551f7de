import type { ReactElement } from 'react';

import { Sparkline } from '@/components/chart/Sparkline';
import { QuantityText } from '@/components/metrics/QuantityText';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { TextButton } from '@/components/ui/TextButton';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { createAccountAvatar, findPrimaryMember, type Friend } from '@/domain/friends/friendship';
import { formatDayAndTime } from '@/domain/time/dateFormat';
import type { EpochDay } from '@/domain/time/localTime';
import { getSparklineWeights } from '@/domain/trend/dailyWeights';
import { formatQuantity, getQuantity } from '@/domain/units/quantity';
import { Avatar } from '@/features/members';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useSetting } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';

interface FriendRowProps {
  friend: Friend;
  /** Shows Remove in place of the weight. */
  isEditing: boolean;
  onOpen(): void;
  onRemove(): void;
}

export function FriendRow({ friend, isEditing, onOpen, onRemove }: FriendRowProps): ReactElement {
  const massUnit = useSetting('massUnit');
  const hasLargeText = useHasLargeText();
  const hasSparkline = !useIsCompact() && massUnit !== 'st';
  const member = findPrimaryMember(friend);
  const title = friend.displayName;
  const subtitle = describeLatestReading(friend, useToday());
  const avatar = <Avatar member={{ ...(member ?? createAccountAvatar(title)), name: title }} />;

  if (isEditing) {
    const removeButton = (
      <TextButton label="Remove" aria-label={`Remove ${title}`} color="danger" onPress={onRemove} />
    );
    return <ListRow leading={avatar} title={title} subtitle={subtitle} trailing={removeButton} />;
  }
  if (!member?.latestReading) {
    return <ListRow leading={avatar} title={title} subtitle={subtitle} onPress={onOpen} />;
  }

  const weight = getQuantity('weightKg', member.latestReading.weightKg, massUnit);
  const rowProps = {
    leading: avatar,
    title,
    maxTitleLineCount: 1,
    subtitle,
    'aria-label': `${title}, ${formatQuantity(weight)}, ${subtitle}`,
    onPress: onOpen,
  };
  if (hasLargeText) return <ListRow {...rowProps} detail={formatQuantity(weight)} />;
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Row gap={8}>
          {hasSparkline && (
            <Sparkline weights={getSparklineWeights(member.dailyWeights)} width={56} height={30} />
          )}
          <QuantityText quantity={weight} variant="numberSmall" />
          <Icon name="chevron-forward" color="foregroundTertiary" size={18} />
        </Row>
      }
    />
  );
}

function describeLatestReading(friend: Friend, today: EpochDay): string {
  if (friend.sharedMembers === null) return 'Not loaded yet';
  const member = findPrimaryMember(friend);
  if (!member) return 'Nothing shared yet';
  if (!member.latestReading) return 'No readings yet';
  const time = formatDayAndTime(member.latestReading, today);
  return member.name === friend.displayName ? time : `${member.name} · ${time}`;
}
