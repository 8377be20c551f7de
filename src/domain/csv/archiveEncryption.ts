/** WinZip's AES-256 encryption, with which Zepp protects its export. fflate does not decrypt. */
import { ecb } from '@noble/ciphers/aes';
import { concatBytes, equalBytes } from '@noble/ciphers/utils';
import { hmac } from '@noble/hashes/hmac';
import { sha1 } from '@noble/hashes/legacy';
import { pbkdf2 } from '@noble/hashes/pbkdf2';
import { strToU8, Unzip, UnzipPassThrough } from 'fflate';

import type { Steps } from './steps';

export const AES_COMPRESSION_METHOD = 99;

/** An entry is a salt, a password verifier, the ciphertext and an authentication code. */
const SALT_LENGTH = 16;
const VERIFIER_LENGTH = 2;
const AUTHENTICATION_CODE_LENGTH = 10;
const KEY_LENGTH = 32;
const BLOCK_LENGTH = 16;
const KEY_ITERATION_COUNT = 1000;
const CHUNK_LENGTH = 64 * 1024;

class EncryptedEntryReader extends UnzipPassThrough {
  static override compression = AES_COMPRESSION_METHOD;
}

/** Returns the stored bytes of an encrypted entry. */
export function* readEncryptedEntry(archive: Uint8Array, name: string): Steps<Uint8Array> {
  const entry = { chunks: [] as Uint8Array[], isComplete: false };
  const reader = new Unzip((file) => {
    if (file.name !== name) return;
    file.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      entry.chunks.push(chunk);
      entry.isComplete = isFinal;
    };
    file.start();
  });
  reader.register(EncryptedEntryReader);

  for (let offset = 0; offset < archive.length; offset += CHUNK_LENGTH) {
    reader.push(archive.subarray(offset, offset + CHUNK_LENGTH));
    if (entry.isComplete) return concatBytes(...entry.chunks);
    yield offset / archive.length;
  }
  throw new Error(`The archive ends inside the entry with name=${name}`);
}

/** Returns null when `password` does not authenticate `entry`. */
export function decryptEntry(entry: Uint8Array, password: string): Uint8Array | null {
  const salt = entry.subarray(0, SALT_LENGTH);
  const ciphertext = entry.subarray(SALT_LENGTH + VERIFIER_LENGTH, -AUTHENTICATION_CODE_LENGTH);
  const keys = pbkdf2(sha1, strToU8(password), salt, {
    c: KEY_ITERATION_COUNT,
    dkLen: 2 * KEY_LENGTH,
  });
  const expectedCode = hmac(sha1, keys.subarray(KEY_LENGTH), ciphertext).subarray(
    0,
    AUTHENTICATION_CODE_LENGTH,
  );
  if (!equalBytes(expectedCode, entry.subarray(-AUTHENTICATION_CODE_LENGTH))) return null;

  const keystream = createKeystream(keys.subarray(0, KEY_LENGTH), ciphertext.length);
  return ciphertext.map((byte, index) => byte ^ (keystream[index] ?? 0));
}

/** The counter starts at 1 and is little-endian, unlike that of standard CTR mode. */
function createKeystream(key: Uint8Array, byteCount: number): Uint8Array {
  const blockCount = Math.ceil(byteCount / BLOCK_LENGTH);
  const counters = new DataView(new ArrayBuffer(blockCount * BLOCK_LENGTH));
  for (let index = 0; index < blockCount; index++) {
    counters.setUint32(index * BLOCK_LENGTH, index + 1, true);
  }
  return ecb(key, { disablePadding: true }).encrypt(new Uint8Array(counters.buffer));
}
