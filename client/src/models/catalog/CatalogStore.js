import {productRepository} from '../../repositories/productRepository';

export class CatalogStore {
  constructor(session) {
    this.session = session;
    this.database = session.database;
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

  /** Returns a Map from id to product. */
  findProducts(ids) {
    return productRepository.findByIds(this.database, ids);
  }

  findProductByBarcode(barcode) {
    return productRepository.findByBarcode(this.database, barcode);
  }
}
