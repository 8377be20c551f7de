import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { AddMemberRow, Avatar, MemberPickerDialog } from '@/features/members';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useMembers, useSelectedMember, useSelectMember } from '@/hooks/useMembers';
import { MIN_TOUCH_SIZE } from '@/theme/layout';

const MAX_SHORTCUT_COUNT = 3;

export function MemberSwitcher(): ReactElement {
  const navigation = useNavigation();
  const selectedMember = useSelectedMember();
  const selectMember = useSelectMember();
  const isCompact = useIsCompact();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <ScreenHeader
      title={
        <>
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
          <MemberShortcuts />
        </>
      }
    >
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
    </ScreenHeader>
  );
}

/** As many of the other members as fit into the width that the selected name leaves. */
function MemberShortcuts(): ReactElement {
  const selectedMember = useSelectedMember();
  const selectMember = useSelectMember();
  const [shortcutCount, setShortcutCount] = useState(MAX_SHORTCUT_COUNT);
  const otherMembers = useMembers().filter(({ id }) => id !== selectedMember.id);

  function fitShortcuts({ nativeEvent }: LayoutChangeEvent): void {
    setShortcutCount(
      Math.min(Math.floor(nativeEvent.layout.width / MIN_TOUCH_SIZE), MAX_SHORTCUT_COUNT),
    );
  }

  return (
    <Row fills justify="flex-end" onLayout={fitShortcuts} style={styles.shortcuts}>
      {otherMembers.slice(0, shortcutCount).map((member) => (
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
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
  shortcuts: { overflow: 'hidden' },
  shortcut: { alignItems: 'center' },
});
