import {
  applyCheckIn,
  checkInSchema,
  clientSchema,
  getClientSearchText,
  loginSchema,
  mergeRouteStops,
  orderUploadSchema,
  planSchema,
  routeSchema,
} from '@routebook/domain';
import express from 'express';
import {requireSupervisor} from '../../backend/src/middleware/access.js';
import {
  rejectUnknownRoute,
  sendError,
} from '../../backend/src/middleware/errors.js';
import {SYNCED_TABLES} from '../../backend/src/models/syncModel.js';
import {ApiError, parseInput} from '../../backend/src/utils/ApiError.js';
import {TEST_PASSWORD} from '../testing/testCompany.js';
import {cancelOrder, requireRecord, saveOrder} from './mockOrders.js';

const OUTCOMES = {
  accept: {status: 'accepted'},
  refuse: {status: 'error', errorText: 'Credit limit exceeded'},
};

const NEW_CLIENT_FIELDS = {
  lat: null,
  lng: null,
  debt: '0.00',
  overdueDebt: '0.00',
  syncState: 'synced',
  errorText: null,
  archived: false,
};

function getFixedToken(user) {
  return `mock-token-${user.id}`;
}

export function findRequestUser(store, {headers}) {
  return store
    .list('users')
    .find(user => headers.authorization === `Bearer ${getFixedToken(user)}`);
}

/** Everything that changed comes in one page. */
function buildSyncPage(store, user, since = '') {
  const [companyId, revision] = since.split(':');
  // A cursor from an earlier run of the mock has another company id.
  const isKnownCursor = companyId === store.company.id;
  const lastRevision = isKnownCursor ? Number(revision) : 0;
  const isVisible = (tableName, record) => {
    const ownerId = tableName === 'users' ? record.id : record.repId;
    return user.role === 'supervisor' || !ownerId || ownerId === user.id;
  };
  const lists = SYNCED_TABLES.map(tableName => [
    tableName,
    store
      .list(tableName)
      .filter(
        record =>
          record.revision > lastRevision && isVisible(tableName, record),
      ),
  ]);
  return {
    cursor: `${store.company.id}:${store.revision}`,
    hasMore: false,
    resetRequired: since !== '' && !isKnownCursor,
    pendingTables: [],
    company: {...store.company, catalogRefreshedAt: new Date()},
    user,
    ...Object.fromEntries(lists),
  };
}

/** `settings.behavior` is accept, refuse or timeout. */
export function createMockApp({store, settings, publishEvent}) {
  const app = express().use(express.json({limit: '1mb'}));

  /** Answers with the record that `saveRecord` returns, and announces it. */
  function handleWrite(eventType, saveRecord) {
    return (request, response) => {
      response.json(saveRecord(request));
      publishEvent(eventType);
    };
  }

  app.use((request, response, next) => {
    request.context = {logger: console};
    request.user = findRequestUser(store, request);
    next();
  });

  app.post('/auth/login', (request, response) => {
    const {email, password} = parseInput(loginSchema, request.body);
    const user = store.list('users').find(record => record.email === email);
    if (!user || password !== TEST_PASSWORD) {
      throw new ApiError(
        'INVALID_CREDENTIALS',
        'The email or password is wrong.',
      );
    }
    response.json({token: getFixedToken(user), user});
  });

  app.use((request, response, next) => {
    if (!request.user) {
      throw new ApiError('UNAUTHENTICATED', 'The Bearer token is unknown.');
    }
    next();
  });

  app.post('/auth/logout', (request, response) => response.json({}));
  app.post('/company/accounting/refresh', (request, response) =>
    response.status(202).json({}),
  );
  app.get('/sync', ({user, query}, response) =>
    response.json(buildSyncPage(store, user, query.since)),
  );

  app.post(
    '/orders',
    (request, response, next) => {
      // In timeout mode the request stays open until the phone gives up.
      if (settings.behavior !== 'timeout') {
        next();
      }
    },
    handleWrite('order', ({user, body}) =>
      saveOrder(store, {
        user,
        upload: parseInput(orderUploadSchema, body),
        outcome: OUTCOMES[settings.behavior],
      }),
    ),
  );

  app.post(
    '/orders/:id/cancel',
    handleWrite('order', ({user, params, body}) => {
      if (body?.order && !store.find('orders', params.id)) {
        const upload = parseInput(orderUploadSchema, body.order);
        return saveOrder(store, {user, upload, outcome: {status: 'cancelled'}});
      }
      return cancelOrder(store, params.id);
    }),
  );

  app.put(
    '/clients/:id',
    handleWrite('catalog', ({params: {id}, body}) => {
      const fields = parseInput(clientSchema, body);
      return store.save('clients', {
        ...(store.find('clients', id) ?? {
          ...NEW_CLIENT_FIELDS,
          id,
          externalId: id,
        }),
        ...fields,
        searchText: getClientSearchText(fields),
      });
    }),
  );

  app.post(
    '/checkins',
    handleWrite('checkin', ({body}) => {
      const checkIn = parseInput(checkInSchema, body);
      const {id, stops} = requireRecord(store, 'routes', checkIn.routeId);
      return store.save('routes', {id, stops: applyCheckIn(stops, checkIn)});
    }),
  );

  app.put(
    '/routes/:id',
    requireSupervisor,
    handleWrite('route', ({user, params: {id}, body}) => {
      const route = parseInput(routeSchema, body);
      const storedStops = store.find('routes', id)?.stops ?? [];
      const stops = mergeRouteStops(storedStops, route.stops);
      return store.save('routes', {...route, id, stops, createdBy: user.id});
    }),
  );

  app.put(
    '/plans/:id',
    requireSupervisor,
    handleWrite('plan', ({params: {id}, body}) =>
      store.save('plans', {...parseInput(planSchema, body), id}),
    ),
  );

  return app.use(rejectUnknownRoute, sendError);
}
