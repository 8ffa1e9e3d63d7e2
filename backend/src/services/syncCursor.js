import {SYNCED_TABLES} from '../models/syncModel.js';

const SEPARATOR = '.';
const REVISION_PATTERN = /^\d{1,15}$/;

/** `revisions` holds the last delivered revision of each table. */
export function encodeCursor({epoch, role, revisions}) {
  const revisionList = SYNCED_TABLES.map(table => revisions[table]);
  return [epoch, role, ...revisionList].join(SEPARATOR);
}

/** Returns null when `text` is not a cursor. */
export function decodeCursor(text) {
  const [epoch, role, ...revisionList] = text.split(SEPARATOR);
  const isValid =
    revisionList.length === SYNCED_TABLES.length &&
    revisionList.every(revision => REVISION_PATTERN.test(revision));
  if (!isValid) {
    return null;
  }
  const revisions = Object.fromEntries(
    SYNCED_TABLES.map((table, index) => [table, Number(revisionList[index])]),
  );
  return {epoch, role, revisions};
}
