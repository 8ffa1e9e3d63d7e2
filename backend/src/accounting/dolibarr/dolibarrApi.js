import {decodeHTML} from 'entities';
import {z} from 'zod';
import {
  AccountingError,
  createStatusError,
  parseResponseBody,
} from '../AccountingError.js';
import {cacheResult} from '../cacheResult.js';
import {collectRows, listPagesById} from '../catalogReading.js';
import {RefusalError} from '../RefusalError.js';

const API_PATH = '/api/index.php';
const PAGE_SIZE = 500;
const REFUSAL_STATUSES = [400, 405, 500];
/** Only this list answers 404 when empty; any other 404 is an error. */
const EMPTY_LIST_MESSAGE = 'Not Found: Thirdparties not found';

/** Without some of these, Dolibarr omits rows or fields and reports no error. */
const REQUIRED_RIGHTS = {
  'societe.lire': 'Read third parties linked to user',
  'societe.creer': 'Create/modify third parties linked to user',
  'societe.client.voir': 'Extend access to all third parties',
  'produit.lire': 'Read products',
  'stock.lire': 'Read warehouses and stocks',
  'facture.lire': 'Read customer invoices',
  'commande.lire': 'Read customers orders',
  'commande.creer': 'Create/modify customers orders',
  'commande.supprimer': 'Delete customers orders',
};

const userSchema = z.object({rights: z.record(z.string(), z.unknown())});
const idSchema = z.coerce.string().regex(/^\d+$/);
const rowsSchema = z.array(z.looseObject({id: idSchema}));
const errorSchema = z.object({error: z.looseObject({message: z.string()})});

/** The reasons are under numeric keys; without one, in `message`. */
function getRefusalReason({code, message, ...details}) {
  const reasons = [...new Set(Object.values(details).filter(Boolean))];
  const text = reasons.join('\n') || message.replace(/^[A-Za-z ]+: /, '');
  return decodeHTML(text);
}

function createResponseError({status}) {
  if (status === 501) {
    return new AccountingError(
      'wrongAddress',
      'Dolibarr has no API at this path',
    );
  }
  return createStatusError(status);
}

function createWriteError(response) {
  const error = errorSchema.safeParse(response.body).data?.error;
  if (!error || !REFUSAL_STATUSES.includes(response.status)) {
    return createResponseError(response);
  }
  const reason = getRefusalReason(error);
  return reason.includes('NotEnoughPermissions')
    ? new AccountingError('missingRights', reason)
    : new RefusalError(reason);
}

/** Calls Dolibarr's REST API, after checking the user's rights once. */
export function createDolibarrApi({httpClient, endpoint, credentials}) {
  const basePath = endpoint.includes(API_PATH) ? '' : API_PATH;

  function sendRequest(method, path, options) {
    const headers = {DOLAPIKEY: credentials.apiKey};
    return httpClient.request({
      method,
      path: basePath + path,
      headers,
      ...options,
    });
  }

  /** `requirement` tells the admin what to grant if the read is forbidden. */
  function getReadBody(response, requirement) {
    if (response.status === 403) {
      throw new AccountingError(
        'missingRights',
        `The Dolibarr user needs ${requirement}`,
      );
    }
    if (response.status !== 200) {
      throw createResponseError(response);
    }
    return response.body;
  }

  const getRightChecker = cacheResult(async () => {
    const query = {includepermissions: 1};
    const body = getReadBody(
      await sendRequest('GET', '/users/info', {query}),
      'the permission "Create/modify his own user information"',
    );
    const {rights} = parseResponseBody(userSchema, body);
    const hasRight = name =>
      Boolean(name.split('.').reduce((node, key) => node?.[key], rights));
    const missingLabels = Object.entries(REQUIRED_RIGHTS)
      .filter(([name]) => !hasRight(name))
      .map(([, label]) => `"${label}"`);
    if (missingLabels.length > 0) {
      throw new AccountingError(
        'missingRights',
        `The Dolibarr user needs the permissions ${missingLabels.join(', ')}`,
      );
    }
    return hasRight;
  });

  async function sendCheckedRequest(method, path, options) {
    await getRightChecker();
    return sendRequest(method, path, options);
  }

  async function read(path, query) {
    const response = await sendCheckedRequest('GET', path, {query});
    if (response.body?.error?.message === EMPTY_LIST_MESSAGE) {
      return [];
    }
    return getReadBody(response, `the permission to read ${path}`);
  }

  async function write(method, path, body) {
    const response = await sendCheckedRequest(method, path, {body});
    // 304 says that the record was already in the requested state.
    if (response.status !== 200 && response.status !== 304) {
      throw createWriteError(response);
    }
    return response.body;
  }

  /** Returns the id of the new record. */
  async function create(path, body) {
    return parseResponseBody(idSchema, await write('POST', path, body));
  }

  /** Returns null for a setting that was never set. */
  async function getSetting(name) {
    const response = await sendCheckedRequest('GET', `/setup/conf/${name}`);
    if (response.status === 400) {
      return null;
    }
    const requirement = 'to be named in API_LOGINS_ALLOWED_FOR_CONST_READ';
    return String(getReadBody(response, requirement));
  }

  /** `filters` are in Dolibarr's syntax, such as `(t.tosell:=:1)`. */
  async function search(path, {filters, fields, limit = 0, ...query}) {
    const body = await read(path, {
      ...query,
      limit,
      sortfield: 't.rowid',
      sortorder: 'ASC',
      sqlfilters: filters.join(' and '),
      properties: ['id', ...fields].join(','),
    });
    return parseResponseBody(rowsSchema, body);
  }

  function listPages(path, {filters = [], ...options}) {
    return listPagesById(lastId =>
      search(path, {
        limit: PAGE_SIZE,
        ...options,
        filters: [...filters, `(t.rowid:>:${lastId})`],
      }),
    );
  }

  return {
    read,
    write,
    create,
    getSetting,
    search,
    listPages,
    listAll: (path, options) => collectRows(listPages(path, options)),
    hasRight: async name => (await getRightChecker())(name),
    isSettingOn: async name => Number(await getSetting(name)) > 0,
  };
}
