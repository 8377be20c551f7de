export const healthExportsMigration = ``;
