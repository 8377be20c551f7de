import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './Text';

/** A centered remark below a screen's cards. */
export function Footnote({ children }: PropsWithChildren): ReactElement {
  return (
    <Text variant="caption" color="foregroundSecondary" align="center" style={styles.footnote}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ footnote: { paddingHorizontal: 12, paddingVertical: 2 } });
