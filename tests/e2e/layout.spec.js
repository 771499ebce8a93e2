import { expect, test } from './fixtures.js';
import {
  createAccountWithEntries,
  fillEntry,
  getEditor,
  openNewEntry,
  signInAt,
} from './support/transactions.js';

test.use({ locale: 'pt-BR', viewport: { width: 360, height: 640 } });

test('a small phone shows the sign-up link without scrolling', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: /Cadastre-se/ })).toBeInViewport({ ratio: 1 });
});

test('the figure cards of Home have equal widths', async ({ page }) => {
  const entries = [{ type: 'income', categoryId: 'salary', amountCents: 1_234_567 }, { amountCents: 500 }];
  await signInAt(page, await createAccountWithEntries(entries));
  const widths = await page
    .getByRole('button', { name: /no mês|Leituras restantes/ })
    .evaluateAll((cards) => cards.map((card) => Math.round(card.getBoundingClientRect().width)));
  expect(widths).toEqual([104, 104, 104]);
});

test('the figure cards of Home share one row in English', async ({ openDevice }) => {
  const page = await openDevice(await createAccountWithEntries([]), { locale: 'en-US' });
  const widths = await page
    .getByRole('button', { name: /this month|Scans left/ })
    .evaluateAll((cards) => cards.map((card) => card.offsetWidth));
  expect(widths).toEqual([104, 104, 104]);
});

test('the largest amount moves below the title of its row', async ({ page }) => {
  await signInAt(page, await createAccountWithEntries([{ amountCents: 999_999_999, note: 'Apartamento' }]));
  await page.setViewportSize({ width: 320, height: 640 });
  const row = page.getByTestId('home-recent-row');
  const titleBox = await row.getByText('Apartamento').boundingBox();
  const amountBox = await row.getByText('9.999.999,99').boundingBox();
  expect(amountBox.y).toBeGreaterThan(titleBox.y + titleBox.height);
});

test('a date field shows day, month and year in the order of the app language', async ({ page }) => {
  await signInAt(page, await createAccountWithEntries([]));
  await openNewEntry(page);
  await expect(getEditor(page).getByText('15/01/2026')).toBeVisible();
  await page.getByTestId('entry-date').click();
  await expect(page.locator('input:open')).toHaveCount(1);
  for (const date of ['2026-02-03', '1999-12-31']) await fillEntry(page, { date });
  await expect(getEditor(page).getByText('03/02/2026'), 'a date before minDate is ignored').toBeVisible();
});
