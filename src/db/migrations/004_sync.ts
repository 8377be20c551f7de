export const syncMigration = `SELECT 1;`;
