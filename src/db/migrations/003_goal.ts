export const goalMigration = `SELECT 1;`;
