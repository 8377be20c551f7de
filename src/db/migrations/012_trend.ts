/**
 * Deletes the states from the local day of the `old` or `new` reading of a trigger. Integer division
 * rounds a negative time up, so the bound is one day earlier.
 */
function buildInvalidation(row: 'old' | 'new'): string {
  return `
    DELETE FROM trend_states WHERE member_id = ${row}.member_id
      AND day >= (${row}.taken_at + ${row}.utc_offset_minutes * 60000) / 86400000 - 1;`;
}

export const trendMigration = `
  CREATE TABLE trend_states (
    member_id TEXT NOT NULL REFERENCES members (id) ON DELETE CASCADE,
    day INTEGER NOT NULL,
    taken_at INTEGER NOT NULL,
    weight_kg REAL NOT NULL,
    trend_kg REAL NOT NULL,
    slope_kg_per_day REAL NOT NULL,
    trend_variance REAL NOT NULL,
    slope_variance REAL NOT NULL,
    covariance REAL NOT NULL,
    fast_mean_kg REAL NOT NULL,
    fast_lag_days REAL NOT NULL,
    slow_mean_kg REAL NOT NULL,
    slow_lag_days REAL NOT NULL,
    PRIMARY KEY (member_id, day)
  ) WITHOUT ROWID;

  CREATE INDEX readings_with_note ON readings (member_id, taken_at, created_at, id)
    WHERE note IS NOT NULL;

  -- The condition is much cheaper than the DELETE, which matters for each row of an import.
  CREATE TRIGGER invalidate_trend_on_insert AFTER INSERT ON readings
  WHEN EXISTS (SELECT 1 FROM trend_states WHERE member_id = new.member_id) BEGIN
    ${buildInvalidation('new')}
  END;

  CREATE TRIGGER invalidate_trend_on_update
  AFTER UPDATE OF member_id, taken_at, utc_offset_minutes, weight_kg, deleted, needs_confirmation
  ON readings BEGIN
    ${buildInvalidation('old')}
    ${buildInvalidation('new')}
  END;

  CREATE TRIGGER invalidate_trend_on_delete AFTER DELETE ON readings WHEN NOT old.deleted BEGIN
    ${buildInvalidation('old')}
  END;
`;
