import type { Settings } from '@/domain/settings/settings';

import { useAction } from './useAction';
import { useServices } from './useServices';

export function useUpdateSettings(): (change: Partial<Settings>) => void {
  return useAction(useServices().settings.update, 'Couldn’t save this setting. Try again.').run;
}
