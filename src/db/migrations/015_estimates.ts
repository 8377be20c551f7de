export const estimatesMigration = ``;
