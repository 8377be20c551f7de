import type * as ExpoCrypto from 'expo-crypto';

export interface Crypto {
  /** Returns a version 4 UUID from a cryptographically secure generator. */
  createUuid(): string;
  /** Returns the SHA-256 digest of `text` in hexadecimal. */
  hashSha256(text: string): Promise<string>;
}

export function createCrypto(library: typeof ExpoCrypto): Crypto {
  return {
    createUuid: () => library.randomUUID(),
    hashSha256: (text) => library.digestStringAsync(library.CryptoDigestAlgorithm.SHA256, text),
  };
}
