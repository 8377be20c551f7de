import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import { useIsRestorePending } from '@/hooks/useIsRestorePending';
import { useServices } from '@/hooks/useServices';
import {
  countOutdatedReadings,
  type RecalculationRequest,
} from '@/services/estimates/recalculateReadings';

/**
 * Counts once for each mounted dialog, and again when a restore ends. Commits do not invalidate the
 * result, because counting reads the member's whole history.
 */
export function useOutdatedCount(
  request: RecalculationRequest,
  onProgress: (progress: number) => void,
): UseQueryResult<number> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['outdatedCount', request, useId(), useIsRestorePending()],
    queryFn: ({ signal }) => countOutdatedReadings({ database }, request, { signal, onProgress }),
    gcTime: 0,
  });
}
