import Big from 'big.js';

/**
 * Yields the pages of `fetchPage(lastId)`, which returns rows with an id above
 * `lastId` in id order. Unlike an offset, an id skips no row when another is
 * deleted during the read.
 */
export async function* listPagesById(fetchPage) {
  let rows = await fetchPage(0);
  while (rows.length > 0) {
    yield rows;
    rows = await fetchPage(rows.at(-1).id);
  }
}

export async function collectRows(pages) {
  const rows = [];
  for await (const page of pages) {
    rows.push(...page);
  }
  return rows;
}

/** Adds `[key, amount]` entries; returns a function from a key to its sum. */
export function sumByKey(entries) {
  const sums = new Map();
  const getSum = key => sums.get(key) ?? Big(0);
  for (const [key, amount] of entries) {
    sums.set(key, getSum(key).plus(amount));
  }
  return getSum;
}

/** Credit notes and prepayments can put `overdueDebt` outside 0 to `debt`. */
export function formatDebts(debt, overdueDebt) {
  const cappedDebt = overdueDebt.gt(debt) ? debt : overdueDebt;
  return {
    debt: debt.toFixed(),
    overdueDebt: cappedDebt.gt(0) ? cappedDebt.toFixed() : '0',
  };
}

export function joinAddress(parts) {
  return parts
    .flatMap(part => part?.split(/\r?\n/) ?? [])
    .filter(Boolean)
    .join(', ');
}
