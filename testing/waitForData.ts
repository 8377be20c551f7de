import type { Database, Db } from '@/db/database';

/** Runs `findData` now and after each commit. Resolves with its first truthy result. */
export function waitForData<Data>(
  database: Database,
  findData: (db: Db) => Promise<Data | null | undefined | false>,
): Promise<Data> {
  return new Promise((resolve, reject) => {
    function checkData(): void {
      database.read(findData).then((data) => {
        if (!data) return;
        unsubscribe();
        resolve(data);
      }, reject);
    }

    const unsubscribe = database.subscribe(checkData);
    checkData();
  });
}
