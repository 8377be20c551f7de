import { countIncomingRequests } from '@/db/friendQueries';
import { friendships } from '@/db/schema/friends';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

export function useIncomingRequestCount(): number {
  return useDatabaseQuery(['incomingRequestCount'], [friendships], countIncomingRequests).data ?? 0;
}
