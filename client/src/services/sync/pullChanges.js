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

function getNextPullState(state, page) {
  return {
    cursor: page.cursor,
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

/** Stores one `page` of `GET /sync` together with its cursor. */
export async function applySyncPage(transaction, page) {
  let pullState = await getPullState(transaction);
  if (page.resetRequired) {
    pullState = INITIAL_PULL_STATE;
    for (const repository of Object.values(REPOSITORIES)) {
      await repository.removeSynced(transaction);
    }
  }
  const entries = await outboxRepository.listAll(transaction);
  await userRepository.saveAll(transaction, page.users);
  await productRepository.saveAll(transaction, page.products);
  for (const name of ['clients', 'plans', 'routes']) {
    await saveServerRecords(
      transaction,
      REPOSITORIES[name],
      page[name],
      entries,
    );
  }
  await savePulledOrders(transaction, page.orders, page.user.id);
  await metadataRepository.set(transaction, {
    company: await getNextCompany(transaction, page),
    user: page.user,
    pullState: getNextPullState(pullState, page),
  });
}

/** Pulls one page and tells whether the server has more. */
export async function pullPage({database, api, signal}) {
  const {cursor} = await getPullState(database);
  const page = await api.call('pullChanges', {query: {since: cursor}, signal});
  return database.runTransaction(async transaction => {
    if ((await getPullState(transaction)).cursor !== cursor) {
      return true; // `clearCursor` ran while the page was in transit.
    }
    await applySyncPage(transaction, page);
    return page.hasMore;
  });
}
