import {insertCompany, updateCompany} from '../models/companyModel.js';
import {publishEvent} from '../models/eventModel.js';
import {countWaitingOrders} from '../models/forwardingModel.js';
import {findHighestInvoiceNo} from '../models/orderModel.js';
import {withCompanyLock} from '../models/revisionModel.js';
import {ApiError} from '../utils/ApiError.js';
import {hasChanges} from '../utils/hasChanges.js';
import {serializeCompany} from './serializers.js';
import {addInvitedUser} from './userService.js';

/** Returns the API record of the `company` row, as a user may see it. */
export async function getCompanyRecord(database, company, {isAdmin}) {
  const waitingOrderCount = isAdmin
    ? await countWaitingOrders(database, company.id)
    : null;
  return serializeCompany(company, {isAdmin, waitingOrderCount});
}

/** Creates a company and its admin. Returns `{company, user, invitationCode}`. */
export function createCompany(
  {database},
  {name, currency, adminName, adminEmail},
) {
  return database.transaction(async transaction => {
    const company = await insertCompany(transaction, {name, currency});
    const invitation = await addInvitedUser(transaction, company.id, {
      name: adminName,
      email: adminEmail,
      role: 'supervisor',
      isAdmin: true,
    });
    return {company, ...invitation};
  });
}

/** Refuses a prefix and counter that could issue an invoice number twice. */
async function assertUnusedNumbers(transaction, company, changes) {
  const {invoicePrefix, nextInvoiceNo} = {...company, ...changes};
  const highestInvoiceNo =
    invoicePrefix === company.invoicePrefix
      ? 0
      : await findHighestInvoiceNo(transaction, company.id, invoicePrefix);
  const minimum = Math.max(company.nextInvoiceNo, highestInvoiceNo + 1);
  if (nextInvoiceNo < minimum) {
    throw new ApiError(
      'INVOICE_NUMBER_TOO_LOW',
      `nextInvoiceNo is ${nextInvoiceNo} and must be at least ${minimum}.`,
      {details: {minimum}},
    );
  }
}

export function changeCompany({database}, user, changes) {
  const {companyId} = user;
  return withCompanyLock(database, companyId, async (transaction, stored) => {
    if (!hasChanges(stored, changes)) {
      return getCompanyRecord(transaction, stored, user);
    }
    await assertUnusedNumbers(transaction, stored, changes);
    const company = await updateCompany(transaction, companyId, changes);
    await publishEvent(transaction, {companyId, type: 'catalog'});
    return getCompanyRecord(transaction, company, user);
  });
}
