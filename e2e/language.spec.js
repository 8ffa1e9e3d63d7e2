import {openSettings} from './support/accountSteps.js';
import {getVisibleText, openTab} from './support/controls.js';
import {expect, test} from './support/fixtures.js';
import {openSupervisorTab, seedRoute, seedSale} from './support/routeSteps.js';

/** A word in Latin letters, or an amount with its currency sign in front. */
const ENGLISH_PATTERN = /[A-Za-z]{3,}|\$\d/g;

async function selectRussian(page) {
  await openSettings(page, 'Language');
  await page.getByRole('radio', {name: 'Русский'}).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Lists what the page shows in English, apart from the company's own data. */
async function listEnglishWords(page, company) {
  const {products, clients, admin, supervisor, rep, otherRep} = company;
  const dataText = [...products, ...clients, admin, supervisor, rep, otherRep]
    .flatMap(({name, sku, unit, group, address}) => [
      name,
      sku,
      unit,
      group,
      address,
    ])
    .concat(
      company.name,
      company.invoicePrefix,
      company.currency,
      rep.email,
      supervisor.email,
      page.url(),
      'Routebook',
    )
    .join(' ');
  const pageText = await page.locator('body').innerText();
  return (pageText.match(ENGLISH_PATTERN) ?? []).filter(
    word => !dataText.includes(word),
  );
}

/** Each of `tabs` is `[englishName, russianName, text of its loaded content]`. */
async function expectOpenTabsTranslated(page, company, tabs) {
  for (const [englishName, , loadedText] of tabs) {
    await openTab(page, englishName);
    await expect(getVisibleText(page, loadedText).last()).toBeVisible();
  }
  await selectRussian(page);
  for (const [, russianName] of tabs) {
    await openTab(page, russianName);
    await expect.poll(() => listEnglishWords(page, company)).toEqual([]);
  }
}

test.beforeEach(async ({company}) => {
  await seedRoute(company);
  await seedSale(company, {total: '1234.50'});
});

test('the open sales tabs follow a change of language', async ({
  company,
  openPhone,
}) => {
  const {page} = await openPhone({user: company.rep});

  await expectOpenTabsTranslated(page, company, [
    ['Home', 'Главная', 'Station Kiosk'],
    ['Orders', 'Заказы', '$1,234.50'],
    ['Goods', 'Товары', 'Apple Juice'],
    ['Clients', 'Клиенты', 'Café Linden'],
  ]);
});

test('the open supervisor tabs follow a change of language', async ({
  company,
  openPhone,
}) => {
  const {page} = await openPhone({user: company.supervisor});
  await openSupervisorTab(page, 'Team');

  await expectOpenTabsTranslated(page, company, [
    ['Team', 'Команда', 'Revenue today'],
    ['Routes', 'Маршруты', 'Add clients'],
    ['Plans', 'Планы', 'no plan'],
    ['Live', 'Онлайн', 'No check-in yet'],
  ]);
});
