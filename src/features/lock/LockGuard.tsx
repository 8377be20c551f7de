import type { PropsWithChildren, ReactNode } from 'react';

export function LockGuard({ children }: PropsWithChildren): ReactNode {
  return children;
}
