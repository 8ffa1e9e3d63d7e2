import {getSearchTerms} from '@routebook/domain';

/** Longer queries are cut to stay within SQLite's limit on variables. */
const MAX_SEARCH_TERM_COUNT = 20;

/**
 * Joins `conditions`, each `[sql, ...parameters]`, into a WHERE clause. A falsy
 * entry is left out, so an optional filter reads `value && ['x = ?', value]`.
 */
export function buildWhere(conditions) {
  const activeConditions = conditions.filter(Boolean);
  return {
    where: `WHERE ${activeConditions.map(([sql]) => sql).join(' AND ') || 1}`,
    parameters: activeConditions.flatMap(([, ...parameters]) => parameters),
  };
}

/** `instr` has no wildcards, so `%` and `_` in a term are literal. */
function createTermCondition(term) {
  return ['instr(searchText, ?)', term];
}

/** Returns one condition for each term of the user's `query`. */
export function createSearchConditions(
  query = '',
  createCondition = createTermCondition,
) {
  return getSearchTerms(query)
    .slice(0, MAX_SEARCH_TERM_COUNT)
    .map(createCondition);
}

/** Matches the rows whose revision is in one of `ranges`, each `{after, before}`. */
export function createRevisionCondition(ranges) {
  const rangeSql = '(revision > ? AND revision < ?)';
  return [
    ranges.map(() => rangeSql).join(' OR ') || '0',
    // As text, because Android writes a large number in exponent notation.
    ranges.flatMap(({after, before}) => [String(after), String(before)]),
  ];
}

/** Matches the rows that no outbox entry refers to. */
export const HAS_NO_OUTBOX_ENTRY = 'id NOT IN (SELECT recordId FROM outbox)';
