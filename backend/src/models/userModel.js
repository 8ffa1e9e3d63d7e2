export function findUserByEmail(database, email) {
  return database('users').where({email}).first();
}

export function findUserByInvitation(database, invitationHash) {
  return database('users')
    .where({invitationHash})
    .where('invitationExpiresAt', '>', database.fn.now())
    .first();
}

/** Returns undefined when the e-mail address is taken. */
export async function insertUser(transaction, fields) {
  const [user] = await transaction('users')
    .insert(fields, '*')
    .onConflict()
    .ignore();
  return user;
}

export async function hasOtherActiveAdmin(database, user) {
  const admin = await database('users')
    .where({companyId: user.companyId, isAdmin: true, active: true})
    .whereNot({id: user.id})
    .first('id');
  return Boolean(admin);
}
