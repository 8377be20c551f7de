import { createSystemActions } from './systemActions';

it('shares text as the message, which both platforms accept', async () => {
  const library = { share: jest.fn() };
  await createSystemActions({}, library).shareText('K7QM 4XHD');
  expect(library.share).toHaveBeenCalledWith({ message: 'K7QM 4XHD' });
});

it('reports the link that launched the app, then later links', () => {
  const linking = { getLinkingURL: () => 'barefoot://first', addEventListener: jest.fn() };
  const urls = [];
  createSystemActions(linking, {}).subscribeToLinks((url) => urls.push(url));
  const [, emitEvent] = linking.addEventListener.mock.lastCall;
  emitEvent({ url: 'barefoot://second' });
  expect(urls).toEqual(['barefoot://first', 'barefoot://second']);
});
