import {createFakeAdapters} from '../../../../dev/adapters';
import {
  buildClient,
  buildUser,
  openFieldDatabase,
} from '../../../../dev/testing/fieldDatabase';
import {getRepHome} from './homeReports';
import {getTeamPlans, listCopyablePlans} from './planReports';
import {getRepDay, getTeamDay, listLastCheckIns} from './teamReports';

const month = '2027-01';
const date = '2027-01-19';
const rep = buildUser('Ann');
const otherRep = buildUser('Bob');
const supervisor = buildUser('Sue', {role: 'supervisor'});
const formerRep = buildUser('Zed', {active: false});
const [client, otherClient] = ['Deli', 'Kiosk'].map(name => buildClient(name));
let phone;

beforeEach(async () => {
  phone = await openFieldDatabase(createFakeAdapters().adapters.database, {
    users: [rep, otherRep, supervisor, formerRep],
    clients: [client, otherClient],
  });
});
afterEach(() => phone.database.close());

function seedOrders(...orders) {
  return phone.seedOrders(orders.map(order => ({rep, client, date, ...order})));
}

function seedPlans(...plans) {
  return phone.seedPlans(
    plans.map(plan => ({
      rep,
      month,
      targetSum: '1000.00',
      targetVisits: 4,
      ...plan,
    })),
  );
}

function buildVisit(day, fields) {
  return {
    client,
    status: 'visited',
    checkInAt: `${day}T09:00:00.000Z`,
    ...fields,
  };
}

const getNames = members => members.map(member => member.user.name);
const getPlans = () => getTeamPlans(phone.database, {month, today: date});

describe('plans', () => {
  test('count only accepted orders', async () => {
    await seedPlans({});
    await seedOrders(
      ...['draft', 'queued', 'sent', 'accepted', 'error', 'cancelled'].map(
        status => ({status, total: '250.00'}),
      ),
    );

    expect((await getPlans()).members[0]).toMatchObject({
      sum: '250.00',
      sumPercent: 25,
    });
  });

  test('count an order by its date, not by its instant in UTC', async () => {
    await seedOrders(
      {
        date: '2027-01-31',
        createdAt: '2027-02-01T05:30:00.000Z',
        total: '10.00',
      },
      {
        date: '2026-12-31',
        createdAt: '2027-01-01T05:30:00.000Z',
        total: '1.00',
      },
      {
        date: '2027-02-01',
        createdAt: '2027-01-31T22:30:00.000Z',
        total: '2.00',
      },
    );

    expect((await getPlans()).members[0].sum).toBe('10.00');
  });

  test('count the visited stops of the month', async () => {
    await seedPlans({});
    await phone.seedRoutes([
      {
        rep,
        date,
        stops: [
          buildVisit(date),
          buildVisit(date, {client: otherClient, status: 'skipped'}),
        ],
      },
      {rep, date: '2026-12-31', stops: [buildVisit('2026-12-31')]},
    ]);

    expect((await getPlans()).members[0]).toMatchObject({
      visitCount: 1,
      visitPercent: 25,
    });
  });

  test('leave a rep without a plan out of the team’s percentage', async () => {
    await seedPlans({});
    await seedOrders({total: '100.00'}, {rep: otherRep, total: '900.00'});

    expect((await getPlans()).percent).toBe(10);
  });

  test('are copyable for active users who have none this month', async () => {
    await seedPlans(
      {},
      ...[rep, otherRep, formerRep].map(user => ({
        rep: user,
        month: '2026-12',
      })),
    );

    const plans = await listCopyablePlans(phone.database, month);

    expect(plans.map(plan => plan.repId)).toEqual([otherRep.id]);
  });
});

describe('the team’s day', () => {
  test('adds the day’s orders that are neither refused nor cancelled', async () => {
    await seedOrders(
      {total: '0.10'},
      {total: '0.20', status: 'queued'},
      {total: '5.00', status: 'error'},
      {total: '5.00', status: 'cancelled'},
      {total: '5.00', date: '2027-01-18'},
    );

    const {members} = await getTeamDay(phone.database, date);

    expect(members[0]).toMatchObject({
      sum: '0.30',
      orderCount: 2,
      refusedOrderCount: 1,
    });
  });

  test('lists the active reps and whoever else sold', async () => {
    await seedOrders({rep: supervisor, total: '1.00'});

    const {members} = await getTeamDay(phone.database, date);

    expect(getNames(members)).toEqual(['Ann', 'Bob', 'Sue']);
  });

  test('does not show yesterday’s check-in as today’s', async () => {
    await phone.seedRoutes([
      {rep, date: '2027-01-18', stops: [buildVisit('2027-01-18')]},
    ]);

    const {members} = await getTeamDay(phone.database, date);

    expect(members[0].lastCheckInAt).toBeNull();
  });
});

test('the live list has each rep’s last visit, the latest first', async () => {
  await phone.seedRoutes([
    {rep, date: '2027-01-18', stops: [buildVisit('2027-01-18')]},
    {rep: otherRep, date: '2027-01-17', stops: [buildVisit('2027-01-17')]},
    {rep: otherRep, date, stops: [buildVisit(date, {client: otherClient})]},
    {rep, date, stops: [buildVisit(date, {status: 'skipped'})]},
  ]);

  const checkIns = await listLastCheckIns(phone.database);

  expect(checkIns).toMatchObject([
    {user: {name: 'Bob'}, visit: {date, client: {name: 'Kiosk'}}},
    {user: {name: 'Ann'}, visit: {date: '2027-01-18'}},
  ]);
});

test('a rep’s day holds that rep’s visits and sent orders', async () => {
  await phone.seedRoutes([
    {rep, date, stops: [buildVisit(date), {client: otherClient}]},
  ]);
  await seedOrders(
    {total: '1.00'},
    {total: '2.00', status: 'draft'},
    {total: '3.00', rep: otherRep},
  );

  const {timeline} = await getRepDay(phone.database, {repId: rep.id, date});

  expect(timeline).toMatchObject([
    {stop: {status: 'visited'}},
    {order: {total: '1.00'}},
  ]);
});

test('Home shows only the user’s own figures', async () => {
  await seedOrders(
    {total: '1.00'},
    {rep: otherRep, total: '2.00'},
    {rep: otherRep, total: '4.00', status: 'error'},
  );

  expect(await getRepHome(phone.database, {repId: rep.id, date})).toMatchObject(
    {
      todaySum: '1.00',
      progress: {sum: '1.00'},
      refusedOrderCount: 0,
    },
  );
});
