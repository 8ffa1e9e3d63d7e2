import {applyCheckIn, mergeRouteStops} from './routeStops.js';

const toStops = clientIds =>
  clientIds.map(clientId => ({id: `stop-${clientId}`, clientId}));
const createRoute = clientIds => mergeRouteStops([], toStops(clientIds));
const describeStops = stops =>
  stops.map(stop => `${stop.clientId}:${stop.status}`);

function createCheckIn(clientId, fields) {
  return {
    stopId: `stop-${clientId}`,
    clientId,
    status: 'visited',
    checkInAt: '2027-01-19T09:00:00.000Z',
    ...fields,
  };
}

describe('mergeRouteStops', () => {
  test('reorders and removes planned stops', () => {
    const stops = mergeRouteStops(
      createRoute(['a', 'b', 'c']),
      toStops(['c', 'a']),
    );
    expect(stops).toMatchObject([
      {clientId: 'c', position: 0},
      {clientId: 'a', position: 1},
    ]);
  });

  test('keeps the result of a reordered stop', () => {
    const visitedRoute = applyCheckIn(
      createRoute(['a', 'b']),
      createCheckIn('a'),
    );
    expect(
      describeStops(mergeRouteStops(visitedRoute, toStops(['b', 'a']))),
    ).toEqual(['b:planned', 'a:visited']);
  });

  test('keeps a visited stop that was left out', () => {
    const visitedRoute = applyCheckIn(
      createRoute(['a', 'b']),
      createCheckIn('a'),
    );
    expect(
      describeStops(mergeRouteStops(visitedRoute, toStops(['b']))),
    ).toEqual(['a:visited', 'b:planned']);
  });
});

describe('applyCheckIn', () => {
  const skip = createCheckIn('a', {status: 'skipped', skipReason: 'Closed'});
  const applyAll = checkIns =>
    checkIns.reduce(applyCheckIn, createRoute(['a']));

  test('restores a removed stop', () => {
    expect(describeStops(applyAll([createCheckIn('b')]))).toEqual([
      'a:planned',
      'b:visited',
    ]);
  });

  test('visits a skipped stop', () => {
    expect(applyAll([skip, createCheckIn('a')])[0]).toMatchObject({
      status: 'visited',
      skipReason: null,
    });
  });

  test('does not skip a visited stop', () => {
    expect(applyAll([createCheckIn('a'), skip])[0].status).toBe('visited');
  });

  test('fills in coordinates once', () => {
    const [stop] = applyAll([
      createCheckIn('a'),
      createCheckIn('a', {lat: 1, lng: 2}),
      createCheckIn('a', {lat: 3, lng: 4}),
    ]);
    expect(stop).toMatchObject({lat: 1, lng: 2});
  });
});
