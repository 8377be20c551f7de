// The table has no foreign keys, because a job outlives its reading and its member.
export const exportsMigration = `
  CREATE TABLE export_jobs (
    reading_id TEXT NOT NULL,
    destination TEXT NOT NULL,
    member_id TEXT NOT NULL,
    action TEXT NOT NULL,
    state TEXT NOT NULL,
    revision INTEGER NOT NULL,
    reading_updated_at INTEGER NOT NULL,
    write_count INTEGER NOT NULL,
    entries TEXT NOT NULL,
    PRIMARY KEY (reading_id, destination)
  );

  CREATE INDEX export_jobs_by_state ON export_jobs (destination, state);
  CREATE INDEX export_jobs_by_member ON export_jobs (member_id);
`;
