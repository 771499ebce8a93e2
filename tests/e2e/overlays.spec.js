import { expect, expectAccessible, test } from './fixtures.js';
import { createAccountWithRows, getButton } from './support/dreams.js';

test('a dialog hides the sheet below it from assistive technology until it closes', async ({
  openDevice,
}) => {
  const page = await openDevice(await createAccountWithRows({}));
  await getButton(page, 'Set opening balance').click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('10');
  await getButton(page, 'Close').click();
  await expect(getButton(page, 'Keep editing')).toBeVisible();
  await expect(getButton(page, 'Save')).toHaveCount(0);
  await expectAccessible(page);

  await getButton(page, 'Keep editing').click();
  await expect(getButton(page, 'Save')).toBeVisible();
});
