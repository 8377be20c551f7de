export const readingCountsMigration = `
  CREATE TABLE reading_counts (
    member_id TEXT PRIMARY KEY REFERENCES members (id) ON DELETE CASCADE,
    reading_count INTEGER NOT NULL
  );
  INSERT INTO reading_counts SELECT member_id, count(*) FROM readings WHERE NOT deleted GROUP BY member_id;

  CREATE TRIGGER count_inserted_reading AFTER INSERT ON readings WHEN NOT new.deleted BEGIN
    INSERT INTO reading_counts VALUES (new.member_id, 1)
      ON CONFLICT DO UPDATE SET reading_count = reading_count + 1;
  END;

  CREATE TRIGGER count_soft_deleted_reading AFTER UPDATE ON readings WHEN new.deleted AND NOT old.deleted BEGIN
    UPDATE reading_counts SET reading_count = reading_count - 1 WHERE member_id = old.member_id;
  END;

  CREATE TRIGGER count_purged_reading AFTER DELETE ON readings WHEN NOT old.deleted BEGIN
    UPDATE reading_counts SET reading_count = reading_count - 1 WHERE member_id = old.member_id;
  END;
`;
