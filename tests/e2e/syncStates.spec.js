import { createAccount } from '../../dev/accounts.js';
import { captureScreen, expect, signIn, test } from './fixtures.js';
import { addEntry, createAccountWithEntries, expectBalance } from './support/transactions.js';

const COMMIT_URL_PATTERN = /:commit/;
const REFUSAL = { status: 403, json: { error: { code: 403, status: 'PERMISSION_DENIED' } } };

test('a new device shows progress instead of a partial balance @transactions', async ({ page }) => {
  const account = await createAccountWithEntries([{ amountCents: 4590 }]);
  let releaseQueries;
  const queryRelease = new Promise((resolve) => (releaseQueries = resolve));
  await page.route(/:runQuery/, (route) => queryRelease.then(() => route.fallback()));
  const signInCompletion = signIn(page, account);
  await expect(page.getByText('Downloading your data')).toBeVisible();
  await expect(page.getByTestId('home-balance')).toHaveCount(0);
  await captureScreen(page, 'initial-download');

  releaseQueries();
  await signInCompletion;
  await expectBalance(page, '-R$ 45,90');
});

test('a refused write can be discarded or retried @transactions', async ({ page }) => {
  const notice = page.getByTestId('refused-writes-notice');
  await signIn(page, await createAccount());
  await page.route(COMMIT_URL_PATTERN, (route) => route.fulfill(REFUSAL));
  await addEntry(page, { amount: '10' });
  await expect(notice).toContainText('1 change was refused');
  await expect(page.getByRole('img', { name: '1 change to send' })).toBeVisible();
  await captureScreen(page, 'refused-write');
  await notice.getByRole('button', { name: 'Discard' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await expectBalance(page, 'R$ 0,00');
  await expect(notice).toBeHidden();

  await addEntry(page, { amount: '20' });
  await expect(notice).toBeVisible();
  await page.unroute(COMMIT_URL_PATTERN);
  await notice.getByRole('button', { name: 'Retry' }).click();
  await expect(notice).toBeHidden();
  await expect(page.getByRole('img', { name: 'All synced' })).toBeVisible();
  await expectBalance(page, '-R$ 20,00');
});
