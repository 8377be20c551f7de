import type { PropsWithChildren, ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions } from 'react-native';

import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/theme/theme';

import type { StepDescription } from './checkStepText';

const ICON_SIZE = 24;

const STATE_ICONS = {
  passed: { name: 'checkmark-circle', color: 'success' },
  failed: { name: 'alert-circle', color: 'warning' },
  pending: { name: 'ellipse-outline', color: 'fieldBorder' },
} as const;

const STATE_LABELS = {
  passed: 'Done',
  running: 'In progress',
  failed: 'Problem',
  pending: 'Not yet',
};

/** `children` is the button that resolves a failure. */
export function CheckStepRow({
  state,
  title,
  detail,
  instruction,
  children,
}: PropsWithChildren<StepDescription>): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const spokenText = [title, detail, instruction].filter(Boolean).join('. ');
  useAnnouncement(state === 'running' || state === 'failed' ? spokenText : undefined);

  return (
    <Row align="flex-start" gap={12} style={styles.row}>
      <Column
        align="center"
        justify="center"
        style={{ width: ICON_SIZE, minHeight: ICON_SIZE * fontScale }}
      >
        {state === 'running' ? (
          <ActivityIndicator color={colors.accent} aria-hidden />
        ) : (
          <Icon {...STATE_ICONS[state]} size={ICON_SIZE} />
        )}
      </Column>
      <Column fills gap={10}>
        <Column
          accessible
          aria-label={`${STATE_LABELS[state]}: ${spokenText}`}
          gap={2}
          style={styles.text}
        >
          <Text
            variant="headline"
            color={state === 'pending' ? 'foregroundTertiary' : 'foreground'}
          >
            {title}
          </Text>
          {detail !== undefined && (
            <Text variant="caption" color="foregroundTertiary">
              {detail}
            </Text>
          )}
          {instruction !== undefined && (
            <Text variant="callout" color="foregroundSecondary">
              {instruction}
            </Text>
          )}
        </Column>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 12 },
  text: { paddingTop: 2 },
});
