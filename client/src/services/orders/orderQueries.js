import {getTodayKey, getUsualProducts, sumDecimals} from '@routebook/domain';
import {clientRepository} from '../../repositories/clientRepository';
import {noticeRepository} from '../../repositories/noticeRepository';
import {orderRepository} from '../../repositories/orderRepository';
import {productRepository} from '../../repositories/productRepository';
import {userRepository} from '../../repositories/userRepository';

/** Two years of weekly orders; older ones no longer say what is usual. */
const USUAL_HISTORY_ORDER_COUNT = 100;

/** Returns `{order, client, rep, notice}`, or null for an unknown `orderId`. */
export async function findOrderDetails(database, orderId) {
  const order = await orderRepository.findById(database, orderId);
  if (!order) {
    return null;
  }
  const [client, rep, notices] = await Promise.all([
    clientRepository.findById(database, order.clientId),
    userRepository.findById(database, order.repId),
    noticeRepository.listAll(database),
  ]);
  const notice = notices.find(({id}) => id === orderId) ?? null;
  return {order, client, rep, notice};
}

/**
 * Returns `{[date]: count}` for the days of `orders`, which are the first rows
 * that match `filter`. Only their last day can have more rows than are loaded.
 */
export async function countLoadedDays(database, filter, orders) {
  if (orders.length === 0) {
    return {};
  }
  const counts = {};
  for (const {date} of orders) {
    counts[date] = (counts[date] ?? 0) + 1;
  }
  const lastDate = orders[orders.length - 1].date;
  const lastDayCounts = await orderRepository.countByDate(database, {
    ...filter,
    startDate: lastDate,
    endDate: lastDate,
  });
  return {...counts, ...lastDayCounts};
}

/** Returns the products still on sale that the client buys, each with `usual`. */
export async function listUsualProducts(database, clientId) {
  const orders = await orderRepository.listPurchases(
    database,
    clientId,
    USUAL_HISTORY_ORDER_COUNT,
  );
  const usualProducts = getUsualProducts(orders, getTodayKey());
  const productsById = await productRepository.findByIds(
    database,
    usualProducts.map(usual => usual.productId),
  );
  return usualProducts.flatMap(usual => {
    const product = productsById.get(usual.productId);
    return product && !product.archived ? [{...product, usual}] : [];
  });
}

/**
 * Returns `{[productId]: qty}` over the queued orders of `repId`. Accounting
 * has not seen them, so its balances still include these quantities.
 */
export async function sumUnsentQuantities(database, repId) {
  const orders = await orderRepository.listQueued(database, repId);
  const quantities = {};
  for (const {productId, qty} of orders.flatMap(order => order.lines)) {
    quantities[productId] = sumDecimals([quantities[productId] ?? '0', qty]);
  }
  return quantities;
}
