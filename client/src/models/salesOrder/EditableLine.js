import {
  calculateLineSum,
  compareDecimals,
  countDecimals,
  QUANTITY_SCALE,
  sumDecimals,
} from '@routebook/domain';
import {makeAutoObservable, observableStruct} from 'mobx';

/** One line of the order being edited. Its row observes nothing else. */
export class EditableLine {
  /** The catalog's current record, or null when the catalog has none. */
  product = null;

  /**
   * `listPrice` is the catalog's price when `price` was last set; it is stored
   * with a draft. `lastPrice` is the price in the order being repeated.
   */
  constructor({id, productId, name, sku, unit, qty, price, ...prices}) {
    Object.assign(this, {id, productId, name, sku, unit, qty, price});
    this.listPrice = prices.listPrice ?? null;
    this.lastPrice = prices.lastPrice ?? null;
    makeAutoObservable(this, {product: observableStruct});
  }

  get sum() {
    return calculateLineSum(this);
  }

  get record() {
    const {id, productId, name, sku, unit, qty, price, listPrice} = this;
    return {id, productId, name, sku, unit, qty, price, listPrice};
  }

  get isDiscontinued() {
    return !this.product || this.product.archived;
  }

  /** The validation code if the unit allows fewer decimals, otherwise null. */
  get qtyProblem() {
    const scale = this.product?.qtyDecimals ?? QUANTITY_SCALE;
    return countDecimals(this.qty) > scale ? `maxDecimals${scale}` : null;
  }

  get differsFromListPrice() {
    return (
      !this.isDiscontinued &&
      compareDecimals(this.price, this.product.price) !== 0
    );
  }

  /** The list price has changed since this line's price was set. */
  get hasOutdatedPrice() {
    return (
      this.differsFromListPrice &&
      this.listPrice !== null &&
      compareDecimals(this.listPrice, this.product.price) !== 0
    );
  }

  get differsFromLastPrice() {
    return (
      this.lastPrice !== null &&
      compareDecimals(this.price, this.lastPrice) !== 0
    );
  }

  get canDecrease() {
    return compareDecimals(this.qty, '1') > 0;
  }

  setProduct(product) {
    // The Usual tab's history is not part of the catalog's record.
    this.product = product && {...product, usual: null};
  }

  setQty(qty) {
    this.qty = qty;
  }

  addQty(delta) {
    this.qty = sumDecimals([this.qty, delta]);
  }

  /** A price that the user chose needs no more comparison with older ones. */
  setPrice(price) {
    this.price = price;
    this.listPrice = this.product?.price ?? null;
    this.lastPrice = null;
  }
}
