import {listAllPages} from '../../repositories/listAllPages';
import {productRepository} from '../../repositories/productRepository';
import {IMPORT_TARGETS, getChangedValues} from './importTargets';
import {matchRecords} from './matchRecords';

const ROWS_PER_PROGRESS_STEP = 1000;
/** From this many rows, building the goods index anew beats updating it. */
const MIN_INDEX_REBUILD_ROW_COUNT = 2000;

async function listStoredRecords(connection, repository) {
  const listRecords = archived =>
    listAllPages(page => repository.search(connection, {archived}, page));
  return [...(await listRecords(false)), ...(await listRecords(true))];
}

/**
 * Compares the result of `readRecords` with the database. Returns `additions`,
 * `matches` (each with its `changedValues`) and all `skippedRows` in file order.
 */
export async function planImport(connection, entity, {records, skippedRows}) {
  const {repository} = IMPORT_TARGETS[entity];
  const storedRecords = await listStoredRecords(connection, repository);
  const plan = matchRecords(entity, records, storedRecords);
  return {
    entity,
    additions: plan.additions,
    matches: plan.matches.map(match => ({
      ...match,
      changedValues: getChangedValues(match.values, match.stored),
    })),
    skippedRows: [...skippedRows, ...plan.skippedRows].sort(
      (left, right) => left.rowNumber - right.rowNumber,
    ),
  };
}

/** Counts the stored records whose stock or debt differs from the file's. */
export function countBalanceDifferences({entity, matches}) {
  const {balanceField} = IMPORT_TARGETS[entity];
  return matches.filter(({changedValues}) => balanceField in changedValues)
    .length;
}

/** Returns `{rowNumber, values, stored}` for each record that will change. */
export function listUpdates({entity, matches}, shouldUpdateBalances) {
  const {balanceField} = IMPORT_TARGETS[entity];
  return matches
    .map(({rowNumber, changedValues, stored}) => {
      const values = {...changedValues};
      if (!shouldUpdateBalances) {
        delete values[balanceField];
      }
      return {rowNumber, values, stored};
    })
    .filter(({values}) => Object.keys(values).length > 0);
}

export function summarizePlan(plan, updates) {
  return {
    addedCount: plan.additions.length,
    updatedCount: updates.length,
    unchangedCount: plan.matches.length - updates.length,
    skippedRows: plan.skippedRows,
  };
}

/**
 * Saves `content`, the result of `readRecords`, in one transaction and returns
 * its summary. It plans again there, so it never acts on an outdated preview.
 * `onProgress` gets `{savedCount, totalCount}`.
 */
export function importRecords(
  database,
  {entity, content, shouldUpdateBalances = false, defaultUnit, onProgress},
) {
  return database.runTransaction(async transaction => {
    const plan = await planImport(transaction, entity, content);
    const updates = listUpdates(plan, shouldUpdateBalances);
    const entries = [...plan.additions, ...updates];
    const updatedAt = new Date().toISOString();
    const shouldRebuildIndex =
      entity === 'products' && entries.length >= MIN_INDEX_REBUILD_ROW_COUNT;
    if (shouldRebuildIndex) {
      await productRepository.dropSearchIndex(transaction);
    }
    for (
      let start = 0;
      start < entries.length;
      start += ROWS_PER_PROGRESS_STEP
    ) {
      const batch = entries.slice(start, start + ROWS_PER_PROGRESS_STEP);
      await IMPORT_TARGETS[entity].save(transaction, batch, {
        defaultUnit,
        updatedAt,
      });
      onProgress?.({
        savedCount: start + batch.length,
        totalCount: entries.length,
      });
    }
    if (shouldRebuildIndex) {
      await productRepository.createSearchIndex(transaction);
    }
    return summarizePlan(plan, updates);
  });
}
