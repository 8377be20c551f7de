import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { Separator } from '@/components/ui/ListCard';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { formatFriendCode } from '@/domain/friends/friendCode';
import type { FriendProfile } from '@/domain/friends/friendship';
import { useIsCompact } from '@/hooks/useIsCompact';

import { DisplayNameDialog } from './DisplayNameDialog';
import { useShareCode } from './useShareCode';

interface FriendCodeCardProps extends FriendProfile {
  isLeading: boolean;
}

export function FriendCodeCard({
  friendCode,
  displayName,
  isLeading,
}: FriendCodeCardProps): ReactElement {
  const isCompact = useIsCompact();
  const shareCode = useShareCode(friendCode);
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <Card isLeading={isLeading} style={styles.card}>
      <Row gap={8} style={styles.codeRow}>
        <Column fills>
          <Text variant="overline" color="foregroundSecondary">
            Your friend code
          </Text>
          <Text
            selectable
            testID="friend-code"
            // Spaces make a screen reader spell the code.
            aria-label={[...friendCode].join(' ')}
            variant={isCompact ? 'numberMedium' : 'numberLarge'}
            style={styles.code}
          >
            {formatFriendCode(friendCode)}
          </Text>
        </Column>
        <IconButton icon="share-outline" label="Share code" onPress={shareCode} />
      </Row>
      <Separator />
      <Row gap={12} justify="space-between">
        <Text variant="callout" color="foregroundSecondary" style={styles.name}>
          Friends see you as <Text variant="labelStrong">{displayName}</Text>
        </Text>
        <TextButton label="Change" aria-label="Change name" onPress={() => setIsRenaming(true)} />
      </Row>
      {isRenaming && (
        <DisplayNameDialog displayName={displayName} onClose={() => setIsRenaming(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 14, paddingBottom: 0 },
  codeRow: { paddingBottom: 8 },
  code: { letterSpacing: 3 },
  name: { paddingVertical: 10 },
});
