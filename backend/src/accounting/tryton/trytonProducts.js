import {QUANTITY_SCALE} from '@routebook/domain';
import Big from 'big.js';
import {sumByKey} from '../catalogReading.js';

const PRODUCT_FIELDS = [
  'code',
  'name',
  'sale_price_uom',
  'quantity',
  'default_uom.factor',
  'sale_uom.factor',
  'sale_uom.symbol',
  'sale_uom.digits',
  'categories.name',
  'identifiers.type',
  'identifiers.code',
];

/**
 * Sums what is sold and not delivered, by product, in the base unit of its
 * unit category. `forecast_quantity` cannot serve: it adds incoming stock.
 */
async function fetchReservedQuantities(api) {
  const {company, locations} = await api.getContext();
  // A sale has no moves until Tryton processes it, or until it is prepaid.
  const linesWithoutMoves = await api.listAll(
    'sale.line',
    [
      ['sale.company', '=', company],
      ['sale.warehouse', 'in', locations],
      ['sale.state', 'in', ['confirmed', 'processing']],
      ['sale.shipment_method', '!=', 'manual'],
      ['product.type', '=', 'goods'],
      ['quantity', '>', 0],
      ['moves', '=', null],
    ],
    ['product', 'quantity', 'unit.factor'],
  );
  const outgoingMoves = await api.listAll(
    'stock.move',
    [
      ['company', '=', company],
      ['from_location', 'child_of', locations, 'parent'],
      ['to_location.type', '=', 'customer'],
      ['state', 'not in', ['done', 'cancelled']],
    ],
    ['product', 'quantity', 'uom.factor'],
  );
  return sumByKey(
    [...linesWithoutMoves, ...outgoingMoves].map(row => [
      row.product,
      Big(row.quantity).times((row['unit.'] ?? row['uom.']).factor),
    ]),
  );
}

/** Tryton counts stock in the default unit; reps order in the sale unit. */
function mapProduct(row, reservedQuantity) {
  const saleUnit = row['sale_uom.'];
  const balance = Big(row.quantity)
    .times(row['default_uom.'].factor)
    .minus(reservedQuantity)
    .div(saleUnit.factor);
  return {
    externalId: String(row.id),
    sku: row.code ?? '',
    name: row.name,
    unit: saleUnit.symbol,
    group: row['categories.'][0]?.name ?? null,
    price: row.sale_price_uom?.decimal ?? null,
    balance: balance.toFixed(),
    barcode: row['identifiers.'].find(({type}) => type === 'ean')?.code ?? null,
    qtyDecimals: Math.min(saleUnit.digits, QUANTITY_SCALE),
  };
}

export async function* listProducts(api) {
  const getReservedQuantity = await fetchReservedQuantities(api);
  const domain = [['salable', '=', true]];
  const pages = api.listPages('product.product', domain, PRODUCT_FIELDS);
  for await (const rows of pages) {
    yield rows.map(row => mapProduct(row, getReservedQuantity(row.id)));
  }
}
