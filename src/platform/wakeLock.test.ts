import { createWakeLock } from './wakeLock';

it('releases the tag that it acquired', async () => {
  const library = { activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() };
  const wakeLock = createWakeLock(library);
  await wakeLock.acquire();
  await wakeLock.release();
  expect(library.activateKeepAwakeAsync).toHaveBeenCalledWith('scale');
  expect(library.deactivateKeepAwake).toHaveBeenCalledWith('scale');
});
