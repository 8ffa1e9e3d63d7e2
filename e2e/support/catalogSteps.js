/** What a user does on the screens of goods and clients. */
import {expect} from '@playwright/test';
import {fillFields} from './accountSteps.js';
import {getButton} from './orderSteps.js';

export function openTab(page, name) {
  return page.getByRole('tab', {name}).click();
}

/** A list row; its name is all of its text. */
export function getRow(page, text) {
  return page.getByRole('button', {name: text});
}

export async function startFreeMode(openStandalonePhone, options) {
  const phone = await openStandalonePhone(options);
  await getButton(phone.page, 'Use without account').click();
  return phone;
}

export async function saveForm(page, values) {
  await fillFields(page, values);
  await getButton(page, 'Save').click();
}

export async function addProduct(page, values) {
  await openTab(page, 'Goods');
  await getButton(page, 'New product').click();
  await saveForm(page, values);
  await expect(getRow(page, values.Name)).toBeVisible();
}

/** Ends on the list of clients. */
export async function addClient(page, values) {
  await openTab(page, 'Clients');
  await getButton(page, 'New client').click();
  await saveForm(page, values);
  await expect(page.getByRole('heading', {name: values.Name})).toBeVisible();
  await getButton(page, 'Back').click();
}

export async function openClient(page, name) {
  await openTab(page, 'Clients');
  await page.getByRole('searchbox').fill(name);
  await getRow(page, name).first().click();
}

export async function archiveEditedRecord(page) {
  await getButton(page, 'Move to archive').click();
  await getButton(page, 'Archive').click();
}
