import {createTrytonConnector} from '../../backend/src/accounting/tryton/trytonConnector.js';
import {encodeDecimal} from '../../backend/src/accounting/tryton/trytonValues.js';

// The responses are those of Tryton 6.0, without the fields that are not read.
const ALL_MODES = {read: 1, write: 1, create: 1, delete: 1};
export const ACCESS = {
  'account.move.line': ALL_MODES,
  'party.party': ALL_MODES,
  'product.product': ALL_MODES,
  'sale.line': ALL_MODES,
  'sale.sale': ALL_MODES,
  'stock.move': ALL_MODES,
};
export const WATER = {
  id: 1,
  code: 'WATER',
  name: 'Water',
  quantity: 100,
  sale_price_uom: encodeDecimal('1.5000000000000'),
  'identifiers.': [{type: 'ean', code: '4006381333931'}],
  'categories.': [{name: 'Groceries'}],
  'default_uom.': {factor: 1},
  'sale_uom.': {digits: 0, symbol: 'u', factor: 1},
};
export const PARTY = {
  id: 2,
  code: '2',
  name: 'Corner Shop',
  phone: '',
  mobile: '+15550100',
  receivable: encodeDecimal('147.00'),
  receivable_today: encodeDecimal('107.00'),
  'tax_identifier.': null,
  'identifiers.': [{type: null, code: 'TAX-100'}],
  'addresses.': [
    {delivery: false, street: 'PO Box 7', postal_code: null, city: null},
    {
      delivery: true,
      street: '1 Market Street\nRear',
      postal_code: '62701',
      city: 'Springfield',
    },
  ],
};
export const QUOTATION = {
  id: 7,
  number: '12',
  state: 'quotation',
  lines: [1],
  total_amount: encodeDecimal('3.00'),
};
export const ORDER = {id: 'order-id', remoteId: '7', version: 2};
const RESULTS = {
  'common.db.login': [2, 'session-key'],
  'model.ir.model.access.get_access': ACCESS,
  'model.res.user.get_preferences': {company: 1, language: 'en'},
  'model.stock.location.search': [5],
  'model.company.company.read': [{'currency.': {code: 'USD'}}],
};

export const createResult = result => ({status: 200, body: {id: 1, result}});
export const createError = (...error) => ({status: 200, body: {id: 1, error}});

/**
 * `rows` are the records of each model. `responses` overrides methods with a
 * response, or with a list of responses to their first calls.
 */
export function createFixture({rows = {}, responses = {}} = {}) {
  const calls = [];
  function answerCall({method, params}) {
    const override = responses[method];
    const response = Array.isArray(override) ? override.shift() : override;
    const [, model] = method.match(/^model\.(.+)\.search_read$/) ?? [];
    if (response || !model) {
      return response ?? createResult(RESULTS[method] ?? null);
    }
    const lastId =
      params[0].find(
        ([field, operator]) => field === 'id' && operator === '>',
      )?.[2] ?? 0;
    return createResult(
      (rows[model] ?? [])
        .filter(({id}) => id > lastId)
        .slice(0, params[2] ?? undefined),
    );
  }
  const connector = createTrytonConnector({
    credentials: {username: 'sync', password: 'secret'},
    httpClient: {
      async request({body}) {
        calls.push(body);
        return answerCall(body);
      },
    },
  });
  const findCalls = method => calls.filter(call => call.method === method);
  return {connector, findCalls};
}
