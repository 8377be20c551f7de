import type { ReactElement } from 'react';

import { Notice, type NoticeProps } from '@/components/ui/Notice';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { SignOutOutcome } from '@/services/auth/session';

export function SignOutNotice({ outcome }: { outcome: SignOutOutcome }): ReactElement {
  const notice = describeOutcome(outcome);
  useAnnouncement(notice.title);
  return <Notice {...notice} />;
}

function describeOutcome({ type, email }: SignOutOutcome): NoticeProps {
  switch (type) {
    case 'forced':
      return {
        icon: 'log-out-outline',
        color: 'info',
        title: 'You were signed out',
        message:
          'Your sign-in ended, usually because the password changed. Your readings are still on this phone.',
      };
    case 'unsynced':
      return {
        icon: 'cloud-upload-outline',
        title: 'Backup not finished',
        message: `Your readings are still on this phone. Sign in as ${email} to finish.`,
      };
    case 'deleted':
      return {
        icon: 'checkmark-circle',
        color: 'success',
        title: 'Account deleted',
        message: 'Everything was removed from your backup and from this phone.',
      };
    case 'cleanupFailed':
      return {
        title: 'Some of your data is still on this phone',
        message: 'Restart Barefoot to finish removing it.',
      };
  }
}
