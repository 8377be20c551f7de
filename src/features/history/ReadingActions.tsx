import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import type { Member } from '@/domain/members/member';
import type { Reading } from '@/domain/readings/reading';
import { ReadingOwnerDialog } from '@/features/members';

export function ReadingActions({
  reading,
  member,
}: {
  reading: Reading;
  member: Member;
}): ReactElement {
  const navigation = useNavigation();
  const [isChoosingOwner, setIsChoosingOwner] = useState(false);

  function closeScreen(): void {
    setIsChoosingOwner(false);
    navigation.goBack();
  }

  return (
    <>
      <ListCard>
        {reading.source === 'manual' && (
          <ListRow
            icon="pencil"
            title="Edit reading"
            onPress={() => navigation.navigate('ManualEntry', { readingId: reading.id })}
          />
        )}
        <ListRow
          icon="swap-horizontal"
          title={reading.needsConfirmation ? `Is this ${member.name}?` : 'Move to another member'}
          onPress={() => setIsChoosingOwner(true)}
        />
      </ListCard>
      {isChoosingOwner && (
        <ReadingOwnerDialog
          reading={reading}
          owner={member}
          onResolve={closeScreen}
          onClose={() => setIsChoosingOwner(false)}
        />
      )}
    </>
  );
}
