import {createId} from '@routebook/domain';

/** Returns a body for `POST /orders` with the first client and product. */
export function buildOrderUpload({clients, products}, fields = {}) {
  const {lines = [{}], ...orderFields} = fields;
  return {
    id: createId(),
    version: 1,
    clientId: clients[0].id,
    date: '2026-01-15',
    lines: lines.map(line => ({
      id: createId(),
      productId: products[0].id,
      qty: '2',
      price: '10.00',
      ...line,
    })),
    ...orderFields,
  };
}

/** Returns a body for `PUT /recovery/orders/:id`: the rep's queued order. */
export function buildOrderCopy(company, fields) {
  return buildOrderUpload(company, {
    repId: company.rep.id,
    number: 'INV-7',
    status: 'queued',
    cancelRequested: false,
    isSentByCaller: true,
    lines: [{name: 'Product 1', sku: 'SKU-1', unit: 'kg'}],
    ...fields,
  });
}

/** Uploads an order as `user`, and returns the stored record. */
export async function storeOrder(company, user, fields) {
  const upload = buildOrderUpload(company, fields);
  const {body} = await user.api.post('/orders').send(upload).expect(200);
  return body;
}
