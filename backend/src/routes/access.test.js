import {createId} from '@routebook/domain';
import {startMockAccounting} from '../../../dev/mockAccounting/startMockAccounting.js';
import {
  buildCatalog,
  buildOrderCopy,
  buildOrderUpload,
  createApiClient,
  getOutcome,
  pullAll,
  seedCompanyWithCatalog,
  updateRow,
} from '../../../dev/testing/index.js';
import {setUpServerFixture} from '../../../dev/testing/serverFixture.js';
import {updateCompany} from '../models/companyModel.js';
import {SYNCED_TABLES} from '../models/syncModel.js';
import {apiRouter} from './index.js';

const {server, company} = setUpServerFixture();
const DATE = '2026-01-15';
let accounting;

beforeAll(async () => {
  accounting = await startMockAccounting({catalog: buildCatalog()});
});
afterAll(() => accounting.close());

/** Stores an order, a route and a plan of `company.rep`, and returns their ids and bodies. */
async function createRecords() {
  const {rep, supervisor, clients} = company;
  const stop = {id: createId(), clientId: clients[0].id};
  const records = {
    order: buildOrderUpload(company),
    route: {id: createId(), repId: rep.id, date: DATE, stops: [stop]},
    plan: {
      id: createId(),
      repId: rep.id,
      month: '2026-01',
      targetSum: '1',
      targetVisits: 1,
    },
  };
  await updateCompany(server.database, company.id, {
    lostRevisions: JSON.stringify([{after: 0, before: 2}]),
  });
  await rep.api.post('/orders').send(records.order).expect(200);
  await supervisor.api
    .put(`/routes/${records.route.id}`)
    .send(records.route)
    .expect(200);
  await supervisor.api
    .put(`/plans/${records.plan.id}`)
    .send(records.plan)
    .expect(200);
  return records;
}

const PUBLIC_ROUTES = [
  'get /health',
  'post /auth/login',
  'post /auth/activate',
];
const EVERYONE = ['rep', 'otherRep', 'supervisor', 'admin'];
const SUPERVISORS = ['supervisor', 'admin'];

/**
 * `allowed` lists the callers who succeed; the others get FORBIDDEN. `outsider`
 * is what the admin of another company gets for the same request.
 */
const ROUTES = {
  'post /auth/logout': {allowed: EVERYONE},
  'put /auth/password': {
    allowed: EVERYONE,
    getBody: () => ({
      currentPassword: company.rep.password,
      newPassword: 'a new password',
    }),
  },
  'get /sync': {allowed: EVERYONE},
  'post /orders': {
    allowed: ['rep', ...SUPERVISORS],
    outsider: 'UNKNOWN_CLIENT',
    getBody: ({order}) => order,
  },
  'post /orders/:id/cancel': {
    allowed: ['rep', ...SUPERVISORS],
    outsider: 'NOT_FOUND',
    getId: ({order}) => order.id,
  },
  'put /clients/:id': {
    allowed: EVERYONE,
    getId: () => company.clients[0].id,
    getBody: () => ({name: 'Edited', note: 'Edited'}),
  },
  'put /clients/:id/location': {
    allowed: SUPERVISORS,
    outsider: 'NOT_FOUND',
    getId: () => company.clients[0].id,
    getBody: () => ({lat: 1, lng: 2}),
  },
  'post /checkins': {
    allowed: ['rep'],
    outsider: 'NOT_FOUND',
    getBody: ({route}) => ({
      routeId: route.id,
      stopId: route.stops[0].id,
      clientId: route.stops[0].clientId,
      status: 'visited',
      checkInAt: `${DATE}T09:00:00Z`,
    }),
  },
  'put /routes/:id': {
    allowed: SUPERVISORS,
    outsider: 'UNKNOWN_USER',
    getId: ({route}) => route.id,
    getBody: ({route}) => ({...route, stops: []}),
  },
  'put /plans/:id': {
    allowed: SUPERVISORS,
    outsider: 'UNKNOWN_USER',
    getId: ({plan}) => plan.id,
    getBody: ({plan}) => ({...plan, targetVisits: 2}),
  },
  'put /recovery/clients/:id': {
    allowed: EVERYONE,
    outsider: 'FORBIDDEN',
    getId: () => company.clients[0].id,
    getBody: () => ({name: 'Edited', note: 'Edited', revision: 1}),
  },
  'put /recovery/orders/:id': {
    allowed: ['rep', ...SUPERVISORS],
    outsider: 'FORBIDDEN',
    getId: ({order}) => order.id,
    getBody: ({order}) => buildOrderCopy(company, {id: order.id}),
  },
  'put /recovery/plans/:id': {
    allowed: SUPERVISORS,
    outsider: 'FORBIDDEN',
    getId: ({plan}) => plan.id,
    getBody: ({plan}) => ({...plan, revision: 1}),
  },
  'put /recovery/routes/:id': {
    allowed: ['rep', ...SUPERVISORS],
    outsider: 'FORBIDDEN',
    getId: ({route}) => route.id,
    getBody: ({route}) => ({...route, stops: [], revision: 1}),
  },
  'post /users': {
    allowed: ['admin'],
    getBody: () => ({
      name: 'New',
      email: `${createId()}@example.com`,
      role: 'rep',
    }),
  },
  'patch /users/:id': {
    allowed: ['admin'],
    outsider: 'NOT_FOUND',
    getId: () => company.rep.id,
    getBody: () => ({name: 'Edited'}),
  },
  'post /users/:id/invitation': {
    allowed: ['admin'],
    outsider: 'NOT_FOUND',
    getId: () => company.rep.id,
  },
  'patch /company': {allowed: ['admin'], getBody: () => ({name: 'Edited'})},
  'put /company/accounting': {
    allowed: ['admin'],
    getBody: () => accounting.connection,
  },
  'post /company/accounting/test': {
    allowed: ['admin'],
    getBody: () => accounting.connection,
  },
  'post /company/accounting/refresh': {allowed: EVERYONE, successStatus: 202},
};

function listRouteNames(router) {
  return router.stack.flatMap(({route, handle}) => {
    if (route) {
      return Object.keys(route.methods).map(
        method => `${method} ${route.path}`,
      );
    }
    return handle.stack ? listRouteNames(handle) : [];
  });
}

async function readCompanyData() {
  const tables = SYNCED_TABLES.map(table =>
    server.database(table).where({companyId: company.id}).orderBy('id'),
  );
  return Promise.all([
    server.database('companies').where({id: company.id}),
    ...tables,
  ]);
}

test('the table covers every route', () => {
  expect([...PUBLIC_ROUTES, ...Object.keys(ROUTES)].sort()).toEqual(
    listRouteNames(apiRouter).sort(),
  );
});

describe.each(Object.entries(ROUTES))('%s', (name, rules) => {
  const {allowed, successStatus = 200, outsider = successStatus} = rules;
  const [method, path] = name.split(' ');
  let records;

  beforeEach(async () => {
    records = await createRecords();
  });

  async function send({api}) {
    const url = path.replace(':id', rules.getId?.(records));
    return getOutcome(await api[method](url).send(rules.getBody?.(records)));
  }

  test('gives each caller their outcome', async () => {
    const outcomes = {
      anonymous: await send(server),
      unknownToken: await send({api: createApiClient(server.url, 'unknown')}),
    };
    const expectedOutcomes = {
      anonymous: 'UNAUTHENTICATED',
      unknownToken: 'UNAUTHENTICATED',
    };
    for (const caller of EVERYONE) {
      outcomes[caller] = await send(company[caller]);
      expectedOutcomes[caller] = allowed.includes(caller)
        ? successStatus
        : 'FORBIDDEN';
    }

    expect(outcomes).toEqual(expectedOutcomes);
  });

  test('refuses a deactivated admin', async () => {
    await updateRow(server, 'users', company.admin, {active: false});

    expect(await send(company.admin)).toBe('USER_DEACTIVATED');
  });

  test('lets another company change nothing', async () => {
    const otherCompany = await seedCompanyWithCatalog(server);
    const dataBefore = await readCompanyData();

    expect(await send(otherCompany.admin)).toBe(outsider);
    expect(await readCompanyData()).toEqual(dataBefore);
  });
});

describe('another company', () => {
  let records;
  let otherCompany;

  beforeEach(async () => {
    records = await createRecords();
    otherCompany = await seedCompanyWithCatalog(server);
  });

  test('syncs none of the records, even with a borrowed cursor', async () => {
    const {cursor} = await pullAll(company.supervisor);
    await company.rep.api
      .post('/orders')
      .send(buildOrderUpload(company))
      .expect(200);

    const fullPull = await pullAll(otherCompany.admin);
    const borrowedPull = await pullAll(otherCompany.admin, cursor);

    expect(SYNCED_TABLES.map(table => fullPull[table].length)).toEqual([
      4, 3, 3, 0, 0, 0,
    ]);
    expect(borrowedPull.orders).toEqual([]);
  });

  test('gets records of its own when it uses the same ids', async () => {
    const {order, route, plan} = records;
    const {api, id: repId} = otherCompany.admin;
    const dataBefore = await readCompanyData();

    await api
      .post('/orders')
      .send(buildOrderUpload(otherCompany, {id: order.id}))
      .expect(200);
    await api
      .put(`/routes/${route.id}`)
      .send({repId, date: DATE, stops: []})
      .expect(200);
    await api
      .put(`/plans/${plan.id}`)
      .send({...plan, repId})
      .expect(200);

    expect(await readCompanyData()).toEqual(dataBefore);
  });

  test('cannot order a product', async () => {
    const upload = buildOrderUpload(otherCompany, {
      lines: [{productId: company.products[0].id}],
    });

    const response = await otherCompany.rep.api.post('/orders').send(upload);

    expect(getOutcome(response)).toBe('UNKNOWN_PRODUCT');
  });

  test('cannot put a client on its route', async () => {
    const response = await otherCompany.admin.api
      .put(`/routes/${createId()}`)
      .send({...records.route, repId: otherCompany.rep.id});

    expect(getOutcome(response)).toBe('UNKNOWN_CLIENT');
  });
});
