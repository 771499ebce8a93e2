import { addCalendarDays, toSaoPauloDate } from '@sobrou/domain/dates';
import { createAccount } from '../../dev/accounts.js';
import { saveStoreAt, waitForPriceJobs } from '../../dev/communityPrices.js';
import { createCnpj, createReceipt } from '../../dev/portal/receiptFactory.js';
import { confirmFetchedReceipt, fetchPrintedReceipt } from '../../dev/scanReceipt.js';
import { getCityTable } from '../../functions/stores/geocoding/cityTable.js';
import { offsetPosition } from '../support/prices/fixtures.js';
import { captureScreen, expect, openTab, setOffline, test } from './fixtures.js';

const DAY_MS = 86_400_000;

// Each test has a city of its own and fixed CNPJs, so its stores are the same on a reused database.
function findCity(name) {
  return getCityTable().municipalities.find((city) => city.name === name);
}

function describeStore(city, index, name) {
  const cnpj = createCnpj(`9${city.municipalityCode.slice(0, 6)}${index}`);
  return { cnpj, name, address: `Rua Inventada, ${index + 1}0, , Quimera, ${city.name}, ${city.uf}` };
}

/** Creates one store per `[name, northKm, eastKm]`, measured from the seat of `city`. */
function createStores(city, rows) {
  return Promise.all(
    rows.map(async ([name, northKm, eastKm], index) => {
      const store = describeStore(city, index, name);
      const location = {
        ...offsetPosition(city, { northKm, eastKm }),
        municipalityCode: city.municipalityCode,
      };
      await saveStoreAt(store, location);
      return { ...store, location };
    }),
  );
}

async function scanReceipt(account, city, { location, ...store }, { ageDays = 0, items } = {}) {
  const printed = createReceipt({ uf: city.uf, store, issuedAt: Date.now() - ageDays * DAY_MS, items });
  const draft = await fetchPrintedReceipt(printed);
  if (location) await saveStoreAt({ ...store, address: draft.receipt.storeAddress }, location);
  await confirmFetchedReceipt(account.uid, draft);
  await waitForPriceJobs(store.cnpj);
}

function grantPosition({ lat, lng }) {
  return { permissions: ['geolocation'], geolocation: { latitude: lat, longitude: lng } };
}

async function openMap(page) {
  await openTab(page, 'Shopping');
  await page.getByTestId('open-ShoppingMap').click();
}

const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

async function getCenter(locator) {
  // The map is replaced after each gesture, so the element can be detached for a moment.
  let box;
  await expect.poll(async () => (box = await locator.boundingBox())).not.toBeNull();
  return { x: Math.round(box.x + box.width / 2), y: Math.round(box.y + box.height / 2) };
}

test('a Strategist sees the upgrade card instead of the map @acceptance-10', async ({ openDevice }) => {
  const page = await openDevice(await createAccount({ plan: 'strategist' }));
  await openMap(page);
  await expect(page.getByTestId('shopping-map-screen').getByTestId('upgrade-card')).toContainText(
    'Visionary',
  );
  await expect(page.getByTestId('shopping-map')).toHaveCount(0);
  await expect(page.getByTestId('location-prompt')).toHaveCount(0);
  await captureScreen(page, 'map-gated');
});

test('without location access the map asks for a city and remembers it @acceptance-11', async ({
  openDevice,
}) => {
  await createStores(findCity('Ilhéus'), [
    ['MERCADO CACAU LTDA', -1, -2],
    ['EMPORIO DISTANTE LTDA', 0, -6],
  ]);
  const page = await openDevice(await createAccount({ plan: 'visionary' }), { permissions: [] });
  await openMap(page);
  await expect(page.getByTestId('location-prompt')).toBeVisible();
  await page.getByLabel('City or CEP').fill('ilheus');
  await page.getByRole('button', { name: 'Ilhéus, BA' }).click();

  await expect(getButton(page, 'Mercado Cacau')).toBeVisible();
  await expect(page.getByTestId('store-pin')).toHaveCount(1);
  await expect(page.getByTestId('map-label').filter({ hasText: /^Ilhéus$/ })).toBeVisible();
  await expect(page.getByTestId('map-layer-water').first()).toBeAttached();
  await getButton(page, 'Increase radius').click();
  await expect(page.getByTestId('store-pin')).toHaveCount(2);

  await setOffline(page, true);
  await page.reload();
  await openMap(page);
  await expect(page.getByTestId('location-bar')).toContainText(/Ilhéus, BA.*7 km/);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await expect(page.getByTestId('store-pin')).toHaveCount(2);
  await expect(page.getByTestId('map-layer-water').first()).toBeAttached();
  await captureScreen(page, 'map-offline');
  await setOffline(page, false);
  await expect(getButton(page, 'Retry')).toBeHidden();
});

test('a store with an unknown street is listed for its CEP without a pin', async ({ openDevice }) => {
  const city = findCity('Pelotas');
  const account = await createAccount({ plan: 'visionary' });
  await scanReceipt(account, city, describeStore(city, 0, 'MERCADO DOCE LTDA'));
  const page = await openDevice(account, grantPosition(findCity('Jaguarão')));
  await openMap(page);
  await getButton(page, 'Try 20 km').click();
  await expect(page.getByTestId('map-summary')).toContainText('No stores within 20 km');
  await captureScreen(page, 'map-empty');

  await page.getByTestId('location-button').click();
  await page.getByLabel('City or CEP').fill('96010-000');
  await page.getByRole('button', { name: 'Pelotas, RS' }).click();
  await expect(page.getByTestId('map-summary')).toContainText('1 appears only in the list');
  await expect(page.getByTestId('store-pin')).toHaveCount(0);
  await getButton(page, 'List').click();
  await expect(page.getByTestId('map-sheet')).toContainText(/Mercado Doce.*exact position unknown/);
  await page.keyboard.press('Escape');

  await page.getByTestId('location-button').click();
  await getButton(page, 'Use my location').click();
  await expect(page.getByTestId('location-button')).toContainText('Your location');
  await expect(page.getByLabel('City or CEP')).toBeHidden();
});

test('the date filter shows visited stores and their products for the period', async ({ openDevice }) => {
  const city = findCity('Ubatuba');
  const account = await createAccount({ plan: 'visionary' });
  const [recent, old] = await createStores(city, [
    ['MERCADO SOL LTDA', 1, -2],
    ['MERCADO LUA LTDA', -2, -1],
    ['MERCADO MAR LTDA', 2, 1],
  ]);
  const tomato = { rawName: 'TOMATE KG', quantity: 0.7, unit: 'KG', unitPrice: 10 };
  const onion = { rawName: 'CEBOLA KG', quantity: 1, unit: 'KG', unitPrice: 5 };
  await scanReceipt(account, city, recent, { items: [tomato] });
  await scanReceipt(account, city, recent, { ageDays: 40, items: [{ ...tomato, quantity: 0.6 }, onion] });
  await scanReceipt(account, city, old, { ageDays: 50, items: [onion] });
  const page = await openDevice(account, grantPosition(city));
  const pins = page.getByTestId('store-pin');
  const products = page.getByTestId('map-product-row');
  await openMap(page);
  await expect(pins).toHaveCount(3);
  await getButton(page, 'Mercado Sol, visited').click();
  await expect(products).toHaveText([/Tomate.*1,3 kg.*13,00/, /Cebola.*5,00/]);
  await expect(getButton(page, 'Directions')).toBeInViewport();
  await getButton(page, 'Close').click();

  await page.getByRole('radio', { name: 'Visited' }).click();
  await expect(pins).toHaveCount(1);
  await pins.click();
  await expect(products).toHaveText([/Tomate.*0,7 kg.*7,00/]);
  await page.mouse.click(200, 100);

  await page.getByTestId('map-period-button').click();
  const today = toSaoPauloDate(Date.now());
  await page.getByLabel('To', { exact: true }).fill(addCalendarDays(today, -45));
  await expect(page.getByText('The end date is before the start date.')).toBeVisible();
  await page.getByLabel('From', { exact: true }).fill(addCalendarDays(today, -55));
  await getButton(page, 'Show stores').click();
  await expect(pins).toHaveAttribute('aria-label', 'Mercado Lua, visited');
});

test('each store under overlapping pins can be opened', async ({ openDevice }) => {
  const city = findCity('Bagé');
  const names = ['Loja Azul', 'Loja Rosa', 'Loja Verde'];
  await createStores(
    city,
    names.map((name) => [name, 1, 1]),
  );
  const page = await openDevice(await createAccount({ plan: 'visionary' }), grantPosition(city));
  const sheet = page.getByTestId('map-sheet');
  await openMap(page);
  await getButton(page, '3 stores').click();
  for (const name of names) {
    await sheet.getByRole('button', { name }).click();
    await expect(sheet.getByRole('heading')).toHaveText(name);
    await expect(sheet).toContainText(/1\.4\skm away.*no receipts from this store/);
    await getButton(sheet, 'Back').click();
  }
});

test('the map pans, pinches, zooms and recentres', async ({ openDevice }) => {
  const city = findCity('Torres');
  await createStores(city, [['MERCADO FAROL LTDA', 0, -2]]);
  const page = await openDevice(await createAccount({ plan: 'visionary' }), {
    ...grantPosition(city),
    hasTouch: true,
  });
  const position = page.getByTestId('map-position');
  const getRadius = async () => Number(await page.getByTestId('map-radius').getAttribute('r'));
  await openMap(page);
  const pin = await getCenter(page.getByTestId('store-pin'));
  const home = await getCenter(position);
  const homeRadius = await getRadius();
  expect((home.x - pin.x) / homeRadius).toBeCloseTo(2 / 5, 1);

  await page.mouse.move(pin.x, pin.y);
  await page.mouse.down();
  await page.mouse.move(pin.x + 100, pin.y, { steps: 20 });
  await page.mouse.up();
  await expect.poll(async () => (await getCenter(position)).x - home.x).toBeGreaterThan(80);
  await expect(page.getByTestId('map-sheet')).toHaveCount(0);
  await getButton(page, 'Recentre the map').click();
  await expect.poll(() => getCenter(position)).toEqual(home);

  await expect(page.getByTestId('map-scale')).toHaveText('2 km');
  await getButton(page, 'Zoom in').click();
  await expect(page.getByTestId('map-scale')).toHaveText('1 km');
  await getButton(page, 'Zoom out').click();
  await expect.poll(getRadius).toBeCloseTo(homeRadius);

  const session = await page.context().newCDPSession(page);
  const sendTouches = (type, offsets) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset, id) => ({ id, x: home.x, y: home.y + offset })),
    });
  await sendTouches('touchStart', [-30, 30]);
  for (let offset = 35; offset <= 150; offset += 5) await sendTouches('touchMove', [-offset, offset]);
  await sendTouches('touchEnd', []);
  await expect.poll(getRadius).toBeGreaterThan(homeRadius * 2);
  expect(Math.abs((await getCenter(position)).y - home.y)).toBeLessThan(30);
});

for (const colorScheme of ['light', 'dark']) {
  test(`the map's screens are accessible in Portuguese (${colorScheme})`, async ({ openDevice }) => {
    const city = findCity('Santos');
    const account = await createAccount({ plan: 'visionary', language: 'pt-BR' });
    const [visited] = await createStores(city, [
      ['SUPERMERCADO E PANIFICADORA ESTRELA DO LITORAL PAULISTA LTDA', 1, -2.5],
      ['MERCADO DO CAIS LTDA', 2.5, 0.5],
      ['HORTIFRUTI ORLA LTDA', -1.5, 2.5],
      ['EMPORIO CANAL LTDA', -1.4, 2.3],
    ]);
    await scanReceipt(account, city, visited);
    const page = await openDevice(account, { locale: 'pt-BR', colorScheme, permissions: [] });
    const captureMap = (name) => captureScreen(page, `map-${name}-${colorScheme}`);
    await openMap(page);
    await page.getByTestId('location-prompt').waitFor();
    await captureMap('prompt');
    await page.getByTestId('place-input').fill('santos');
    await page.getByTestId('place-result').first().click();
    await expect(page.getByTestId('map-summary')).toContainText('4 lojas por perto');
    await captureMap('pins');
    await page.getByTestId('map-summary-button').click();
    await captureMap('list');
    await page.getByTestId('map-store-row').filter({ hasText: 'Estrela' }).click();
    await expect(page.getByTestId('map-product-row')).toHaveCount(5);
    await captureMap('store');
    await getButton(page, 'Fechar').click();
    await page.getByTestId('map-period-button').click();
    await captureMap('period');
  });
}
