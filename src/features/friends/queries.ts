import { countIncomingRequests } from '@/db/friendQueries';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

export function useIncomingRequestCount(): number {
  return useDatabaseQuery(['incomingRequestCount'], countIncomingRequests).data ?? 0;
}
