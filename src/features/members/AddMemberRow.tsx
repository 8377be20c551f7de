import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';

interface AddMemberRowProps {
  selectsNewMember?: boolean;
  /** A dialog closes itself here. */
  onBeforeOpen?(): void;
}

/** The last row of a member list. */
export function AddMemberRow({ selectsNewMember, onBeforeOpen }: AddMemberRowProps): ReactElement {
  const navigation = useNavigation();

  function openMemberForm(): void {
    onBeforeOpen?.();
    navigation.navigate('MemberEdit', { selectsNewMember });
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
