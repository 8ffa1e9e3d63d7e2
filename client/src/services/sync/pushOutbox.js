import {orderRepository} from '../../repositories/orderRepository';
import {outboxRepository} from '../../repositories/outboxRepository';
import {ApiError} from '../api/ApiError';
import {completeChange, setChangeError} from './localChanges';
import {
  completeOrderRecovery,
  completeOrderWrite,
  rejectOrderWrite,
} from './orderSync';
import {getPullState} from './pullChanges';

/** After this many HTTP 500s, independent entries go ahead of an entry. */
const MAX_BLOCKING_SERVER_ERROR_COUNT = 3;

function isOrderEntry({type}) {
  return type === 'uploadOrder' || type === 'cancelOrder';
}

/** Returns the ids of the records that must reach the server before `entry`. */
function getDependencyIds({recordId, payload}) {
  const references = [payload, payload.order, ...(payload.stops ?? [])];
  return [recordId, ...references.map(reference => reference?.clientId)];
}

/**
 * Takes the next entry to send. An order is marked in the same transaction, so
 * a concurrent cancel either removes the entry first or sees the mark.
 */
function takeNextEntry(database, previousId) {
  return database.runTransaction(
    async transaction => {
      const entry = await outboxRepository.findNextPending(
        transaction,
        previousId,
      );
      if (entry?.type === 'uploadOrder') {
        await orderRepository.update(transaction, entry.recordId, {
          mayExistOnServer: true,
        });
      }
      return entry;
    },
    {isSilent: true},
  );
}

async function completeEntry(transaction, entry, record, userId) {
  await outboxRepository.removeById(transaction, entry.id);
  if (isOrderEntry(entry)) {
    await completeOrderWrite(transaction, record, userId);
  } else if (entry.type === 'recoverOrder') {
    await completeOrderRecovery(transaction, record, userId);
  } else {
    await completeChange(transaction, entry, record);
  }
}

async function rejectEntry(transaction, entry, error) {
  if (!(await outboxRepository.findById(transaction, entry.id))) {
    return; // A cancel replaced the entry while it was in transit.
  }
  if (isOrderEntry(entry)) {
    await outboxRepository.removeById(transaction, entry.id);
    await rejectOrderWrite(transaction, entry, error);
  } else {
    await setChangeError(transaction, entry, error);
  }
}

/** Sends `entry` and stores the outcome. Throws when it must be sent again. */
async function pushEntry({database, api, userId, signal}, entry) {
  const {epoch} = await getPullState(database);
  let record;
  try {
    record = await api.call(entry.type, {
      id: entry.recordId,
      body: entry.payload,
      headers: {'Database-Epoch': epoch},
      signal,
    });
  } catch (error) {
    if (!error.isRejection) {
      throw error;
    }
    if (!error.record) {
      await database.runTransaction(transaction =>
        rejectEntry(transaction, entry, error),
      );
      return;
    }
    record = error.record;
  }
  await database.runTransaction(transaction =>
    completeEntry(transaction, entry, record, userId),
  );
}

/** Counts an HTTP 500 against `entry`; tells whether others may now pass it. */
async function recordServerError(database, entry) {
  const serverErrorCount = entry.serverErrorCount + 1;
  await outboxRepository.update(database, entry.id, {serverErrorCount});
  return serverErrorCount >= MAX_BLOCKING_SERVER_ERROR_COUNT;
}

/**
 * Sends the outbox in creation order. Throws the ApiError of an entry that has
 * to be sent again; a rejected entry is marked and the queue goes on.
 */
export async function pushOutbox(context) {
  const {database} = context;
  const blockedRecordIds = new Set();
  let bypassedError = null;
  let entry = await takeNextEntry(database, 0);
  while (entry) {
    if (getDependencyIds(entry).some(id => blockedRecordIds.has(id))) {
      blockedRecordIds.add(entry.recordId);
    } else {
      try {
        await pushEntry(context, entry);
      } catch (error) {
        const isServerError = error instanceof ApiError && error.status === 500;
        if (!isServerError || !(await recordServerError(database, entry))) {
          throw error;
        }
        blockedRecordIds.add(entry.recordId);
        bypassedError = error;
      }
    }
    entry = await takeNextEntry(database, entry.id);
  }
  if (bypassedError) {
    throw bypassedError;
  }
}
