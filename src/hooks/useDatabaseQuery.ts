import {
  keepPreviousData,
  type QueryClient,
  type QueryKey,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getTableName, type Table } from 'drizzle-orm';

import type { Commit, Db } from '@/db/database';

import { useIsScreenFocused } from './useIsScreenFocused';
import { useServices } from './useServices';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tables: Table[] };
  }
}

interface DatabaseQueryOptions {
  /** Shows the previous key's data while the new key loads. */
  keepsPreviousData?: boolean;
}

/**
 * Reads from SQLite, and reads again after a commit that wrote one of `tables`. A screen that is
 * not focused waits until it is, so that it never delays the visible one. `runQueries` returns
 * null, never undefined.
 */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  tables: Table[],
  runQueries: (db: Db) => Promise<Data>,
  { keepsPreviousData = false }: DatabaseQueryOptions = {},
): UseQueryResult<Data> {
  const { database } = useServices();
  return useQuery({
    queryKey,
    queryFn: () => database.read(runQueries),
    meta: { tables },
    subscribed: useIsScreenFocused(),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

/** Invalidates the queries that read a table that `commit` wrote. */
export function invalidateQueries(queryClient: QueryClient, { tableNames }: Commit): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ meta }) =>
      meta?.tables.some((table) => tableNames.has(getTableName(table))) ?? false,
  });
}
