export const weighInMigration = ``;
