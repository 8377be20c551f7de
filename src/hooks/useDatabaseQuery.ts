import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  type QueryKey,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Db } from '@/db/database';

import { useServices } from './useServices';

interface DatabaseQueryOptions {
  /** Shows the previous key's data while the new key loads. */
  keepsPreviousData?: boolean;
}

/**
 * Reads from SQLite and reads again after every commit. A screen that is not focused waits until
 * it is, so that it never delays the visible one. `runQueries` returns null, never undefined.
 */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  runQueries: (db: Db) => Promise<Data>,
  { keepsPreviousData = false }: DatabaseQueryOptions = {},
): UseQueryResult<Data> {
  const { database } = useServices();
  return useQuery({
    queryKey,
    queryFn: () => database.read(runQueries),
    subscribed: useIsFocused(),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
