/**
 * A stored client, route or plan is always the server's record with this
 * phone's outbox entries applied on top, so a pull never hides a local change.
 * Orders have their own rules in `orderSync.js`.
 */
import {
  applyCheckIn,
  getEditableClientFields,
  mergeRouteStops,
} from '@routebook/domain';
import {clientRepository} from '../../repositories/clientRepository';
import {outboxRepository} from '../../repositories/outboxRepository';
import {planRepository} from '../../repositories/planRepository';
import {routeRepository} from '../../repositories/routeRepository';
import {applyClientChanges, createLocalClient} from '../clients/clientRecords';

function applyClientEdit(
  storedClient,
  {recordId, payload, errorCode, errorText},
) {
  const client = storedClient ?? createLocalClient(recordId, 'pending');
  const state = errorCode
    ? {syncState: 'error', errorText}
    : {syncState: client.externalId ? 'synced' : 'pending', errorText: null};
  return applyClientChanges(client, {
    ...getEditableClientFields(client, payload),
    ...state,
  });
}

function applyRouteEdit(storedRoute, {recordId, payload}) {
  const route = storedRoute ?? {
    ...payload,
    id: recordId,
    revision: 0,
    stops: [],
  };
  return {...route, stops: mergeRouteStops(route.stops, payload.stops)};
}

/** A copy for a restored server shows as it is, and counts as not stored there. */
function applyCopy(record, {payload}) {
  return {...payload, revision: 0};
}

/**
 * The types of outbox entry, named after their endpoints. `apply(record, entry)`
 * returns the changed record; `record` is null when the entry creates it.
 */
const CHANGE_TYPES = {
  saveClient: {repository: clientRepository, apply: applyClientEdit},
  saveClientLocation: {
    repository: clientRepository,
    apply: (client, {payload}) => ({...client, ...payload}),
  },
  saveRoute: {repository: routeRepository, apply: applyRouteEdit},
  checkIn: {
    repository: routeRepository,
    apply: (route, {payload}) => ({
      ...route,
      stops: applyCheckIn(route.stops, payload),
    }),
  },
  savePlan: {
    repository: planRepository,
    apply: (plan, {recordId, payload}) => ({
      revision: 0,
      ...plan,
      ...payload,
      id: recordId,
    }),
  },
  recoverClient: {repository: clientRepository, apply: applyCopy},
  recoverPlan: {repository: planRepository, apply: applyCopy},
  recoverRoute: {repository: routeRepository, apply: applyCopy},
};

function applyEntry(record, entry) {
  return CHANGE_TYPES[entry.type].apply(record, entry);
}

async function applyToStoredRecord(transaction, entry) {
  const {repository} = CHANGE_TYPES[entry.type];
  const record = await repository.findById(transaction, entry.recordId);
  await repository.saveAll(transaction, [applyEntry(record, entry)]);
}

/** Applies `entry` (`{type, recordId, payload}`) on the phone and queues it. */
export async function enqueueChange(transaction, entry) {
  // Every type but a check-in holds the whole edit, so it supersedes older ones.
  if (entry.type !== 'checkIn') {
    const olderEntries = await outboxRepository.listByRecord(
      transaction,
      entry.recordId,
    );
    for (const {id, type, errorCode} of olderEntries) {
      if (type === entry.type && errorCode) {
        await outboxRepository.removeById(transaction, id);
      }
    }
  }
  await applyToStoredRecord(transaction, entry);
  await outboxRepository.add(transaction, entry);
}

/** Saves the server's `records` with the matching outbox `entries` on top. */
export function saveServerRecords(transaction, repository, records, entries) {
  const changedIds = new Set(entries.map(entry => entry.recordId));
  return repository.saveAll(
    transaction,
    records.map(record =>
      changedIds.has(record.id)
        ? entries
            .filter(entry => entry.recordId === record.id)
            .reduce(applyEntry, record)
        : record,
    ),
  );
}

/** Adopts the `record` with which the server answered `entry`. */
export async function completeChange(transaction, entry, record) {
  const {repository} = CHANGE_TYPES[entry.type];
  const storedRecord = await repository.findById(transaction, record.id);
  if (!storedRecord || record.revision >= storedRecord.revision) {
    const laterEntries = await outboxRepository.listByRecord(
      transaction,
      record.id,
    );
    await saveServerRecords(transaction, repository, [record], laterEntries);
  }
}

/** Sets or clears the rejection of `entry`; `error` is an ApiError or null. */
export async function setChangeError(transaction, entry, error) {
  const rejection = {
    errorCode: error?.code ?? null,
    errorText: error?.message ?? null,
  };
  await outboxRepository.update(transaction, entry.id, rejection);
  if (entry.type === 'recoverOrder') {
    return;
  }
  const entries = await outboxRepository.listByRecord(
    transaction,
    entry.recordId,
  );
  for (const recordEntry of entries) {
    await applyToStoredRecord(transaction, recordEntry);
  }
}

/** Drops `entry`. The caller pulls everything again for the server's version. */
export async function removeChange(transaction, entry) {
  const {repository} = CHANGE_TYPES[entry.type];
  await outboxRepository.removeById(transaction, entry.id);
  const record = await repository.findById(transaction, entry.recordId);
  const otherEntries = await outboxRepository.listByRecord(
    transaction,
    entry.recordId,
  );
  if (record.revision === 0 && otherEntries.length === 0) {
    await repository.removeById(transaction, entry.recordId);
  }
}
