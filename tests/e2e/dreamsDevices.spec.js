import { buildContribution, buildDream } from '../support/dreamRows.js';
import { expect, setOffline, test } from './fixtures.js';
import {
  createAccountWithRows,
  getButton,
  openDream,
  readServerRows,
  submitContribution,
} from './support/dreams.js';

/** Submits one of `amounts` on each of two offline devices, and returns them once both have both. */
async function submitOnOfflineDevices(openDevice, account, amounts, actionName) {
  const readContributions = () => readServerRows(account, 'dreamContributions');
  const initialCount = (await readContributions()).length;
  const pages = [await openDevice(account), await openDevice(account)];
  for (const [index, page] of pages.entries()) {
    await setOffline(page, true);
    await openDream(page);
    await submitContribution(page, amounts[index], actionName);
  }
  for (const [index, page] of pages.entries()) {
    await setOffline(page, false);
    await expect.poll(readContributions).toHaveLength(initialCount + index + 1);
  }
  await pages[0].reload();
  await openDream(pages[0]);
  return pages;
}

test('offline contributions from two devices add up, with one celebration @dreams', async ({
  openDevice,
}) => {
  const account = await createAccountWithRows({ dreams: [buildDream()] });
  const pages = await submitOnOfflineDevices(openDevice, account, ['600', '400'], 'Contribute');
  await getButton(pages[1], 'Hooray!').click();
  for (const page of pages) {
    await expect(page.getByTestId('dream-progress')).toContainText('Achieved!');
    await expect(page.getByTestId('dream-saved')).toHaveText('R$ 1.000,00');
    await expect(page.getByTestId('dream-celebration')).toBeHidden();
  }
});

test('offline withdrawals beyond the savings show zero and stay visible to correct @dreams', async ({
  openDevice,
}) => {
  const account = await createAccountWithRows({
    dreams: [buildDream()],
    dreamContributions: [buildContribution(50_000)],
  });
  const pages = await submitOnOfflineDevices(openDevice, account, ['400', '300'], 'Withdraw');
  for (const page of pages) {
    await expect(page.getByTestId('dream-saved')).toHaveText('R$ 0,00');
    await expect(page.getByTestId('dream-progress')).toContainText('exceed your savings by R$ 200,00');
    await expect(page.getByTestId('contribution-row').filter({ hasText: 'Withdrawal' })).toHaveCount(2);
  }
  await pages[0].getByTestId('contribution-row').filter({ hasText: '300,00' }).click();
  await getButton(pages[0], 'Delete').click();
  await expect(pages[0].getByTestId('dream-saved')).toHaveText('R$ 100,00');
});

test('the celebration is not repeated by a restart, another device or a new deposit @dreams', async ({
  openDevice,
}) => {
  const account = await createAccountWithRows({ dreams: [buildDream()] });
  const page = await openDevice(account, { reducedMotion: 'no-preference' });
  await openDream(page);
  await submitContribution(page, '1000');
  await expect(page.getByTestId('confetti')).toBeVisible();
  await expect.poll(() => readServerRows(account, 'dreamContributions')).toHaveLength(1);
  await page.reload();

  // A celebration covers the screen, so each later click also checks that there is none.
  for (const device of [page, await openDevice(account)]) {
    await openDream(device);
    await expect(device.getByTestId('dream-progress')).toContainText('Achieved!');
  }
  await submitContribution(page, '1', 'Withdraw');
  await expect(page.getByTestId('dream-plan')).toBeVisible();
  await submitContribution(page, '1');
  await expect(page.getByTestId('dream-progress')).toContainText('Achieved!');
  await getButton(page, 'Edit Dream').click();
  await page.getByLabel('Target amount').fill('1500');
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Active (1)' })).toBeVisible();
  await expect(page.getByTestId('dream-celebration')).toBeHidden();
});
