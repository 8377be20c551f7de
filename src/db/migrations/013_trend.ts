export const trendMigration = ``;
