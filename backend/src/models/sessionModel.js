/** Returns the session's user, with `tokenHash`, `sessionExpiresAt` and `databaseEpoch`. */
export async function findSessionUser(database, tokenHash) {
  const {rows} = await database.raw(
    `SELECT users.*, "tokenHash", "expiresAt" AS "sessionExpiresAt",
       (SELECT epoch FROM "databaseState") AS "databaseEpoch"
     FROM sessions JOIN users ON users.id = sessions."userId"
     WHERE "tokenHash" = ? AND "expiresAt" > now()`,
    [tokenHash],
  );
  return rows[0];
}

export async function insertSession(database, session) {
  await database('sessions').insert(session);
}

export async function extendSession(database, tokenHash, expiresAt) {
  await database('sessions').where({tokenHash}).update({expiresAt});
}

export async function deleteSession(database, tokenHash) {
  await database('sessions').where({tokenHash}).delete();
}

export async function deleteUserSessions(database, userId, keptTokenHash = '') {
  await database('sessions')
    .where({userId})
    .whereNot({tokenHash: keptTokenHash})
    .delete();
}

export async function deleteExpiredSessions(database, userId) {
  await database('sessions')
    .where({userId})
    .where('expiresAt', '<', database.fn.now())
    .delete();
}
