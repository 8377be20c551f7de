import { createAppStateStore } from './appState';

it('treats the unknown state at launch as active', () => {
  const store = createAppStateStore({ currentState: 'unknown', addEventListener: jest.fn() });
  expect(store.getState().status).toBe('active');
});

it.each(['inactive', 'background'])('follows a change to %s', (status) => {
  const library = { currentState: 'active', addEventListener: jest.fn() };
  const store = createAppStateStore(library);
  library.addEventListener.mock.lastCall[1](status);
  expect(store.getState()).toEqual({ status });
});
