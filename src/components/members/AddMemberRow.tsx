import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconBadge } from '../IconBadge';
import { ListRow } from '../ListRow';

/** The last row of a member list. A dialog closes itself in `onBeforeOpen`. */
export function AddMemberRow({ onBeforeOpen }: { onBeforeOpen?(): void }): ReactElement {
  const navigation = useNavigation();

  function openMemberForm(): void {
    onBeforeOpen?.();
    navigation.navigate('MemberEdit');
  }

  return (
    <ListRow
      title="Add a member"
      color="accent"
      leading={<IconBadge icon="add" isRound />}
      trailing={null}
      onPress={openMemberForm}
    />
  );
}
