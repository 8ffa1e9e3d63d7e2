import {getRetryDelayMs} from '@routebook/domain';
import {findCompany, updateCompany} from '../../models/companyModel.js';
import {publishEvent} from '../../models/eventModel.js';
import {
  findDueClients,
  findDueOrders,
  findNextForwardingTime,
  getTimeAfter,
  updateInternalColumns,
} from '../../models/forwardingModel.js';
import {enqueueForwarding} from '../../models/jobModel.js';
import {withCompanyLock, withCurrentRow} from '../../models/revisionModel.js';
import {createRun, reportFailure} from './accountingRun.js';
import {forwardClient} from './clientForwarding.js';
import {forwardOrder} from './orderForwarding.js';

/** After this many records a company yields its worker to the others. */
const BATCH_SIZE = 25;

/** A retry that was requested during a failing call must not be postponed. */
function isSameInstant(left, right) {
  return left.getTime() === right.getTime();
}

async function findDueWork(database, companyId) {
  const orders = await findDueOrders(database, companyId, BATCH_SIZE);
  const clients = await findDueClients(database, companyId, BATCH_SIZE);
  return [
    ...orders.map(row => ({table: 'orders', row})),
    ...clients.map(row => ({table: 'clients', row})),
  ];
}

function postponeRecord({database}, {table, row}) {
  return withCurrentRow(
    database,
    table,
    row,
    async (transaction, storedRow) => {
      if (isSameInstant(storedRow.nextAttemptAt, row.nextAttemptAt)) {
        const failureCount = storedRow.failureCount + 1;
        await updateInternalColumns(transaction, table, row, {
          failureCount,
          nextAttemptAt: getTimeAfter(
            transaction,
            getRetryDelayMs(failureCount),
          ),
        });
      }
    },
  );
}

/**
 * Forwards `work` up to the first failure, which it returns. If accounting
 * still answers, only that record waits and the others go ahead of it. If it
 * does not, this throws, and the whole queue waits and keeps its order.
 */
async function forwardWork(run, work) {
  for (const {table, row} of work) {
    try {
      if (table === 'clients') {
        await forwardClient(run, row);
      } else if (!(await forwardOrder(run, row))) {
        // The next run reads it again, still ahead of the later orders.
        break;
      }
    } catch (error) {
      const failure = reportFailure(run, row.companyId, error);
      await run.connector.checkConnection();
      await postponeRecord(run, {table, row});
      return failure;
    }
  }
  return null;
}

function saveOutcome({database}, runCompany, {failure, isOutage}) {
  const companyId = runCompany.id;
  return withCompanyLock(database, companyId, async (transaction, company) => {
    if (!isSameInstant(company.outageRetryAt, runCompany.outageRetryAt)) {
      return;
    }
    const outageCount = isOutage ? company.outageCount + 1 : 0;
    const delayMs = isOutage ? getRetryDelayMs(outageCount) : 0;
    await updateCompany(transaction, companyId, {
      forwardingFailure: failure,
      outageCount,
      outageRetryAt: getTimeAfter(transaction, delayMs),
    });
    if (failure?.kind !== company.forwardingFailure?.kind) {
      await publishEvent(transaction, {companyId, type: 'catalog'});
    }
  });
}

/**
 * Forwards a batch of the company's due orders and clients. The caller holds
 * the company's forwarding lock; `context.signal` aborts the run.
 */
export async function forwardCompany(context, companyId) {
  const company = await findCompany(context.database, companyId);
  const work = await findDueWork(context.database, companyId);
  if (!company.accountingSettings || work.length === 0) {
    return;
  }
  let outcome;
  try {
    const failure = await forwardWork(createRun(context, company), work);
    outcome = {failure, isOutage: false};
  } catch (error) {
    const failure = reportFailure(context, companyId, error);
    outcome = {failure, isOutage: true};
  }
  if (outcome.failure || company.forwardingFailure) {
    await saveOutcome(context, company, outcome);
  }
}

/**
 * Adds the job for the company's earliest waiting work. Call it after the
 * forwarding lock is released: it stands in for every job that found the lock
 * held. The company lock makes it see an upload that is about to commit.
 */
export function scheduleNextForwarding({database}, companyId) {
  return withCompanyLock(database, companyId, async transaction => {
    const runAt = await findNextForwardingTime(transaction, companyId);
    if (runAt) {
      await enqueueForwarding(transaction, companyId, runAt);
    }
  });
}

/** Ends the backoff of an outage. Call it under the company lock. */
export async function resumeForwarding(transaction, companyId) {
  await updateCompany(transaction, companyId, {
    outageRetryAt: transaction.fn.now(),
  });
  await enqueueForwarding(transaction, companyId);
}
