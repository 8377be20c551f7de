import type { SqlValue } from '@/domain/storage/sqlite';
import { getDatabaseFileName } from '@/services/account/accountDatabase';

import type { TestContext } from './testContext';

/** Runs `action` and returns SQLite's query plan for each SELECT statement that it executed. */
export async function recordQueryPlans(
  { sqlite, account }: TestContext,
  action: () => Promise<unknown>,
): Promise<string[]> {
  const statements: { sql: string; parameters: SqlValue[] }[] = [];
  sqlite.onStatement = (sql, parameters) => statements.push({ sql, parameters });
  await action();
  sqlite.onStatement = undefined;

  const connection = await sqlite.openConnection(getDatabaseFileName(account.id));
  const queries = statements.filter(({ sql }) => /^\s*(select|with)/i.test(sql));
  return Promise.all(
    queries.map(async ({ sql, parameters }) => {
      const steps = await connection.executeStatement(`EXPLAIN QUERY PLAN ${sql}`, parameters);
      return steps.map((columns) => columns.at(-1)).join('\n');
    }),
  );
}
