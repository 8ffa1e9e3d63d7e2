import argon2 from 'argon2';
import {publishAccessChange} from '../models/eventModel.js';
import {findRecord} from '../models/recordModel.js';
import {withCompanyLock} from '../models/revisionModel.js';
import {deleteSession, deleteUserSessions} from '../models/sessionModel.js';
import {findUserByEmail, findUserByInvitation} from '../models/userModel.js';
import {ApiError} from '../utils/ApiError.js';
import {hashInvitationCode} from '../utils/secrets.js';
import {limitFailures} from './rateLimitService.js';
import {serializeUser} from './serializers.js';
import {assertActive, openSession} from './sessionService.js';
import {NO_INVITATION, updateUserAccess} from './userService.js';

function createCredentialsError() {
  return new ApiError(
    'INVALID_CREDENTIALS',
    'The e-mail address or the password is wrong.',
  );
}

function createInvitationError() {
  return new ApiError(
    'INVALID_INVITATION',
    'The invitation code is unknown, used or expired.',
  );
}

function hashPassword(password) {
  return argon2.hash(password, {type: argon2.argon2id});
}

/** Takes as long without a hash, so that timing does not reveal an account. */
async function verifyPassword(passwordHash, password) {
  if (passwordHash) {
    return argon2.verify(passwordHash, password);
  }
  await hashPassword(password);
  return false;
}

async function startSession(transaction, user) {
  assertActive(user);
  const token = await openSession(transaction, user.id);
  return {token, user: serializeUser(user)};
}

/** Returns `{token, user}`. `address` is the caller's IP address. */
export async function logIn({database}, {email, password}, address) {
  const limits = [
    {keyParts: ['login', email, address], maxFailureCount: 10},
    {keyParts: ['loginEmail', email], maxFailureCount: 100},
    {keyParts: ['loginAddress', address], maxFailureCount: 100},
  ];
  const verifiedUser = await limitFailures(database, limits, async () => {
    const user = await findUserByEmail(database, email);
    return (await verifyPassword(user?.passwordHash, password)) && user;
  });
  if (!verifiedUser) {
    throw createCredentialsError();
  }
  const {companyId, id, passwordHash} = verifiedUser;
  // The lock orders this session against a password change, which must end it.
  return withCompanyLock(database, companyId, async transaction => {
    const user = await findRecord(transaction, 'users', companyId, id);
    if (user.passwordHash !== passwordHash) {
      throw createCredentialsError();
    }
    return startSession(transaction, user);
  });
}

/** Sets the password, ends earlier sessions, and returns `{token, user}`. */
export async function activateUser({database}, activation, address) {
  const invitationHash = hashInvitationCode(activation.invitationCode);
  const invitedUser = await limitFailures(
    database,
    [{keyParts: ['activation', address], maxFailureCount: 20}],
    () => findUserByInvitation(database, invitationHash),
  );
  if (!invitedUser) {
    throw createInvitationError();
  }
  const passwordHash = await hashPassword(activation.password);
  return withCompanyLock(database, invitedUser.companyId, async transaction => {
    const user = await findUserByInvitation(transaction, invitationHash);
    if (!user) {
      throw createInvitationError();
    }
    await deleteUserSessions(transaction, user.id);
    const changes = {passwordHash, ...NO_INVITATION};
    return startSession(
      transaction,
      await updateUserAccess(transaction, user, changes),
    );
  });
}

export function logOut({database}, user) {
  return database.transaction(async transaction => {
    await deleteSession(transaction, user.tokenHash);
    await publishAccessChange(transaction, user);
  });
}

/** Ends the user's other sessions, and returns the user's record. */
export async function changePassword({database}, user, passwords) {
  const isVerified = await limitFailures(
    database,
    [{keyParts: ['password', user.id], maxFailureCount: 10}],
    () => verifyPassword(user.passwordHash, passwords.currentPassword),
  );
  if (!isVerified) {
    throw new ApiError('WRONG_PASSWORD', 'currentPassword is wrong.');
  }
  const passwordHash = await hashPassword(passwords.newPassword);
  return withCompanyLock(database, user.companyId, async transaction => {
    await deleteUserSessions(transaction, user.id, user.tokenHash);
    const changes = {passwordHash, ...NO_INVITATION};
    return serializeUser(await updateUserAccess(transaction, user, changes));
  });
}
