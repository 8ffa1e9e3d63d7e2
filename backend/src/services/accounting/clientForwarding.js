import {externalIdSchema} from '../../accounting/catalogRows.js';
import {parseResponseBody} from '../../accounting/AccountingError.js';
import {findClientByExternalId} from '../../models/catalogModel.js';
import {publishEvent} from '../../models/eventModel.js';
import {findRecord} from '../../models/recordModel.js';
import {updateSyncedRow, withCurrentRow} from '../../models/revisionModel.js';
import {sanitizeText} from './accountingRun.js';

const FORWARDED_FIELDS = ['name', 'taxId', 'address', 'phone'];

/** Returns the id under which accounting takes the orders of `client`, or null. */
export function getClientExternalId(client) {
  return client.externalId ?? client.duplicateExternalId;
}

async function updateClient(transaction, client, changes) {
  const {companyId} = client;
  await publishEvent(transaction, {companyId, type: 'catalog'});
  return updateSyncedRow(transaction, 'clients', client, {
    ...changes,
    updatedAt: transaction.fn.now(),
  });
}

/**
 * Links an unlinked `client`, under the company lock. If accounting matched it
 * to a client that we already list, it is archived as a duplicate of that one.
 */
export async function linkClient(transaction, client, externalId) {
  const isDuplicate = Boolean(
    await findClientByExternalId(transaction, client.companyId, externalId),
  );
  return updateClient(transaction, client, {
    ...(isDuplicate ? {duplicateExternalId: externalId} : {externalId}),
    archived: isDuplicate,
    syncState: 'synced',
    errorText: null,
  });
}

function saveClientResult(run, sentClient, result) {
  return withCurrentRow(
    run.database,
    'clients',
    sentClient,
    async (transaction, client, company) => {
      // A refresh may have linked the client while the call was in progress.
      if (
        client.syncState === 'synced' ||
        company.accountingGeneration !== run.company.accountingGeneration
      ) {
        return client;
      }
      if (result.status === 'accepted') {
        const externalId = parseResponseBody(
          externalIdSchema,
          result.externalId,
        );
        return linkClient(transaction, client, externalId);
      }
      const isEdited = FORWARDED_FIELDS.some(
        field => client[field] !== sentClient[field],
      );
      return isEdited
        ? client
        : updateClient(transaction, client, {
            syncState: 'error',
            errorText: sanitizeText(result.reason),
          });
    },
  );
}

/** Sends a client to accounting unless it is synced, and returns its new row. */
export async function forwardClient(run, {companyId, id}) {
  const client = await findRecord(run.database, 'clients', companyId, id);
  if (client.syncState === 'synced') {
    return client;
  }
  const fields = FORWARDED_FIELDS.map(field => [field, client[field]]);
  const result = await run.connector.saveClient({
    id,
    ...Object.fromEntries(fields),
  });
  return saveClientResult(run, client, result);
}
