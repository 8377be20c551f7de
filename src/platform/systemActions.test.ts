import { createSystemActions } from './systemActions';

it('shares text as the message, which both platforms accept', async () => {
  const library = { share: jest.fn() };
  await createSystemActions({}, library).shareText('K7QM 4XHD');
  expect(library.share).toHaveBeenCalledWith({ message: 'K7QM 4XHD' });
});
