import { expect } from '@playwright/test';
import { openTab } from './app.js';

export const getEditor = (page) => page.getByTestId('transaction-editor');

/** The rows of the Transactions tab, or those that contain `text`. */
export const getEntryRows = (page, text) => page.getByTestId('entry-row').filter({ hasText: text });

export async function openNewEntry(page, type = 'expense') {
  await openTab(page, 'Home');
  await page.getByTestId(`home-add-${type}`).click();
}

/** Fills the given fields of the open editor. `category` is the name of a chip that is already visible. */
export async function fillEntry(page, { amount, note, category, date }) {
  if (amount !== undefined) await page.getByTestId('entry-amount').fill(amount);
  if (note !== undefined) await page.getByTestId('entry-note').fill(note);
  if (category) await getEditor(page).getByRole('radio', { name: category, exact: true }).click();
  if (date) await page.getByTestId('entry-date').fill(date);
}

async function submitEditor(page, testId, scopeLabel) {
  await page.getByTestId(testId).click();
  if (scopeLabel) await page.getByRole('button', { name: scopeLabel, exact: true }).click();
  await expect(getEditor(page)).toHaveCount(0);
}

/** `scopeLabel` answers the question that an entry of a series asks. */
export const saveEntry = (page, scopeLabel) => submitEditor(page, 'entry-save', scopeLabel);
export const deleteEntry = (page, scopeLabel) => submitEditor(page, 'entry-delete', scopeLabel);

/** Adds `{ type?, amount, note?, category?, date? }` from Home and returns there. */
export async function addEntry(page, { type, ...fields }) {
  await openNewEntry(page, type);
  await fillEntry(page, fields);
  await saveEntry(page);
}

export async function expectBalance(page, text) {
  await openTab(page, 'Home');
  await expect(page.getByTestId('home-balance')).toHaveText(text);
}
