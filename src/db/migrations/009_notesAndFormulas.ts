export const notesAndFormulasMigration = `
  ALTER TABLE members ADD COLUMN goal_direction TEXT;
  ALTER TABLE members ADD COLUMN hides_numbers INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE members ADD COLUMN formula TEXT NOT NULL DEFAULT 'standard';
  ALTER TABLE members ADD COLUMN calibration TEXT;
  ALTER TABLE members ADD COLUMN height_set_at INTEGER;

  ALTER TABLE readings ADD COLUMN formula TEXT;
  ALTER TABLE readings ADD COLUMN calibration_offset_pct REAL;
  ALTER TABLE readings ADD COLUMN note TEXT;
  ALTER TABLE readings ADD COLUMN note_updated_at INTEGER;
  ALTER TABLE readings ADD COLUMN import_source TEXT;
  ALTER TABLE readings ADD COLUMN original_weigh_in TEXT;
  UPDATE readings SET formula = 'standard' WHERE formula_version IS NOT NULL;
`;
