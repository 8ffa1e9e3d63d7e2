import {withCompanyLock} from '../../models/revisionModel.js';
import {ApiError} from '../../utils/ApiError.js';

/**
 * Runs `work(transaction, company)` under the company's lock, if `user` may
 * return `copy`: it dates from before a restore, and is not another rep's.
 */
export function withRecoveryLock(database, user, copy, work) {
  const {repId = user.id, revision = 0} = copy;
  if (repId !== user.id && user.role !== 'supervisor') {
    throw new ApiError('FORBIDDEN', "The record is another rep's.");
  }
  return withCompanyLock(database, user.companyId, (transaction, company) => {
    if (!company.lostRevisions.some(({before}) => revision < before)) {
      throw new ApiError(
        'FORBIDDEN',
        `The database was not restored after revision ${revision}.`,
      );
    }
    return work(transaction, company);
  });
}
