import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Flex';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import type { Member } from '@/domain/members/member';
import { Avatar } from '@/features/members';

export function GoalHeader({ member }: { member: Member }): ReactElement {
  const navigation = useNavigation();
  return (
    <ScreenHeader title="Goal" onBack={navigation.goBack}>
      <Row gap={7} style={styles.member}>
        <Avatar member={member} size={28} />
        <Text variant="labelStrong" color="foregroundSecondary" numberOfLines={1}>
          {member.name}
        </Text>
      </Row>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({ member: { maxWidth: '50%' } });
