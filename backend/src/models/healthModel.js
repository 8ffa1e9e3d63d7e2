const PING_TIMEOUT_MS = 5000;

export async function pingDatabase(database) {
  await database.raw('SELECT 1').timeout(PING_TIMEOUT_MS);
}
