import { createSqlite } from './sqlite';

let statement;
let connection;

beforeEach(async () => {
  statement = {
    executeForRawResultAsync: jest.fn(async () => ({ getAllAsync: async () => [[76.4]] })),
    finalizeAsync: jest.fn(async () => {}),
  };
  const library = { openDatabaseAsync: async () => ({ prepareAsync: async () => statement }) };
  connection = await createSqlite(library).openConnection('test.db');
});

it('binds the parameters as one array', async () => {
  await connection.executeStatement('select ?, ?', ['a', null]);
  expect(statement.executeForRawResultAsync).toHaveBeenCalledWith(['a', null]);
});

it('returns rows as arrays of values', async () => {
  expect(await connection.executeStatement('select 76.4', [])).toEqual([[76.4]]);
});

describe('when the statement fails', () => {
  beforeEach(() => {
    statement.executeForRawResultAsync.mockRejectedValue(new Error('Disk full'));
    statement.finalizeAsync.mockRejectedValue(new Error('Finalize failed'));
  });

  it('finalizes it', async () => {
    await Promise.allSettled([connection.executeStatement('insert', [])]);
    expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
  });

  it('reports its error and not the error of finalizing', async () => {
    await expect(connection.executeStatement('insert', [])).rejects.toThrow('Disk full');
  });
});

it.each([[['test.db']], [[]]])(
  'leaves no file after a delete among the files %j',
  async (fileNames) => {
    const files = new Set(fileNames);
    const library = {
      async openDatabaseAsync(fileName) {
        files.add(fileName);
        return { closeAsync: async () => {} };
      },
      async deleteDatabaseAsync(fileName) {
        if (!files.delete(fileName)) throw new Error('Database not found');
      },
    };

    await createSqlite(library).deleteDatabase('test.db');

    expect(files.size).toBe(0);
  },
);
