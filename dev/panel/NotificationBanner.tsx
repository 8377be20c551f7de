import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { FadeInView } from '@/components/ui/FadeInView';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { AppIcon } from '@/components/ui/Logo';

import type { FakeNotifications } from '../fakes/FakeNotifications';

const POLL_INTERVAL_MS = 500;

/** Stands in for the phone's banner: fires the due notifications and shows the newest one. */
export function NotificationBanner({
  notifications,
}: {
  notifications: FakeNotifications;
}): ReactElement | null {
  const notification = useStore(notifications.store, ({ delivered }) => delivered.at(-1));

  useEffect(() => {
    const timer = setInterval(() => void notifications.deliverDueNotifications(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [notifications]);

  if (!notification) return null;
  return (
    <FadeInView style={styles.banner}>
      <ListCard>
        <Row>
          <Column fills>
            <ListRow
              aria-label={`Notification: ${notification.title}`}
              leading={<AppIcon size={38} />}
              title={notification.title}
              subtitle={notification.body}
              trailing={null}
              onPress={() => void notifications.tapNotification()}
            />
          </Column>
          <IconButton
            icon="close"
            label="Dismiss the notification"
            variant="plain"
            onPress={() => void notifications.dismissNotification()}
          />
        </Row>
      </ListCard>
    </FadeInView>
  );
}

const styles = StyleSheet.create({ banner: { position: 'absolute', top: 8, left: 8, right: 8 } });
