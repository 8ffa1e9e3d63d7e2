import {addDays} from 'date-fns';
import {
  deleteExpiredSessions,
  extendSession,
  findSessionUser,
  insertSession,
} from '../models/sessionModel.js';
import {ApiError} from '../utils/ApiError.js';
import {createToken, hashSecret} from '../utils/secrets.js';

/** A session expires after this many days without a request. */
const SESSION_LIFETIME_DAYS = 90;
const BEARER_PATTERN = /^Bearer +(\S+)$/i;

export function assertActive(user) {
  if (!user.active) {
    throw new ApiError('USER_DEACTIVATED', 'The user is deactivated.');
  }
}

/** Returns the token of a new session. */
export async function openSession(database, userId) {
  const token = createToken();
  await deleteExpiredSessions(database, userId);
  await insertSession(database, {
    tokenHash: hashSecret(token),
    userId,
    expiresAt: addDays(new Date(), SESSION_LIFETIME_DAYS),
  });
  return token;
}

/** Returns the user row for an Authorization header, or throws 401 or 403. */
export async function authenticate({database}, authorization = '') {
  const token = authorization.match(BEARER_PATTERN)?.[1];
  const user = token && (await findSessionUser(database, hashSecret(token)));
  if (!user) {
    throw new ApiError(
      'UNAUTHENTICATED',
      'The Bearer token is missing, unknown or expired.',
    );
  }
  assertActive(user);

  // Extending at most once a day keeps a write out of most requests.
  const expiresAt = addDays(new Date(), SESSION_LIFETIME_DAYS);
  if (addDays(user.sessionExpiresAt, 1) < expiresAt) {
    await extendSession(database, user.tokenHash, expiresAt);
  }
  return user;
}
