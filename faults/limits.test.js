import {createId} from '@routebook/domain';
import {gzipSync} from 'node:zlib';
import fc from 'fast-check';
import {createDatabase} from '../backend/src/config/database.js';
import {createLogger} from '../backend/src/config/logger.js';
import {finishRestore} from '../backend/src/services/recovery/restoreService.js';
import {openSession} from '../backend/src/services/sessionService.js';
import {
  buildOrderCopy,
  buildOrderUpload,
  createApiClient,
  createTestDatabase,
  createTestEnvironment,
  getOutcome,
  seedCompanyWithCatalog,
} from '../dev/testing/index.js';
import {startServerProcess} from './support/serverProcess.js';

const HEAP_LIMIT_MB = 128;
const CONCURRENT_REQUEST_COUNT = 10;
/** Far above the real time, so that it catches only work that grows with the input. */
const RESPONSE_TIMEOUT_MS = 20000;
const MEGABYTE = 1024 * 1024;
const DATE = '2026-01-15';

let testDatabase;
let database;
let instance;
let company;
let api;

beforeAll(async () => {
  testDatabase = await createTestDatabase();
  instance = await startServerProcess(createTestEnvironment(testDatabase.url), [
    `--max-old-space-size=${HEAP_LIMIT_MB}`,
  ]);
  database = createDatabase(
    testDatabase.url,
    createLogger({logLevel: 'silent'}),
  );
  company = await seedCompanyWithCatalog({url: instance.url, database});
  // The recovery routes answer only in a restored database.
  await finishRestore({database});
  const token = await openSession(database, company.admin.id);
  api = createApiClient(instance.url, token).timeout(RESPONSE_TIMEOUT_MS);
});

afterAll(async () => {
  await instance.kill();
  await database.destroy();
  await testDatabase.drop();
});

function postOrder(fields) {
  return api.post('/orders').send(buildOrderUpload(company, fields));
}

function putRoute(stops) {
  const route = {repId: company.rep.id, date: DATE, stops};
  return api.put(`/routes/${createId()}`).send(route);
}

describe(`a server with ${HEAP_LIMIT_MB} MB of heap`, () => {
  const gzipBody = gzipSync(Buffer.alloc(2 * HEAP_LIMIT_MB * MEGABYTE, ' '));

  test.each([
    [
      'a body of 2 MB',
      'PAYLOAD_TOO_LARGE',
      () => postOrder({comment: 'x'.repeat(2 * MEGABYTE)}),
    ],
    [
      'a compressed body that is larger than the heap',
      'PAYLOAD_TOO_LARGE',
      () =>
        api
          .post('/orders')
          .type('json')
          .set('Content-Encoding', 'gzip')
          .serialize(body => body)
          .send(gzipBody),
    ],
    [
      '1,001 lines',
      'VALIDATION_FAILED',
      () => postOrder({lines: Array(1001).fill({})}),
    ],
    [
      '300,000 invalid lines',
      'VALIDATION_FAILED',
      () => api.post('/orders').send({lines: Array(300000).fill({})}),
    ],
    [
      '201 stops',
      'VALIDATION_FAILED',
      () =>
        putRoute(
          Array.from({length: 201}, () => ({
            id: createId(),
            clientId: createId(),
          })),
        ),
    ],
    [
      'a quantity of 10^9',
      'VALIDATION_FAILED',
      () => postOrder({lines: [{qty: '1000000000'}]}),
    ],
    [
      'a price of 900,000 digits',
      'VALIDATION_FAILED',
      () => postOrder({lines: [{price: '9'.repeat(900000)}]}),
    ],
    [
      'a quantity with a huge exponent',
      'VALIDATION_FAILED',
      () => postOrder({lines: [{qty: '1e999999999'}]}),
    ],
    [
      'a comment of 2,001 characters',
      'VALIDATION_FAILED',
      () => postOrder({comment: 'x'.repeat(2001)}),
    ],
    ['a NUL character', 'VALIDATION_FAILED', () => postOrder({comment: 'a\0'})],
    [
      'a password of 900,000 characters',
      'PAYLOAD_TOO_LARGE',
      () =>
        api
          .post('/auth/activate')
          .send({invitationCode: 'a', password: 'x'.repeat(900000)}),
    ],
  ])('refuses %s with %s', async (title, expectedCode, sendRequest) => {
    const responses = await Promise.all(
      Array.from({length: CONCURRENT_REQUEST_COUNT}, sendRequest),
    );

    expect(new Set(responses.map(getOutcome))).toEqual(new Set([expectedCode]));
  });

  test('takes an order that is at every limit', async () => {
    const line = {qty: '999999999.999', price: '999999999.9999'};

    const response = await postOrder({
      comment: 'x'.repeat(2000),
      lines: Array(1000).fill(line),
    });

    expect(response.status).toBe(200);
  });
});

/** The routes that backend/src/middleware/errors.test.js does not corrupt. */
const BODY_BUILDERS = {
  'put /recovery/orders/:id': () => buildOrderCopy(company),
  'put /recovery/clients/:id': () => ({
    name: 'a',
    note: 'a',
    externalId: createId(),
    lat: 1,
    lng: 1,
    revision: 1,
  }),
  'put /recovery/plans/:id': () => ({
    repId: company.rep.id,
    month: '2026-01',
    targetSum: '1',
    targetVisits: 1,
    revision: 1,
  }),
  'put /recovery/routes/:id': () => ({
    repId: company.rep.id,
    date: DATE,
    stops: [
      {id: createId(), clientId: company.clients[0].id, status: 'visited'},
    ],
    revision: 1,
  }),
  // Without a valid endpoint, no run can reach an address.
  'put /company/accounting': () => ({connector: 'http', credentials: {}}),
  'post /company/accounting/test': () => ({connector: 'http', credentials: {}}),
};

test.each(Object.entries(BODY_BUILDERS))(
  'no JSON value in a field of %s gives a server error',
  async (routeName, buildBody) => {
    const [method, pathPattern] = routeName.split(' ');
    const fieldArbitrary = fc.constantFrom(...Object.keys(buildBody()));
    const valueArbitrary = fc.jsonValue({stringUnit: 'binary', maxDepth: 2});

    await fc.assert(
      fc.asyncProperty(fieldArbitrary, valueArbitrary, async (field, value) => {
        const path = pathPattern.replace(':id', createId());
        const body = {...buildBody(), [field]: value};

        expect((await api[method](path).send(body)).status).toBeLessThan(500);
      }),
      {seed: 1, numRuns: 80},
    );
  },
);
