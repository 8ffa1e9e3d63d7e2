import {addDaysToKey, getTodayKey} from '@routebook/domain';
import {
  getButton,
  getVisibleText,
  pressSheetButton,
} from './support/controls.js';
import {expect, test} from './support/fixtures.js';
import {addLines} from './support/orderSteps.js';
import {
  checkIn,
  getCurrentStop,
  getRouteStops,
  openRoute,
  seedRoute,
  skipStop,
} from './support/routeSteps.js';

const POSITION = {lat: 51.5, lng: -0.12};
const GRANTED = {locationPermission: 'granted', position: POSITION};

async function readFirstStop(server, company) {
  const route = await server
    .database('routes')
    .where({repId: company.rep.id})
    .first();
  return route.stops[0];
}

test.beforeEach(({company}) => seedRoute(company));

test('explains the use of location before the system asks for it', async ({
  company,
  openPhone,
  server,
}) => {
  const phone = await openPhone({user: company.rep, position: POSITION});

  await checkIn(phone.page);
  await expect(phone.page.getByRole('dialog')).toContainText(
    'reads your location once',
  );
  expect((await phone.getRecords()).locationCalls).toEqual([]);
  await pressSheetButton(phone.page, 'Continue');

  await expect
    .poll(() => readFirstStop(server, company))
    .toMatchObject({status: 'visited', ...POSITION});
});

test('saves the visit before the position arrives', async ({
  company,
  openPhone,
  server,
}) => {
  const {page} = await openPhone({
    user: company.rep,
    ...GRANTED,
    positionDelayMs: 600000,
  });

  await checkIn(page);

  await expect(getCurrentStop(page)).toContainText('Checked in');
  await expect
    .poll(() => readFirstStop(server, company))
    .toMatchObject({status: 'visited', lat: null});
});

test('saves a visit without coordinates when the position times out', async ({
  company,
  openPhone,
  server,
}) => {
  const {page} = await openPhone({
    user: company.rep,
    ...GRANTED,
    position: null,
  });

  await checkIn(page);

  await expect(
    getVisibleText(page, 'Visit saved without location'),
  ).toBeVisible();
  await expect
    .poll(() => readFirstStop(server, company))
    .toMatchObject({status: 'visited', lat: null, lng: null});
});

test('Home stays on the checked-in client until their order is sent', async ({
  company,
  openPhone,
}) => {
  const {page} = await openPhone({user: company.rep, ...GRANTED});

  await checkIn(page);
  await expect(getCurrentStop(page)).toContainText(/Harbour Deli.*Checked in/);
  await getButton(page, 'New order').click();
  await addLines(page, [{name: 'Apple Juice'}]);
  await getButton(page, 'Send').click();
  await expect(page.getByTestId('orderStatus')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getCurrentStop(page)).toContainText('Corner Pantry');
});

test('"Next stop" leaves a visit that brought no order', async ({
  company,
  openPhone,
}) => {
  const {page} = await openPhone({user: company.rep, ...GRANTED});

  await checkIn(page);
  await getButton(page, 'Next stop').click();

  await expect(getCurrentStop(page)).toContainText('Corner Pantry');
});

test('skipping a stop needs a reason', async ({company, openPhone}) => {
  const {page} = await openPhone({user: company.rep});
  await openRoute(page);

  await getButton(page, 'Skip').click();
  await getButton(page, 'Skip stop').click();

  await expect(page.getByRole('dialog')).toContainText('Fill in this field');
});

test('a stop skipped offline reaches the server with its reason', async ({
  company,
  openPhone,
  server,
}) => {
  const phone = await openPhone({user: company.rep});
  await openRoute(phone.page);
  await expect(getCurrentStop(phone.page)).toBeVisible();
  await phone.setOnline(false);

  await skipStop(phone.page, 'Closed today');
  await expect(getRouteStops(phone.page).first()).toContainText(
    /Closed today.*Skipped/,
  );
  await phone.setOnline(true);

  await expect
    .poll(() => readFirstStop(server, company))
    .toMatchObject({status: 'skipped', skipReason: 'Closed today'});
});

test('checks in at a stop out of order', async ({company, openPhone}) => {
  const {page} = await openPhone({user: company.rep, ...GRANTED});
  await openRoute(page);

  await getButton(page, 'Actions for Station Kiosk').click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Check in'})
    .click();

  await expect(getRouteStops(page)).toHaveText([
    /Planned/,
    /Planned/,
    /Visited/,
  ]);
});

test('a tap on a stop opens its client', async ({company, openPhone}) => {
  const {page} = await openPhone({user: company.rep});
  await openRoute(page);

  await getRouteStops(page).nth(1).click();

  await expect(
    page.getByRole('heading', {name: 'Corner Pantry'}),
  ).toBeVisible();
});

test('shows the route of another day, without "Check in"', async ({
  company,
  openPhone,
}) => {
  await seedRoute(company, {date: '2030-01-16', names: ['Café Linden']});
  const {page} = await openPhone({
    user: company.rep,
    now: new Date('2030-01-15T12:00'),
  });
  await openRoute(page);

  await page
    .getByRole('radio', {name: 'Wednesday, 16 January, has a route'})
    .click();

  await expect(getRouteStops(page)).toHaveText([/Café Linden/]);
  await expect(getButton(page, 'Check in')).toBeHidden();
});

test.describe('a new day', () => {
  const today = getTodayKey();
  const tomorrow = addDaysToKey(today, 1);
  let phone;

  test.beforeEach(async ({company, openPhone}) => {
    await seedRoute(company, {date: tomorrow, names: ['Café Linden']});
    phone = await openPhone({
      user: company.rep,
      now: new Date(`${today}T23:55`),
    });
    await expect(getCurrentStop(phone.page)).toContainText('Harbour Deli');
  });

  test('replaces the route on Home at midnight', async () => {
    await phone.page.clock.fastForward('06:00');

    await expect(getCurrentStop(phone.page)).toContainText('Café Linden');
  });

  test('replaces the route on Home when the app resumes', async () => {
    await phone.setState({isForeground: false});
    await phone.page.clock.setSystemTime(new Date(`${tomorrow}T08:00`));
    await phone.setState({isForeground: true});

    await expect(getCurrentStop(phone.page)).toContainText('Café Linden');
  });
});

test('steps to the next week', async ({company, openPhone}) => {
  await seedRoute(company, {
    date: addDaysToKey(getTodayKey(), 7),
    names: ['Café Linden'],
  });
  const {page} = await openPhone({user: company.rep});
  await openRoute(page);

  await getButton(page, 'Next week').click();

  await expect(getRouteStops(page)).toHaveText([/Café Linden/]);
});
