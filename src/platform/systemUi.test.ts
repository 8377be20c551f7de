import { createSystemUi } from './systemUi';

it.each([
  ['auto', 'unspecified'],
  ['dark', 'dark'],
])('maps the appearance %s to the color scheme %s', (appearance, expected) => {
  const nativeAppearance = { setColorScheme: jest.fn() };
  createSystemUi({}, nativeAppearance).setAppearance(appearance);
  expect(nativeAppearance.setColorScheme).toHaveBeenCalledWith(expected);
});
