import { createContext, use } from 'react';

/** `covered`: the app switcher must not show the content. `locked`: the passcode is required. */
export type ContentVisibility = 'visible' | 'covered' | 'locked';

/** Native modals are drawn above the lock screen, so each of them reads this and hides itself. */
export const ContentVisibilityContext = createContext<ContentVisibility>('visible');

export function useContentVisibility(): ContentVisibility {
  return use(ContentVisibilityContext);
}
