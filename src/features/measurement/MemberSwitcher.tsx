import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { AddMemberRow, Avatar, MemberPickerDialog } from '@/features/members';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useMembers, useSelectedMember, useSelectMember } from '@/hooks/useMembers';

export function MemberSwitcher(): ReactElement {
  const navigation = useNavigation();
  const selectedMember = useSelectedMember();
  const selectMember = useSelectMember();
  const isCompact = useIsCompact();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const shortcutMembers = useMembers()
    .filter(({ id }) => id !== selectedMember.id)
    .slice(0, isCompact ? 2 : 3);

  return (
    <ScreenHeader
      title={
        <Touchable
          aria-label={`Member: ${selectedMember.name}`}
          onPress={() => setIsPickerOpen(true)}
          style={styles.title}
        >
          <Row gap={8}>
            <Avatar member={selectedMember} size={38} />
            <Text variant={isCompact ? 'title' : 'screenTitle'} color="accent" numberOfLines={1}>
              {selectedMember.name}
            </Text>
            <Icon name="chevron-down" size={17} />
          </Row>
        </Touchable>
      }
    >
      <Row>
        {shortcutMembers.map((member) => (
          <Touchable
            key={member.id}
            feedback="scale"
            aria-label={`Switch to ${member.name}`}
            onPress={() => selectMember(member.id)}
            style={styles.shortcut}
          >
            <Avatar member={member} size={32} />
          </Touchable>
        ))}
        <IconButton
          icon="add"
          label="Add a reading"
          onPress={() => navigation.navigate('ManualEntry')}
        />
        {isPickerOpen && (
          <MemberPickerDialog
            title="Who’s weighing in?"
            selectedMemberId={selectedMember.id}
            onSelect={selectMember}
            onClose={() => setIsPickerOpen(false)}
          >
            <AddMemberRow selectsNewMember onBeforeOpen={() => setIsPickerOpen(false)} />
          </MemberPickerDialog>
        )}
      </Row>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
  shortcut: { alignItems: 'center' },
});
