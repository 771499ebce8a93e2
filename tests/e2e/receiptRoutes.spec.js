import { createAccount } from '../../dev/accounts.js';
import { portalOrigin } from '../../dev/environment.js';
import { publishReceipt } from '../../dev/portal/client.js';
import { createPublishedReceipt } from '../support/receiptCalls.js';
import { captureScreen, expect, test } from './fixtures.js';
import { passCaptcha } from './support/portal.js';
import {
  confirmPreview,
  expectRecordedOnce,
  expectScansLeft,
  getButton,
  readServerRows,
  SMALL_PURCHASE,
  submitLink,
} from './support/scanning.js';

const getWebView = (page) => page.frameLocator('iframe[title="WebView"]');

test('a captcha state opens its portal and continues when the receipt appears @scanning', async ({
  openDevice,
}) => {
  const account = await createAccount({ plan: 'strategist', language: 'pt-BR' });
  const receipt = await createPublishedReceipt({ uf: 'MG' });
  const page = await openDevice(account, { locale: 'pt-BR' });
  await submitLink(page, receipt.qrUrl);
  await expect(page.getByTestId('receipt-portal')).toContainText('confirme que você não é um robô');
  await captureScreen(page, 'receipt-portal');

  await page.route('**/fetchReceipt', (route) => route.abort(), { times: 1 });
  await passCaptcha(getWebView(page));
  await getButton(page.getByTestId('receipt-portal'), 'Tentar de novo').click();
  await confirmPreview(page);
  await expectRecordedOnce(account, receipt);
  expect(await readServerRows(account, 'receipts')).toMatchObject([{ verified: false }]);
});

test('a blocked server fetch falls back to the portal @scanning', async ({ openDevice }) => {
  const account = await createAccount({ plan: 'strategist' });
  const receipt = await createPublishedReceipt({}, { failure: 'blocked', serverOnly: true });
  const page = await openDevice(account);
  await submitLink(page, receipt.qrUrl);
  await confirmPreview(page);
  await expectRecordedOnce(account, receipt);
  expect(await readServerRows(account, 'receipts')).toMatchObject([{ verified: false }]);
});

test('a portal timeout keeps the receipt pending for Retry @scanning', async ({ openDevice }) => {
  const account = await createAccount({ plan: 'strategist' });
  const receipt = await createPublishedReceipt({}, { failure: 'endless' });
  const page = await openDevice(account);
  await submitLink(page, receipt.qrUrl);
  await expect(page.getByText('Fetching the receipt')).toBeVisible();
  await expect(page.getByTestId('receipt-portal')).toBeVisible({ timeout: 60_000 });
  await getButton(page, 'Back').click();
  await expect(page.getByTestId('receipt-status')).toContainText('The tax portal took too long');
  await getButton(page, 'Back').click();
  await expectScansLeft(page, 5);

  await publishReceipt(portalOrigin, receipt);
  await getButton(page.getByTestId('pending-receipt'), 'Retry').click();
  await confirmPreview(page);
  await expectRecordedOnce(account, receipt);
});

test('a receipt attaches to its total-only expense @scanning', async ({ openDevice }) => {
  const account = await createAccount({ plan: 'strategist', language: 'pt-BR' });
  const receipt = await createPublishedReceipt(
    { ...SMALL_PURCHASE, isOffline: true },
    { failure: 'not_found' },
  );
  const page = await openDevice(account, { locale: 'pt-BR' });
  await submitLink(page, receipt.qrUrl);
  await expect(page.getByTestId('receipt-status')).toContainText('pode levar alguns dias para chegar');
  await captureScreen(page, 'receipt-not-found');

  await getButton(page, 'Lançar só o total').click();
  const amountInput = page.getByRole('textbox', { name: 'Valor' });
  await expect(amountInput).toHaveValue('50,00');
  await amountInput.fill('49');
  await captureScreen(page, 'receipt-total-only');
  await getButton(page, 'Salvar').click();
  await expectScansLeft(page, 5);
  await expect(page.getByTestId('home-balance')).toHaveText('-R$ 49,00');
  await expect(page.getByTestId('pending-receipt')).toContainText('Total lançado');
  await captureScreen(page, 'home-pending-receipt');

  await publishReceipt(portalOrigin, receipt);
  await getButton(page.getByTestId('pending-receipt'), /^(Tentar de novo|Conferir e confirmar)$/).click();
  await expect(page.getByText('vinculados à despesa de R$ 49,00')).toContainText('passa a ser R$ 50,00');
  await confirmPreview(page);
  await expect(page.getByTestId('home-balance')).toHaveText('-R$ 50,00');
  await expectRecordedOnce(account, receipt);
});

test('with no scans left the app opens Plans & scans and keeps the pending receipt @scanning', async ({
  openDevice,
}) => {
  const pendingReceipt = await createPublishedReceipt({}, { failure: 'outage' });
  const page = await openDevice(await createAccount({ profile: { extraScanCredits: 1 } }));
  await submitLink(page, pendingReceipt.qrUrl);
  await expect(page.getByTestId('receipt-status')).toContainText('The tax portal is unavailable');
  await getButton(page, 'Back').click();
  await submitLink(page, (await createPublishedReceipt()).qrUrl);
  await confirmPreview(page);

  for (const buttonName of ['Scan receipt', 'Retry']) {
    await getButton(page, buttonName).click();
    await expect(page.getByTestId('plans-screen')).toBeVisible();
    await page.reload();
    await expectScansLeft(page, 0);
    await expect(page.getByTestId('pending-receipt')).toContainText('No scans left');
  }
});
