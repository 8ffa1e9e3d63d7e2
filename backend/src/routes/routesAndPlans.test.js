import {createId, deriveRouteId} from '@routebook/domain';
import {getOutcome, pullAll} from '../../../dev/testing/index.js';
import {setUpServerFixture} from '../../../dev/testing/serverFixture.js';

const {company} = setUpServerFixture();
const CHECK_IN_AT = '2026-01-15T09:30:00.000Z';

function buildStops(...clientIndexes) {
  return clientIndexes.map(index => ({
    id: createId(),
    clientId: company.clients[index].id,
  }));
}

function putRoute(id, stops, fields) {
  return company.supervisor.api
    .put(`/routes/${id}`)
    .send({repId: company.rep.id, date: '2026-01-15', stops, ...fields});
}

async function createRoute(...clientIndexes) {
  const {body} = await putRoute(
    createId(),
    buildStops(...clientIndexes),
  ).expect(200);
  return body;
}

function postCheckIn(route, stop, fields) {
  return company.rep.api.post('/checkins').send({
    routeId: route.id,
    stopId: stop.id,
    clientId: stop.clientId,
    status: 'visited',
    checkInAt: CHECK_IN_AT,
    ...fields,
  });
}

describe('routes', () => {
  test('reach the rep with the stops in visiting order', async () => {
    const stops = buildStops(2, 0, 1);
    await putRoute(createId(), stops).expect(200);

    const {routes} = await pullAll(company.rep);

    expect(routes).toMatchObject([
      {
        date: '2026-01-15',
        createdBy: company.supervisor.id,
        stops: stops.map((stop, position) => ({
          ...stop,
          position,
          status: 'planned',
        })),
      },
    ]);
  });

  test('keep their revision on a repeated save', async () => {
    const route = await createRoute(0, 1);

    const {body} = await putRoute(route.id, route.stops);

    expect(body).toEqual(route);
  });

  test('stay one per rep and date when callers choose different ids', async () => {
    const responses = await Promise.all(
      [0, 1, 2].map(index => putRoute(createId(), buildStops(index))),
    );

    const {routes} = await pullAll(company.rep);
    expect(routes).toHaveLength(1);
    expect(responses.map(({body}) => body.id)).toEqual(
      Array(3).fill(routes[0].id),
    );
  });

  test('do not move to another rep', async () => {
    const route = await createRoute(0);

    const {body} = await putRoute(route.id, [], {
      repId: company.otherRep.id,
    }).expect(409);

    expect(body).toMatchObject({
      error: {code: 'ROUTE_CONFLICT'},
      record: route,
    });
  });

  test('keep a visited stop that a save leaves out', async () => {
    const route = await createRoute(0, 1);
    await postCheckIn(route, route.stops[0]).expect(200);

    const {body} = await putRoute(route.id, buildStops(2));

    expect(body.stops).toMatchObject([
      {id: route.stops[0].id, status: 'visited', checkInAt: CHECK_IN_AT},
      {clientId: company.clients[2].id, status: 'planned'},
    ]);
  });

  test('never hold two stops with one id', async () => {
    const route = await createRoute(0);
    const [stop] = route.stops;
    await postCheckIn(route, stop).expect(200);

    const {body} = await putRoute(route.id, [
      {id: stop.id, clientId: company.clients[1].id},
    ]);

    expect(body.stops.map(({id}) => id === stop.id)).toEqual([true, false]);
  });
});

describe('check-ins', () => {
  test('are stored without coordinates', async () => {
    const route = await createRoute(0);

    const {body} = await postCheckIn(route, route.stops[0]);

    expect(body.stops).toMatchObject([
      {status: 'visited', lat: null, lng: null},
    ]);
  });

  test('fill in missing coordinates when repeated', async () => {
    const route = await createRoute(0);
    await postCheckIn(route, route.stops[0]).expect(200);

    const {body} = await postCheckIn(route, route.stops[0], {
      lat: 51.5,
      lng: -0.12,
    });

    expect(body.stops).toMatchObject([{lat: 51.5, lng: -0.12}]);
  });

  test('do not turn a visit into a skip', async () => {
    const route = await createRoute(0);
    const {body: visitedRoute} = await postCheckIn(
      route,
      route.stops[0],
    ).expect(200);

    const {body} = await postCheckIn(route, route.stops[0], {
      status: 'skipped',
      skipReason: 'Closed',
    });

    expect(body).toEqual(visitedRoute);
  });

  test('restore a stop that was removed meanwhile', async () => {
    const route = await createRoute(0, 1);
    await putRoute(route.id, [route.stops[1]]).expect(200);

    const {body} = await postCheckIn(route, route.stops[0]);

    expect(body.stops).toMatchObject([
      {id: route.stops[1].id, status: 'planned'},
      {id: route.stops[0].id, status: 'visited'},
    ]);
  });

  test('find a route by its derived id when it is stored under another', async () => {
    const route = await createRoute(0);
    const id = deriveRouteId(route.repId, route.date);

    const {body} = await postCheckIn({id}, route.stops[0]);

    expect(body).toMatchObject({id: route.id, stops: [{status: 'visited'}]});
  });

  test('at the same time all count', async () => {
    const route = await createRoute(0, 1, 2);

    await Promise.all(route.stops.map(stop => postCheckIn(route, stop)));

    const {routes} = await pullAll(company.supervisor);
    expect(routes[0].stops).toMatchObject(Array(3).fill({status: 'visited'}));
  });

  test('at an unknown client are refused', async () => {
    const route = await createRoute(0);

    const response = await postCheckIn(route, {
      id: createId(),
      clientId: createId(),
    });

    expect(getOutcome(response)).toBe('UNKNOWN_CLIENT');
  });
});

describe('plans', () => {
  function putPlan(id, fields) {
    return company.supervisor.api.put(`/plans/${id}`).send({
      repId: company.rep.id,
      month: '2026-01',
      targetSum: '1000',
      targetVisits: 40,
      ...fields,
    });
  }

  test('stay one per rep and month, and the last write wins', async () => {
    const id = createId();
    await putPlan(id).expect(200);

    await putPlan(createId(), {targetSum: '1500.5'}).expect(200);

    const {plans} = await pullAll(company.rep);
    expect(plans).toMatchObject([{id, targetSum: '1500.50', targetVisits: 40}]);
  });

  test('keep their revision on a repeated save', async () => {
    const {body: plan} = await putPlan(createId()).expect(200);

    expect((await putPlan(plan.id)).body).toEqual(plan);
  });

  test('do not move to another month', async () => {
    const {body: plan} = await putPlan(createId()).expect(200);

    const {body} = await putPlan(plan.id, {month: '2026-02'}).expect(409);

    expect(body).toMatchObject({error: {code: 'PLAN_CONFLICT'}, record: plan});
  });
});
