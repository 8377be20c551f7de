export const friendsMigration = `SELECT 1;`;
