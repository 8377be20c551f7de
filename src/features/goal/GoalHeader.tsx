import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/Flex';
import { Avatar } from '@/components/members/Avatar';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import type { Member } from '@/domain/member';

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
