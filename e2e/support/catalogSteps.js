/** What a user does on the screens of goods and clients. */
import {expect} from '@playwright/test';
import {getButton, getRow, openTab, saveForm} from './controls.js';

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
