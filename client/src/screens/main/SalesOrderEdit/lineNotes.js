import {i18n} from '../../../locales';
import {formatPrice, formatQuantity, getValidationText} from '../../../utils';

const t = i18n.getFixedT(null, null, 'orderEntry');

function getStockNote(editor, {product, qty, unit}) {
  const {isOutOfStock, isShort, unsentQty} = editor.getStock(product, qty);
  const balance = formatQuantity(product.balance, unit);
  if (isOutOfStock) {
    return {tone: 'warning', text: t('stock.out')};
  }
  if (unsentQty) {
    return {
      tone: isShort ? 'warning' : 'secondary',
      text: t('stock.unsent', {unsent: formatQuantity(unsentQty), balance}),
    };
  }
  return (
    isShort && {tone: 'warning', text: t('stock.exceeded', {quantity: balance})}
  );
}

function getPriceNote(line, currency) {
  const createNote = (key, price) => ({
    tone: 'primary',
    text: t(key, {price: formatPrice(price, currency)}),
  });
  if (line.hasOutdatedPrice) {
    return createNote('price.listChanged', line.product.price);
  }
  if (line.differsFromListPrice) {
    return createNote('price.list', line.product.price);
  }
  return line.differsFromLastPrice && createNote('price.last', line.lastPrice);
}

/** Returns the `{tone, text}` notes that the user should read before Send. */
export function getLineNotes(editor, line, currency) {
  return [
    line.qtyProblem && {
      tone: 'error',
      text: getValidationText(line.qtyProblem),
    },
    line.isDiscontinued
      ? {tone: 'warning', text: t('stock.discontinued')}
      : getStockNote(editor, line),
    getPriceNote(line, currency),
  ].filter(Boolean);
}
