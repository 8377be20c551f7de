import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Flex';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/components/ui/useHasLargeText';

export interface Topic {
  icon: IconName;
  title: string;
  text: string;
}

interface TopicListProps {
  topics: Topic[];
  isLeading?: boolean;
}

/** A card of short, titled paragraphs. */
export function TopicList({ topics, isLeading }: TopicListProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <ListCard isLeading={isLeading}>
      {topics.map(({ icon, title, text }) => (
        <Row key={title} align="flex-start" gap={12} style={styles.topic}>
          {!hasLargeText && <Icon name={icon} size={22} />}
          <Column fills gap={3}>
            <Text role="heading" variant="headline">
              {title}
            </Text>
            <Text variant="callout" color="foregroundSecondary">
              {text}
            </Text>
          </Column>
        </Row>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({ topic: { paddingVertical: 14 } });
