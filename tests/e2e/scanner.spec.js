import { toBuffer as renderQrImage } from 'qrcode';
import { createAccount } from '../../dev/accounts.js';
import { createPublishedReceipt, recordReceipt } from '../support/receiptCalls.js';
import { captureScreen, expect, setOffline, test } from './fixtures.js';
import {
  confirmPreview,
  expectRecordedOnce,
  expectScansLeft,
  getButton,
  openScanner,
  readServerRows,
  SMALL_PURCHASE,
  submitLink,
} from './support/scanning.js';

const PIX_CODE =
  '00020126360014br.gov.bcb.pix0114+55119999999995204000053039865802BR5903Ana6009SAO PAULO6304ABCD';

async function choosePhoto(page, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'From a photo').click();
  await (await fileChooser).setFiles(file);
}

test('a code read by the camera becomes a receipt and an expense @acceptance-4', async ({
  openCameraDevice,
}) => {
  const account = await createAccount({ plan: 'strategist' });
  const receipt = await createPublishedReceipt(SMALL_PURCHASE);
  const page = await openCameraDevice(account, receipt.qrUrl);
  await expectScansLeft(page, 5);
  await openScanner(page);

  await expect(page.getByTestId('receipt-store')).toHaveText('Supermercado Boa Colheita');
  await expect(page.getByTestId('receipt-item')).toHaveText([
    /Arroz.*27,90/,
    /4 un × R\$\s4,90.*19,60/,
    /0,75 kg.*4,50/,
  ]);
  await expect(page.getByTestId('receipt-discount')).toHaveText('-R$ 2,00');
  await expect(page.getByTestId('receipt-total')).toHaveText('R$ 50,00');
  await expect(page.locator('video')).toHaveCount(0);
  await confirmPreview(page);

  await expectScansLeft(page, 4);
  await expect(page.getByTestId('home-balance')).toHaveText('-R$ 50,00');
  await expectRecordedOnce(account, receipt, { categoryId: 'groceries' });
});

test('a second scan says so and links to the expense, offline too @acceptance-5', async ({
  openCameraDevice,
}) => {
  const account = await createAccount({ plan: 'strategist' });
  const receipt = await createPublishedReceipt(SMALL_PURCHASE);
  const page = await openCameraDevice(account, receipt.qrUrl);
  await openScanner(page);
  await confirmPreview(page);

  await openScanner(page);
  await expect(page.getByText('Receipt already recorded')).toBeVisible();
  await captureScreen(page, 'receipt-duplicate');
  await getButton(page, 'Back').click();
  await expectScansLeft(page, 4);
  await expectRecordedOnce(account, receipt);

  await setOffline(page, true);
  await openScanner(page);
  await expect(page.getByText('Receipt already recorded')).toBeVisible();
  await getButton(page, 'View expense').click();
  await expect(page.getByTestId('linked-receipt').getByTestId('receipt-item')).toHaveCount(3);
});

test('an Explorer spends a purchased credit @acceptance-6', async ({ openCameraDevice }) => {
  const account = await createAccount({ profile: { extraScanCredits: 2 } });
  const page = await openCameraDevice(account, (await createPublishedReceipt()).qrUrl);
  await openScanner(page);
  await confirmPreview(page);
  await expectScansLeft(page, 1);
  await page.getByTestId('home-scans-left').click();
  await expect(page.getByTestId('scan-credits')).toHaveText('1');
});

test('an offline scan survives a restart and asks for confirmation after reconnecting @acceptance-7', async ({
  openCameraDevice,
}) => {
  const account = await createAccount({ plan: 'strategist' });
  const receipt = await createPublishedReceipt();
  const page = await openCameraDevice(account, receipt.qrUrl);
  await page.waitForFunction(() =>
    performance.getEntriesByType('resource').some(({ name }) => name.includes('zxing')),
  );
  // Unlike `setOffline`, this also cuts off the app's own files, so the scan needs the preloaded decoder.
  await page.context().setOffline(true);
  await openScanner(page);
  await expect(page.getByTestId('receipt-status')).toContainText('Waiting for a connection');
  await captureScreen(page, 'receipt-offline');

  await setOffline(page, true);
  await page.reload();
  await expect(page.getByTestId('pending-receipt')).toContainText('Waiting for a connection');
  await setOffline(page, false);
  await expect(page.getByTestId('pending-receipt')).toContainText('Ready to confirm');
  await getButton(page.getByTestId('snackbar'), 'Review').click();
  await expect(page.getByText('Uses 1 of your 5 scans')).toBeVisible();
  expect(await readServerRows(account, 'transactions')).toEqual([]);

  await confirmPreview(page);
  await expectScansLeft(page, 4);
  await expect(page.getByTestId('pending-receipts')).toBeHidden();
  await expectRecordedOnce(account, receipt);
});

test('an invalid code is explained and the camera carries on @scanning', async ({ openDevice }) => {
  const receipt = await createPublishedReceipt();
  const page = await openDevice(await createAccount({ plan: 'strategist' }), { permissions: ['camera'] });
  // Chromium's fake camera plays one fixed file, so this camera films a canvas.
  const canvas = await page.evaluateHandle(() => {
    const element = Object.assign(document.createElement('canvas'), { width: 480, height: 480 });
    setInterval(() => element.getContext('2d').drawImage(element.image ?? element, 0, 0, 480, 480), 200);
    navigator.mediaDevices.getUserMedia = async () => element.captureStream();
    return element;
  });
  async function showCode(text) {
    const source = `data:image/png;base64,${(await renderQrImage(text, { width: 480 })).toString('base64')}`;
    await canvas.evaluate(
      (element, src) => void (element.image = Object.assign(new Image(), { src })),
      source,
    );
  }

  await openScanner(page);
  await getButton(page, 'Turn the torch on').click();
  await showCode('https://example.com/menu');
  await expect(page.getByTestId('scan-rejection')).toContainText('This is not an NFC-e receipt');
  await showCode(PIX_CODE);
  await expect(page.getByTestId('scan-rejection')).toContainText('It is a Pix payment code');
  await captureScreen(page, 'scanner-invalid-code');
  await showCode(receipt.qrUrl);
  await expect(page.getByTestId('receipt-preview')).toBeVisible();
});

test('a photo is read without camera permission @scanning', async ({ openDevice }) => {
  const receipt = await createPublishedReceipt(SMALL_PURCHASE);
  const page = await openDevice(await createAccount({ plan: 'strategist' }));
  await openScanner(page);
  await choosePhoto(page, 'assets/favicon.png');
  await expect(page.getByTestId('scan-rejection')).toContainText('We found no QR code in this photo');
  await choosePhoto(page, {
    name: 'receipt.png',
    mimeType: 'image/png',
    buffer: await renderQrImage(receipt.qrUrl),
  });
  await expect(page.getByTestId('receipt-total')).toHaveText('R$ 50,00');
});

test('a denied camera is explained and a pasted link still works @scanning', async ({ openDevice }) => {
  const receipt = await createPublishedReceipt(SMALL_PURCHASE);
  const page = await openDevice(await createAccount({ plan: 'strategist', language: 'pt-BR' }), {
    locale: 'pt-BR',
  });
  await openScanner(page);
  await expect(page.getByTestId('camera-access')).toContainText('só para ler o QR Code');
  await captureScreen(page, 'scanner-permission');
  // Granting one permission makes Chromium deny the others.
  await page.context().grantPermissions(['geolocation']);
  await getButton(page, 'Permitir câmera').click();
  await expect(page.getByTestId('camera-access')).toContainText('A câmera está bloqueada');

  await page.getByTestId('paste-link').click();
  await page.getByTestId('receipt-link-input').fill(receipt.accessKey);
  await getButton(page, 'Buscar nota').click();
  await expect(page.getByText('Só a chave de acesso não basta')).toBeVisible();
  await captureScreen(page, 'scanner-paste');
  await page.getByTestId('receipt-link-input').fill(` Minha nota: ${receipt.qrUrl.replaceAll('|', '%7C')} `);
  await getButton(page, 'Buscar nota').click();
  await expect(page.getByTestId('receipt-total')).toHaveText('R$ 50,00');
});

test('a receipt just recorded on another device is a duplicate @scanning', async ({ openDevice }) => {
  const account = await createAccount({ plan: 'strategist' });
  const receipt = await createPublishedReceipt();
  const page = await openDevice(account);
  await recordReceipt(account, receipt);
  await submitLink(page, receipt.qrUrl);
  await expect(getButton(page, 'View expense')).toBeVisible();
  await getButton(page, 'Back').click();
  await expectScansLeft(page, 4);
  await expect(page.getByTestId('pending-receipts')).toBeHidden();
});
