export const importsMigration = `
  CREATE TABLE imports (
    imported_at INTEGER NOT NULL,
    member_id TEXT NOT NULL REFERENCES members (id) ON DELETE CASCADE,
    source_name TEXT NOT NULL,
    reading_id_prefix TEXT NOT NULL,
    reading_count INTEGER NOT NULL
  );
`;
