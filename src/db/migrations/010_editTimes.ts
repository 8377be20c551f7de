export const editTimesMigration = `
  ALTER TABLE members ADD COLUMN is_uploaded INTEGER NOT NULL DEFAULT 0;
  UPDATE members SET is_uploaded = 1 WHERE id IN (SELECT member_id FROM member_sync);
  ALTER TABLE readings ADD COLUMN is_uploaded INTEGER NOT NULL DEFAULT 0;
  UPDATE readings SET is_uploaded = 1 WHERE sync_state = 'synced';

  ALTER TABLE account_sync ADD COLUMN is_account_deleted INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE account_sync ADD COLUMN downloaded_fields TEXT NOT NULL DEFAULT '[]';

  ALTER TABLE member_sync ADD COLUMN is_restored INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE member_sync ADD COLUMN sharing_updated_at INTEGER;
`;
