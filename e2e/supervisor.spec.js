import {addMonthsToKey, getTodayKey, toMonthKey} from '@routebook/domain';
import {
  fillFields,
  getButton,
  getVisibleById,
  getVisibleText,
  pressSheetButton,
} from './support/controls.js';
import {expect, test} from './support/fixtures.js';
import {getOrderStatus, sendOrder} from './support/orderSteps.js';
import {
  checkIn,
  findByName,
  getCard,
  getCurrentStop,
  openRoute,
  openSupervisorTab,
  seedRoute,
  seedSale,
  skipStop,
} from './support/routeSteps.js';

const POSITION = {lat: 51.5, lng: -0.12};

async function openSupervisorPhone(openPhone, company, tabName) {
  const phone = await openPhone({user: company.supervisor});
  await openSupervisorTab(phone.page, tabName);
  // The tabs that were opened earlier stay in the page.
  await expect(
    getVisibleText(phone.page, /Live · Data as of/).last(),
  ).toBeVisible();
  return phone;
}

function seedVisit(company, rep, position) {
  const client = findByName(company.clients, 'Harbour Deli');
  const checkInAt = new Date().toISOString();
  return company.seedRoutes([
    {rep, stops: [{client, status: 'visited', checkInAt, ...position}]},
  ]);
}

test('acceptance 10: a check-in without permission shows "No location" live', async ({
  company,
  openPhone,
}) => {
  await seedRoute(company);
  const {page} = await openSupervisorPhone(openPhone, company, 'Live');
  const card = getCard(page, 'checkInCard', company.rep);
  await expect(card).toContainText('No check-in yet');
  const repPhone = await openPhone({
    user: company.rep,
    locationPromptAnswer: 'denied',
  });

  await checkIn(repPhone.page);
  await pressSheetButton(repPhone.page, 'Continue');

  await expect(getCurrentStop(repPhone.page)).toContainText('Checked in');
  await expect(card).toContainText(/Harbour Deli.*No location/);
  expect(
    await repPhone.queryDatabase(
      "SELECT lat, lng FROM routeStops WHERE status = 'visited'",
    ),
  ).toEqual([{lat: null, lng: null}]);
});

test('acceptance 11: accepted orders of 250 against a target of 1000 show 25 %', async ({
  company,
  openPhone,
}) => {
  await seedSale(company, {total: '100'});
  const {page} = await openSupervisorPhone(openPhone, company, 'Plans');
  const repPhone = await openPhone({user: company.rep});
  const card = getCard(page, 'planCard', company.rep);

  await card.click();
  await fillFields(page, {'Sales target': '1000', 'Visits target': '0'});
  await getButton(page, 'Save plan').click();
  await expect(getVisibleById(repPhone.page, 'planHero')).toContainText(
    /10\s%/,
  );
  await sendOrder(repPhone.page, [{name: 'Apple Juice', qty: '100'}]);

  await expect(card).toContainText(/Sales25\s%Visits 0\/0—/);
});

test('copies last month’s plans', async ({company, openPhone}) => {
  const month = addMonthsToKey(toMonthKey(getTodayKey()), -1);
  await company.seedPlans([
    {rep: company.rep, month, targetSum: '700', targetVisits: 9},
  ]);
  const {page} = await openSupervisorPhone(openPhone, company, 'Plans');

  await getButton(page, 'Copy 1 plan from last month').click();

  await expect(getCard(page, 'planCard', company.rep)).toContainText(
    /of \$700.*Visits 0\/9/,
  );
});

test('an order sent late on 31 January counts in January after it syncs in February', async ({
  company,
  openPhone,
}) => {
  const repPhone = await openPhone({
    user: company.rep,
    timezoneId: 'America/Chicago',
    now: new Date('2027-01-31T23:30:00-06:00'),
  });
  await expect(getVisibleText(repPhone.page, /^Synced/)).toBeVisible();
  await repPhone.setOnline(false);
  await sendOrder(repPhone.page, [{name: 'Apple Juice', qty: '100'}]);
  await expect(getOrderStatus(repPhone.page)).toContainText('Queued');
  const february = new Date('2027-02-01T09:00:00-06:00');
  await repPhone.page.clock.setSystemTime(february);
  await repPhone.setOnline(true);

  const {page} = await openPhone({user: company.supervisor, now: february});
  await openSupervisorTab(page, 'Plans');
  await getButton(page, 'Previous month').click();

  await expect(getVisibleText(page, 'January 2027')).toBeVisible();
  await expect(getCard(page, 'planCard', company.rep)).toContainText('$150');
});

test('Team and the timeline follow a rep’s day without a refresh', async ({
  company,
  openPhone,
}) => {
  await seedRoute(company);
  const {page} = await openSupervisorPhone(openPhone, company, 'Team');
  const repPhone = await openPhone({
    user: company.rep,
    locationPermission: 'granted',
  });
  const card = getCard(page, 'memberCard', company.rep);

  await openRoute(repPhone.page);
  await skipStop(repPhone.page, 'Buyer is away');
  await checkIn(repPhone.page);
  await getButton(repPhone.page, 'Back').click();
  await sendOrder(repPhone.page);

  await expect(card).toContainText(
    /\$1\.50.*1 order.*1 skipped.*1 of 3.*Phone synced/,
  );
  await card.click();
  await expect(getVisibleById(page, 'timelineEntry')).toHaveText([
    /Harbour Deli.*Skipped · Buyer is away/,
    /Corner Pantry.*Visited/,
    /Harbour Deli.*\$1\.50/,
  ]);
});

test('distances appear once a check-in is saved as the client’s location', async ({
  company,
  openPhone,
}) => {
  await seedVisit(company, company.rep, POSITION);
  await seedVisit(company, company.otherRep, {...POSITION, lat: 51.51});
  const {page} = await openSupervisorPhone(openPhone, company, 'Live');
  const card = getCard(page, 'checkInCard', company.rep);
  const otherCard = getCard(page, 'checkInCard', company.otherRep);
  await expect(otherCard).not.toContainText('from client');

  await card.getByRole('button', {name: 'Save as client’s location'}).click();

  await expect(card).toContainText(/51\.50000, -0\.12000.*At the client/);
  await expect(otherCard).toContainText(/1\.1\skm from client/);
});

test('Team leads to a refused order that the supervisor can correct', async ({
  company,
  openPhone,
}) => {
  await seedSale(company, {
    total: '5',
    status: 'error',
    errorText: 'Credit limit',
  });
  const {page} = await openSupervisorPhone(openPhone, company, 'Team');

  await getButton(page, /1 order was refused/).click();
  await getButton(page, /Credit limit/).click();

  await expect(getButton(page, /^Edit/)).toBeVisible();
});

test('after an offline restart, Team shows the data and its age', async ({
  company,
  openPhone,
}) => {
  await seedSale(company, {total: '250'});
  const phone = await openSupervisorPhone(openPhone, company, 'Team');

  await phone.setOnline(false);
  await phone.restart();
  await openSupervisorTab(phone.page, 'Team');

  await expect(
    getVisibleText(phone.page, /Offline · Data as of/),
  ).toBeVisible();
  await expect(getCard(phone.page, 'memberCard', company.rep)).toContainText(
    '$250.00',
  );
});
