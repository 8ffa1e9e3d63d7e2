import {clientRepository} from '../../repositories/clientRepository';
import {metadataRepository} from '../../repositories/metadataRepository';
import {orderRepository} from '../../repositories/orderRepository';
import {outboxRepository} from '../../repositories/outboxRepository';
import {planRepository} from '../../repositories/planRepository';
import {productRepository} from '../../repositories/productRepository';
import {routeRepository} from '../../repositories/routeRepository';
import {userRepository} from '../../repositories/userRepository';
import {saveServerRecords} from './localChanges';
import {savePulledOrders} from './orderSync';
import {enqueueRecovery} from './recovery';

const REPOSITORIES = {
  users: userRepository,
  clients: clientRepository,
  products: productRepository,
  plans: planRepository,
  routes: routeRepository,
  orders: orderRepository,
};
const TABLE_NAMES = Object.keys(REPOSITORIES);
const CATALOG_TABLE_NAMES = ['users', 'clients', 'products'];

const INITIAL_PULL_STATE = {
  cursor: null,
  /** Changes when the server's database is restored from a backup. */
  epoch: null,
  lastSyncAt: null,
  isCatalogLoaded: false,
  isHistoryLoaded: false,
  /** Row counts by table, expected and received, while a full pull runs. */
  totals: {},
  receivedCounts: {},
};

export async function getPullState(connection) {
  return (
    (await metadataRepository.get(connection, 'pullState')) ??
    INITIAL_PULL_STATE
  );
}

/** Makes the next pull download everything again, over the stored rows. */
export async function clearCursor(transaction) {
  const pullState = await getPullState(transaction);
  await metadataRepository.set(transaction, {
    pullState: {...pullState, cursor: null},
  });
}

function hasNewEpoch({epoch}, page) {
  return Boolean(epoch) && epoch !== page.epoch;
}

function getNextPullState(state, page) {
  return {
    cursor: page.cursor,
    epoch: page.epoch,
    lastSyncAt: page.hasMore ? state.lastSyncAt : new Date().toISOString(),
    isCatalogLoaded:
      state.isCatalogLoaded ||
      !page.pendingTables.some(name => CATALOG_TABLE_NAMES.includes(name)),
    isHistoryLoaded: state.isHistoryLoaded || !page.hasMore,
    totals: page.totals ?? state.totals,
    receivedCounts: Object.fromEntries(
      TABLE_NAMES.map(name => [
        name,
        (state.receivedCounts[name] ?? 0) + page[name].length,
      ]),
    ),
  };
}

/** Balances are as fresh as `catalogRefreshedAt` only once all have arrived. */
async function getNextCompany(transaction, {company, hasMore}) {
  if (!hasMore) {
    return company;
  }
  const storedCompany = await metadataRepository.get(transaction, 'company');
  return {
    ...company,
    catalogRefreshedAt: storedCompany?.catalogRefreshedAt ?? null,
  };
}

/**
 * A full pull builds the search index once, with the catalog's last page. Kept
 * up to date, it would be rewritten almost whole by every page.
 */
async function savePulledProducts(transaction, products, state, nextState) {
  if (!nextState.isCatalogLoaded) {
    await productRepository.dropSearchIndex(transaction);
  }
  await productRepository.saveAll(transaction, products);
  if (!state.isCatalogLoaded && nextState.isCatalogLoaded) {
    await productRepository.createSearchIndex(transaction);
  }
}

/** Stores one `page` of `GET /sync` together with its cursor. */
async function applySyncPage(transaction, page) {
  let pullState = await getPullState(transaction);
  const isRestored = hasNewEpoch(pullState, page);
  if (isRestored) {
    await enqueueRecovery(transaction, page.lostRevisions);
  }
  if (isRestored || page.resetRequired) {
    pullState = INITIAL_PULL_STATE;
    for (const repository of Object.values(REPOSITORIES)) {
      await repository.removeSynced(transaction);
    }
  }
  const entries = await outboxRepository.listAll(transaction);
  await userRepository.saveAll(transaction, page.users);
  const nextPullState = getNextPullState(pullState, page);
  await savePulledProducts(
    transaction,
    page.products,
    pullState,
    nextPullState,
  );
  for (const name of ['clients', 'plans', 'routes']) {
    await saveServerRecords(
      transaction,
      REPOSITORIES[name],
      page[name],
      entries,
    );
  }
  // The answer to a copy that is still to be sent will be newer than this page.
  const recoveringIds = new Set(
    entries
      .filter(({type}) => type === 'recoverOrder')
      .map(entry => entry.recordId),
  );
  await savePulledOrders(
    transaction,
    page.orders.filter(({id}) => !recoveringIds.has(id)),
    page.user.id,
  );
  await metadataRepository.set(transaction, {
    company: await getNextCompany(transaction, page),
    user: page.user,
    pullState: nextPullState,
  });
}

/** Pulls one page. `isRestored` tells that the outbox has copies to send. */
export async function pullPage({database, api, signal}) {
  const pullState = await getPullState(database);
  const {cursor} = pullState;
  const page = await api.call('pullChanges', {query: {since: cursor}, signal});
  return database.runTransaction(async transaction => {
    if ((await getPullState(transaction)).cursor !== cursor) {
      return {hasMore: true, isRestored: false}; // `clearCursor` ran while the page was in transit.
    }
    await applySyncPage(transaction, page);
    return {hasMore: page.hasMore, isRestored: hasNewEpoch(pullState, page)};
  });
}
