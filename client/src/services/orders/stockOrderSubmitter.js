import {formatInvoiceNumber, subtractDecimals} from '@routebook/domain';
import {metadataRepository} from '../../repositories/metadataRepository';
import {orderRepository} from '../../repositories/orderRepository';
import {createStockMove, recordStockMoves} from '../stock/stockMoves';

function recordOrderMoves(transaction, order, getSignedQty) {
  return recordStockMoves(
    transaction,
    order.lines.map(line =>
      createStockMove({
        productId: line.productId,
        qty: getSignedQty(line.qty),
        reason: 'order',
        orderId: order.id,
      }),
    ),
  );
}

/** Free mode: an order is numbered and accepted at once, and moves stock. */
export const stockOrderSubmitter = {
  async submit(transaction, order) {
    const company = await metadataRepository.get(transaction, 'company');
    const acceptedOrder = {
      ...order,
      status: 'accepted',
      number: formatInvoiceNumber(company.invoicePrefix, company.nextInvoiceNo),
      isModified: false,
    };
    await metadataRepository.set(transaction, {
      company: {...company, nextInvoiceNo: company.nextInvoiceNo + 1},
    });
    await orderRepository.saveAll(transaction, [acceptedOrder]);
    await recordOrderMoves(transaction, order, qty =>
      subtractDecimals('0', qty),
    );
    return acceptedOrder;
  },

  async cancel(transaction, order) {
    if (order.status === 'accepted') {
      await recordOrderMoves(transaction, order, qty => qty);
    }
    await orderRepository.update(transaction, order.id, {
      status: 'cancelled',
      isModified: false,
    });
  },
};
