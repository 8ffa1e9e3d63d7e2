export const FORWARDING_TASK = 'forward';

/**
 * Adds the company's forwarding job, which runs once `transaction` commits.
 * The job key merges it with one that is already waiting.
 */
export async function scheduleForwarding(transaction, companyId) {
  await transaction.raw(
    'SELECT 1 FROM graphile_worker.add_job(?, ?, job_key => ?)',
    [FORWARDING_TASK, {companyId}, `${FORWARDING_TASK}:${companyId}`],
  );
}
