import {createDolibarrConnector} from '../../backend/src/accounting/dolibarr/dolibarrConnector.js';

// The responses are those of Dolibarr 20, without the fields that are not read.
export const RIGHTS = {
  societe: {lire: 1, creer: 1, client: {voir: 1}},
  produit: {lire: 1},
  stock: {lire: 1},
  facture: {lire: 1},
  commande: {lire: 1, creer: 1, supprimer: 1},
  categorie: {lire: 1},
};
export const WATER = {
  id: '1',
  ref: 'WATER',
  label: 'Water',
  type: '0',
  price: '1.50000000',
  multiprices: [],
  stock_reel: '100',
  fk_unit: '28',
  barcode: '4006381333931',
};
export const CLIENT = {
  id: '1',
  ref_ext: null,
  name: 'Corner Shop',
  phone: '+15550100',
  idprof1: '',
  tva_intra: 'TAX-100',
  address: '1 Market Street',
  zip: null,
  town: 'Springfield',
};
export const DRAFT = {
  id: '7',
  statut: '0',
  ref: '(PROV7)',
  lines: [{id: '1', ref_ext: 'routebook-2-1'}],
};
export const ORDER = {id: 'order-id', remoteId: '7', version: 2, lines: [{}]};

export const createResult = body => ({status: 200, body});
export const createError = (code, message, reasons) => ({
  status: code,
  body: {error: {...reasons, code, message}},
});

/** `rows` are the records of each list; `responses` overrides paths. */
export function createFixture({rows = {}, settings = {}, responses = {}} = {}) {
  const requests = [];
  function answerRequest(path, query) {
    if (path === '/users/info') {
      return createResult({rights: RIGHTS});
    }
    if (path === '/setup/dictionary/units') {
      return createResult([{rowid: '28', short_label: 'p', unit_type: 'qty'}]);
    }
    if (path.startsWith('/setup/conf/')) {
      const value = settings[path.split('/').at(-1)];
      return value
        ? createResult(value)
        : createError(
            400,
            'Bad Request: Error Bad or unknown value for constantname',
          );
    }
    if (query.ids_only) {
      return createResult(rows[path].map(({id}) => id));
    }
    const lastId = Number(query.sqlfilters.match(/rowid:>:(\d+)/)?.[1] ?? 0);
    const page = (rows[path] ?? []).filter(({id}) => id > lastId);
    return path === '/thirdparties' && page.length === 0
      ? createError(404, 'Not Found: Thirdparties not found')
      : createResult(page);
  }
  const connector = createDolibarrConnector({
    endpoint: 'https://erp.example.com',
    credentials: {apiKey: 'secret'},
    httpClient: {
      async request({path: fullPath, query, body}) {
        const path = fullPath.replace('/api/index.php', '');
        requests.push({path, body});
        return responses[path] ?? answerRequest(path, query);
      },
    },
  });
  return {connector, requests};
}
