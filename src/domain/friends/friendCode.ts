import { z } from 'zod/v3';

const CODE_LENGTH = 8;
const GROUP_LENGTH = 4;
const INVITATION = 'Add me on Barefoot. My friend code is';

/** Parses a typed code or a pasted invitation, ignoring case, spaces and hyphens. */
export const friendCodeSchema = z
  .string()
  .transform((text) => text.replace(INVITATION, '').replace(/[\s-]/g, '').toUpperCase())
  .pipe(
    z
      .string()
      .regex(
        new RegExp(`^[A-Z0-9]{${CODE_LENGTH}}$`),
        `A code has ${CODE_LENGTH} letters and digits`,
      )
      .regex(/^[^0O1IL]*$/, 'Codes never contain 0, O, 1, I or L'),
  );

/** Returns "K7QM 4XHD". */
export function formatFriendCode(friendCode: string): string {
  return `${friendCode.slice(0, GROUP_LENGTH)} ${friendCode.slice(GROUP_LENGTH)}`;
}

export function formatInvitation(friendCode: string): string {
  return `${INVITATION} ${formatFriendCode(friendCode)}`;
}
