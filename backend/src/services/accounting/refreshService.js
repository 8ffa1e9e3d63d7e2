import {currencySchema} from '@routebook/domain';
import {beginRefresh, updateCompany} from '../../models/companyModel.js';
import {publishEvent} from '../../models/eventModel.js';
import {
  findNextForwardingTime,
  getTimeAfter,
  makeWaitingWorkDue,
} from '../../models/forwardingModel.js';
import {enqueueRefresh} from '../../models/jobModel.js';
import {withCompanyLock} from '../../models/revisionModel.js';
import {createRun, reportFailure} from './accountingRun.js';
import {importCatalog} from './catalogImport.js';
import {resumeForwarding} from './forwardingService.js';

/** The sweep runs every 10 s, so it starts the refresh within five minutes. */
const REFRESH_DELAY_MS = (5 * 60 - 10) * 1000;

/** Checks the connection and returns accounting's currency code, or null. */
export async function fetchCurrency(connector) {
  const {currency} = await connector.checkConnection();
  return currencySchema.safeParse(currency).data ?? null;
}

/** Imports the catalog and returns the changes to the company's row. */
async function readAccounting(context, company) {
  try {
    const startedAt = new Date();
    const run = createRun(context, company);
    const currency = await fetchCurrency(run.connector);
    const {skippedRowCount, skippedRows} = await importCatalog(run);
    return {
      ...(currency && {currency}),
      catalogRefreshedAt: startedAt,
      skippedRowCount,
      skippedRows: JSON.stringify(skippedRows),
      refreshFailure: null,
    };
  } catch (error) {
    return {refreshFailure: reportFailure(context, company.id, error)};
  }
}

/**
 * Refreshes the company's catalog if that is due. The caller holds the
 * company's refresh lock; `context.signal` aborts the run.
 */
export async function refreshCompany(context, companyId) {
  const runCompany = await beginRefresh(context.database, companyId);
  if (!runCompany) {
    return;
  }
  const changes = await readAccounting(context, runCompany);
  await withCompanyLock(
    context.database,
    companyId,
    async (transaction, company) => {
      if (company.accountingSettings !== runCompany.accountingSettings) {
        return;
      }
      const isOutageOver = company.outageCount > 0 && !changes.refreshFailure;
      // Without waiting work, no forwarding run will come to clear its failure.
      const isFailureOver =
        isOutageOver || !(await findNextForwardingTime(transaction, companyId));
      await updateCompany(transaction, companyId, {
        ...changes,
        ...(isFailureOver && {forwardingFailure: null, outageCount: 0}),
        nextRefreshAt: getTimeAfter(transaction, REFRESH_DELAY_MS),
      });
      if (isOutageOver) {
        await resumeForwarding(transaction, companyId);
      }
      await publishEvent(transaction, {companyId, type: 'catalog'});
    },
  );
}

/**
 * Adds one job for all the requests that arrived during a refresh. Call it
 * after the refresh lock is released.
 */
export function scheduleNextRefresh({database}, companyId) {
  return withCompanyLock(database, companyId, async (transaction, company) => {
    if (company.isRefreshRequested) {
      await enqueueRefresh(transaction, companyId);
    }
  });
}

/** Starts a refresh and retries waiting work. Call it under the company lock. */
export async function requestRefresh(transaction, companyId) {
  await updateCompany(transaction, companyId, {isRefreshRequested: true});
  await enqueueRefresh(transaction, companyId);
  await makeWaitingWorkDue(transaction, companyId);
  await resumeForwarding(transaction, companyId);
}
