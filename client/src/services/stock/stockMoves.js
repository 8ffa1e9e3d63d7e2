import {createId, sumDecimals} from '@routebook/domain';
import {productRepository} from '../../repositories/productRepository';
import {stockMoveRepository} from '../../repositories/stockMoveRepository';

/** `qty` is signed; `reason` is receipt, writeoff, count or order. */
export function createStockMove({productId, qty, reason, orderId = null}) {
  const createdAt = new Date().toISOString();
  return {id: createId(), productId, qty, reason, orderId, createdAt};
}

/**
 * Saves `products` with `moves` added to their balances, and the moves. This is
 * the only code that changes a balance in free mode, so a balance always equals
 * the sum of its moves. Each move's product must be among `products`.
 */
export async function saveProductsWithMoves(transaction, products, moves) {
  const productsById = new Map(products.map(product => [product.id, product]));
  for (const {productId, qty} of moves) {
    const product = productsById.get(productId);
    const balance = sumDecimals([product.balance, qty]);
    productsById.set(productId, {...product, balance});
  }
  await productRepository.saveAll(transaction, [...productsById.values()]);
  await stockMoveRepository.insertAll(transaction, moves);
}

export async function recordStockMoves(transaction, moves) {
  const products = await productRepository.findByIds(
    transaction,
    moves.map(move => move.productId),
  );
  await saveProductsWithMoves(transaction, [...products.values()], moves);
}
