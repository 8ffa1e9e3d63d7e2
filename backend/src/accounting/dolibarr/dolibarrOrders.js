import {escapeUTF8} from 'entities';
import {RefusalError} from '../RefusalError.js';
import {CLIENT_FILTERS} from './dolibarrClients.js';
import {FOR_SALE_FILTER} from './dolibarrProducts.js';
import {fetchValidationWarehouseId} from './dolibarrStock.js';

const ORDER_STATUS_DRAFT = '0';
/** Keeps the URL of a product lookup within web servers' limits. */
const IDS_PER_REQUEST = 200;
const PRODUCT_FIELDS = [
  'type',
  'fk_unit',
  'tva_tx',
  'default_vat_code',
  'localtax1_tx',
  'localtax2_tx',
];

/** 10:00 UTC falls on `dateKey` in time zones from UTC-10 to UTC+13. */
function encodeDate(dateKey) {
  return Date.parse(`${dateKey}T10:00:00Z`) / 1000;
}

/** Dolibarr renders a note as HTML. */
function buildNote({number, repName, comment}) {
  const text = [`${number}, ${repName}`, comment].filter(Boolean).join('\n');
  return escapeUTF8(text).replaceAll('\n', '<br>');
}

/** Tells a line of this order version from an older or a repeated one. */
function getLineReference(order, index) {
  return `routebook-${order.version}-${index + 1}`;
}

export function createOrderStore(api) {
  // Dolibarr accepts the id of a client or product that does not exist, so
  // both are looked up.
  async function buildHeader(order) {
    const [client] = await api.search('/thirdparties', {
      filters: [
        ...CLIENT_FILTERS,
        `(t.rowid:=:${Number(order.clientExternalId)})`,
      ],
      fields: ['cond_reglement_id', 'mode_reglement_id'],
    });
    if (!client) {
      throw new RefusalError('The client is no longer active in Dolibarr.');
    }
    return {
      socid: client.id,
      date: encodeDate(order.date),
      date_commande: encodeDate(order.date),
      delivery_date: order.deliveryDate ? encodeDate(order.deliveryDate) : '',
      note_private: buildNote(order),
      ...(client.cond_reglement_id && {
        cond_reglement_id: client.cond_reglement_id,
      }),
      ...(client.mode_reglement_id && {
        mode_reglement_id: client.mode_reglement_id,
      }),
    };
  }

  async function fetchProductsById(lines) {
    const ids = lines.map(line => Number(line.productExternalId));
    const products = [];
    for (let start = 0; start < ids.length; start += IDS_PER_REQUEST) {
      const idFilter = `(t.rowid:in:${ids.slice(start, start + IDS_PER_REQUEST)})`;
      const filters = [FOR_SALE_FILTER, idFilter];
      products.push(
        ...(await api.search('/products', {filters, fields: PRODUCT_FIELDS})),
      );
    }
    return new Map(products.map(product => [product.id, product]));
  }

  async function buildLines(order) {
    const productsById = await fetchProductsById(order.lines);
    return order.lines.map((line, index) => {
      const product = productsById.get(line.productExternalId);
      if (!product) {
        throw new RefusalError(
          `The product on line ${index + 1} is no longer for sale in Dolibarr.`,
        );
      }
      const {tva_tx: taxRate, default_vat_code: taxCode} = product;
      return {
        ref_ext: getLineReference(order, index),
        fk_product: product.id,
        product_type: product.type,
        fk_unit: product.fk_unit,
        qty: line.qty,
        subprice: line.price,
        tva_tx: taxCode ? `${taxRate} (${taxCode})` : taxRate,
        localtax1_tx: product.localtax1_tx,
        localtax2_tx: product.localtax2_tx,
      };
    });
  }

  /**
   * Leaves the draft with each line of `order` once. Dolibarr changes one line
   * a request, so this resumes wherever an earlier attempt stopped.
   */
  async function synchronizeLines(draft, order) {
    const missingReferences = new Set(
      order.lines.map((line, index) => getLineReference(order, index)),
    );
    for (const line of draft.lines) {
      if (!missingReferences.delete(line.ref_ext)) {
        await api.write('DELETE', `/orders/${draft.id}/lines/${line.id}`);
      }
    }
    if (missingReferences.size === 0) {
      return;
    }
    for (const line of await buildLines(order)) {
      if (missingReferences.has(line.ref_ext)) {
        await api.create(`/orders/${draft.id}/lines`, line);
      }
    }
  }

  return {
    async find(orderId) {
      const orders = await api.search('/orders', {
        filters: [`(t.ref_ext:=:'${orderId}')`, '(t.fk_statut:>=:0)'],
        fields: ['statut', 'ref', 'total_ttc', 'lines'],
      });
      return orders.map(order => ({
        id: order.id,
        isConfirmed: String(order.statut) !== ORDER_STATUS_DRAFT,
        number: order.ref,
        total: order.total_ttc,
        lines: order.lines,
      }));
    },

    async create(order) {
      return api.create('/orders', {
        ...(await buildHeader(order)),
        ref_ext: order.id,
        lines: await buildLines(order),
      });
    },

    async rewrite(draft, order) {
      await api.write('PUT', `/orders/${draft.id}`, await buildHeader(order));
      await synchronizeLines(draft, order);
    },

    async confirm(draft, order) {
      // A line request that timed out may have run since `rewrite`.
      await synchronizeLines(draft, order);
      await api.write('POST', `/orders/${draft.id}/validate`, {
        idwarehouse: await fetchValidationWarehouseId(api),
      });
    },

    async discard({id}) {
      await api.write('DELETE', `/orders/${id}`);
    },
  };
}
