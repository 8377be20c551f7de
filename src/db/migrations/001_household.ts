export const householdMigration = `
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

  CREATE INDEX readings_by_member_time ON readings (member_id, taken_at, created_at, id);
  CREATE INDEX readings_unconfirmed ON readings (taken_at) WHERE needs_confirmation = 1;
`;
