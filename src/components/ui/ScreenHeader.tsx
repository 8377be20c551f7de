import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useIsCompact } from '@/hooks/useIsCompact';
import { SCREEN_MARGIN } from '@/theme/layout';

import { Row } from './Flex';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps extends PropsWithChildren {
  /** An element replaces the standard title text. */
  title: string | ReactElement;
  onBack?(): void;
}

/** `children` are the actions on the right. */
export function ScreenHeader({ title, onBack, children }: ScreenHeaderProps): ReactElement {
  const titleVariant = useIsCompact() ? 'title' : 'screenTitle';
  return (
    <Row gap={4} style={styles.header}>
      <Row fills>
        {onBack && (
          <IconButton
            icon="chevron-back"
            label="Back"
            variant="plain"
            onPress={onBack}
            style={styles.backButton}
          />
        )}
        {typeof title === 'string' ? (
          <Text role="heading" variant={titleVariant} color="accent" numberOfLines={2}>
            {title}
          </Text>
        ) : (
          title
        )}
      </Row>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 50, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 4 },
  backButton: { marginLeft: -14, marginRight: -2 },
});
