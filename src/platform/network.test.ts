import { createNetworkStore } from './network';

it.each([
  [true, true],
  [false, false],
  [null, true],
])('maps isConnected=%s to isOnline=%s', (isConnected, isOnline) => {
  const store = createNetworkStore({ addEventListener: (listener) => listener({ isConnected }) });
  expect(store.getState()).toEqual({ isOnline });
});
