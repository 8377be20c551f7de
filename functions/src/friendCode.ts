import { randomInt } from 'node:crypto';
import { z } from 'zod';

// Omits 0, O, 1, I and L, which are easily confused.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 8;

/** Ignores case and spaces. */
export const friendCodeSchema = z
  .string()
  .overwrite((text) => text.replace(/\s/g, '').toUpperCase())
  .regex(new RegExp(`^[${ALPHABET}]{${CODE_LENGTH}}$`));

export function generateFriendCode(): string {
  return Array.from({ length: CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}
