import { createContext } from 'react';

import type { Member } from '@/domain/members/member';

import { useRequiredContext } from './useRequiredContext';

interface NumberVisibility {
  /** Returns whether the member's weight and estimates must not be shown or announced now. */
  areNumbersHidden(member: Pick<Member, 'id' | 'hidesNumbers'>): boolean;
  /** Shows them until the app leaves the foreground or the selected member changes. */
  showNumbers(memberId: string): void;
}

export const NumberVisibilityContext = createContext<NumberVisibility | null>(null);

export function useNumberVisibility(): NumberVisibility {
  return useRequiredContext(NumberVisibilityContext, 'NumberVisibilityContext');
}
