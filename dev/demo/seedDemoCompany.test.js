import {getUsualProducts, toDateKey} from '@routebook/domain';
import {addDays} from 'date-fns';
import {
  seedClients,
  seedProducts,
  seedRoutes,
  startTestServer,
} from '../testing/index.js';
import {DEMO_PROFILE} from './demoProfile.js';
import {seedDemoActivity, seedDemoTeam} from './seedDemoCompany.js';

const FIRST_RUN_TIME = new Date(2026, 2, 2, 7, 30);

let server;
let company;
let rep;

beforeAll(async () => {
  server = await startTestServer({areJobsEnabled: false});
  company = await seedDemoTeam(server, DEMO_PROFILE);
  [rep] = company.reps;
  await seedProducts(server, company.id, DEMO_PROFILE.catalog.products);
  await seedClients(server, company.id, DEMO_PROFILE.catalog.clients);
  await seedDemoActivity(server, company, FIRST_RUN_TIME);
});

afterAll(() => server.stop());

async function findStops(now) {
  const route = await server
    .database('routes')
    .where({repId: rep.id, date: toDateKey(now)})
    .first();
  return route.stops;
}

test('a second run on the same day adds no order', async () => {
  const countOrders = () => server.database('orders').count();
  const initialCount = await countOrders();

  await seedDemoActivity(server, company, FIRST_RUN_TIME);

  expect(await countOrders()).toEqual(initialCount);
});

test('no check-in of an early morning is in the future', async () => {
  const [, lastFinishedStop] = await findStops(FIRST_RUN_TIME);

  expect(Date.parse(lastFinishedStop.checkInAt)).toBeLessThan(
    FIRST_RUN_TIME.getTime(),
  );
});

test.each([0, 3, 12, 41])(
  '%i days later, the next stop has due products',
  async dayCount => {
    const now = addDays(FIRST_RUN_TIME, dayCount);
    await seedDemoActivity(server, company, now);

    const {clientId} = (await findStops(now)).find(
      stop => stop.status === 'planned',
    );
    const orders = await server
      .database('orders')
      .where({clientId})
      .where('date', '<=', toDateKey(now));

    const usualProducts = getUsualProducts(orders, toDateKey(now));
    expect(usualProducts.filter(product => product.isDue)).not.toEqual([]);
  },
);

test('a later run keeps a route that a supervisor edited', async () => {
  const now = addDays(FIRST_RUN_TIME, 60);
  const client = await server.database('clients').first();
  await seedRoutes(server, company.id, [
    {rep, createdBy: company.admin, date: toDateKey(now), stops: [{client}]},
  ]);

  await seedDemoActivity(server, company, now);

  expect(await findStops(now)).toMatchObject([
    {clientId: client.id, status: 'planned'},
  ]);
});
