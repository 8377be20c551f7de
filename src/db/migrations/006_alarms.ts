export const alarmsMigration = `SELECT 1;`;
