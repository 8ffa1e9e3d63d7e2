import {differenceInSeconds} from 'date-fns';
import {
  advanceRevisions,
  deleteAllSessions,
  findLastActivityTime,
  isLoadedFromDump,
  markCompaniesRestored,
  markOrdersRestored,
  replaceEpoch,
} from '../../models/restoreModel.js';
import {StartupError} from '../../utils/StartupError.js';

// A dump cannot tell what was issued after it, nor that it was restored before.
// So both counters move by the clock, at a rate that real use stays below.
const REVISIONS_PER_MS = 100;
const INVOICES_PER_SECOND = 1;
const MIN_INVOICE_GAP = 1000;

export async function assertRestoreFinished(database) {
  if (await isLoadedFromDump(database)) {
    throw new StartupError(
      'The database was loaded from a dump. Run "npm run database:restored" first, ' +
        'or the server would issue invoice numbers twice.',
    );
  }
}

/** Prepares a database that was restored from a backup. Returns its companies. */
export function finishRestore({database}) {
  return database.transaction(async transaction => {
    const now = new Date();
    const lastActivityAt = (await findLastActivityTime(transaction)) ?? now;
    const ageSeconds = Math.max(differenceInSeconds(now, lastActivityAt), 0);
    await replaceEpoch(transaction);
    // The dump holds sessions that were ended since.
    await deleteAllSessions(transaction);
    await markOrdersRestored(transaction);
    return markCompaniesRestored(transaction, {
      firstRevision: await advanceRevisions(
        transaction,
        now.getTime() * REVISIONS_PER_MS,
      ),
      invoiceGap: MIN_INVOICE_GAP + ageSeconds * INVOICES_PER_SECOND,
    });
  });
}
