import { getMonthKey, shiftMonthKey, toSaoPauloDate } from '@sobrou/domain/dates';
import { createAccount } from '../../dev/accounts.js';
import { firestore } from '../../dev/admin.js';
import { captureScreen, expect, openTab, test } from './fixtures.js';

const readProfileField = async ({ uid }, fieldName) =>
  (await firestore.doc(`users/${uid}`).get()).get(fieldName);

async function openPlans(page, storeMode) {
  await openTab(page, 'More');
  if (storeMode) {
    await page.getByRole('button', { name: 'Dev panel' }).click();
    await page.getByRole('radio', { name: storeMode }).click();
    await page.getByRole('button', { name: 'Close' }).last().click();
  }
  await page.getByTestId('more-link-Plans').click();
}

test('a new month gives a Visionary user who used 7 scans 7 again @acceptance-12', async ({ openDevice }) => {
  const nextMonthKey = shiftMonthKey(getMonthKey(toSaoPauloDate(Date.now())), 1);
  const nextMonthStartMs = Date.parse(`${nextMonthKey}-01T00:00:00-03:00`);
  const planRenewsAt = Date.parse(`${nextMonthKey}-15`);
  const page = await openDevice(
    await createAccount({ plan: 'visionary', profile: { scansUsedThisMonth: 7, planRenewsAt } }),
  );
  await expect(page.getByTestId('home-scans-left')).toHaveText('0');

  await page.clock.setSystemTime(nextMonthStartMs);
  await page.reload();
  await expect(page.getByTestId('home-scans-left')).toHaveText('7');
});

test('subscribing, buying a pack, upgrading, downgrading and renewing', async ({ openDevice }) => {
  const account = await createAccount({ language: 'pt-BR' });
  const page = await openDevice(account, { locale: 'pt-BR' });
  await openPlans(page);
  await expect(page.getByTestId('current-plan')).toHaveText('Explorador');
  await captureScreen(page, 'plans-explorer');

  await page.getByRole('button', { name: 'Assinar o Estrategista' }).click();
  await expect(page.getByTestId('plan-scans-left')).toHaveText('5');
  await captureScreen(page, 'plans-subscribed');
  await page.getByRole('button', { name: 'Comprar 10 leituras' }).dblclick();
  await expect(page.getByTestId('scan-credits')).toHaveText('10');
  await page.getByRole('button', { name: 'Restaurar compras' }).click();
  await expect(page.getByText('Suas compras já estão em dia.')).toBeVisible();
  await captureScreen(page, 'plans-packs');

  await page.getByRole('button', { name: 'Assinar o Visionário' }).click();
  await expect(page.getByTestId('plan-scans-left')).toHaveText('7');
  await page.getByRole('button', { name: 'Mudar para o Estrategista' }).click();
  await captureScreen(page, 'plans-downgrade');
  await page.getByRole('button', { name: 'Confirmar' }).click();
  await expect(page.getByTestId('current-plan')).toHaveText('Estrategista');

  const planRenewsAt = await readProfileField(account, 'planRenewsAt');
  await page.getByRole('button', { name: 'Voltar' }).click();
  await page.getByRole('button', { name: 'Dev panel' }).click();
  await page.getByRole('button', { name: 'Renew the plan' }).click();
  await expect.poll(() => readProfileField(account, 'planRenewsAt')).toBeGreaterThan(planRenewsAt);
  expect(await readProfileField(account, 'extraScanCredits')).toBe(10);
});

test('an expired plan shows as Explorer, and a declined purchase changes nothing', async ({ openDevice }) => {
  const page = await openDevice(
    await createAccount({ plan: 'visionary', profile: { planRenewsAt: Date.now() - 1 } }),
  );
  await openPlans(page, 'fail');
  await page.getByRole('button', { name: 'Subscribe to Visionary' }).click();
  await expect(page.getByText('The app store did not complete the purchase.')).toBeVisible();
  await expect(page.getByTestId('current-plan')).toHaveText('Explorer');
});

test('a purchase interrupted before verification is completed at the next start', async ({ openDevice }) => {
  const account = await createAccount();
  const page = await openDevice(account);
  await openPlans(page, 'interrupt');
  await page.getByRole('button', { name: 'Buy 3 scans' }).click();
  await expect(page.getByRole('button', { name: 'Buy 5 scans' })).toBeDisabled();
  expect(await readProfileField(account, 'extraScanCredits')).toBe(0);

  await page.reload();
  await expect.poll(() => readProfileField(account, 'extraScanCredits')).toBe(3);
  await openPlans(page);
  await expect(page.getByTestId('scan-credits')).toHaveText('3');
});
