import {
  buildTimeline,
  countStops,
  findOpenVisit,
  getProximity,
} from './visits.js';

const NO_COORDINATES = {lat: null, lng: null};
const SHOP = {lat: 51.5, lng: -0.12};
const PLANNED_STOP = {id: 'planned', status: 'planned', checkInAt: null};

const toInstant = time => `2027-01-19T${time}:00.000Z`;

function buildStop(status, time, fields) {
  return {
    id: `${status} ${time}`,
    status,
    checkInAt: toInstant(time),
    lastOrderAt: null,
    ...fields,
  };
}

test.each([
  ['noLocation', NO_COORDINATES, SHOP, null],
  ['noClientLocation', SHOP, NO_COORDINATES, null],
  ['atClient', {...SHOP, lat: 51.501}, SHOP, 111],
  ['away', {...SHOP, lat: 51.51}, SHOP, 1113],
  ['atClient', {lat: 0, lng: 0}, {lat: 0, lng: 0}, 0],
])(
  'the proximity is %s for %j and %j',
  (status, checkIn, client, distanceMeters) => {
    expect(getProximity(checkIn, client)).toEqual({status, distanceMeters});
  },
);

test('a skipped stop is done but not visited', () => {
  const stops = [
    buildStop('visited', '09:00'),
    buildStop('skipped', '10:00'),
    PLANNED_STOP,
  ];

  expect(countStops(stops)).toEqual({
    stopCount: 3,
    doneCount: 2,
    visitedCount: 1,
    skippedCount: 1,
  });
});

describe('the open visit', () => {
  test('is the latest check-in, whatever its position', () => {
    const latestStop = buildStop('visited', '11:00');

    expect(
      findOpenVisit([latestStop, buildStop('visited', '09:00'), PLANNED_STOP]),
    ).toBe(latestStop);
  });

  test('ends with an order after the check-in', () => {
    const stop = buildStop('visited', '09:00', {
      lastOrderAt: toInstant('09:05'),
    });

    expect(findOpenVisit([stop])).toBeNull();
  });

  test('does not end with an order before the check-in', () => {
    const stop = buildStop('visited', '09:00', {
      lastOrderAt: toInstant('08:00'),
    });

    expect(findOpenVisit([stop])).toBe(stop);
  });

  test('ends with a later skip', () => {
    expect(
      findOpenVisit([
        buildStop('visited', '09:00'),
        buildStop('skipped', '10:00'),
      ]),
    ).toBeNull();
  });
});

test('the timeline is in time order and has no planned stop', () => {
  const stops = [
    buildStop('skipped', '11:00'),
    PLANNED_STOP,
    buildStop('visited', '09:00'),
  ];
  const orders = [{id: 'order', createdAt: toInstant('09:10')}];

  expect(buildTimeline(stops, orders).map(entry => entry.id)).toEqual([
    'visited 09:00',
    'order',
    'skipped 11:00',
  ]);
});
