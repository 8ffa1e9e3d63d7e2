/** Locators and actions that apply to any screen. */

export function getButton(page, name) {
  return page.getByRole('button', {name, exact: typeof name === 'string'});
}

/** A list row; its name is all of its text. */
export function getRow(page, text) {
  return page.getByRole('button', {name: text});
}

export function getTab(page, name) {
  return page.getByRole('tab', {name});
}

/** Screens under the top one stay in the page, hidden. */
export function getVisibleText(page, text) {
  return page.getByText(text).filter({visible: true});
}

export function getVisibleById(page, testId) {
  return page.getByTestId(testId).filter({visible: true});
}

/** Presses the last button whose name contains `name`: an open sheet's, if any. */
export function pressButton(page, name) {
  return page.getByRole('button', {name}).last().click();
}

export function pressSheetButton(page, name) {
  return page
    .getByRole('dialog')
    .getByRole('button', {name, exact: true})
    .click();
}

export function openTab(page, name) {
  return getTab(page, name).click();
}

/** `values` maps the label of each field to its text. */
export async function fillFields(page, values) {
  for (const [label, text] of Object.entries(values)) {
    await page.getByRole('textbox', {name: label, exact: true}).fill(text);
  }
}

export async function saveForm(page, values) {
  await fillFields(page, values);
  await getButton(page, 'Save').click();
}
