import { createContext } from 'react';
import { useStore } from 'zustand';

import type { Settings } from '@/domain/settings/settings';
import type { AccountServices } from '@/services/accountServices';

import { useRequiredContext } from './useRequiredContext';

export const ServicesContext = createContext<AccountServices | null>(null);

export function useServices(): AccountServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useServices().settings, (settings) => settings[key]);
}
