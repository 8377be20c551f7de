export const goalMigration = `
  CREATE TABLE goal_banners (
    member_id TEXT PRIMARY KEY REFERENCES members (id) ON DELETE CASCADE,
    goal_set_at INTEGER NOT NULL
  );
`;
