import type { Db } from './database';

/**
 * Caches the prepared query that `prepareQuery` returns for each `db`. Drizzle takes about twice as
 * long to build the SQL of a wide select as SQLite takes to run it.
 */
export function prepareOnce<Query>(prepareQuery: (db: Db) => Query): (db: Db) => Query {
  const queries = new WeakMap<Db, Query>();
  return (db) => {
    const query = queries.get(db) ?? prepareQuery(db);
    queries.set(db, query);
    return query;
  };
}
