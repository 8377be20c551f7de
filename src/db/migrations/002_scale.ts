export const scaleMigration = `
  CREATE TABLE last_stable_frame (
    weight_kg REAL NOT NULL,
    received_at INTEGER NOT NULL,
    reading_taken_at INTEGER NOT NULL
  );
`;
