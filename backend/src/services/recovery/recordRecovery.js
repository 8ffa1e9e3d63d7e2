/**
 * Takes back the clients, routes and plans that a restore lost. Several phones
 * may return one record, in any order, so a copy counts only if its revision is
 * above the row's `editRevision`.
 */
import {
  applyCheckIn,
  getClientSearchText,
  mergeRouteStops,
} from '@routebook/domain';
import {findClientByExternalId} from '../../models/catalogModel.js';
import {publishEvent} from '../../models/eventModel.js';
import {enqueueForwarding} from '../../models/jobModel.js';
import {findRecord, insertRecord} from '../../models/recordModel.js';
import {updateSyncedRow} from '../../models/revisionModel.js';
import {hasChanges} from '../../utils/hasChanges.js';
import {findAssignment} from '../assignments.js';
import {getClientChanges} from '../clientService.js';
import {assertKnownIds} from '../references.js';
import {
  serializeClient,
  serializePlan,
  serializeRoute,
} from '../serializers.js';
import {withRecoveryLock} from './recoveryAccess.js';

const EVENT_TYPES = {clients: 'catalog', routes: 'route', plans: 'plan'};

function isNewerCopy(copy, stored) {
  return !stored || copy.revision > stored.editRevision;
}

async function saveRow(transaction, table, stored, fields) {
  const row = stored
    ? await updateSyncedRow(transaction, table, stored, fields)
    : await insertRecord(transaction, table, fields);
  const {companyId, repId} = row;
  await publishEvent(transaction, {companyId, type: EVENT_TYPES[table], repId});
  return row;
}

/**
 * The catalog was read after the restore. So a linked client that is still
 * unknown has left accounting or is listed under another id: it stays archived.
 */
async function getLinkColumns(transaction, companyId, externalId) {
  if (!externalId) {
    return {syncState: 'pending'};
  }
  const owner = await findClientByExternalId(
    transaction,
    companyId,
    externalId,
  );
  return {
    ...(owner ? {duplicateExternalId: externalId} : {externalId}),
    syncState: 'synced',
    archived: true,
  };
}

export function recoverClient({database}, user, id, copy) {
  const {companyId} = user;
  const {externalId, revision, lat, lng, ...details} = copy;
  return withRecoveryLock(database, user, copy, async transaction => {
    const stored = await findRecord(transaction, 'clients', companyId, id);
    if (!isNewerCopy(copy, stored)) {
      return serializeClient(stored);
    }
    const fields = stored
      ? getClientChanges(stored, details)
      : {
          ...details,
          ...(await getLinkColumns(transaction, companyId, externalId)),
          companyId,
          id,
        };
    const client = await saveRow(transaction, 'clients', stored, {
      ...fields,
      lat,
      lng,
      searchText: getClientSearchText({...stored, ...fields}),
      editRevision: revision,
    });
    if (client.syncState === 'pending') {
      await enqueueForwarding(transaction, companyId);
    }
    return serializeClient(client);
  });
}

export function recoverPlan({database}, user, id, copy) {
  const {companyId} = user;
  const {revision, ...fields} = copy;
  const {repId, month} = copy;
  return withRecoveryLock(database, user, copy, async transaction => {
    const stored = await findAssignment(
      transaction,
      'plans',
      {companyId, id},
      {repId, month},
    );
    if (!isNewerCopy(copy, stored)) {
      return serializePlan(stored);
    }
    return serializePlan(
      await saveRow(transaction, 'plans', stored, {
        ...fields,
        ...(!stored && {companyId, id}),
        editRevision: revision,
      }),
    );
  });
}

/** The newer side decides which stops there are; the visits of both count. */
function mergeRouteCopy(stored, copy) {
  const stops = isNewerCopy(copy, stored)
    ? mergeRouteStops(stored?.stops ?? [], copy.stops)
    : stored.stops;
  return copy.stops
    .filter(stop => stop.status !== 'planned')
    .map(stop => ({...stop, stopId: stop.id}))
    .reduce(applyCheckIn, stops);
}

export function recoverRoute({database}, user, id, copy) {
  const {companyId} = user;
  const {repId, date, revision} = copy;
  return withRecoveryLock(database, user, copy, async transaction => {
    const stored = await findAssignment(
      transaction,
      'routes',
      {companyId, id},
      {repId, date},
    );
    const clientIds = copy.stops.map(stop => stop.clientId);
    await assertKnownIds(transaction, 'clients', companyId, clientIds);

    const stops = mergeRouteCopy(stored, copy);
    if (!isNewerCopy(copy, stored) && !hasChanges(stored, {stops})) {
      return serializeRoute(stored);
    }
    return serializeRoute(
      await saveRow(transaction, 'routes', stored, {
        ...(!stored && {companyId, id, repId, date, createdBy: user.id}),
        stops: JSON.stringify(stops),
        editRevision: Math.max(revision, stored?.editRevision ?? 0),
      }),
    );
  });
}
