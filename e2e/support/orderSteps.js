/** What a user does on the order screens, and where they read the results. */
import {expect} from '@playwright/test';
import {getButton, openTab} from './controls.js';

export function getQuantityButton(page, productName) {
  return page.getByRole('button', {name: `Quantity of ${productName}:`});
}

export function getOrderTotal(page) {
  return page.getByTestId('orderTotal');
}

export function getOrderStatus(page) {
  return page.getByTestId('orderStatus');
}

/** Opens the order whose card contains `text`. */
export async function openOrder(page, text) {
  await openTab(page, 'Orders');
  await page.getByRole('button', {name: text}).first().click();
}

export async function startOrder(page, clientName = 'Harbour Deli') {
  await openTab(page, 'Orders');
  await getButton(page, 'New order').first().click();
  await expect(
    page.getByRole('heading', {name: 'Choose a client'}),
  ).toBeVisible();
  await page.getByRole('searchbox').fill(clientName);
  await page.getByRole('button', {name: clientName}).click();
}

export async function openPicker(page, tabName = 'All goods') {
  await getButton(page, 'Add items').click();
  await page.getByRole('radio', {name: tabName}).click();
}

/** Types into the open quantity and price sheet, and confirms. */
export async function submitLineSheet(page, {qty, price}) {
  if (qty) {
    await page.getByRole('textbox', {name: 'Quantity'}).fill(qty);
  }
  if (price) {
    await page.getByRole('textbox', {name: 'Price'}).fill(price);
  }
  await getButton(page, 'Done').click();
}

export async function typeLine(page, {name, ...values}) {
  await getQuantityButton(page, name).click();
  await submitLineSheet(page, values);
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Adds `lines` of `{name, qty, price}` in the picker and returns to Order edit. */
export async function addLines(page, lines) {
  await openPicker(page);
  for (const line of lines) {
    await getButton(page, `Add ${line.name}`).click();
    if (line.qty || line.price) {
      await typeLine(page, line);
    }
  }
  await getButton(page, 'Review order').click();
}

export async function sendOrder(page, lines = [{name: 'Apple Juice'}]) {
  await startOrder(page);
  await addLines(page, lines);
  await getButton(page, 'Send').click();
}

export async function cancelOpenOrder(page) {
  await getButton(page, 'More actions').click();
  await getButton(page, 'Cancel order').click();
  // The closing menu has a button of the same name.
  const confirmation = page.getByRole('dialog').filter({hasText: 'Keep order'});
  await getButton(confirmation, 'Cancel order').click();
}
