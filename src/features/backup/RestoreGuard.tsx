import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';

import { RestoreScreen } from './RestoreScreen';

/** Replaces `children` during a restore, so that an account with members is never asked for one. */
export function RestoreGuard({ children }: PropsWithChildren): ReactNode {
  const isRestorePending = useStore(useServices().sync, (state) => state.isRestorePending);
  const [isSkipped, setIsSkipped] = useState(false);
  if (!isRestorePending || isSkipped) return children;
  return <RestoreScreen onContinue={() => setIsSkipped(true)} />;
}
