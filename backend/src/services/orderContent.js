import {
  calculateOrderTotals,
  countDecimals,
  VALIDATION_MESSAGES,
} from '@routebook/domain';
import {createValidationError} from '../utils/ApiError.js';
import {createUnknownReferenceError} from './references.js';

function findQuantityProblems(lines, productsById) {
  return lines.flatMap(({productId, qty}, index) => {
    const {qtyDecimals, name} = productsById.get(productId);
    if (countDecimals(qty) <= qtyDecimals) {
      return [];
    }
    const field = `lines.${index}.qty`;
    const code = `maxDecimals${qtyDecimals}`;
    const message = `${field} (${name}) ${VALIDATION_MESSAGES[code]}`;
    return [{field, code, message}];
  });
}

/**
 * Checks `upload` against the result of `findUploadReferences`, and returns the
 * columns that it sets. An archived client or product is left to accounting.
 */
export function buildOrderContent(upload, {isClientKnown, products}, status) {
  if (!isClientKnown) {
    throw createUnknownReferenceError('clients', upload.clientId);
  }
  const productsById = new Map(products.map(product => [product.id, product]));
  const namedLines = upload.lines.map(line => {
    const product = productsById.get(line.productId);
    if (!product) {
      throw createUnknownReferenceError('products', line.productId);
    }
    return {...line, name: product.name, sku: product.sku, unit: product.unit};
  });
  const problems = findQuantityProblems(upload.lines, productsById);
  if (problems.length > 0 && status !== 'cancelled') {
    throw createValidationError(problems);
  }

  const {lines, total} = calculateOrderTotals(namedLines);
  const {version, clientId, date, deliveryDate, comment} = upload;
  return {
    version,
    clientId,
    date,
    deliveryDate,
    comment,
    lines: JSON.stringify(lines),
    total,
    status,
  };
}
