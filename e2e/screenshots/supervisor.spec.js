import {
  getButton,
  getVisibleById,
  getVisibleText,
  openTab,
} from '../support/controls.js';
import {getRouteStops, openSupervisorTab} from '../support/routeSteps.js';
import {captureScreen, expect, test} from './support/fixtures.js';

const TAB_NAMES = ['Team', 'Routes', 'Plans', 'Live'];
const ROW_TEST_IDS = {
  Team: 'memberCard',
  Routes: 'routeStop',
  Plans: 'planCard',
  Live: 'checkInCard',
};

/** Captures each tab as `<tab>-<state>` once `getContent(tabName)` is visible. */
async function captureTabs(phone, state, getContent) {
  for (const tabName of TAB_NAMES) {
    await openTab(phone.page, tabName);
    await expect(getContent(tabName).first()).toBeVisible();
    await captureScreen(phone, `supervisor/${tabName.toLowerCase()}-${state}`);
  }
}

async function captureFilledArea(phone, state) {
  const {page} = phone;
  await captureTabs(phone, state, tabName =>
    getVisibleById(page, ROW_TEST_IDS[tabName]),
  );
  await getVisibleById(page, 'checkInCard')
    .first()
    .getByRole('button')
    .first()
    .click();
  await expect(getVisibleText(page, /^Revenue$/)).toBeVisible();
  await captureScreen(phone, `supervisor/rep-day-${state}`);
}

async function openArea(openPhone, options) {
  const phone = await openPhone(options);
  await openSupervisorTab(phone.page, 'Team');
  return phone;
}

test('the supervisor area', async ({demoCompany, openPhone}) => {
  await captureFilledArea(
    await openArea(openPhone, {user: demoCompany.admin}),
    'filled',
  );
});

test('the supervisor area with long names, offline', async ({
  extremeCompany,
  openPhone,
}) => {
  const phone = await openArea(openPhone, {user: extremeCompany.admin});
  await expect(getVisibleById(phone.page, 'memberCard').first()).toBeVisible();
  await phone.setOnline(false);
  await captureFilledArea(phone, 'long-offline');
});

test('the supervisor area without reps', async ({emptyCompany, openPhone}) => {
  const phone = await openArea(openPhone, {user: emptyCompany.admin});
  await captureTabs(phone, 'empty', () => getButton(phone.page, 'Invite'));
});

test('the supervisor area while it loads and when it fails', async ({
  company,
  openPhone,
}) => {
  const phone = await openArea(openPhone, {user: company.admin});
  const {page} = phone;
  await expect(getVisibleById(page, 'memberCard').first()).toBeVisible();
  await phone.setState({failingSqlPattern: 'FROM route'});
  await openTab(page, 'Live');
  await captureTabs(phone, 'error', () => getButton(page, 'Try again'));

  await phone.setState({
    failingSqlPattern: null,
    heldSqlPattern: 'FROM route',
  });
  await openTab(page, 'Plans');
  await getButton(page, 'Close').click();
  await getButton(page, 'Next month').click();
  await captureScreen(phone, 'supervisor/plans-loading');
});

test('editing routes and plans', async ({demoCompany, openPhone}) => {
  const phone = await openArea(openPhone, {user: demoCompany.admin});
  const {page} = phone;
  await openTab(page, 'Routes');
  await getButton(page, 'Add clients').click();
  await page.getByRole('checkbox', {checked: false}).first().click();
  await page.getByRole('checkbox', {checked: false}).first().click();
  await captureScreen(phone, 'supervisor/route-clients');
  await getButton(page, 'Add 2 clients').click();
  await expect(getButton(page, 'Save route')).toBeVisible();
  await getRouteStops(page).last().scrollIntoViewIfNeeded();
  await captureScreen(phone, 'supervisor/route-unsaved');
  await getButton(page, 'More actions').click();
  await captureScreen(phone, 'supervisor/route-menu');
  await getButton(page, /Repeat weekly/).click();
  await expect(getButton(page, 'Repeat for 4 weeks')).toBeVisible();
  await captureScreen(phone, 'supervisor/route-repeat');
  await getButton(page, 'Close').click();

  await openTab(page, 'Plans');
  await getVisibleById(page, 'planCard').first().click();
  await captureScreen(phone, 'supervisor/plan-form');
  await getButton(page, 'Close').click();
  await getButton(page, 'Next month').click();
  await expect(getButton(page, /from last month/)).toBeVisible();
  await captureScreen(phone, 'supervisor/plans-unset');
});
