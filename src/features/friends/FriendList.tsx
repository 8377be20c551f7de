import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Flex';
import { Footnote } from '@/components/ui/Footnote';
import { ListCard } from '@/components/ui/ListCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextButton } from '@/components/ui/TextButton';
import type { Friend } from '@/domain/friends/friendship';

import { FriendRow } from './FriendRow';
import { RemoveFriendDialog } from './RemoveFriendDialog';

interface FriendListProps {
  friends: Friend[];
  /** What a friend can see, such as "Sam’s readings". */
  sharedReadings: string;
}

export function FriendList({ friends, sharedReadings }: FriendListProps): ReactElement {
  const navigation = useNavigation();
  const [isEditing, setIsEditing] = useState(false);
  const [friendToRemove, setFriendToRemove] = useState<Friend | null>(null);

  return (
    <>
      <Row justify="space-between" style={styles.header}>
        <SectionHeader title="Your friends" />
        <TextButton
          label={isEditing ? 'Done' : 'Edit'}
          color="accentOnGlow"
          onPress={() => setIsEditing(!isEditing)}
          style={styles.editButton}
        />
      </Row>
      <ListCard isLeading>
        {friends.map((friend) => (
          <FriendRow
            key={friend.friendId}
            friend={friend}
            isEditing={isEditing}
            onOpen={() => navigation.navigate('FriendDetail', { friendId: friend.friendId })}
            onRemove={() => setFriendToRemove(friend)}
          />
        ))}
      </ListCard>
      <Footnote>
        Your friends see {sharedReadings}. To change that, edit a member in Account.
      </Footnote>
      {friendToRemove && (
        <RemoveFriendDialog friend={friendToRemove} onClose={() => setFriendToRemove(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  /** Keeps the row as tall as a plain section header despite the button's touch target. */
  header: { marginVertical: -10 },
  editButton: { alignItems: 'flex-end', paddingTop: 8, paddingHorizontal: 4 },
});
