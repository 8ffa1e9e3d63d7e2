import {findRecord, findUnknownIds} from '../models/recordModel.js';
import {ApiError} from '../utils/ApiError.js';

const UNKNOWN_REFERENCE_CODES = {
  clients: 'UNKNOWN_CLIENT',
  products: 'UNKNOWN_PRODUCT',
  users: 'UNKNOWN_USER',
};

function describeUnknownId(table, id) {
  return `The company's ${table} do not include id ${id}.`;
}

/** The error for an `id` in a request's body that the company does not have. */
export function createUnknownReferenceError(table, id) {
  return new ApiError(
    UNKNOWN_REFERENCE_CODES[table],
    describeUnknownId(table, id),
  );
}

export async function assertKnownIds(database, table, companyId, ids) {
  const [unknownId] = await findUnknownIds(database, table, companyId, ids);
  if (unknownId) {
    throw createUnknownReferenceError(table, unknownId);
  }
}

/** Returns the row that a request acts on, or throws NOT_FOUND. */
export async function getRecord(database, table, companyId, id) {
  const row = await findRecord(database, table, companyId, id);
  if (!row) {
    throw new ApiError('NOT_FOUND', describeUnknownId(table, id));
  }
  return row;
}
