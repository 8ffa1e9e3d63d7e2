import {deriveId} from '@routebook/domain';
import {AccountingError} from '../../accounting/AccountingError.js';
import {parseClientRow, parseProductRow} from '../../accounting/catalogRows.js';
import {
  archiveCatalogRows,
  findClientsByIds,
  findLinkedExternalIds,
  upsertCatalogRows,
} from '../../models/catalogModel.js';
import {withCompanyLock} from '../../models/revisionModel.js';
import {getClientExternalId, linkClient} from './clientForwarding.js';

/** Bounds how long a batch holds the company lock, which uploads need too. */
const BATCH_SIZE = 1000;
const MAX_REPORTED_ROW_COUNT = 10;

function* splitIntoBatches(items) {
  for (let index = 0; index < items.length; index += BATCH_SIZE) {
    yield items.slice(index, index + BATCH_SIZE);
  }
}

function withBatchTransaction({database, company, signal}, work) {
  signal.throwIfAborted();
  return withCompanyLock(database, company.id, (transaction, current) => {
    if (current.accountingSettings !== company.accountingSettings) {
      throw new AccountingError(
        'unavailable',
        'The accounting connection changed during the refresh',
      );
    }
    return work(transaction);
  });
}

function deriveRowId({id, accountingGeneration}, table, externalId) {
  return deriveId(table, id, accountingGeneration, externalId);
}

function saveProducts(run, rows) {
  const products = rows.map(row => ({
    ...row,
    id: deriveRowId(run.company, 'products', row.externalId),
    archived: false,
  }));
  return withBatchTransaction(run, transaction =>
    upsertCatalogRows(transaction, 'products', run.company.id, products),
  );
}

/**
 * A row whose `clientId` names an unlinked client links it. If we do not know
 * that id, as after a restore, the row takes it: phones still use it.
 */
function saveClients(run, rows) {
  const companyId = run.company.id;
  return withBatchTransaction(run, async transaction => {
    const unclaimedIds = new Set(rows.map(row => row.clientId).filter(Boolean));
    const storedClients = await findClientsByIds(transaction, companyId, [
      ...unclaimedIds,
    ]);
    for (const client of storedClients) {
      unclaimedIds.delete(client.id);
      if (!getClientExternalId(client)) {
        const {externalId} = rows.find(row => row.clientId === client.id);
        await linkClient(transaction, client, externalId);
      }
    }
    const clients = rows.map(row => ({
      ...row,
      id: unclaimedIds.delete(row.clientId)
        ? row.clientId
        : deriveRowId(run.company, 'clients', row.externalId),
      syncState: 'synced',
      archived: false,
    }));
    await upsertCatalogRows(transaction, 'clients', companyId, clients);
  });
}

const LISTS = [
  {
    table: 'products',
    listPages: connector => connector.listProducts(),
    parseRow: parseProductRow,
    saveRows: saveProducts,
  },
  {
    table: 'clients',
    listPages: connector => connector.listClients(),
    parseRow: parseClientRow,
    saveRows: saveClients,
  },
];

/** Saves one list, and returns the external ids that it no longer holds. */
async function importList(run, list, onSkip) {
  const {table, listPages, parseRow, saveRows} = list;
  const missingIds = new Set(
    await findLinkedExternalIds(run.database, table, run.company.id),
  );
  const savedIds = new Set();

  function parseItem(item) {
    const {row, skippedRow} = parseRow(item);
    const {externalId, name} = row ?? skippedRow;
    // A skipped row still exists in accounting, so it keeps its last values.
    missingIds.delete(externalId);
    if (row && !savedIds.has(externalId)) {
      savedIds.add(externalId);
      return row;
    }
    onSkip(skippedRow ?? {externalId, name, reason: 'externalId is repeated'});
    return null;
  }

  let itemCount = 0;
  for await (const page of listPages(run.connector)) {
    itemCount += page.length;
    for (const items of splitIntoBatches(page)) {
      await saveRows(run, items.map(parseItem).filter(Boolean));
    }
  }
  // A list of nothing but invalid rows says nothing about what was removed.
  return itemCount > 0 && savedIds.size === 0 ? [] : [...missingIds];
}

/**
 * Copies products and clients from accounting, a batch at a time, and returns
 * `{skippedRowCount, skippedRows}`. It archives only after both lists are read.
 */
export async function importCatalog(run) {
  const report = {skippedRowCount: 0, skippedRows: []};

  function addSkippedRow(skippedRow) {
    report.skippedRowCount += 1;
    if (report.skippedRows.length < MAX_REPORTED_ROW_COUNT) {
      report.skippedRows.push(skippedRow);
    }
  }

  const missingIdsByTable = new Map();
  for (const list of LISTS) {
    missingIdsByTable.set(
      list.table,
      await importList(run, list, addSkippedRow),
    );
  }
  for (const [table, missingIds] of missingIdsByTable) {
    for (const externalIds of splitIntoBatches(missingIds)) {
      await withBatchTransaction(run, transaction =>
        archiveCatalogRows(transaction, table, run.company.id, externalIds),
      );
    }
  }
  return report;
}
