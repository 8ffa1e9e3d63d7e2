import {createHttpClient} from '../../backend/src/accounting/httpClient.js';
import {createTrytonRpc} from '../../backend/src/accounting/tryton/trytonRpc.js';

export const ADMIN_CREDENTIALS = {
  username: 'admin',
  password: 'test-Root-7351',
};
export const SYNC_CREDENTIALS = {username: 'sync', password: 'test-Link-4826'};
/** A user of the company who belongs to no group. */
export const RESTRICTED_CREDENTIALS = {
  username: 'restricted',
  password: 'test-Link-9173',
};

const TIMEOUT_MS = 10 * 60 * 1000;

/** Calls Tryton as its administrator, to seed it and to inspect its records. */
export async function connectAdmin(endpoint) {
  const callRpc = createTrytonRpc({
    httpClient: createHttpClient({
      endpoint,
      allowedHosts: ['127.0.0.1'],
      timeoutMs: TIMEOUT_MS,
    }),
    credentials: ADMIN_CREDENTIALS,
  });
  const context = await callRpc('model.res.user.get_preferences', [true, {}]);

  function call(method, ...params) {
    return callRpc(method, [...params, context]);
  }

  function search(model, domain, fields) {
    return call(`model.${model}.search_read`, domain, 0, null, null, fields);
  }

  return {
    context,
    call,
    search,
    async create(model, values) {
      const [id] = await call(`model.${model}.create`, [values]);
      return id;
    },
    async findId(model, field, value) {
      const [record] = await search(model, [[field, '=', value]], ['id']);
      return record.id;
    },
  };
}
