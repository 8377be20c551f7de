import { createContext, type ReactNode, use } from 'react';

export interface Protection {
  /** `covered`: the app switcher must not show the content. `locked`: the passcode is required. */
  visibility: 'visible' | 'covered' | 'locked';
  /** The app-switcher cover or the lock screen. */
  overlay?: ReactNode;
}

export const ProtectionContext = createContext<Protection>({ visibility: 'visible' });

export function useContentVisibility(): Protection['visibility'] {
  return use(ProtectionContext).visibility;
}
