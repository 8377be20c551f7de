export const scaleMigration = `SELECT 1;`;
