import {createId, MAX_ROUTE_STOP_COUNT} from '@routebook/domain';
import {createFakeAdapters} from '../../../../dev/adapters';
import {
  buildClient,
  buildUser,
  openFieldDatabase,
} from '../../../../dev/testing/fieldDatabase';
import {listStops} from '../../services/routes/routeQueries';
import {countUnsentWork} from '../../services/sync/unsentWork';
import {RouteBuilderStore} from './RouteBuilderStore';

const date = '2027-01-19';
const [rep, otherRep] = ['Ann', 'Bob'].map(name => buildUser(name));
const [deli, kiosk, cafe] = ['Deli', 'Kiosk', 'Cafe'].map(name =>
  buildClient(name),
);
const routeKey = {repId: rep.id, date};
const otherRouteKey = {repId: otherRep.id, date};
const VISITED = {status: 'visited', checkInAt: `${date}T09:00:00.000Z`};
let phone;
let store;

beforeEach(async () => {
  phone = await openFieldDatabase(createFakeAdapters().adapters.database, {
    users: [rep, otherRep],
    clients: [deli, kiosk, cafe],
  });
  const {database} = phone;
  store = new RouteBuilderStore({
    database,
    commitChange: work => database.runTransaction(work),
  });
  await phone.seedRoutes([
    {rep, date, stops: [{client: deli, ...VISITED}, {client: kiosk}]},
  ]);
});
afterEach(() => phone.database.close());

const getNames = stops => stops.map(stop => stop.client.name);

async function listSavedNames(key = routeKey) {
  return getNames(await listStops(phone.database, key));
}

async function listEditedNames(key = routeKey) {
  return getNames((await store.getEditedRoute(key)).stops);
}

test('an edit changes the route only when it is saved', async () => {
  await store.addStops(routeKey, [cafe.id]);
  expect(await listSavedNames()).toEqual(['Deli', 'Kiosk']);

  await store.saveRoute(routeKey);
  expect(await listSavedNames()).toEqual(['Deli', 'Kiosk', 'Cafe']);
});

test('an edit that restores the saved route leaves nothing to save', async () => {
  await store.moveStop(routeKey, kiosk.id, 0);
  await store.moveStop(routeKey, kiosk.id, 1);

  expect((await store.getEditedRoute(routeKey)).hasChanges).toBe(false);
});

test('an unsaved edit counts as unsent work, so sign-out keeps it', async () => {
  await store.addStops(routeKey, [cafe.id]);

  expect((await countUnsentWork(phone.database)).isEmpty).toBe(false);
});

test('a removed stop returns when the rep checks in there meanwhile', async () => {
  await store.removeStop(routeKey, kiosk.id);

  await phone.seedRoutes([
    {rep, date, stops: [deli, kiosk].map(client => ({client, ...VISITED}))},
  ]);

  expect(await listEditedNames()).toContain('Kiosk');
});

test('refuses more stops than a route holds', async () => {
  const clientIds = Array.from({length: MAX_ROUTE_STOP_COUNT - 1}, createId);

  await expect(store.addStops(routeKey, clientIds)).rejects.toMatchObject({
    code: 'TOO_MANY_STOPS',
  });
});

test('copying last week leaves out an archived client', async () => {
  await phone.seedClients([{...deli, archived: true}]);
  const nextWeekKey = {...routeKey, date: '2027-01-26'};

  await store.copyLastWeek(nextWeekKey);

  expect(await listEditedNames(nextWeekKey)).toEqual(['Kiosk']);
});

test('repeating writes planned stops for exactly the chosen weeks', async () => {
  await store.repeatWeekly(routeKey, 2);

  const stops = await listStops(phone.database, {
    ...routeKey,
    date: '2027-02-02',
  });
  expect(stops.map(stop => stop.status)).toEqual(['planned', 'planned']);
  expect(await listSavedNames({...routeKey, date: '2027-02-09'})).toEqual([]);
});

test('reassigning appends the planned stops and keeps the visited one', async () => {
  await phone.seedRoutes([{rep: otherRep, date, stops: [{client: cafe}]}]);

  await store.reassignPlannedStops(routeKey, otherRep.id);

  expect(await listSavedNames()).toEqual(['Deli']);
  expect(await listSavedNames(otherRouteKey)).toEqual(['Cafe', 'Kiosk']);
});

test('reassigned stops join an unsaved edit of the target route', async () => {
  await store.addStops(otherRouteKey, [cafe.id]);

  await store.reassignPlannedStops(routeKey, otherRep.id);

  expect(await listEditedNames(otherRouteKey)).toEqual(['Cafe', 'Kiosk']);
});
