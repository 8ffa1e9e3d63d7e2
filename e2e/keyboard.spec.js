import {startFreeMode} from './support/accountSteps.js';
import {getButton, openTab} from './support/controls.js';
import {expect, test} from './support/fixtures.js';
import {addLines, getQuantityButton, startOrder} from './support/orderSteps.js';
import {PHONE_VIEWPORT} from './support/Phone.js';

const KEYBOARD_HEIGHT = 340;

/** A browser has no keyboard; a shorter viewport changes the layout as one does. */
async function focusAboveKeyboard(page, label) {
  const field = page.getByRole('textbox', {name: label, exact: true});
  await field.focus();
  await page.setViewportSize({
    ...PHONE_VIEWPORT,
    height: PHONE_VIEWPORT.height - KEYBOARD_HEIGHT,
  });
  return field;
}

async function openOrderWithLines(openPhone, company) {
  const {page} = await openPhone({user: company.rep});
  await startOrder(page);
  await addLines(page, [{name: 'Apple Juice'}, {name: 'Cheddar Cheese'}]);
  return page;
}

test('a form scrolls its focused field above the keyboard', async ({
  openStandalonePhone,
}) => {
  const {page} = await startFreeMode(openStandalonePhone);
  await openTab(page, 'Clients');
  await getButton(page, 'New client').click();

  const field = await focusAboveKeyboard(page, 'Note');

  await expect(field).toBeInViewport({ratio: 1});
});

test('Order edit scrolls its comment above the keyboard', async ({
  company,
  openPhone,
}) => {
  const page = await openOrderWithLines(openPhone, company);

  const field = await focusAboveKeyboard(page, 'Comment');

  await expect(field).toBeInViewport({ratio: 1});
});

test('a tap on a quantity opens its field with the focus', async ({
  company,
  openPhone,
}) => {
  const page = await openOrderWithLines(openPhone, company);

  await getQuantityButton(page, 'Apple Juice').click();

  await expect(page.getByRole('textbox', {name: 'Quantity'})).toBeFocused();
});
