import {orderRepository} from '../../repositories/orderRepository';
import {createDraft} from '../../services/orders/drafts';
import {
  cancelOrder,
  saveDraft,
  sendOrder,
} from '../../services/orders/orderActions';

export class SalesOrderStore {
  constructor(session) {
    this.session = session;
    this.database = session.database;
  }

  /** `filter` is `{query, status, clientId, repId, startDate, endDate}`. */
  searchOrders(filter, page) {
    return orderRepository.search(this.database, filter, page);
  }

  countOrdersByStatus(filter) {
    return orderRepository.countByStatus(this.database, filter);
  }

  findOrder(id) {
    return orderRepository.findById(this.database, id);
  }

  createDraft(clientId) {
    return createDraft({repId: this.session.userId, clientId});
  }

  saveDraft(order, options) {
    return saveDraft(this.session, order, options);
  }

  deleteDraft(id) {
    return this.database.runTransaction(transaction =>
      orderRepository.removeDraft(transaction, id),
    );
  }

  sendOrder(order) {
    return sendOrder(this.session, order);
  }

  cancelOrder(id) {
    return cancelOrder(this.session, id);
  }
}
