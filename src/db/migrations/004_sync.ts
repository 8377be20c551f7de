export const syncMigration = `
  CREATE INDEX members_sync_queue ON members (sync_state) WHERE sync_state <> 'synced';
  CREATE INDEX readings_sync_queue ON readings (sync_state, updated_at, member_id)
    WHERE sync_state <> 'synced' AND needs_confirmation = 0;

  CREATE TABLE account_sync (
    member_cursor TEXT,
    is_restored INTEGER NOT NULL,
    is_account_ready INTEGER NOT NULL
  );
  INSERT INTO account_sync VALUES (NULL, 0, 0);

  CREATE TABLE member_sync (
    member_id TEXT PRIMARY KEY REFERENCES members (id) ON DELETE CASCADE,
    reading_cursor TEXT,
    is_summary_stale INTEGER NOT NULL
  );

  CREATE TABLE unreadable_documents (
    id TEXT PRIMARY KEY,
    parent_member_id TEXT REFERENCES members (id) ON DELETE CASCADE
  );
`;
