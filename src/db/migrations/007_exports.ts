export const exportsMigration = `SELECT 1;`;
