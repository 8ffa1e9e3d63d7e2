import {RefusalError} from '../RefusalError.js';
import {encodeDate, encodeDecimal} from './trytonValues.js';

const UNCONFIRMED_STATES = ['draft', 'quotation'];

export function createSaleStore(api) {
  /** The addresses and payment term that Tryton's own form would fill in. */
  async function fetchPartyValues(party) {
    const [record] = await api.search(
      'party.party',
      [['id', '=', party]],
      ['id'],
    );
    if (!record) {
      throw new RefusalError('The client is no longer active in Tryton.');
    }
    const values = await api.read('sale.sale.on_change_party', [
      {
        id: -1,
        party,
        invoice_party: null,
        shipment_party: null,
        payment_term: null,
      },
    ]);
    return {
      invoice_address: values.invoice_address ?? null,
      shipment_address: values.shipment_address ?? null,
      payment_term: values.payment_term ?? null,
    };
  }

  async function fetchProductsById(lines) {
    const ids = lines.map(line => Number(line.productExternalId));
    const products = await api.search(
      'product.product',
      [
        ['id', 'in', ids],
        ['salable', '=', true],
      ],
      ['sale_uom', 'account_category'],
    );
    return new Map(products.map(product => [String(product.id), product]));
  }

  /** Applies the party's tax rule to the taxes of the product's account category. */
  async function fetchTaxIds(product, sale) {
    const values = await api.write('sale.line.on_change_product', [
      {
        id: -1,
        type: 'line',
        product: product.id,
        quantity: 1,
        unit: null,
        taxes: [],
        sale: {id: -2, ...sale},
      },
    ]);
    return values.taxes?.add?.map(([, tax]) => tax.id) ?? [];
  }

  async function buildLines(lines, sale) {
    const productsById = await fetchProductsById(lines);
    const taxIdsByCategory = new Map();
    const saleLines = [];
    for (const [index, line] of lines.entries()) {
      const product = productsById.get(line.productExternalId);
      if (!product) {
        throw new RefusalError(
          `The product on line ${index + 1} is no longer for sale in Tryton.`,
        );
      }
      const category = product.account_category;
      if (!taxIdsByCategory.has(category)) {
        taxIdsByCategory.set(category, await fetchTaxIds(product, sale));
      }
      saleLines.push({
        product: product.id,
        unit: product.sale_uom,
        quantity: Number(line.qty),
        unit_price: encodeDecimal(line.price),
        taxes: [['add', taxIdsByCategory.get(category)]],
      });
    }
    return saleLines;
  }

  async function buildSale(order) {
    const {company, locations} = await api.getContext();
    const party = Number(order.clientExternalId);
    return {
      party,
      ...(await fetchPartyValues(party)),
      warehouse: locations[0],
      reference: order.id,
      description: `${order.number}, ${order.repName}`,
      sale_date: encodeDate(order.date),
      shipping_date: order.deliveryDate ? encodeDate(order.deliveryDate) : null,
      comment: order.comment,
      lines: [['create', await buildLines(order.lines, {party, company})]],
    };
  }

  return {
    async find(orderId) {
      const sales = await api.search(
        'sale.sale',
        [
          ['reference', '=', orderId],
          ['state', '!=', 'cancelled'],
        ],
        ['state', 'number', 'total_amount', 'lines', '_timestamp'],
      );
      return sales.map(sale => ({
        id: String(sale.id),
        isConfirmed: !UNCONFIRMED_STATES.includes(sale.state),
        number: sale.number,
        total: sale.total_amount.decimal,
        lineIds: sale.lines,
        timestamp: sale._timestamp,
      }));
    },

    async create(order) {
      const sale = await buildSale(order);
      const [id] = await api.write('sale.sale.create', [[sale]]);
      return String(id);
    },

    // A sale that was refused at confirmation is a quotation, whose lines are
    // locked. Of two overlapping rewrites, the later one fails: the lines that
    // it deletes are already gone.
    async rewrite({id, lineIds, timestamp}, order) {
      const sale = await buildSale(order);
      // `draft` also applies to a confirmed sale; the timestamp makes it fail
      // if the sale has changed since `find`.
      await api.write('sale.sale.draft', [[Number(id)]], {
        _timestamp: {[`sale.sale,${id}`]: timestamp},
      });
      await api.write('sale.sale.write', [
        [Number(id)],
        {
          ...sale,
          lines: [['delete', lineIds], ...sale.lines],
        },
      ]);
    },

    // Tryton ignores a transition that does not start from the current state.
    async confirm({id}) {
      await api.write('sale.sale.quote', [[Number(id)]]);
      await api.write('sale.sale.confirm', [[Number(id)]]);
    },

    async discard({id}) {
      await api.write('sale.sale.cancel', [[Number(id)]]);
    },
  };
}
