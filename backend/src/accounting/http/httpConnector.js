import {z} from 'zod';
import {
  AccountingError,
  createStatusError,
  parseResponseBody,
} from '../AccountingError.js';

/** Stops a list whose last page lacks the null `nextCursor`. */
const MAX_PAGE_COUNT = 10000;

const identifierSchema = z
  .union([z.string().min(1), z.int()])
  .transform(String);

const pageSchema = z.object({
  items: z.array(z.unknown()),
  nextCursor: identifierSchema.nullable(),
});

const rejectionSchema = z.object({
  status: z.literal('rejected'),
  reason: z.string(),
});

const clientResultSchema = z.discriminatedUnion('status', [
  z.object({status: z.literal('accepted'), externalId: identifierSchema}),
  rejectionSchema,
]);

const orderResultSchema = z.discriminatedUnion('status', [
  z.object({status: z.literal('pending'), version: z.int()}),
  z.object({
    status: z.literal('accepted'),
    version: z.int(),
    documentNumber: identifierSchema,
    total: z.union([z.string(), z.number()]).nullish(),
  }),
  rejectionSchema.extend({version: z.int()}),
]);

/** A refusal is recognized by its body, whatever its HTTP status. */
function parseResponse(schema, {status, body}) {
  if (status >= 300 && body?.status !== 'rejected') {
    throw createStatusError(status);
  }
  return parseResponseBody(schema, body);
}

/** The connector for any system that implements Routebook's own protocol. */
export function createHttpConnector({httpClient, credentials}) {
  const token = Buffer.from(
    `${credentials.username}:${credentials.password}`,
  ).toString('base64');

  function sendRequest(method, path, options) {
    const headers = {Authorization: `Basic ${token}`};
    return httpClient.request({method, path, headers, ...options});
  }

  async function fetchPage(path, cursor) {
    const response = await sendRequest('GET', path, {query: {cursor}});
    return parseResponse(pageSchema, response);
  }

  async function* listPages(path) {
    const usedCursors = new Set();
    let cursor = null;
    do {
      usedCursors.add(cursor);
      const {items, nextCursor} = await fetchPage(path, cursor);
      yield items;
      if (nextCursor !== null && usedCursors.has(nextCursor)) {
        throw new AccountingError(
          'unavailable',
          `GET ${path} repeats a nextCursor, so the list never ends`,
        );
      }
      if (nextCursor !== null && usedCursors.size === MAX_PAGE_COUNT) {
        throw new AccountingError(
          'unavailable',
          `GET ${path} gave no null nextCursor within ${MAX_PAGE_COUNT} pages`,
        );
      }
      cursor = nextCursor;
    } while (cursor !== null);
  }

  return {
    async checkConnection() {
      await fetchPage('/clients', null);
      return {currency: null};
    },

    listProducts: () => listPages('/products'),

    listClients: () => listPages('/clients'),

    async saveClient({id, ...body}) {
      const response = await sendRequest('PUT', `/clients/${id}`, {body});
      return parseResponse(clientResultSchema, response);
    },

    // The protocol has no unconfirmed state: its PUT is idempotent instead.
    async prepareOrder({id}) {
      return {status: 'prepared', remoteId: id};
    },

    async confirmOrder({id, remoteId, ...body}) {
      const response = await sendRequest('PUT', `/orders/${id}`, {body});
      return parseResponse(orderResultSchema, response);
    },

    async getOrderResult({id}) {
      const response = await sendRequest('GET', `/orders/${id}`);
      return response.status === 404
        ? null
        : parseResponse(orderResultSchema, response);
    },

    async withdrawOrder({id}) {
      const {status, body} = await sendRequest('DELETE', `/orders/${id}`);
      if (status === 204) {
        return {status: 'withdrawn'};
      }
      if (status === 409) {
        return parseResponseBody(orderResultSchema, body);
      }
      throw createStatusError(status);
    },
  };
}
