import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/theme/layout';
import { createStylesHook } from '@/theme/theme';

export function TagList({ labels }: { labels: string[] }): ReactElement {
  const styles = useStyles();
  return (
    <Row wraps gap={6} accessible>
      {labels.map((label) => (
        <View key={label} style={styles.tag}>
          <Text variant="captionMedium" color="foregroundSecondary">
            {label}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tag: {
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceInset,
  },
}));
