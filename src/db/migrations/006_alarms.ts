export const alarmsMigration = `
  CREATE TABLE alarms (
    id TEXT PRIMARY KEY,
    time TEXT NOT NULL,
    weekdays TEXT NOT NULL,
    enabled INTEGER NOT NULL,
    notification_ids TEXT NOT NULL
  );
`;
