/** What users do on Home, Route and the supervisor's screens. */
import {expect} from '@playwright/test';
import {
  getButton,
  getVisibleById,
  getVisibleText,
  openTab,
} from './controls.js';

export const ROUTE_CLIENT_NAMES = [
  'Harbour Deli',
  'Corner Pantry',
  'Station Kiosk',
];

export function findByName(records, name) {
  return records.find(record => record.name === name);
}

/** Stores a route of planned stops; `names` are clients of the test catalog. */
export function seedRoute(
  company,
  {names = ROUTE_CLIENT_NAMES, rep = company.rep, date} = {},
) {
  const stops = names.map(name => ({
    client: findByName(company.clients, name),
  }));
  return company.seedRoutes([{rep, date, stops}]);
}

/** Stores an order of Apple Juice whose total is `total`. */
export function seedSale(company, {total, ...fields}) {
  const product = findByName(company.products, 'Apple Juice');
  return company.seedOrders([
    {
      rep: company.rep,
      client: findByName(company.clients, 'Harbour Deli'),
      lines: [{product, qty: '1', price: total}],
      status: 'accepted',
      ...fields,
    },
  ]);
}

export function getCard(page, testId, rep) {
  return getVisibleById(page, testId).filter({
    has: page.getByText(rep.name, {exact: true}),
  });
}

export function getCurrentStop(page) {
  return getVisibleById(page, 'currentStop');
}

export function getRouteStops(page) {
  return getVisibleById(page, 'routeStop');
}

export async function openRoute(page) {
  await getButton(page, 'Route').click();
  await expect(
    page.getByRole('heading', {name: 'Route', exact: true}),
  ).toBeVisible();
}

export function checkIn(page) {
  return getCurrentStop(page).getByRole('button', {name: 'Check in'}).click();
}

export async function skipStop(page, reason) {
  await getButton(page, 'Skip').click();
  await page.getByRole('radio', {name: reason}).click();
  await getButton(page, 'Skip stop').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function openSupervisorTab(page, tabName) {
  await getButton(page, /Supervisor area/).click();
  await openTab(page, tabName);
}

/** Matches rows that contain `names`, one each and in this order. */
export function toRowPatterns(names) {
  return names.map(name => new RegExp(name));
}

/** Restarts `phone` as if half of the first sync's orders had arrived, and holds the rest. */
export async function interruptHistory(phone) {
  await expect(getVisibleText(phone.page, /^Synced/)).toBeVisible();
  await phone.setOnline(false);
  const pullState = {
    cursor: null,
    lastSyncAt: null,
    isCatalogLoaded: true,
    isHistoryLoaded: false,
    totals: {orders: 2000},
    receivedCounts: {orders: 1000},
  };
  await phone.queryDatabase(
    "UPDATE metadata SET value = ? WHERE id = 'pullState'",
    [JSON.stringify(pullState)],
  );
  await phone.restart();
}
