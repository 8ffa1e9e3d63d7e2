/** Writes and reads of a test phone that the fault tests share. */
import {planRepository} from '../../client/src/repositories/planRepository.js';
import {routeRepository} from '../../client/src/repositories/routeRepository.js';
import {saveClient} from '../../client/src/services/clients/clientActions.js';
import * as routeChanges from '../../client/src/services/routes/routeChanges.js';

const DATE = '2026-01-15';
const MONTH = '2026-01';

/** Returns the id of the client. */
export function savePhoneClient(phone, fields) {
  return saveClient(phone.session, {name: 'Corner Shop', ...fields});
}

export function saveRoute(phone, rep, clientIds) {
  return phone.session.commitChange(transaction =>
    routeChanges.saveRoute(transaction, {repId: rep.id, date: DATE, clientIds}),
  );
}

export function findRoute(phone, rep) {
  return routeRepository.findByRepAndDate(phone.session.database, rep.id, DATE);
}

export function visitStop(phone, stop) {
  return phone.session.commitChange(transaction =>
    routeChanges.saveCheckIn(transaction, stop, {
      status: 'visited',
      checkInAt: new Date().toISOString(),
    }),
  );
}

export function savePlan(phone, rep, targetVisits) {
  return phone.session.commitChange(transaction =>
    routeChanges.savePlan(transaction, {
      repId: rep.id,
      month: MONTH,
      targetSum: '1000',
      targetVisits,
    }),
  );
}

export function listPlans(phone) {
  return planRepository.listByMonth(phone.session.database, MONTH);
}

/** Sends the refused `order` again with `changes`. */
export async function resendOrder(phone, order, changes) {
  const storedOrder = await phone.findOrder(order);
  return phone.stores.salesOrderStore.sendOrder({...storedOrder, ...changes});
}

export function cancelOrder(phone, {id}) {
  return phone.stores.salesOrderStore.cancelOrder(id);
}
