import {
  compareDecimals,
  createId,
  getProductSearchText,
  subtractDecimals,
} from '@routebook/domain';
import {clientRepository} from '../../repositories/clientRepository';
import {productRepository} from '../../repositories/productRepository';
import {applyClientChanges, createLocalClient} from '../clients/clientRecords';
import {createEmptyProduct} from '../stock/productActions';
import {createStockMove, saveProductsWithMoves} from '../stock/stockMoves';

function createProduct(unit) {
  return Object.assign(createEmptyProduct(createId()), {unit, price: '0.00'});
}

function saveProducts(transaction, entries, {defaultUnit, updatedAt}) {
  const products = [];
  const moves = [];
  for (const {values, stored} of entries) {
    const product = stored ? {...stored} : createProduct(defaultUnit);
    Object.assign(product, values, {balance: product.balance, updatedAt});
    product.searchText = getProductSearchText(product);
    products.push(product);
    if (values.balance && values.balance !== product.balance) {
      const qty = stored
        ? subtractDecimals(values.balance, stored.balance)
        : values.balance;
      moves.push(
        createStockMove({productId: product.id, qty, reason: 'count'}),
      );
    }
  }
  return saveProductsWithMoves(transaction, products, moves);
}

/** The overdue amount is a part of the debt. */
function limitOverdueDebt({debt, overdueDebt}) {
  const limit = compareDecimals(debt, '0') > 0 ? debt : '0.00';
  return compareDecimals(overdueDebt, limit) > 0 ? limit : overdueDebt;
}

function saveClients(transaction, entries, {updatedAt}) {
  const clients = entries.map(({values, stored}) => {
    const client = applyClientChanges(
      stored ?? {...createLocalClient(createId(), 'local'), address: ''},
      {...values, updatedAt},
    );
    return stored ? {...client, overdueDebt: limitOverdueDebt(client)} : client;
  });
  return clientRepository.saveAll(transaction, clients);
}

/** A file without the city leaves the stored "Street, City" whole. */
function isPartOfStoredAddress(fieldName, value, stored) {
  return (
    fieldName === 'address' && `, ${stored.address}, `.includes(`, ${value}, `)
  );
}

/**
 * How each entity is stored. `balanceField` is the one that the app itself
 * keeps up to date, so a file overwrites it only if the trader chooses.
 */
export const IMPORT_TARGETS = {
  products: {
    repository: productRepository,
    balanceField: 'balance',
    save: saveProducts,
  },
  clients: {
    repository: clientRepository,
    balanceField: 'debt',
    save: saveClients,
  },
};

/** Returns the entries of `values` that differ from the `stored` record. */
export function getChangedValues(values, stored) {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([fieldName, value]) =>
        value !== stored[fieldName] &&
        !isPartOfStoredAddress(fieldName, value, stored),
    ),
  );
}
