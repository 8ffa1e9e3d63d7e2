import {
  compareDecimals,
  createId,
  isPositive,
  MAX_ORDER_LINE_COUNT,
  subtractDecimals,
  sumDecimals,
  toMoney,
} from '@routebook/domain';
import {
  makeAutoObservable,
  observable,
  observableRef,
  observableShallow,
  observableStruct,
  reaction,
  runInAction,
} from 'mobx';
import {clientRepository} from '../../repositories/clientRepository';
import {productRepository} from '../../repositories/productRepository';
import {sumUnsentQuantities} from '../../services/orders/orderQueries';
import {DraftWriter} from './DraftWriter';
import {EditableLine} from './EditableLine';

/** The one owner in memory of an order being edited. It saves every change. */
export class OrderEditor {
  lines = [];
  /** A picker row observes only its own key, so adding a line renders one row. */
  linesByProductId = observable.map({}, {deep: false});
  client = null;
  unsentQuantities = {};
  /** Names of the repeated order's products that are no longer sold. */
  omittedNames = [];
  /** The `{code, lineName}` that blocked Send, until the next change. */
  sendProblem = null;
  /** From Send on: a later change would not be part of the order. */
  isLocked = false;

  constructor(session, order) {
    this.session = session;
    this.clientId = order.clientId;
    this.deliveryDate = order.deliveryDate;
    this.comment = order.comment ?? '';
    this.writer = new DraftWriter(session, order, () => this.content);
    makeAutoObservable(this, {
      session: false,
      writer: false,
      linesByProductId: false,
      lines: observableShallow,
      client: observableStruct,
      unsentQuantities: observableStruct,
      omittedNames: observableRef,
      sendProblem: observableRef,
    });
    this.appendLines(order.lines.map(line => new EditableLine(line)));
  }

  get content() {
    const {clientId, deliveryDate, comment} = this;
    const lines = this.lines.map(line => line.record);
    return {clientId, deliveryDate, comment, lines};
  }

  get lineCount() {
    return this.lines.length;
  }

  get total() {
    return toMoney(sumDecimals(this.lines.map(line => line.sum)));
  }

  get outdatedPriceCount() {
    return this.lines.filter(line => line.hasOutdatedPrice).length;
  }

  get changedPriceCount() {
    return this.lines.filter(line => line.differsFromLastPrice).length;
  }

  get outOfStockCount() {
    return this.lines.filter(
      line => !line.isDiscontinued && !isPositive(line.product.balance),
    ).length;
  }

  findLine(productId) {
    return this.linesByProductId.get(productId) ?? null;
  }

  /** Compares `qty` with what the user's unsent orders leave of the balance. */
  getStock(product, qty) {
    const unsentQty = this.unsentQuantities[product.id] ?? null;
    const availableQty = subtractDecimals(product.balance, unsentQty ?? '0');
    return {
      unsentQty,
      availableQty,
      isOutOfStock: !isPositive(product.balance),
      isShort: compareDecimals(qty, availableQty) > 0,
    };
  }

  startAutosave() {
    reaction(
      () => this.content,
      () => {
        this.sendProblem = null;
        this.writer.saveInBackground();
      },
    );
  }

  /** Reads the client, the products and the unsent quantities again. */
  async loadReferences() {
    const {database, userId} = this.session;
    const lines = [...this.lines];
    const [client, productsById, unsentQuantities] = await Promise.all([
      clientRepository.findById(database, this.clientId),
      productRepository.findByIds(
        database,
        lines.map(line => line.productId),
      ),
      sumUnsentQuantities(database, userId),
    ]);
    runInAction(() => {
      this.client = client;
      this.unsentQuantities = unsentQuantities;
      for (const line of lines) {
        line.setProduct(productsById.get(line.productId) ?? null);
      }
    });
  }

  /** Adds the lines of an earlier order at today's prices. */
  async repeatLines(pastLines) {
    const productsById = await productRepository.findByIds(
      this.session.database,
      pastLines.map(line => line.productId),
    );
    runInAction(() => {
      for (const {productId, name, qty, price} of pastLines) {
        const product = productsById.get(productId);
        if (product && !product.archived) {
          this.addProduct(product, qty).lastPrice = price;
        } else {
          this.omittedNames = [...this.omittedNames, name];
        }
      }
    });
  }

  appendLines(lines) {
    for (const line of lines) {
      this.lines.push(line);
      this.linesByProductId.set(line.productId, line);
    }
  }

  /** Adds `qty` of `product`. Returns its line, or null if the order is full. */
  addProduct(product, qty = '1') {
    const existingLine = this.findLine(product.id);
    if (existingLine) {
      existingLine.addQty(qty);
      return existingLine;
    }
    if (this.lineCount >= MAX_ORDER_LINE_COUNT) {
      return null;
    }
    const {id: productId, name, sku, unit, price} = product;
    const line = new EditableLine({
      id: createId(),
      productId,
      name,
      sku,
      unit,
      qty,
      price,
      listPrice: price,
    });
    line.setProduct(product);
    this.appendLines([line]);
    return line;
  }

  /** Returns those of `usualProducts` that are due and not in the order yet. */
  getMissingDueProducts(usualProducts) {
    return usualProducts.filter(
      product => product.usual.isDue && !this.findLine(product.id),
    );
  }

  addDueProducts(usualProducts) {
    for (const product of this.getMissingDueProducts(usualProducts)) {
      this.addProduct(product, product.usual.usualQty);
    }
  }

  decreaseLine(line) {
    if (line.canDecrease) {
      line.addQty('-1');
    } else {
      this.removeLine(line);
    }
  }

  removeLine(line) {
    this.lines.remove(line);
    this.linesByProductId.delete(line.productId);
  }

  updateLine(line, {qty, price}) {
    line.setQty(qty);
    if (compareDecimals(price, line.price) !== 0) {
      line.setPrice(price);
    }
  }

  applyListPrices() {
    for (const line of this.lines.filter(each => each.hasOutdatedPrice)) {
      line.setPrice(line.product.price);
    }
  }

  applyLastPrices() {
    for (const line of this.lines.filter(each => each.differsFromLastPrice)) {
      line.setPrice(line.lastPrice);
    }
  }

  /** Last time's prices were agreed with the previous client, so they go. */
  setClient(client) {
    if (client.id !== this.clientId) {
      for (const line of this.lines) {
        line.lastPrice = null;
      }
    }
    this.clientId = client.id;
    this.client = client;
  }

  setDeliveryDate(deliveryDate) {
    this.deliveryDate = deliveryDate;
  }

  setComment(comment) {
    this.comment = comment;
  }

  /** Returns the stored order, or null when `sendProblem` blocks it. */
  async send() {
    this.isLocked = true;
    try {
      return await this.writer.send();
    } catch (error) {
      if (error.code !== 'VALIDATION_FAILED') {
        throw error;
      }
      const [{field, code}] = error.details;
      const [, lineIndex] = field.split('.');
      runInAction(() => {
        this.sendProblem = {
          code,
          lineName: lineIndex && this.lines[lineIndex].name,
        };
      });
      return null;
    } finally {
      runInAction(() => {
        this.isLocked = this.writer.sentOrder !== null;
      });
    }
  }
}
