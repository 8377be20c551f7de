import { format } from 'node:util';

import { addMember, createTestContext } from '@testing/testContext';

import { logError } from './errorLog';

async function logFailedInsert() {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const context = await createTestContext();
  context.sqlite.onStatement = (sql) => {
    if (sql.startsWith('insert')) throw new Error('Disk full');
  };
  await addMember(context, { name: 'Maya' }).catch(logError);
  return format(...consoleError.mock.lastCall);
}

it('logs the cause of a failed query', async () => {
  expect(await logFailedInsert()).toContain('Disk full');
});

it('omits the parameters of a failed query', async () => {
  expect(await logFailedInsert()).not.toContain('Maya');
});
