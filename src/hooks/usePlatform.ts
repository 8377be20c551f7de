import { createContext } from 'react';

import type { Platform } from '@/platform/platform';

import { useRequiredContext } from './useRequiredContext';

export const PlatformContext = createContext<Platform | null>(null);

/** Returns the device capabilities. Unlike `useServices`, it also works while signed out. */
export function usePlatform(): Platform {
  return useRequiredContext(PlatformContext, 'PlatformContext');
}
