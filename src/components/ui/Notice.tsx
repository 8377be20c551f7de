import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useIsCompact } from '@/hooks/useIsCompact';
import { RADIUS } from '@/theme/layout';
import { type ColorToken, useTheme } from '@/theme/theme';

import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';

export interface NoticeProps {
  title: string;
  message?: string;
  icon?: IconName;
  color?: ColorToken;
  action?: { label: string; onPress(): void };
}

/** A tinted line of status, with an optional action. */
export function Notice({
  title,
  message,
  icon = 'warning',
  color = 'warning',
  action,
}: NoticeProps): ReactElement {
  const { getTint } = useTheme();
  const isCompact = useIsCompact();
  return (
    <Row gap={8} style={[styles.notice, getTint(color)]}>
      <Icon name={icon} color={color} size={17} />
      <Row fills wraps={isCompact} justify="space-between" style={styles.content}>
        <Row
          role="status"
          aria-live="polite"
          accessible
          fills={!isCompact}
          wraps
          style={styles.text}
        >
          <Text variant="labelStrong" color={color}>
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="callout" color="foregroundSecondary">
              {message}
            </Text>
          )}
        </Row>
        {action && (
          <TextButton
            {...action}
            color={color}
            isUnderlined={isCompact}
            style={[styles.action, isCompact ? styles.wrappingAction : styles.inlineAction]}
          />
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: 40, paddingHorizontal: 12, borderRadius: RADIUS.control, borderWidth: 1 },
  content: { columnGap: 8 },
  text: { flexShrink: 1, columnGap: 8, paddingVertical: 8 },
  action: { marginVertical: -3 },
  wrappingAction: { maxWidth: '100%', paddingVertical: 8 },
  inlineAction: { maxWidth: '40%', alignItems: 'flex-end' },
});
