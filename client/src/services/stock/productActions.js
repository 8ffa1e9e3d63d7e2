/** Free mode's changes to products. */
import {
  compareDecimals,
  createId,
  getAdjustmentMoveQty,
  getProductSearchText,
  productSchema,
  QUANTITY_SCALE,
  stockAdjustmentSchema,
} from '@routebook/domain';
import {productRepository} from '../../repositories/productRepository';
import {AppError, parseInput} from '../AppError';
import {createStockMove, saveProductsWithMoves} from './stockMoves';

/** An import finds a product by its SKU, and a scan by its barcode. */
const UNIQUE_FIELD_ERROR_CODES = {sku: 'SKU_IN_USE', barcode: 'BARCODE_IN_USE'};

/** A product without stock; its balance then changes only through moves. */
export function createEmptyProduct(id) {
  return {id, balance: '0', qtyDecimals: QUANTITY_SCALE, archived: false};
}

/** A count that confirms the balance makes no move. */
function createAdjustmentMoves(product, adjustment) {
  const qty = getAdjustmentMoveQty(adjustment, product.balance);
  return compareDecimals(qty, '0') === 0
    ? []
    : [
        createStockMove({
          productId: product.id,
          qty,
          reason: adjustment.reason,
        }),
      ];
}

async function checkCodesAreUnused(transaction, product, storedProduct) {
  for (const [field, errorCode] of Object.entries(UNIQUE_FIELD_ERROR_CODES)) {
    const code = product[field];
    if (code && code !== storedProduct?.[field]) {
      const owners = await productRepository.listByCode(
        transaction,
        field,
        code,
      );
      if (owners.some(owner => owner.id !== product.id)) {
        throw new AppError(
          errorCode,
          `Another product has the ${field} ${code}`,
        );
      }
    }
  }
}

/** Creates a product, or edits the one with `id`. Returns its id. */
export async function saveProduct(session, {id = createId(), ...input}) {
  const {balance, ...fields} = parseInput(productSchema, input);
  await session.commitChange(async transaction => {
    const storedProduct = await productRepository.findById(transaction, id);
    const product = {
      ...(storedProduct ?? createEmptyProduct(id)),
      ...fields,
      searchText: getProductSearchText(fields),
      updatedAt: new Date().toISOString(),
    };
    await checkCodesAreUnused(transaction, product, storedProduct);
    const moves = createAdjustmentMoves(product, {
      reason: 'count',
      qty: balance ?? product.balance,
    });
    await saveProductsWithMoves(transaction, [product], moves);
  });
  return id;
}

/** `input` is `{reason, qty}`. */
export async function adjustStock(session, productId, input) {
  const adjustment = parseInput(stockAdjustmentSchema, input);
  await session.commitChange(async transaction => {
    const product = await productRepository.findById(transaction, productId);
    await saveProductsWithMoves(
      transaction,
      [product],
      createAdjustmentMoves(product, adjustment),
    );
  });
}
