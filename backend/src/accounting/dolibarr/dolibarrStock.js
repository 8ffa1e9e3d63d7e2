import Big from 'big.js';
import {sumByKey} from '../catalogReading.js';

/** An order or shipment comes with all its lines, about 4 kB each. */
const DOCUMENT_PAGE_SIZE = 25;
const ORDER_STATUS_SHIPPING = '2';
const SHIPMENT_STATUS_VALIDATED = '1';
const SHIPMENT_STATUS_CLOSED = '2';
const SECONDS_PER_DAY = 24 * 60 * 60;

/** Returns a function from an order line's id to its shipped quantity. */
async function fetchShippedQuantities(api, orders) {
  const creationTimes = orders
    .filter(order => String(order.statut) === ORDER_STATUS_SHIPPING)
    .map(order => order.date_creation);
  if (
    creationTimes.length === 0 ||
    !(await api.isSettingOn('MAIN_MODULE_EXPEDITION'))
  ) {
    return sumByKey([]);
  }
  // The API cannot filter by order. A day's margin covers any time zone.
  const startTime = (Math.min(...creationTimes) - SECONDS_PER_DAY) * 1000;
  const startDate = new Date(startTime).toISOString().slice(0, 10);
  const statuses = (await api.isSettingOn('STOCK_CALCULATE_ON_SHIPMENT_CLOSE'))
    ? [SHIPMENT_STATUS_CLOSED]
    : [SHIPMENT_STATUS_VALIDATED, SHIPMENT_STATUS_CLOSED];
  const shipments = await api.listAll('/shipments', {
    filters: [
      `(t.fk_statut:in:${statuses})`,
      `(t.date_creation:>=:'${startDate}')`,
    ],
    fields: ['lines'],
    limit: DOCUMENT_PAGE_SIZE,
  });
  return sumByKey(
    shipments
      .flatMap(shipment => shipment.lines)
      .map(line => [String(line.fk_elementdet), line.qty_shipped]),
  );
}

/**
 * Returns a function from a product's id to the quantity that is ordered but
 * still counted as stock. `stock_theorique` cannot serve: it adds incoming
 * stock. A setting decides which event lowers the stock.
 */
export async function fetchReservedQuantities(api) {
  if (await api.isSettingOn('STOCK_CALCULATE_ON_VALIDATE_ORDER')) {
    return sumByKey([]);
  }
  const isLoweredByInvoice = await api.isSettingOn('STOCK_CALCULATE_ON_BILL');
  const orders = await api.listAll('/orders', {
    filters: isLoweredByInvoice
      ? ['(t.fk_statut:>:0)', '(t.facture:=:0)']
      : ['(t.fk_statut:in:1,2)'],
    fields: ['statut', 'date_creation', 'lines'],
    limit: DOCUMENT_PAGE_SIZE,
  });
  const getShippedQuantity = isLoweredByInvoice
    ? sumByKey([])
    : await fetchShippedQuantities(api, orders);
  return sumByKey(
    orders
      .flatMap(order => order.lines)
      .map(line => [
        String(line.fk_product),
        Big(line.qty).minus(getShippedQuantity(String(line.id))),
      ])
      .filter(([, quantity]) => quantity.gt(0)),
  );
}

/** Returns the warehouse whose stock a validation lowers, or 0 for none. */
export async function fetchValidationWarehouseId(api) {
  if (!(await api.isSettingOn('STOCK_CALCULATE_ON_VALIDATE_ORDER'))) {
    return 0;
  }
  const defaultId = Number(await api.getSetting('MAIN_DEFAULT_WAREHOUSE'));
  if (defaultId > 0) {
    return defaultId;
  }
  const [warehouse] = await api.search('/warehouses', {
    filters: ['(t.statut:=:1)'],
    fields: [],
    limit: 1,
  });
  return Number(warehouse?.id ?? 0);
}
