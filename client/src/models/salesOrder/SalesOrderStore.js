import {makeObservable, observableRef, runInAction} from 'mobx';
import {orderRepository} from '../../repositories/orderRepository';
import {userRepository} from '../../repositories/userRepository';
import {shareInvoice} from '../../services/invoice/shareInvoice';
import {createDraft} from '../../services/orders/drafts';
import {
  cancelOrder,
  saveDraft,
  sendOrder,
} from '../../services/orders/orderActions';
import {
  countLoadedDays,
  findOrderDetails,
  listUsualProducts,
} from '../../services/orders/orderQueries';
import {OrderEditor} from './OrderEditor';

export class SalesOrderStore {
  /** The order that was last opened for editing, shared by its screens. */
  editor = null;

  constructor(session) {
    this.session = session;
    this.database = session.database;
    makeObservable(this, {editor: observableRef});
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

  countLoadedDays(filter, orders) {
    return countLoadedDays(this.database, filter, orders);
  }

  findOrderDetails(id) {
    return findOrderDetails(this.database, id);
  }

  async findLastPurchase(clientId) {
    const [order] = await orderRepository.listPurchases(
      this.database,
      clientId,
      1,
    );
    return order ?? null;
  }

  listUsualProducts(clientId) {
    return listUsualProducts(this.database, clientId);
  }

  listOrderAuthors() {
    return userRepository.listAll(this.database);
  }

  /**
   * Opens a draft or a refused order for editing. `repeatedLines` are not the
   * user's input, so a repeat that is left untouched stores no draft.
   */
  async openEditor(order, {repeatedLines = []} = {}) {
    const editor = new OrderEditor(this.session, order);
    await editor.loadReferences();
    await editor.repeatLines(repeatedLines);
    editor.startAutosave();
    runInAction(() => {
      this.editor = editor;
    });
    return editor;
  }

  openRepeatEditor({clientId, lines}) {
    return this.openEditor(this.createDraft(clientId), {repeatedLines: lines});
  }

  shareInvoice(invoice) {
    return shareInvoice(this.session.adapters, invoice);
  }

  createDraft(clientId) {
    return createDraft({repId: this.session.userId, clientId});
  }

  saveDraft(order, options) {
    return saveDraft(this.session, order, options);
  }

  sendOrder(order) {
    return sendOrder(this.session, order);
  }

  cancelOrder(id) {
    return cancelOrder(this.session, id);
  }
}
