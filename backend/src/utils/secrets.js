import {createHash, randomBytes, randomInt} from 'node:crypto';

/** Has no 0, 1, I or O, which are confused when a code is typed. */
const INVITATION_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const INVITATION_LENGTH = 16;
const TOKEN_BYTE_COUNT = 32;

export function hashSecret(secret) {
  return createHash('sha256').update(secret).digest('base64url');
}

export function createToken() {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

/** Returns 80 random bits in the form XXXX-XXXX-XXXX-XXXX. */
export function createInvitationCode() {
  const characters = Array.from(
    {length: INVITATION_LENGTH},
    () => INVITATION_ALPHABET[randomInt(INVITATION_ALPHABET.length)],
  );
  return characters.join('').match(/.{4}/g).join('-');
}

/** Ignores case, spaces and dashes in `invitationCode`. */
export function hashInvitationCode(invitationCode) {
  return hashSecret(invitationCode.toUpperCase().replace(/[\s\p{Pd}]/gu, ''));
}
