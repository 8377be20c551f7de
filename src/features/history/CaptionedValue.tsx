import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { Column, Row } from '@/components/ui/Flex';
import { useHasLargeText } from '@/components/ui/useHasLargeText';

/** Lays out a value and its caption as a right-aligned column, or as a line at large text. */
export function CaptionedValue(props: Pick<ViewProps, 'accessible' | 'children'>): ReactElement {
  return useHasLargeText() ? (
    <Row wraps align="baseline" style={styles.line} {...props} />
  ) : (
    <Column align="flex-end" style={styles.column} {...props} />
  );
}

const styles = StyleSheet.create({
  line: { width: '100%', columnGap: 10 },
  column: { marginLeft: 'auto' },
});
