import { z } from 'zod/v3';

import { FakeKeyValueStore } from '@testing/FakeKeyValueStore';

import { readStoredJson } from './keyValueStore';

const deviceSchema = z.object({ id: z.string() });

async function readDevice(storedText) {
  const store = new FakeKeyValueStore();
  if (storedText !== null) await store.setItem('device', storedText);
  return readStoredJson(store, 'device', deviceSchema);
}

it('returns a value that matches the schema', async () => {
  expect(await readDevice('{"id":"a"}')).toEqual({ id: 'a' });
});

it.each([
  ['missing', null],
  ['empty', ''],
  ['truncated', '{"id":"'],
  ['of another shape', '[1]'],
])('returns null for a value that is %s', async (_description, storedText) => {
  expect(await readDevice(storedText)).toBeNull();
});

it('rejects when the store cannot be read', async () => {
  const store = new FakeKeyValueStore();
  jest.spyOn(store, 'getItem').mockRejectedValue(new Error('I/O error'));

  await expect(readStoredJson(store, 'device', deviceSchema)).rejects.toThrow('I/O error');
});
