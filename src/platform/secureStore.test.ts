import { createSecureStore } from './secureStore';

it('keeps values out of backups and off other devices', async () => {
  const library = { WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6, setItemAsync: jest.fn() };
  await createSecureStore(library).setItem('key', 'value');
  expect(library.setItemAsync).toHaveBeenCalledWith('key', 'value', { keychainAccessible: 6 });
});
