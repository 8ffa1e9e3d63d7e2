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

/** Each returns a row's record as JSON text. */
const ENCODERS = {
  users: row => JSON.stringify(serializeUser(row)),
  clients: row => JSON.stringify(serializeClient(row)),
  products: row => row.json,
  plans: row => JSON.stringify(serializePlan(row)),
  routes: row => JSON.stringify(serializeRoute(row)),
  orders: row => JSON.stringify(serializeOrder(row)),
};

/** Adds `lists` of JSON texts to the object `fields`, without parsing them. */
function encodePage(fields, lists) {
  const members = Object.entries(lists).map(
    ([table, texts]) => `"${table}":[${texts.join(',')}]`,
  );
  return `${JSON.stringify(fields).slice(0, -1)},${members.join(',')}}`;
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
  const lists = mapTables(() => []);
  let maxRowCount = MAX_PAGE_ROW_COUNT;
  let maxByteCount = MAX_PAGE_BYTE_COUNT;

  for (const table of SYNCED_TABLES.filter(isPending)) {
    const rows = await listChangedRows(snapshot, table, user, {
      revision: revisions[table],
      maxRowCount,
      maxByteCount,
    });
    lists[table] = rows.map(ENCODERS[table]);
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

/**
 * Returns the page of changes after the cursor `since`, as JSON text. A cursor
 * that is unreadable, or from another role or database epoch, restarts the
 * full pull.
 */
export async function getSyncPage({database}, caller, since) {
  await recordSyncTime(database, caller);
  return withSnapshot(database, async snapshot => {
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
  });
}
