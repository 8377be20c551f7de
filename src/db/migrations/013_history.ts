/** Returns the SQL for the epoch day on which the local month of the reading `row` begins. */
function getMonthSql(row: string): string {
  const wallClockSeconds = `${row}.taken_at / 1000.0 + ${row}.utc_offset_minutes * 60`;
  return `unixepoch(${wallClockSeconds}, 'unixepoch', 'start of month') / 86400`;
}

function getConfirmedSql(row: string): string {
  return `(NOT ${row}.needs_confirmation)`;
}

function getGramsSql(row: string): string {
  return `${getConfirmedSql(row)} * round(${row}.weight_kg * 1000)`;
}

const ADD_NEW_ROW = `
    INSERT INTO reading_months
      SELECT new.member_id, ${getMonthSql('new')}, 1, ${getConfirmedSql('new')}, ${getGramsSql('new')}, 1
      WHERE NOT new.deleted
      ON CONFLICT DO UPDATE SET
        reading_count = reading_count + 1,
        confirmed_count = confirmed_count + excluded.confirmed_count,
        confirmed_grams = confirmed_grams + excluded.confirmed_grams,
        revision = revision + 1;`;

const SUBTRACT_OLD_ROW = `
    UPDATE reading_months SET
        reading_count = reading_count - 1,
        confirmed_count = confirmed_count - ${getConfirmedSql('old')},
        confirmed_grams = confirmed_grams - ${getGramsSql('old')},
        revision = revision + 1
      WHERE NOT old.deleted AND member_id = old.member_id AND month = ${getMonthSql('old')};`;

export const historyMigration = `
  CREATE TABLE reading_months (
    member_id TEXT NOT NULL REFERENCES members (id) ON DELETE CASCADE,
    month INTEGER NOT NULL,
    reading_count INTEGER NOT NULL,
    confirmed_count INTEGER NOT NULL,
    confirmed_grams INTEGER NOT NULL,
    revision INTEGER NOT NULL,
    PRIMARY KEY (member_id, month)
  ) WITHOUT ROWID;

  INSERT INTO reading_months
    SELECT member_id, ${getMonthSql('readings')} AS month, count(*),
      sum(${getConfirmedSql('readings')}), sum(${getGramsSql('readings')}), 1
    FROM readings WHERE NOT deleted GROUP BY member_id, month;

  CREATE TRIGGER add_reading_to_month AFTER INSERT ON readings BEGIN ${ADD_NEW_ROW} END;
  CREATE TRIGGER update_reading_in_month AFTER UPDATE ON readings BEGIN ${SUBTRACT_OLD_ROW} ${ADD_NEW_ROW} END;
  CREATE TRIGGER remove_reading_from_month AFTER DELETE ON readings BEGIN ${SUBTRACT_OLD_ROW} END;
`;
