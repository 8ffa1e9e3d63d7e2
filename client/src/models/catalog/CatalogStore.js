import {getBarcodeVariants} from '@routebook/domain';
import {makeObservable, observableRef, runInAction} from 'mobx';
import {productRepository} from '../../repositories/productRepository';
import {stockMoveRepository} from '../../repositories/stockMoveRepository';
import {adjustStock, saveProduct} from '../../services/stock/productActions';

export const UNFILTERED_GOODS = {
  query: '',
  group: null,
  includeZeroStock: true,
};

export class CatalogStore {
  /** The filter that the goods list opens with. */
  defaultFilter = UNFILTERED_GOODS;

  constructor(session) {
    this.session = session;
    this.database = session.database;
    this.settings = session.adapters.settings;
    this.filterKey = `goodsFilter:${session.userId}`;
    makeObservable(this, {defaultFilter: observableRef});
  }

  /** `filter` is `{query, group, includeZeroStock, archived}`. */
  searchProducts(filter, page) {
    return productRepository.search(this.database, filter, page);
  }

  countProducts(filter) {
    return productRepository.count(this.database, filter);
  }

  listGroups() {
    return productRepository.listGroups(this.database);
  }

  findProduct(id) {
    return productRepository.findById(this.database, id);
  }

  /** Returns the active product with a scanned or typed `barcode`, or null. */
  async findProductByBarcode(barcode) {
    for (const variant of getBarcodeVariants(barcode)) {
      const [product] = await productRepository.listByCode(
        this.database,
        'barcode',
        variant,
      );
      if (product && !product.archived) {
        return product;
      }
    }
    return null;
  }

  listStockMoves(productId, page) {
    return stockMoveRepository.listByProduct(this.database, productId, page);
  }

  saveProduct(input) {
    return saveProduct(this.session, input);
  }

  adjustStock(productId, adjustment) {
    return adjustStock(this.session, productId, adjustment);
  }

  setProductArchived(id, archived) {
    return this.session.commitChange(transaction =>
      productRepository.setArchived(transaction, id, archived),
    );
  }

  async loadDefaultFilter() {
    const savedFilter = JSON.parse(await this.settings.getItem(this.filterKey));
    runInAction(() => {
      this.defaultFilter = savedFilter ?? UNFILTERED_GOODS;
    });
  }

  async saveDefaultFilter(filter) {
    await this.settings.setItem(this.filterKey, JSON.stringify(filter));
    await this.loadDefaultFilter();
  }
}
