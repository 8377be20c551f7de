import { InMemorySqlite } from '@testing/InMemorySqlite';

import { migrateDatabase, MIGRATIONS } from '../migrate';
import { accountStateMigration } from './011_accountState';

it.each([
  ['shared', 1, '[]', [['sam', 'Sam']]],
  ['unshared since its last upload', 0, '["sharedWithFriends"]', [['sam', 'Sam']]],
  ['private', 0, '["name"]', []],
])(
  'derives the server’s state of a member that is %s',
  async (_state, isShared, changedFields, expected) => {
    const connection = await new InMemorySqlite().openConnection('test.db');
    await migrateDatabase(
      connection,
      MIGRATIONS.slice(0, MIGRATIONS.indexOf(accountStateMigration)),
    );
    await connection.executeScript(`
    INSERT INTO members (id, name, sex, birth_date, height_cm, colour, shared_with_friends,
      changed_fields, field_updated_at, created_at, updated_at, deleted, sync_state, revision)
    VALUES ('sam', 'Sam', 'male', '1987-05-14', 178, 'blue', ${isShared},
      '${changedFields}', '{}', 1, 1, 0, 'local', 1);
    INSERT INTO member_sync (member_id, is_summary_stale) VALUES ('sam', 0);
  `);

    await migrateDatabase(connection);

    expect(await connection.executeStatement('SELECT * FROM server_shared_members', [])).toEqual(
      expected,
    );
  },
);
