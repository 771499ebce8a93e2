import { expect } from '@playwright/test';
import { createAccount, writeRows } from '../../../dev/accounts.js';
import { firestore } from '../../../dev/admin.js';
import { openTab, signIn } from './app.js';

/** A Thursday. */
export const TODAY = '2026-01-15';

const DEFAULT_ENTRY = {
  type: 'expense',
  date: TODAY,
  categoryId: 'groceries',
  note: '',
  isOpeningBalance: false,
};

/** Creates an account that has `entries`, by default expenses of TODAY. `options` go to `createAccount`. */
export async function createAccountWithEntries(entries, options) {
  const account = await createAccount(options);
  const transactions = entries.map((entry, index) => ({ ...DEFAULT_ENTRY, createdAt: index + 1, ...entry }));
  await writeRows(account.uid, { transactions });
  return account;
}

/** Signs in on a device whose clock runs from `localTime` in São Paulo. */
export async function signInAt(page, account, localTime = `${TODAY}T12:00`) {
  await page.clock.install({ time: `${localTime}-03:00` });
  await signIn(page, account);
  return page;
}

/** Returns the rows of `collection` that exist on the server. */
export async function listServerRows({ uid }, collection) {
  const { docs } = await firestore
    .collection(`users/${uid}/${collection}`)
    .where('deleted', '==', false)
    .get();
  return docs.map((snapshot) => snapshot.data());
}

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

export async function stepMonth(page, label = 'Next month') {
  await page.getByTestId('list-month').getByRole('button', { name: label }).click();
}

export async function chooseListOption(page, name) {
  await openTab(page, 'Transactions');
  await page.getByTestId('list-options').click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}
