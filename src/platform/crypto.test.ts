import { createCrypto } from './crypto';

it('hashes with SHA-256', async () => {
  const library = { CryptoDigestAlgorithm: { SHA256: 'SHA-256' }, digestStringAsync: jest.fn() };
  await createCrypto(library).hashSha256('salt:1234');
  expect(library.digestStringAsync).toHaveBeenCalledWith('SHA-256', 'salt:1234');
});
