import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface Toast {
  message: string;
  tone: 'success' | 'danger';
  /** A button such as Undo. Pressing it closes the toast. */
  action?: { label: string; onPress(): void };
}

export type ShowToast = (message: string, tone?: Toast['tone'], action?: Toast['action']) => void;

export const ShowToastContext = createContext<ShowToast | null>(null);

/** Returns the function that shows a toast, announces it and plays its haptic. */
export function useToast(): ShowToast {
  return useRequiredContext(ShowToastContext, 'ShowToastContext');
}
