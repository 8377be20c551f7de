export const accountStateMigration = `
  ALTER TABLE friendships ADD COLUMN own_member_id TEXT;

  CREATE TABLE server_shared_members (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL
  );

  -- Until the server answers, an uploaded member with a pending change of sharing counts as shared.
  INSERT INTO server_shared_members
  SELECT id, name FROM members
  WHERE id IN (SELECT member_id FROM member_sync)
    AND (shared_with_friends OR changed_fields LIKE '%"sharedWithFriends"%');
`;
