import { type ReactElement, useState } from 'react';

import { IconBadge } from '@/components/ui/IconBadge';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { formatPastMonth } from '@/domain/growth/growthText';
import { getHeightSetDay, isHeightOutdated } from '@/domain/growth/heightReminder';
import type { Member } from '@/domain/members/member';
import { formatHeight } from '@/domain/units/quantity';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useSetting } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';

import { HeightDialog } from './HeightDialog';

/** Asks for a child's height once it is more than six months old; otherwise renders nothing. */
export function HeightPrompt({ member }: { member: Member }): ReactElement {
  const massUnit = useSetting('massUnit');
  const today = useToday();
  const isCompact = useIsCompact();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      {isHeightOutdated(member, today) && (
        <ListCard>
          <ListRow
            leading={!isCompact && <IconBadge icon="resize-outline" />}
            title={`Still ${formatHeight(member.heightCm, massUnit)}?`}
            subtitle={`${member.name}’s height was last set in ${formatPastMonth(getHeightSetDay(member), today)}`}
            trailing={
              <Text variant="labelStrong" color="accent">
                Update
              </Text>
            }
            onPress={() => setIsEditing(true)}
          />
        </ListCard>
      )}
      {isEditing && <HeightDialog member={member} onClose={() => setIsEditing(false)} />}
    </>
  );
}
