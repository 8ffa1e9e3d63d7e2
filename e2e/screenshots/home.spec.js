import {startFreeMode} from '../support/accountSteps.js';
import {addClient, addProduct} from '../support/catalogSteps.js';
import {
  getButton,
  getVisibleText,
  openTab,
  pressSheetButton,
} from '../support/controls.js';
import {getOrderStatus, sendOrder} from '../support/orderSteps.js';
import {
  checkIn,
  getCurrentStop,
  interruptHistory,
  openRoute,
  openSupervisorTab,
  seedRoute,
  seedSale,
} from '../support/routeSteps.js';
import {captureScreen, expect, test} from './support/fixtures.js';

async function captureHomeAndRoute(phone, state) {
  const {page} = phone;
  await expect(getButton(page, /^Today/)).toBeVisible();
  await captureScreen(phone, `home/${state}`);
  await openRoute(page);
  await captureScreen(phone, `home/route-${state}`);
}

test('Home and Route', async ({demoCompany, openPhone}) => {
  await captureHomeAndRoute(await openPhone({user: demoCompany.rep}), 'filled');
});

test('Home and Route with long names', async ({extremeCompany, openPhone}) => {
  await captureHomeAndRoute(
    await openPhone({user: extremeCompany.rep}),
    'long',
  );
});

test('Home and Route without a plan or a route', async ({
  company,
  openPhone,
}) => {
  await seedSale(company, {total: '84', rep: company.supervisor});
  await captureHomeAndRoute(
    await openPhone({user: company.supervisor}),
    'empty',
  );
});

test('Home and the supervisor area in Russian', async ({
  demoCompany,
  openPhone,
}) => {
  const repPhone = await openPhone({
    user: demoCompany.rep,
    languageTags: ['ru-RU'],
  });
  await expect(getCurrentStop(repPhone.page)).toBeVisible();
  await captureScreen(repPhone, 'home/russian');
  const phone = await openPhone({
    user: demoCompany.admin,
    languageTags: ['ru-RU'],
  });
  await getButton(phone.page, /Раздел супервайзера/).click();
  await expect(getVisibleText(phone.page, 'Выручка за сегодня')).toBeVisible();
  await captureScreen(phone, 'home/russian-team');
});

test('a visit, offline and with a refused order', async ({
  company,
  openPhone,
}) => {
  await seedRoute(company);
  await seedSale(company, {
    total: '5',
    status: 'error',
    errorText: 'Credit limit',
  });
  const phone = await openPhone({user: company.rep});
  const {page} = phone;
  await openRoute(page);
  await getButton(page, 'Skip').click();
  await captureScreen(phone, 'home/skip');
  await getButton(page, 'Close').click();
  await phone.setOnline(false);
  await getButton(page, 'Back').click();
  await sendOrder(page);
  await expect(getOrderStatus(page)).toBeVisible();
  await getButton(page, 'Back').click();
  await openTab(page, 'Home');
  await checkIn(page);
  await captureScreen(phone, 'home/location');
  await pressSheetButton(page, 'Continue');
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(phone, 'home/offline');
});

test('Home while it loads and when it fails', async ({company, openPhone}) => {
  const phone = await openPhone({user: company.supervisor});
  const {page} = phone;
  await interruptHistory(phone);
  await expect(getVisibleText(page, 'Loaded')).toBeVisible();
  await captureScreen(phone, 'home/history');

  await phone.setState({failingSqlPattern: 'FROM routeStops'});
  await phone.restart();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(phone, 'home/error');
  await openSupervisorTab(page, 'Team');
  await getButton(page, 'Close').click();
  await captureScreen(phone, 'supervisor/team-history');

  await phone.setState({
    failingSqlPattern: null,
    heldSqlPattern: 'FROM routeStops',
  });
  await getButton(page, 'Sales area').click();
  await captureScreen(phone, 'home/loading');
});

test('the trader’s Home', async ({openStandalonePhone}) => {
  const phone = await startFreeMode(openStandalonePhone, {
    now: new Date('2027-01-04T10:00'),
  });
  const {page} = phone;
  await expect(getVisibleText(page, 'Make your first sale')).toBeVisible();
  await captureScreen(phone, 'home/trader-empty');

  await addProduct(page, {
    Name: 'Honey',
    Price: '7.50',
    Unit: 'jar',
    Balance: '40',
  });
  await addClient(page, {Name: 'Harbour Deli'});
  for (const [day, qty] of [
    ['05', '12'],
    ['08', '20'],
    ['12', '8'],
  ]) {
    await page.clock.setSystemTime(new Date(`2027-01-${day}T10:00`));
    await sendOrder(page, [{name: 'Honey', qty}]);
    await expect(getOrderStatus(page)).toBeVisible();
    await getButton(page, 'Back').click();
  }
  await phone.restart();
  await expect(getVisibleText(page, 'Ran out · 1')).toBeVisible();
  await captureScreen(phone, 'home/trader');
});
