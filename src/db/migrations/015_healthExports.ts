export const healthExportsMigration = `
  ALTER TABLE export_jobs DROP COLUMN write_count;

  CREATE TABLE export_periods (
    destination TEXT NOT NULL,
    member_id TEXT NOT NULL,
    started_at INTEGER NOT NULL,
    PRIMARY KEY (destination, member_id)
  );
  INSERT INTO export_periods
    SELECT destination, member_id, min(reading_updated_at) FROM export_jobs GROUP BY 1, 2;
`;
