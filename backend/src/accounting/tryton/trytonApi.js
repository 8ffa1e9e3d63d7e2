import {AccountingError} from '../AccountingError.js';
import {cacheResult} from '../cacheResult.js';
import {collectRows, listPagesById} from '../catalogReading.js';
import {RefusalError} from '../RefusalError.js';
import {createTrytonRpc} from './trytonRpc.js';

const PAGE_SIZE = 500;
const ID_ORDER = [['id', 'ASC']];

const REQUIRED_ACCESS = {
  'account.move.line': ['read'],
  'party.party': ['read', 'create'],
  'product.product': ['read'],
  'sale.line': ['read', 'create', 'delete'],
  'sale.sale': ['read', 'create', 'write'],
  'stock.move': ['read'],
};

/** Calls Tryton's models as the user, in the user's company and warehouse. */
export function createTrytonApi({httpClient, credentials}) {
  const call = createTrytonRpc({httpClient, credentials});

  /** The only reason for Tryton to refuse a read is an access rule. */
  async function callReadMethod(method, params) {
    try {
      return await call(`model.${method}`, params);
    } catch (error) {
      throw error instanceof RefusalError
        ? new AccountingError('missingRights', error.message)
        : error;
    }
  }

  /** A denied write looks like a refusal, so the rights are checked first. */
  async function checkAccess() {
    const access = await callReadMethod('ir.model.access.get_access', [
      Object.keys(REQUIRED_ACCESS),
      {},
    ]);
    const missingRights = Object.entries(REQUIRED_ACCESS).flatMap(
      ([model, modes]) =>
        modes
          .filter(mode => !access[model][mode])
          .map(mode => `${mode} ${model}`),
    );
    if (missingRights.length > 0) {
      throw new AccountingError(
        'missingRights',
        `The Tryton user cannot ${missingRights.join(', ')}`,
      );
    }
  }

  /** Without `company` and `locations`, prices read as null and stock as 0. */
  const getContext = cacheResult(async () => {
    await checkAccess();
    const preferences = await callReadMethod('res.user.get_preferences', [
      true,
      {},
    ]);
    if (!preferences.company) {
      throw new AccountingError(
        'missingRights',
        'The Tryton user has no current company',
      );
    }
    const locations = preferences.warehouse
      ? [preferences.warehouse]
      : await callReadMethod('stock.location.search', [
          [['type', '=', 'warehouse']],
          0,
          null,
          ID_ORDER,
          preferences,
        ]);
    return {...preferences, locations};
  });

  async function read(method, params = []) {
    return callReadMethod(method, [...params, await getContext()]);
  }

  async function write(method, params, contextChanges) {
    const context = {...(await getContext()), ...contextChanges};
    return call(`model.${method}`, [...params, context]);
  }

  function listPages(model, domain, fields) {
    return listPagesById(lastId =>
      read(`${model}.search_read`, [
        [...domain, ['id', '>', lastId]],
        0,
        PAGE_SIZE,
        ID_ORDER,
        fields,
      ]),
    );
  }

  return {
    getContext,
    read,
    write,
    listPages,
    listAll: (model, domain, fields) =>
      collectRows(listPages(model, domain, fields)),
    /** One request, for a `domain` that matches few records. */
    search: (model, domain, fields) =>
      read(`${model}.search_read`, [domain, 0, null, ID_ORDER, fields]),
  };
}
