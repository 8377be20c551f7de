import { type PropsWithChildren, type ReactElement, type ReactNode, useRef } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_GAP, RADIUS, SCREEN_MARGIN } from '@/theme/layout';
import { createStylesHook } from '@/theme/theme';

import { Card } from './Card';
import { FadeInView } from './FadeInView';
import { Column, Row } from './Flex';
import { IconButton } from './IconButton';
import { QueuedModal } from './QueuedModal';
import { Text } from './Text';

const DIALOG_PADDING = 20;

interface DialogProps extends PropsWithChildren {
  title: string;
  onClose(): void;
  /** Buttons that stay below the scrolling content. */
  actions?: ReactNode;
  /** False when the content is a list that scrolls itself. */
  isScrollable?: boolean;
}

/** A centered dialog, open while it is mounted. */
export function Dialog({
  title,
  onClose,
  actions,
  isScrollable = true,
  children,
}: DialogProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);

  return (
    <QueuedModal onClose={onClose}>
      <Pressable
        accessible={false}
        focusable={false}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <FadeInView style={[styles.frame, { marginTop: insets.top, marginBottom: insets.bottom }]}>
          <Card
            isLeading
            borderRadius={RADIUS.dialog}
            onAccessibilityEscape={onClose}
            style={styles.card}
          >
            <Row justify="space-between" style={styles.header}>
              <Text role="heading" variant="title" color="accent" style={styles.title}>
                {title}
              </Text>
              <IconButton
                icon="close"
                label="Close"
                variant="plain"
                color="foregroundSecondary"
                onPress={onClose}
              />
            </Row>
            {isScrollable ? (
              <ScrollView
                ref={scrollViewRef}
                // Shows that the content scrolls, also when it is clipped between two rows.
                persistentScrollbar
                onContentSizeChange={() => scrollViewRef.current?.flashScrollIndicators()}
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            ) : (
              <View style={[styles.content, styles.list]}>{children}</View>
            )}
            {actions && (
              <Column gap={CARD_GAP} style={styles.actions}>
                {actions}
              </Column>
            )}
          </Card>
        </FadeInView>
      </KeyboardAvoidingView>
    </QueuedModal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  frame: { flexShrink: 1, width: '100%', maxWidth: 420, padding: SCREEN_MARGIN },
  card: { flexShrink: 1, padding: 0, paddingBottom: DIALOG_PADDING },
  header: { paddingLeft: DIALOG_PADDING, paddingRight: 8, paddingTop: 12, paddingBottom: 2 },
  title: { paddingVertical: 5 },
  content: { gap: CARD_GAP, paddingHorizontal: DIALOG_PADDING, paddingVertical: 2 },
  list: { flexShrink: 1 },
  actions: { paddingHorizontal: DIALOG_PADDING, paddingTop: 14 },
}));
