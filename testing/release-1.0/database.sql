PRAGMA user_version = 8;

CREATE TABLE members (
    id TEXT PRIMARY KEY,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    deleted INTEGER NOT NULL,
    sync_state TEXT NOT NULL,
    revision INTEGER NOT NULL,
    name TEXT NOT NULL,
    sex TEXT NOT NULL,
    birth_date TEXT NOT NULL,
    height_cm REAL NOT NULL,
    colour TEXT NOT NULL,
    target_weight_kg REAL,
    shared_with_friends INTEGER NOT NULL,
    goal_set_at INTEGER,
    goal_reached_at INTEGER,
    changed_fields TEXT NOT NULL,
    field_updated_at TEXT NOT NULL
  );
INSERT INTO members VALUES ('old-0001', 1772799120000, 1773058380001, 0, 'synced', 1, 'Sam', 'male', '1987-05-14', 179.0, 'blue', 73.0, 1, 1772799120000, 1773058380000, '[]', '{"targetWeightKg":1772799120000,"colour":1772799120000,"goalSetAt":1772799120000,"sex":1772799120000,"name":1772799120000,"heightCm":1773058380000,"goalReachedAt":1773058380000,"sharedWithFriends":1772799120000,"birthDate":1772799120000}');
INSERT INTO members VALUES ('old-0002', 1772799180000, 1773144780000, 0, 'local', 2, 'Maya', 'female', '1990-02-03', 165.0, 'violet', NULL, 0, NULL, NULL, '["colour"]', '{"targetWeightKg":1772799180000,"colour":1773144780000,"goalSetAt":1772799180000,"sex":1772799180000,"name":1772799180000,"heightCm":1772799180000,"goalReachedAt":1772799180000,"sharedWithFriends":1772799180000,"birthDate":1772799180000}');

CREATE TABLE readings (
    id TEXT PRIMARY KEY,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    deleted INTEGER NOT NULL,
    sync_state TEXT NOT NULL,
    revision INTEGER NOT NULL,
    member_id TEXT NOT NULL REFERENCES members (id) ON DELETE CASCADE,
    taken_at INTEGER NOT NULL,
    utc_offset_minutes INTEGER NOT NULL,
    source TEXT NOT NULL,
    weight_kg REAL NOT NULL,
    bmi REAL NOT NULL,
    fat_pct REAL,
    visceral_level INTEGER,
    water_pct REAL,
    skeletal_muscle_pct REAL,
    muscle_mass_kg REAL,
    bone_mass_kg REAL,
    protein_pct REAL,
    bmr_kcal INTEGER,
    body_age INTEGER,
    height_cm REAL NOT NULL,
    impedance_ohm INTEGER,
    formula_version INTEGER,
    needs_confirmation INTEGER NOT NULL
  );
INSERT INTO readings VALUES ('old-0004', 1772799180000, 1772799180000, 0, 'synced', 1, 'old-0001', 1772799180000, -300, 'scale', 76.4, 24.1, 17.6, 7, 59.5, 53.2, 59.8, 3.15, 18.8, 1729, 36, 178.0, 520, 1, 0);
INSERT INTO readings VALUES ('old-0005', 1772885580000, 1772885580000, 0, 'synced', 1, 'old-0001', 1772885580000, -300, 'scale', 75.9, 24.0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 178.0, NULL, NULL, 0);
INSERT INTO readings VALUES ('old-0006', 1772885580000, 1773144780000, 0, 'local', 2, 'old-0002', 1772885580000, -300, 'manual', 61.4, 22.6, 27.5, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 165.0, NULL, NULL, 0);
INSERT INTO readings VALUES ('old-0008', 1772885580000, 1773144780000, 1, 'local', 2, 'old-0002', 1772712780000, -300, 'manual', 62.0, 22.8, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 165.0, NULL, NULL, 0);
INSERT INTO readings VALUES ('old-0009', 1773058380000, 1773058380000, 0, 'synced', 1, 'old-0001', 1773058380000, -240, 'scale', 72.9, 23.0, 16.0, 6, 60.7, 54.3, 58.18, 3.06, 19.1, 1692, 33, 178.0, 531, 1, 0);
INSERT INTO readings VALUES ('old-0012', 1773144780000, 1773144780000, 0, 'local', 1, 'old-0002', 1773144780000, -240, 'scale', 61.0, 22.4, 24.5, 5, 51.8, 44.0, 43.3, 2.76, 18.0, 1364, 34, 165.0, 604, 1, 0);
INSERT INTO readings VALUES ('old-0013', 1773144780000, 1773144780000, 0, 'local', 1, 'old-0001', 1773144780000, -240, 'scale', 31.0, 9.8, 5.0, 1, 68.6, 61.4, 27.98, 1.47, 21.7, 1006, 46, 178.0, 520, 1, 1);

CREATE TABLE last_stable_frame (
    weight_kg REAL NOT NULL,
    received_at INTEGER NOT NULL,
    reading_taken_at INTEGER NOT NULL
  );

CREATE TABLE goal_banners (
    member_id TEXT PRIMARY KEY REFERENCES members (id) ON DELETE CASCADE,
    goal_set_at INTEGER NOT NULL
  );
INSERT INTO goal_banners VALUES ('old-0001', 1772799120000);

CREATE TABLE account_sync (
    member_cursor TEXT,
    is_restored INTEGER NOT NULL,
    is_account_ready INTEGER NOT NULL
  );
INSERT INTO account_sync VALUES ('{"seconds":1799424229,"nanoseconds":5000000,"documentId":"old-0003"}', 1, 1);

CREATE TABLE member_sync (
    member_id TEXT PRIMARY KEY REFERENCES members (id) ON DELETE CASCADE,
    reading_cursor TEXT,
    is_summary_stale INTEGER NOT NULL
  );
INSERT INTO member_sync VALUES ('old-0001', '{"seconds":1799424229,"nanoseconds":259000000,"documentId":"old-0009"}', 0);
INSERT INTO member_sync VALUES ('old-0002', '{"seconds":1799424229,"nanoseconds":216000000,"documentId":"old-0007"}', 1);

CREATE TABLE unreadable_documents (
    id TEXT PRIMARY KEY,
    parent_member_id TEXT REFERENCES members (id) ON DELETE CASCADE
  );

CREATE TABLE friend_profile (
    friend_code TEXT PRIMARY KEY,
    display_name TEXT NOT NULL
  );
INSERT INTO friend_profile VALUES ('AZTA5EJF', 'Sam');

CREATE TABLE friendships (
    friend_id TEXT PRIMARY KEY,
    display_name TEXT NOT NULL,
    status TEXT NOT NULL,
    shared_members TEXT
  );
INSERT INTO friendships VALUES ('CSo4yEfRWeXi3taINgft6MBlTWzr', 'Jonas', 'accepted', '[{"id":"friend-0001","name":"Jonas","colour":"green","latestReading":{"takenAt":1772798400000,"utcOffsetMinutes":-300,"weightKg":88.2,"bmi":27.8,"fatPct":23.3,"visceralLevel":10,"waterPct":55.4,"skeletalMusclePct":49.5,"muscleMassKg":64.27,"boneMassKg":3.38,"proteinPct":17.5,"bmrKcal":1831,"bodyAge":41},"dailyWeights":[{"day":20518,"weightKg":88.2}]}]');

CREATE TABLE alarms (
    id TEXT PRIMARY KEY,
    time TEXT NOT NULL,
    weekdays TEXT NOT NULL,
    enabled INTEGER NOT NULL,
    notification_ids TEXT NOT NULL
  );
INSERT INTO alarms VALUES ('old-0010', '07:00', '[1,2,3,4,5]', 1, '["old-0010.1","old-0010.2","old-0010.3","old-0010.4","old-0010.5"]');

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
INSERT INTO export_jobs VALUES ('old-0004', 'healthStore', 'old-0001', 'write', 'done', 1, 1772799180000, 1, '[{"type":"weight","takenAt":1772799180000,"externalId":"old-0004.weight","revision":1},{"type":"bmi","takenAt":1772799180000,"externalId":"old-0004.bmi","revision":1},{"type":"bodyFat","takenAt":1772799180000,"externalId":"old-0004.bodyFat","revision":1},{"type":"leanMass","takenAt":1772799180000,"externalId":"old-0004.leanMass","revision":1}]');
INSERT INTO export_jobs VALUES ('old-0005', 'healthStore', 'old-0001', 'write', 'done', 1, 1772885580000, 1, '[{"type":"weight","takenAt":1772885580000,"externalId":"old-0005.weight","revision":1},{"type":"bmi","takenAt":1772885580000,"externalId":"old-0005.bmi","revision":1}]');
INSERT INTO export_jobs VALUES ('old-0009', 'healthStore', 'old-0001', 'write', 'done', 1, 1773058380000, 1, '[{"type":"weight","takenAt":1773058380000,"externalId":"old-0009.weight","revision":1},{"type":"bmi","takenAt":1773058380000,"externalId":"old-0009.bmi","revision":1},{"type":"bodyFat","takenAt":1773058380000,"externalId":"old-0009.bodyFat","revision":1},{"type":"leanMass","takenAt":1773058380000,"externalId":"old-0009.leanMass","revision":1}]');

CREATE TABLE reading_counts (
    member_id TEXT PRIMARY KEY REFERENCES members (id) ON DELETE CASCADE,
    reading_count INTEGER NOT NULL
  );
INSERT INTO reading_counts VALUES ('old-0001', 4);
INSERT INTO reading_counts VALUES ('old-0002', 2);

CREATE INDEX readings_by_member_time ON readings (member_id, taken_at, created_at, id);
CREATE INDEX readings_unconfirmed ON readings (taken_at) WHERE needs_confirmation = 1;
CREATE INDEX members_sync_queue ON members (sync_state) WHERE sync_state <> 'synced';
CREATE INDEX readings_sync_queue ON readings (sync_state, updated_at, member_id)
    WHERE sync_state <> 'synced' AND needs_confirmation = 0;
CREATE INDEX export_jobs_by_state ON export_jobs (destination, state);
CREATE INDEX export_jobs_by_member ON export_jobs (member_id);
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
