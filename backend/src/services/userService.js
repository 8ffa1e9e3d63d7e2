import {deriveId} from '@routebook/domain';
import {addDays} from 'date-fns';
import {publishAccessChange, publishEvent} from '../models/eventModel.js';
import {updateSyncedRow, withCompanyLock} from '../models/revisionModel.js';
import {deleteUserSessions} from '../models/sessionModel.js';
import {
  findUserByEmail,
  hasOtherActiveAdmin,
  insertUser,
} from '../models/userModel.js';
import {ApiError} from '../utils/ApiError.js';
import {hasChanges} from '../utils/hasChanges.js';
import {createInvitationCode, hashInvitationCode} from '../utils/secrets.js';
import {getRecord} from './references.js';
import {serializeUser} from './serializers.js';

const INVITATION_LIFETIME_DAYS = 7;

export const NO_INVITATION = {invitationHash: null, invitationExpiresAt: null};

function getInvitationColumns(invitationCode) {
  return {
    invitationHash: hashInvitationCode(invitationCode),
    invitationExpiresAt: addDays(new Date(), INVITATION_LIFETIME_DAYS),
  };
}

function assertAdminIsSupervisor({role, isAdmin}) {
  if (isAdmin && role !== 'supervisor') {
    throw new ApiError(
      'ADMIN_MUST_BE_SUPERVISOR',
      'isAdmin requires role supervisor.',
    );
  }
}

function isActiveAdmin(user) {
  return user.isAdmin && user.active;
}

function announceUser(transaction, {companyId, id}) {
  return publishEvent(transaction, {companyId, type: 'catalog', repId: id});
}

/** Updates a user under the company's lock, and rechecks their open sockets. */
export async function updateUserAccess(transaction, user, changes) {
  const updatedUser = await updateSyncedRow(
    transaction,
    'users',
    user,
    changes,
  );
  await publishAccessChange(transaction, updatedUser);
  await announceUser(transaction, updatedUser);
  return updatedUser;
}

/** Returns `{user, invitationCode}`. */
export async function addInvitedUser(transaction, companyId, fields) {
  assertAdminIsSupervisor(fields);
  const invitationCode = createInvitationCode();
  const user = await insertUser(transaction, {
    ...fields,
    ...getInvitationColumns(invitationCode),
    companyId,
    // A user whom a restore lost is invited again, and finds their phone's data.
    id: deriveId('user', companyId, fields.email),
  });
  if (!user) {
    throw new ApiError(
      'EMAIL_TAKEN',
      `${fields.email} already has an account.`,
    );
  }
  await announceUser(transaction, user);
  return {user: serializeUser(user), invitationCode};
}

export function inviteUser({database}, {companyId}, fields) {
  return withCompanyLock(database, companyId, transaction =>
    addInvitedUser(transaction, companyId, fields),
  );
}

/** A user who becomes a rep stops being an admin. */
export function changeUser({database}, {companyId}, userId, requestedChanges) {
  const changes = {
    ...(requestedChanges.role === 'rep' && {isAdmin: false}),
    ...(requestedChanges.active === false && NO_INVITATION),
    ...requestedChanges,
  };
  return withCompanyLock(database, companyId, async transaction => {
    const user = await getRecord(transaction, 'users', companyId, userId);
    if (!hasChanges(user, changes)) {
      return serializeUser(user);
    }
    const changedUser = {...user, ...changes};
    assertAdminIsSupervisor(changedUser);
    const isAdminRemoved = isActiveAdmin(user) && !isActiveAdmin(changedUser);
    if (isAdminRemoved && !(await hasOtherActiveAdmin(transaction, user))) {
      throw new ApiError('LAST_ADMIN', 'A company needs one active admin.');
    }
    // A deactivated user's tokens stay, to be answered with USER_DEACTIVATED.
    // They must not work again after a reactivation.
    if (!user.active && changedUser.active) {
      await deleteUserSessions(transaction, userId);
    }
    return serializeUser(await updateUserAccess(transaction, user, changes));
  });
}

/** Replaces the user's invitation. Their password works until it is used. */
export function renewInvitation({database}, {companyId}, userId) {
  return withCompanyLock(database, companyId, async transaction => {
    const user = await getRecord(transaction, 'users', companyId, userId);
    const invitationCode = createInvitationCode();
    const columns = getInvitationColumns(invitationCode);
    await updateSyncedRow(transaction, 'users', user, columns);
    return {invitationCode};
  });
}

export async function renewInvitationByEmail(context, email) {
  const user = await findUserByEmail(context.database, email);
  if (!user) {
    throw new ApiError('NOT_FOUND', `No user has the e-mail address ${email}.`);
  }
  if (!user.active) {
    throw new ApiError(
      'USER_DEACTIVATED',
      `${email} is deactivated. An admin of the company must reactivate the user first.`,
    );
  }
  return renewInvitation(context, user, user.id);
}
