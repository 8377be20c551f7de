export const friendsMigration = `
  CREATE TABLE friend_profile (
    friend_code TEXT PRIMARY KEY,
    display_name TEXT NOT NULL
  );

  CREATE TABLE friendships (
    friend_id TEXT PRIMARY KEY,
    display_name TEXT NOT NULL,
    status TEXT NOT NULL,
    shared_members TEXT
  );
`;
