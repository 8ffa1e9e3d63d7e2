import {createId} from '@routebook/domain';
import {buildOrderUpload, getOutcome} from '../../../dev/testing/index.js';
import {setUpServerFixture} from '../../../dev/testing/serverFixture.js';

const {server, company} = setUpServerFixture();

const DATE = '2026-01-15';
const INSTANT = '2026-01-15T09:00:00Z';
const BAD_VALUES = [
  undefined,
  null,
  true,
  -1,
  1e308,
  2 ** 31,
  '',
  'a\0b',
  '\ud800',
  '1e999',
  '0000-01-01',
  '2026-02-30',
  'x'.repeat(2001),
  [],
  [null],
  {toString: 1, length: 1},
];

/** Returns every copy of `value` in which one part is replaced by a bad value. */
function listCorruptions(value) {
  const keys = typeof value === 'object' ? Object.keys(value) : [];
  const nestedCorruptions = keys.flatMap(key =>
    listCorruptions(value[key]).map(part =>
      Object.assign(structuredClone(value), {[key]: part}),
    ),
  );
  return [...BAD_VALUES, ...nestedCorruptions];
}

/** A valid body for each route. */
const BODY_BUILDERS = {
  'post /auth/login': ({rep}) => ({email: rep.email, password: rep.password}),
  'post /auth/activate': () => ({
    invitationCode: 'a',
    password: 'a new password',
  }),
  'put /auth/password': ({admin}) => ({
    currentPassword: admin.password,
    newPassword: admin.password,
  }),
  'post /orders': () =>
    buildOrderUpload(company, {
      comment: 'a',
      deliveryDate: DATE,
      temporaryNumber: 'a',
      createdAt: INSTANT,
    }),
  'post /orders/:newId/cancel': () => ({order: undefined}),
  'put /clients/:newId': () => ({
    name: 'a',
    taxId: 'a',
    address: 'a',
    phone: 'a',
    note: 'a',
  }),
  'put /clients/:clientId/location': () => ({lat: 1, lng: 1}),
  'put /routes/:newId': ({rep, clients}) => ({
    repId: rep.id,
    date: DATE,
    stops: [{id: createId(), clientId: clients[0].id}],
  }),
  'post /checkins': async ({admin, clients}) => {
    const {body: route} = await admin.api
      .put(`/routes/${createId()}`)
      .send({repId: admin.id, date: DATE, stops: []});
    return {
      routeId: route.id,
      stopId: createId(),
      clientId: clients[0].id,
      status: 'skipped',
      checkInAt: INSTANT,
      lat: 1,
      lng: 1,
      skipReason: 'a',
    };
  },
  'put /plans/:newId': ({rep}) => ({
    repId: rep.id,
    month: '2026-01',
    targetSum: '1',
    targetVisits: 1,
  }),
  'post /users': () => ({
    name: 'a',
    email: 'a@example.com',
    role: 'rep',
    isAdmin: false,
  }),
  'patch /users/:repId': () => ({
    name: 'a',
    role: 'rep',
    isAdmin: false,
    active: true,
  }),
  'patch /company': () => ({
    name: 'a',
    taxId: 'a',
    invoiceDetails: 'a',
    invoicePrefix: 'a',
    nextInvoiceNo: 99,
    currency: 'USD',
  }),
};

function postJsonText(text) {
  return company.admin.api.post('/orders').type('json').send(text);
}

test.each(Object.entries(BODY_BUILDERS))(
  'no bad value in a field of %s gives a server error',
  async (routeName, buildBody) => {
    const [method, pathPattern] = routeName.split(' ');
    const path = pathPattern
      .replace(':newId', createId())
      .replace(':clientId', company.clients[0].id)
      .replace(':repId', company.rep.id);
    const validBody = await buildBody(company);
    const failures = [];

    for (const body of listCorruptions(validBody)) {
      // A new id keeps an order from being answered as a repeat.
      const json = JSON.stringify(body)?.replace(
        validBody.id ?? /^$/,
        createId(),
      );
      const {status} = await company.admin.api[method](path)
        .type('json')
        .send(json);
      if (status >= 500) {
        failures.push({body, status});
      }
    }

    expect(failures).toEqual([]);
  },
);

test('a validation error names each field', async () => {
  const upload = buildOrderUpload(company, {
    date: '15.01.2026',
    lines: [{qty: '0'}],
  });

  const {body} = await postJsonText(JSON.stringify(upload)).expect(422);

  expect(body.error.details).toMatchObject([
    {field: 'lines.0.qty', code: 'notPositive'},
    {field: 'date', code: 'invalidDate'},
  ]);
});

test.each([
  ['truncated JSON', 'MALFORMED_REQUEST', () => postJsonText('{"id":')],
  [
    'a body that is not the gzip it claims',
    'MALFORMED_REQUEST',
    () => postJsonText('{}').set('Content-Encoding', 'gzip'),
  ],
  [
    'an unknown charset',
    'MALFORMED_REQUEST',
    () => postJsonText('{}').type('application/json; charset=koi8-r'),
  ],
  [
    'a body over 1 MB',
    'PAYLOAD_TOO_LARGE',
    () => postJsonText(JSON.stringify({comment: 'x'.repeat(1024 * 1024)})),
  ],
  [
    'deep nesting',
    'VALIDATION_FAILED',
    () => postJsonText('['.repeat(100000) + ']'.repeat(100000)),
  ],
  [
    'a form body',
    'VALIDATION_FAILED',
    () => server.api.post('/auth/login').send('email=a'),
  ],
  [
    'a path id that is no UUID',
    'VALIDATION_FAILED',
    () => company.rep.api.post('/orders/7/cancel'),
  ],
  [
    'a path that cannot be decoded',
    'MALFORMED_REQUEST',
    () => company.rep.api.post('/orders/%E0/cancel'),
  ],
  ['an unknown route', 'NOT_FOUND', () => company.rep.api.get('/unknown')],
])('%s is answered with %s', async (title, expectedCode, sendRequest) => {
  expect(getOutcome(await sendRequest())).toBe(expectedCode);
});
