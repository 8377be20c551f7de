import type { PropsWithChildren, ReactNode } from 'react';

export function RestoreGuard({ children }: PropsWithChildren): ReactNode {
  return children;
}
