import { createScreenCapture } from './screenCapture';

const library = { preventScreenCaptureAsync: jest.fn(), allowScreenCaptureAsync: jest.fn() };

afterEach(() => jest.clearAllMocks());

it('prevents screen capture on Android', async () => {
  await createScreenCapture(library, 'android').setBlocked(true);
  expect(library.preventScreenCaptureAsync).toHaveBeenCalledWith();
});

it('allows screen capture again on Android', async () => {
  await createScreenCapture(library, 'android').setBlocked(false);
  expect(library.allowScreenCaptureAsync).toHaveBeenCalledWith();
});

it('keeps screenshots available on iOS', async () => {
  await createScreenCapture(library, 'ios').setBlocked(true);
  expect(library.preventScreenCaptureAsync).not.toHaveBeenCalled();
});
