export const FORWARD_TASK = 'forward';
export const REFRESH_TASK = 'refresh';

/**
 * A company has at most one waiting job per task, and adding another replaces
 * its `runAt`. A job only says that work may be due: the tables say which.
 */
function buildJobCall(database, task, companyId, runAt = null) {
  return database.raw(
    'graphile_worker.add_job(?, ?, run_at => ?, job_key => ?)',
    [task, JSON.stringify({companyId}), runAt, `${task}:${companyId}`],
  );
}

async function addCompanyJob(database, task, companyId, runAt) {
  const jobCall = buildJobCall(database, task, companyId, runAt);
  await database.raw('SELECT FROM ?', [jobCall]);
}

/** The SQL expression of `enqueueForwarding`, for use in another statement. */
export function buildForwardingCall(database, companyId) {
  return buildJobCall(database, FORWARD_TASK, companyId);
}

/** Call it in the transaction that stores the work, under the company lock. */
export function enqueueForwarding(database, companyId, runAt) {
  return addCompanyJob(database, FORWARD_TASK, companyId, runAt);
}

export function enqueueRefresh(database, companyId) {
  return addCompanyJob(database, REFRESH_TASK, companyId);
}
