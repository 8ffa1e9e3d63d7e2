import {
  getClientSearchText,
  getEditableClientFields,
  isOwnedByAccounting,
} from '@routebook/domain';
import {publishEvent} from '../models/eventModel.js';
import {enqueueForwarding} from '../models/jobModel.js';
import {
  findRecord,
  getAttemptReset,
  insertRecord,
} from '../models/recordModel.js';
import {
  getEditStamp,
  updateSyncedRow,
  withCompanyLock,
} from '../models/revisionModel.js';
import {hasChanges} from '../utils/hasChanges.js';
import {getRecord} from './references.js';
import {serializeClient} from './serializers.js';

async function announceClient(transaction, client) {
  const {companyId} = client;
  if (client.syncState === 'pending') {
    await enqueueForwarding(transaction, companyId);
  }
  await publishEvent(transaction, {companyId, type: 'catalog'});
  return client;
}

async function createClient(transaction, fields) {
  const client = await insertRecord(transaction, 'clients', {
    ...fields,
    syncState: 'pending',
    searchText: getClientSearchText(fields),
  });
  return announceClient(transaction, client);
}

async function updateClient(transaction, client, changes) {
  if (!hasChanges(client, changes)) {
    return client;
  }
  const updatedClient = await updateSyncedRow(transaction, 'clients', client, {
    ...changes,
    ...getAttemptReset(transaction),
    ...getEditStamp(transaction),
    searchText: getClientSearchText({...client, ...changes}),
    updatedAt: transaction.fn.now(),
  });
  return announceClient(transaction, updatedClient);
}

/** Saving a client that accounting refused submits it again. */
export function getClientChanges(client, edit) {
  const fields = getEditableClientFields(client, edit);
  return isOwnedByAccounting(client)
    ? fields
    : {...fields, syncState: 'pending', errorText: null};
}

export function saveClient({database}, {companyId}, id, edit) {
  return withCompanyLock(database, companyId, async transaction => {
    const stored = await findRecord(transaction, 'clients', companyId, id);
    return serializeClient(
      stored
        ? await updateClient(
            transaction,
            stored,
            getClientChanges(stored, edit),
          )
        : await createClient(transaction, {...edit, companyId, id}),
    );
  });
}

export function saveClientLocation({database}, {companyId}, id, location) {
  return withCompanyLock(database, companyId, async transaction => {
    const stored = await getRecord(transaction, 'clients', companyId, id);
    return serializeClient(await updateClient(transaction, stored, location));
  });
}
