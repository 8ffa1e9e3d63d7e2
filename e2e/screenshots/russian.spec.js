import {
  getButton,
  getRow,
  getVisibleById,
  getVisibleText,
  openTab,
} from '../support/controls.js';
import {captureScreen, expect, test} from './support/fixtures.js';

const RUSSIAN = {languageTags: ['ru-RU']};

/** Captures the screen as `russian/NAME` once `content` is visible. */
async function captureWithContent(phone, name, content) {
  await expect(content.first()).toBeVisible();
  await captureScreen(phone, `russian/${name}`);
}

test('sign-in and free mode', async ({openPhone}) => {
  const phone = await openPhone({...RUSSIAN, currency: 'RUB'});
  const {page} = phone;
  const freeModeButton = getButton(page, 'Работать без аккаунта');
  await captureWithContent(phone, 'sign-in', freeModeButton);
  await freeModeButton.click();
  await captureWithContent(phone, 'trader', getRow(page, 'Добавьте товар'));
  await openTab(page, 'Настройки');
  await captureScreen(phone, 'russian/trader-settings');
});

test('a rep’s screens', async ({demoCompany, openPhone}) => {
  const phone = await openPhone({...RUSSIAN, user: demoCompany.rep});
  const {page} = phone;
  await getButton(page, 'Маршрут').click();
  await captureWithContent(phone, 'route', getVisibleById(page, 'routeStop'));
  await getButton(page, 'Назад').click();

  await openTab(page, 'Товары');
  await captureWithContent(phone, 'goods', getRow(page, '$'));
  await openTab(page, 'Клиенты');
  await captureWithContent(phone, 'clients', getRow(page, 'просрочено'));
  await getRow(page, 'просрочено').first().click();
  await captureWithContent(phone, 'client', getVisibleText(page, 'Позвонить'));
});

test('the supervisor area', async ({demoCompany, openPhone}) => {
  const phone = await openPhone({...RUSSIAN, user: demoCompany.admin});
  const {page} = phone;
  await getButton(page, /Раздел супервайзера/).click();
  for (const [tabName, name, testId] of [
    ['Маршруты', 'route-builder', 'routeStop'],
    ['Планы', 'plans', 'planCard'],
    ['Онлайн', 'live', 'checkInCard'],
  ]) {
    await openTab(page, tabName);
    await captureWithContent(phone, name, getVisibleById(page, testId));
  }
});
