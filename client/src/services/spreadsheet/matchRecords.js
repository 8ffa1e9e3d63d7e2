/** Keys ignore case, spacing and the Unicode form, but not leading zeros. */
function toKey(text) {
  return text ? text.normalize().toLowerCase().replace(/\s+/g, ' ') : '';
}

function areCompatible(leftText, rightText) {
  return !leftText || !rightText || toKey(leftText) === toKey(rightText);
}

/**
 * `getIdentity` is the key that two rows of one file may not share, and the
 * first way to find the stored record. The rest match by a name that is unique
 * on both sides, if `canMatchByName`. `isQualified` tells that a record has the
 * field that separates it from its namesakes.
 */
const MATCHING_RULES = {
  products: {
    getIdentity: ({sku, name}) =>
      sku ? `sku ${toKey(sku)}` : `name ${toKey(name)}`,
    isQualified: ({sku}) => Boolean(sku),
    canMatchByName: (values, stored) => areCompatible(values.sku, stored.sku),
    getDuplicateCause: ({sku}) => (sku ? 'duplicateSku' : 'duplicateName'),
  },
  clients: {
    // The shops of a chain share a name and a tax ID.
    getIdentity: ({name, address}) => `${toKey(name)}\n${toKey(address)}`,
    isQualified: ({address}) => Boolean(address),
    canMatchByName: (values, stored) =>
      areCompatible(values.taxId, stored.taxId),
    getDuplicateCause: () => 'duplicateName',
  },
};

function groupByKey(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (groups.has(key)) {
      groups.get(key).push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

function skipRecord({rowNumber, values}, cause, details) {
  return {rowNumber, name: values.name, cause, ...details};
}

function matchByIdentity(rules, records, storedRecords, plan) {
  const storedGroups = groupByKey(storedRecords, rules.getIdentity);
  const firstRowNumbers = new Map();
  const unmatchedRecords = [];
  for (const record of records) {
    const identity = rules.getIdentity(record.values);
    const firstRowNumber = firstRowNumbers.get(identity);
    if (firstRowNumber) {
      const cause = rules.getDuplicateCause(record.values);
      plan.skippedRows.push(skipRecord(record, cause, {firstRowNumber}));
      continue;
    }
    firstRowNumbers.set(identity, record.rowNumber);
    const stored = storedGroups.get(identity)?.[0];
    if (stored) {
      plan.matches.push({...record, stored});
    } else {
      unmatchedRecords.push(record);
    }
  }
  return unmatchedRecords;
}

function matchByName(rules, records, storedRecords, plan) {
  if (storedRecords.length === 0) {
    plan.additions = records;
    return;
  }
  const storedGroups = groupByKey(storedRecords, ({name}) => toKey(name));
  const recordGroups = groupByKey(records, ({values}) => toKey(values.name));
  for (const [nameKey, namesakes] of recordGroups) {
    const storedNamesakes = storedGroups.get(nameKey) ?? [];
    const isUnique = namesakes.length === 1 && storedNamesakes.length === 1;
    for (const record of namesakes) {
      const [stored] = storedNamesakes;
      if (isUnique && rules.canMatchByName(record.values, stored)) {
        plan.matches.push({...record, stored});
      } else if (stored && !isUnique && !rules.isQualified(record.values)) {
        plan.skippedRows.push(skipRecord(record, 'ambiguousName'));
      } else {
        plan.additions.push(record);
      }
    }
  }
}

/** A scan has to find one product, so a barcode stays with its first owner. */
function skipUsedBarcodes(storedRecords, plan) {
  const ownerNames = new Map(
    storedRecords
      .filter(({barcode}) => barcode)
      .map(({barcode, name}) => [barcode, name]),
  );
  function claimBarcode(record) {
    const {barcode, name} = record.values;
    if (!barcode || barcode === record.stored?.barcode) {
      return true;
    }
    if (ownerNames.has(barcode)) {
      const text = ownerNames.get(barcode);
      plan.skippedRows.push(skipRecord(record, 'usedBarcode', {text}));
      return false;
    }
    ownerNames.set(barcode, name);
    return true;
  }
  plan.matches = plan.matches.filter(claimBarcode);
  plan.additions = plan.additions.filter(claimBarcode);
}

/**
 * Sorts `records` into `additions`, `matches` (each with its `stored` record)
 * and `skippedRows`. A stored record matches one row at most, and the earlier
 * of two equal `storedRecords` is preferred.
 */
export function matchRecords(entity, records, storedRecords) {
  const rules = MATCHING_RULES[entity];
  const plan = {additions: [], matches: [], skippedRows: []};
  const unmatchedRecords = matchByIdentity(rules, records, storedRecords, plan);
  const matchedRecords = new Set(plan.matches.map(({stored}) => stored));
  const remainingRecords = storedRecords.filter(
    stored => !matchedRecords.has(stored),
  );
  matchByName(rules, unmatchedRecords, remainingRecords, plan);
  skipUsedBarcodes(storedRecords, plan);
  return plan;
}
