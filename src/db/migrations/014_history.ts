export const historyMigration = ``;
