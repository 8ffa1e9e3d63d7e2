import {publishEvent} from '../models/eventModel.js';
import {insertRecord} from '../models/recordModel.js';
import {
  getEditStamp,
  updateSyncedRow,
  withCompanyLock,
} from '../models/revisionModel.js';
import {hasChanges} from '../utils/hasChanges.js';
import {findAssignment} from './assignments.js';
import {serializePlan} from './serializers.js';

export function savePlan({database}, {companyId}, id, fields) {
  const {repId, month} = fields;
  return withCompanyLock(database, companyId, async transaction => {
    const stored = await findAssignment(
      transaction,
      'plans',
      {companyId, id},
      {repId, month},
    );
    if (stored && !hasChanges(stored, fields)) {
      return serializePlan(stored);
    }
    const plan = stored
      ? await updateSyncedRow(transaction, 'plans', stored, {
          ...fields,
          ...getEditStamp(transaction),
        })
      : await insertRecord(transaction, 'plans', {...fields, companyId, id});
    await publishEvent(transaction, {companyId, type: 'plan', repId});
    return serializePlan(plan);
  });
}
