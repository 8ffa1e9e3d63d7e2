import Big from 'big.js';
import {fetchReservedQuantities} from './dolibarrStock.js';

export const FOR_SALE_FILTER = '(t.tosell:=:1)';
const PRODUCT_TYPE_SERVICE = '1';
const PRODUCT_FIELDS = [
  'ref',
  'label',
  'type',
  'price',
  'multiprices',
  'stock_reel',
  'fk_unit',
  'barcode',
];

async function fetchUnitsById(api) {
  const units = await api.read('/setup/dictionary/units', {limit: 0});
  return new Map(units.map(unit => [String(unit.rowid), unit]));
}

/** A product's group is its oldest category. The module is optional. */
async function fetchGroupsByProductId(api) {
  const groups = new Map();
  if (!(await api.hasRight('categorie.lire'))) {
    return groups;
  }
  const categories = await api.listAll('/categories', {
    type: 'product',
    fields: ['label'],
  });
  for (const {id, label} of categories.reverse()) {
    const query = {category: id, ids_only: true, limit: 0};
    for (const productId of await api.read('/products', query)) {
      groups.set(String(productId), label);
    }
  }
  return groups;
}

function mapProduct(row, {unit, group, reservedQuantity}) {
  const isService = String(row.type) === PRODUCT_TYPE_SERVICE;
  return {
    externalId: row.id,
    sku: row.ref,
    name: row.label,
    unit: unit?.short_label ?? '',
    group,
    // With price levels, `price` is that of whichever level was edited last.
    price: row.multiprices?.[1] ?? row.price,
    balance: isService
      ? '0'
      : Big(row.stock_reel ?? 0)
          .minus(reservedQuantity)
          .toFixed(),
    barcode: row.barcode || null,
    qtyDecimals: unit?.unit_type === 'qty' ? 0 : null,
  };
}

export async function* listProducts(api) {
  const unitsById = await fetchUnitsById(api);
  const groupsByProductId = await fetchGroupsByProductId(api);
  const getReservedQuantity = await fetchReservedQuantities(api);
  const options = {filters: [FOR_SALE_FILTER], fields: PRODUCT_FIELDS};
  for await (const rows of api.listPages('/products', options)) {
    yield rows.map(row =>
      mapProduct(row, {
        unit: unitsById.get(String(row.fk_unit)),
        group: groupsByProductId.get(row.id) ?? null,
        reservedQuantity: getReservedQuantity(row.id),
      }),
    );
  }
}
