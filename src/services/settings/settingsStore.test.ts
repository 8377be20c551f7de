import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import { FakeKeyValueStore } from '@testing/FakeKeyValueStore';

import { loadSettingsStore } from './settingsStore';

let storage;
const loadSettings = (accountId = 'sam') =>
  loadSettingsStore(storage, accountId, async () => false);

beforeEach(() => {
  storage = new FakeKeyValueStore();
});

it('keeps concurrent changes across a restart', async () => {
  const settings = await loadSettings();
  await Promise.all([
    settings.update({ massUnit: 'lb' }),
    settings.update({ themeColour: 'rose' }),
  ]);
  expect((await loadSettings()).getState()).toMatchObject({ massUnit: 'lb', themeColour: 'rose' });
});

it('separates accounts', async () => {
  await (await loadSettings()).update({ massUnit: 'lb' });
  expect((await loadSettings('jonas')).getState()).toEqual(DEFAULT_SETTINGS);
});

it('replaces only an unknown value with its default', async () => {
  await storage.setItem('settings.sam', '{"themeColour":"gold","lockEnabled":true}');
  expect((await loadSettings()).getState()).toEqual({ ...DEFAULT_SETTINGS, lockEnabled: true });
});

it('applies no change that it could not store', async () => {
  const settings = await loadSettings();
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('disk full'));
  await expect(settings.update({ massUnit: 'lb' })).rejects.toThrow('disk full');
  expect(settings.getState().massUnit).toBe('kg');
});

describe.each(['{"massUnit":"l', '', 'null', '[]', '{"lockEnabled":"tr"}'])(
  'the damaged text %j',
  (text) => {
    beforeEach(() => storage.setItem('settings.sam', text));

    it('gives the defaults', async () => {
      expect((await loadSettings()).getState()).toEqual(DEFAULT_SETTINGS);
    });

    it('keeps the lock on while a passcode is stored', async () => {
      const settings = await loadSettingsStore(storage, 'sam', async () => true);
      expect(settings.getState().lockEnabled).toBe(true);
    });
  },
);
