import {z} from 'zod';

const INVITE_CODE_LENGTH = 8;

/** Leaves out the look-alikes 0 and O, 1, I and L, 2 and Z, 5 and S, 8 and B, U and V. */
export const INVITE_CODE_ALPHABET = '34679ACDEFGHJKMNPQRTWXY';

const GROUP_LENGTH = INVITE_CODE_LENGTH / 2;

/** `getRandomIndex(length)` must be uniform over [0, length) and cryptographically secure. */
export function generateInviteCode(getRandomIndex: (length: number) => number): string {
  return Array.from({length: INVITE_CODE_LENGTH}, () =>
    INVITE_CODE_ALPHABET.charAt(getRandomIndex(INVITE_CODE_ALPHABET.length)),
  ).join('');
}

/**
 * Takes the code from a pasted link or invitation. Removes whitespace, dashes and the invisible
 * marks that messaging apps add, and uppercases.
 */
function normalizeInviteCode(text: string): string {
  return (/\?code=([\w-]+)/.exec(text)?.[1] ?? text)
    .normalize('NFKC')
    .replace(/[\s\-\u200b-\u2015\u2212]/g, '')
    .toUpperCase();
}

export function formatInviteCode(inviteCode: string): string {
  return `${inviteCode.slice(0, GROUP_LENGTH)}-${inviteCode.slice(GROUP_LENGTH)}`;
}

/** Accepts characters outside INVITE_CODE_ALPHABET, so that such a code is reported as not found. */
export const inviteCodeSchema = z
  .string()
  .overwrite(normalizeInviteCode)
  .regex(
    new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`),
    `An invite code has ${INVITE_CODE_LENGTH} letters and numbers.`,
  );
