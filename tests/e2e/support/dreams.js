import { expect } from '@playwright/test';
import { createAccount, writeRows } from '../../../dev/accounts.js';
import { firestore } from '../../../dev/admin.js';
import { openTab } from './app.js';

export const getButton = (container, name) => container.getByRole('button', { name, exact: true });
export const getDreamCard = (page, title) => page.getByTestId('dream-card').filter({ hasText: title });

export async function createAccountWithRows(rows = {}) {
  const account = await createAccount();
  await writeRows(account.uid, rows);
  return account;
}

export async function readServerRows({ uid }, collection) {
  const snapshot = await firestore
    .collection(`users/${uid}/${collection}`)
    .where('deleted', '==', false)
    .get();
  return snapshot.docs.map((document) => document.data());
}

export async function openDream(page, title = 'Trip') {
  await openTab(page, 'Dreams');
  await getDreamCard(page, title).getByTestId('dream-summary').click();
  await expect(page.getByTestId('dream-detail')).toBeVisible();
}

/** `actionName` is `Contribute` or `Withdraw`. */
export async function submitContribution(page, amount, actionName = 'Contribute') {
  const sheet = page.getByTestId('contribution-sheet');
  await getButton(page, actionName).click();
  await sheet.getByLabel('Amount').fill(amount);
  await getButton(sheet, actionName).click();
  await expect(sheet).toBeHidden();
}
