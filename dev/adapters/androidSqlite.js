/** What react-native-sqlite-storage does on the oldest supported Android. */

const MAX_VARIABLE_COUNT = 999;

/** Android 7 ships SQLite 3.9; sql.js would accept all of these. */
const UNSUPPORTED_SYNTAX = {
  'an upsert clause': /\bON\s+CONFLICT\b[^;]*\bDO\s+(UPDATE|NOTHING)\b/i,
  RETURNING: /\bRETURNING\b/i,
  'a row value':
    /\b(WHERE|AND|OR|ON|SET)\s*\([\w.\s]+,[\w.,\s]+\)\s*(=|<|>|IN\b)/i,
  'a window function': /\)\s*OVER\b/i,
  'an aggregate FILTER': /\)\s*FILTER\s*\(/i,
  'TRUE or FALSE': /\b(TRUE|FALSE)\b/i,
  'NULLS FIRST or NULLS LAST': /\bNULLS\s+(FIRST|LAST)\b/i,
  'a JSON function': /\bjsonb?(_\w+)?\s*\(|->/i,
  'a newer function': /\b(iif|concat|concat_ws|unixepoch|string_agg)\s*\(/i,
  FTS5: /\bfts5\b/i,
  'renaming or dropping a column': /\b(RENAME|DROP)\s+COLUMN\b/i,
  'a RIGHT or FULL join': /\b(RIGHT|FULL)\s+(OUTER\s+)?JOIN\b/i,
  // The library reads only the first word, and ends the whole transaction.
  'ROLLBACK TO': /^\s*ROLLBACK\s+(TRANSACTION\s+)?TO\b/i,
};

export function assertSupportedStatement(sql, parameters) {
  if (parameters.length > MAX_VARIABLE_COUNT) {
    throw new Error(
      `too many SQL variables: ${parameters.length} > ${MAX_VARIABLE_COUNT}`,
    );
  }
  const code = sql.replace(/'[^']*'|--[^\n]*/g, "''");
  for (const [name, pattern] of Object.entries(UNSUPPORTED_SYNTAX)) {
    if (pattern.test(code)) {
      throw new Error(`SQLite on Android 7 does not support ${name}: ${sql}`);
    }
  }
}

/** Only INSERT, UPDATE and DELETE keep types; the rest bind strings. */
export function toAndroidParameters(sql, parameters) {
  const values = parameters.map(value =>
    typeof value === 'boolean' ? Number(value) : (value ?? null),
  );
  if (/^\s*(INSERT|UPDATE|DELETE)\s/i.test(sql)) {
    return values.map(value =>
      value === null || typeof value === 'number' ? value : String(value),
    );
  }
  return values.map(value => String(value ?? ''));
}
