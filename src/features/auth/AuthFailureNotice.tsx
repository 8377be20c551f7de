import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { AUTH_FAILURE_MESSAGES, type AuthFailure } from '@/services/auth/authErrors';

interface AuthFailureNoticeProps {
  failure: AuthFailure;
  onRetry(): void;
}

export function AuthFailureNotice({ failure, onRetry }: AuthFailureNoticeProps): ReactElement {
  const title = AUTH_FAILURE_MESSAGES[failure];
  useAnnouncement(title);
  return failure === 'unreachable' ? (
    <Notice title={title} icon="cloud-offline" action={{ label: 'Retry', onPress: onRetry }} />
  ) : (
    <Notice title={title} icon="alert-circle" color="danger" />
  );
}
