import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './Flex';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  detail?: string;
}

export function SectionHeader({ title, detail }: SectionHeaderProps): ReactElement {
  return (
    <Row justify="space-between" wraps style={styles.header}>
      <Text role="heading" variant="overline" color="foregroundSecondary">
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" color="foregroundSecondary">
          {detail}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { columnGap: 8, paddingHorizontal: 4, paddingTop: 6, marginBottom: -2 },
});
