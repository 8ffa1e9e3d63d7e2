import {countWaitingOrders} from '../models/companyModel.js';
import {serializeCompany} from './serializers.js';

/** Returns the API record of the `company` row, as `user` may see it. */
export async function getCompanyRecord(database, company, {isAdmin}) {
  const waitingOrderCount = isAdmin
    ? await countWaitingOrders(database, company.id)
    : null;
  return serializeCompany(company, {isAdmin, waitingOrderCount});
}
