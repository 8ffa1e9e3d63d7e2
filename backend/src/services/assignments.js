/** A route and a plan are each assigned to one rep for one date or month. */
import {findRecord, findRecordByKey} from '../models/recordModel.js';
import {ApiError} from '../utils/ApiError.js';
import {hasChanges} from '../utils/hasChanges.js';
import {assertKnownIds} from './references.js';
import {serializePlan, serializeRoute} from './serializers.js';

const CONFLICTS = {
  routes: {code: 'ROUTE_CONFLICT', serialize: serializeRoute},
  plans: {code: 'PLAN_CONFLICT', serialize: serializePlan},
};

/**
 * Returns the row that a PUT of `id` writes, or undefined for a new one. `key`
 * (the rep and the date or month) decides, whichever id the caller chose. A row
 * never moves to another key: its former rep's phone would keep it.
 */
export async function findAssignment(transaction, table, {companyId, id}, key) {
  await assertKnownIds(transaction, 'users', companyId, [key.repId]);
  const rowWithId = await findRecord(transaction, table, companyId, id);
  if (rowWithId && hasChanges(rowWithId, key)) {
    const {code, serialize} = CONFLICTS[table];
    throw new ApiError(
      code,
      `Id ${id} is stored with another ${Object.keys(key).join(' or ')}.`,
      {record: serialize(rowWithId)},
    );
  }
  return rowWithId ?? findRecordByKey(transaction, table, companyId, key);
}
