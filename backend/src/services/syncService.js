import {Semaphore} from 'async-mutex';
import {findCompany} from '../models/companyModel.js';
import {findRecord} from '../models/recordModel.js';
import {updateSyncedRow, withCompanyLock} from '../models/revisionModel.js';
import {
  countVisibleRows,
  findEpoch,
  findLatestRevisions,
  listChangedRows,
  SYNCED_TABLES,
  withSnapshot,
} from '../models/syncModel.js';
import {ApiError} from '../utils/ApiError.js';
import {getCompanyRecord} from './companyService.js';
import {
  serializeClient,
  serializeOrder,
  serializePlan,
  serializeRoute,
  serializeUser,
} from './serializers.js';
import {decodeCursor, encodeCursor} from './syncCursor.js';

export const MAX_PAGE_ROW_COUNT = 2000;
export const MAX_PAGE_BYTE_COUNT = 1_000_000;
const LAST_SYNC_RESOLUTION_MS = 60 * 1000;
/** Bounds the process's memory, and leaves most of the pool to the writes. */
const MAX_CONCURRENT_PAGE_COUNT = 3;

const pageSemaphore = new Semaphore(MAX_CONCURRENT_PAGE_COUNT);

/** Each returns a row's record as JSON text. */
const ENCODERS = {
  users: row => JSON.stringify(serializeUser(row)),
  clients: row => JSON.stringify(serializeClient(row)),
  products: row => row.json,
  plans: row => JSON.stringify(serializePlan(row)),
  routes: row => JSON.stringify(serializeRoute(row)),
  orders: row => JSON.stringify(serializeOrder(row)),
};

/** Large strings that outlive a query pile up in the heap; buffers do not. */
function encodeList(table, rows) {
  return Buffer.from(`,"${table}":[${rows.map(ENCODERS[table]).join(',')}]`);
}

/** Adds the results of `encodeList` to the object `fields`, without parsing them. */
function encodePage(fields, lists) {
  return Buffer.concat([
    Buffer.from(JSON.stringify(fields).slice(0, -1)),
    ...Object.values(lists),
    Buffer.from('}'),
  ]);
}

function mapTables(getValue) {
  return Object.fromEntries(
    SYNCED_TABLES.map(table => [table, getValue(table)]),
  );
}

async function recordSyncTime(database, user) {
  const now = new Date();
  if (user.lastSyncAt && now - user.lastSyncAt < LAST_SYNC_RESOLUTION_MS) {
    return;
  }
  await withCompanyLock(database, user.companyId, transaction =>
    updateSyncedRow(transaction, 'users', user, {lastSyncAt: now}),
  );
}

/**
 * Fills one page, table by table. A table starts only when those before it are
 * complete, so an order never arrives before its client.
 */
async function readChanges(snapshot, user, cursorRevisions) {
  const latestRevisions = await findLatestRevisions(snapshot, user);
  const revisions = mapTables(table => cursorRevisions[table] ?? 0);
  const isPending = table => (latestRevisions[table] ?? 0) > revisions[table];
  const lists = mapTables(table => encodeList(table, []));
  let maxRowCount = MAX_PAGE_ROW_COUNT;
  let maxByteCount = MAX_PAGE_BYTE_COUNT;

  for (const table of SYNCED_TABLES.filter(isPending)) {
    const rows = await listChangedRows(snapshot, table, user, {
      revision: revisions[table],
      maxRowCount,
      maxByteCount,
    });
    lists[table] = encodeList(table, rows);
    revisions[table] = rows.at(-1).revision;
    maxRowCount -= rows.length;
    maxByteCount -= rows.at(-1).endOffset;
    if (maxRowCount <= 0 || maxByteCount <= 0) {
      break;
    }
  }
  return {lists, revisions, pendingTables: SYNCED_TABLES.filter(isPending)};
}

/** A phone's records may refer to products and clients that the backup lacks. */
function assertCatalogRead({accountingSettings, catalogRefreshedAt}) {
  if (accountingSettings && !catalogRefreshedAt) {
    throw new ApiError(
      'SERVICE_UNAVAILABLE',
      'The database was restored, and accounting has not been read since.',
    );
  }
}

async function readPage(snapshot, caller, since) {
  const {companyId} = caller;
  const user = await findRecord(snapshot, 'users', companyId, caller.id);
  const company = await findCompany(snapshot, companyId);
  const epoch = await findEpoch(snapshot);

  const cursor = decodeCursor(since);
  if (cursor && cursor.epoch !== epoch) {
    assertCatalogRead(company);
  }
  const isFullPull = cursor?.epoch !== epoch || cursor.role !== user.role;
  const {lists, revisions, pendingTables} = await readChanges(
    snapshot,
    user,
    isFullPull ? {} : cursor.revisions,
  );
  const fields = {
    cursor: encodeCursor({epoch, role: user.role, revisions}),
    epoch,
    lostRevisions: isFullPull ? company.lostRevisions : undefined,
    hasMore: pendingTables.length > 0,
    resetRequired: isFullPull && Boolean(since),
    pendingTables,
    totals: isFullPull ? await countVisibleRows(snapshot, user) : undefined,
    company: await getCompanyRecord(snapshot, company, user),
    user: serializeUser(user),
  };
  return encodePage(fields, lists);
}

/**
 * Returns the page of changes after the cursor `since`, as JSON bytes. A cursor
 * that is unreadable, or from another role or database epoch, restarts the
 * full pull.
 */
export async function getSyncPage({database}, caller, since) {
  await recordSyncTime(database, caller);
  return pageSemaphore.runExclusive(() =>
    withSnapshot(database, snapshot => readPage(snapshot, caller, since)),
  );
}
