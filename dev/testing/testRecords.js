import {updateCompany} from '../../backend/src/models/companyModel.js';
import {
  getNextRevision,
  withCompanyLock,
} from '../../backend/src/models/revisionModel.js';
import {toOrderRow, toPlanRow, toRouteRow} from './rowBuilders.js';
import {insertRows} from './testRows.js';

/**
 * Stores past orders without sending them to accounting. Each is `{rep, client,
 * lines: [{product, qty, price?}]}` plus any column; by default it is accepted
 * and dated today.
 */
export function seedOrders({database}, companyId, orders) {
  return withCompanyLock(database, companyId, async (transaction, company) => {
    await updateCompany(transaction, companyId, {
      nextInvoiceNo: company.nextInvoiceNo + orders.length,
    });
    const rows = orders
      .map((order, index) => toOrderRow(order, company, index))
      .map(row => ({...row, lines: JSON.stringify(row.lines)}));
    return insertRows({database: transaction}, companyId, 'orders', rows);
  });
}

/**
 * Stores or replaces routes. Each is `{rep, createdBy, date?, stops: [{client,
 * status?, checkInAt?, lat?, lng?, skipReason?}]}`.
 */
export function seedRoutes({database}, companyId, routes) {
  return withCompanyLock(database, companyId, async transaction => {
    for (const row of routes.map(toRouteRow)) {
      const stops = JSON.stringify(row.stops);
      await transaction('routes')
        .insert({companyId, ...row, stops})
        .onConflict(['repId', 'date'])
        .merge({stops, revision: getNextRevision(transaction)});
    }
  });
}

/** Stores plans. Each is `{rep, month?, targetSum, targetVisits}`. */
export function seedPlans(server, companyId, plans) {
  return insertRows(server, companyId, 'plans', plans.map(toPlanRow));
}
