import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CARD_GAP } from '@/theme/layout';
import type { ColorToken } from '@/theme/theme';

import { Column } from './Flex';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  illustration: IconName | ReactElement;
  color?: ColorToken;
  title: string;
  message: string;
}

/** The content of a card that has nothing else to show. `children` are the next step's buttons. */
export function EmptyState({
  illustration,
  color,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Column gap={20} style={styles.container}>
      <Column align="center" gap={8}>
        {typeof illustration === 'string' ? (
          <IconBadge icon={illustration} color={color} size={64} />
        ) : (
          illustration
        )}
        <Text role="heading" variant="title" align="center" style={styles.title}>
          {title}
        </Text>
        <Text color="foregroundSecondary" align="center">
          {message}
        </Text>
      </Column>
      {children && <Column gap={CARD_GAP}>{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { padding: 6, paddingTop: 20 },
  title: { marginTop: 6 },
});
