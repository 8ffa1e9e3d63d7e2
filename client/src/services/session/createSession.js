import {deriveId} from '@routebook/domain';
import {ApiClient} from '../api/ApiClient';
import {ensureLocalCompany} from '../company/localCompany';
import {openDatabase} from '../database/openDatabase';
import {outboxOrderSubmitter} from '../orders/outboxOrderSubmitter';
import {stockOrderSubmitter} from '../orders/stockOrderSubmitter';
import {SyncEngine} from '../sync/SyncEngine';
import {loadDatabaseName} from './databaseName';

const TRADER_USER_ID = deriveId('trader');

async function createFreeParts({adapters, database}) {
  await ensureLocalCompany(database, adapters.locale.getCurrency());
  return {
    userId: TRADER_USER_ID,
    orderSubmitter: stockOrderSubmitter,
    api: null,
    syncEngine: null,
  };
}

function createConnectedParts({adapters, database, account}) {
  const {serverUrl, token, user} = account;
  const api = new ApiClient({http: adapters.http, serverUrl, token});
  return {
    userId: user.id,
    orderSubmitter: outboxOrderSubmitter,
    api,
    syncEngine: new SyncEngine({adapters, database, api, userId: user.id}),
  };
}

/** Opens the data of `account`. Sync begins with `syncEngine.start()`. */
export async function createSession({adapters, account}) {
  const database = await openDatabase(
    adapters.database,
    await loadDatabaseName(adapters, account),
  );
  const createParts =
    account.mode === 'free' ? createFreeParts : createConnectedParts;
  const parts = await createParts({adapters, database, account});
  return {
    ...parts,
    mode: account.mode,
    account,
    adapters,
    database,

    /** Runs `work(transaction)`, then starts a sync for what it queued. */
    async commitChange(work) {
      const result = await database.runTransaction(work);
      parts.syncEngine?.requestSync();
      return result;
    },

    async close() {
      await parts.syncEngine?.stop();
      await database.close();
    },
  };
}
