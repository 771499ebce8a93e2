import { getMonthKey } from '@sobrou/domain/dates';
import { getTranslator } from '../../locales/translator.js';
import { buildContribution, buildDream, getDateInMonths } from '../support/dreamRows.js';
import { expect, openTab, test } from './fixtures.js';
import {
  createAccountWithRows,
  getButton,
  getDreamCard,
  openDream,
  readServerRows,
  submitContribution,
} from './support/dreams.js';

const { formatDate, formatMonth } = getTranslator('en');
const formatMonthOffset = (monthOffset) => formatMonth(getMonthKey(getDateInMonths(monthOffset)));

function buildEntry(type, amountCents, monthOffset) {
  const date = `${getMonthKey(getDateInMonths(monthOffset))}-05`;
  return {
    type,
    amountCents,
    date,
    categoryId: `other-${type}`,
    note: '',
    isOpeningBalance: false,
    createdAt: 1,
  };
}

test('contributions of 600 and 400 achieve a Dream of 1000 @acceptance-8 @dreams', async ({ openDevice }) => {
  const page = await openDevice(await createAccountWithRows());
  await openTab(page, 'Dreams');
  await getButton(page, 'Create a Dream').click();
  await getButton(page, 'Create Dream').click();
  await expect(page.getByText('Give your Dream a name.')).toBeVisible();
  await page.getByLabel('Dream name').fill('Bicycle');
  await page.getByLabel('Target amount').fill('1000');
  await getButton(page, 'Create Dream').click();

  const card = getDreamCard(page, 'Bicycle');
  await submitContribution(page, '600');
  await expect(card).toContainText('R$ 400,00 remaining');
  await submitContribution(page, '400');
  await expect(page.getByTestId('dream-celebration')).toBeVisible();
  await expect(page.getByTestId('confetti'), 'motion is reduced').toHaveCount(0);
  for (const key of ['Tab', 'Tab', 'Shift+Tab', 'Shift+Tab']) {
    await page.keyboard.press(key);
    await expect(getButton(page, 'Hooray!'), 'the celebration traps the focus').toBeFocused();
  }
  await getButton(page, 'Hooray!').click();
  await expect(card).toContainText('R$ 0,00 remaining');
  await expect(page.getByRole('heading', { name: 'Achieved (1)' })).toBeVisible();

  await submitContribution(page, '25,50');
  await expect(card).toContainText('R$ 25,50 over the target');
  await openTab(page, 'Home');
  await expect(page.getByTestId('home-balance')).toHaveText('R$ 0,00');
  await expect(page.getByTestId('home-dreams-total')).toHaveText('R$ 1.025,50');
  await expect(page.getByTestId('home-dreams')).toContainText('your balance is unchanged');
});

test('an emergency fund proposes six months of expenses and is funded in two taps @dreams', async ({
  openDevice,
}) => {
  const transactions = [buildEntry('expense', 180_000, -2), buildEntry('expense', 220_000, -1)];
  const account = await createAccountWithRows({ transactions });
  const page = await openDevice(account);
  await openTab(page, 'Dreams');
  await getButton(page, 'New Dream').click();
  await page.getByRole('radio', { name: 'Trip' }).click();
  await page.getByRole('radio', { name: 'Emergency fund' }).click();
  await expect(page.getByLabel('Target amount')).toHaveValue('12.000,00');
  await page.getByLabel('Already saved').fill('R$ 2.000');
  await page.getByLabel('Target date').fill(getDateInMonths(9));
  await expect(page.getByText('That is R$ 1.000,00 a month.')).toBeVisible();
  await page.getByRole('radio', { name: 'Pink' }).click();
  await page.getByRole('radio', { name: 'Umbrella' }).click();
  await getButton(page, 'Create Dream').click();

  const card = getDreamCard(page, 'Emergency fund');
  await getButton(card, 'Contribute').click();
  await getButton(page.getByTestId('contribution-sheet'), 'Contribute').click();
  for (const text of [
    'R$ 3.000,00',
    'of R$ 12.000,00',
    '25%',
    'R$ 9.000,00 remaining',
    formatDate(getDateInMonths(9)),
  ]) {
    await expect(card).toContainText(text);
  }
  await expect
    .poll(() => readServerRows(account, 'dreams'))
    .toMatchObject([{ icon: 'umbrella', color: '#fa709a' }]);
});

test('the detail shows the plan and the forecast, and its history can be corrected @dreams', async ({
  openDevice,
}) => {
  const account = await createAccountWithRows({
    dreams: [buildDream({ startDate: getDateInMonths(-2), targetDate: getDateInMonths(7) })],
    dreamContributions: [-2, -1].map((monthOffset) => buildContribution(6000, { monthOffset })),
  });
  const page = await openDevice(account);
  await openDream(page);
  const plan = page.getByTestId('dream-plan');
  await expect(page.getByTestId('dream-monthly')).toContainText('R$ 110,00');
  await expect(plan).toContainText('R$ 80,00 behind');
  await expect(plan).toContainText(`R$ 60,00 a month, you get there in ${formatMonthOffset(14)}`);
  await expect(page.getByTestId('dream-chart')).toContainText('Plan');

  const whatIf = page.getByTestId('dream-what-if');
  await page.getByLabel('Amount a month').fill('400');
  await expect(whatIf).toContainText(formatMonthOffset(2));
  await getButton(page, 'Increase').click();
  await expect(whatIf).toContainText(formatMonthOffset(1));
  await expect(whatIf).toContainText('6 months before your date');

  await submitContribution(page, '300');
  await expect(page.getByTestId('dream-this-month')).toContainText('R$ 300,00');
  await expect(plan).toContainText('R$ 120,00 ahead');

  const savedAmount = page.getByTestId('dream-saved');
  await page.getByTestId('contribution-row').filter({ hasText: '300,00' }).click();
  await page.getByLabel('Amount', { exact: true }).fill('876');
  await getButton(page, 'Save').click();
  await expect(savedAmount).toHaveText('R$ 996,00');
  await expect(page.getByTestId('dream-progress')).toContainText('99%');
  await page.getByTestId('contribution-row').filter({ hasText: '876,00' }).click();
  await getButton(page, 'Delete').click();
  await expect(savedAmount).toHaveText('R$ 120,00');
  await getButton(page, 'Undo').click();
  await expect(savedAmount).toHaveText('R$ 996,00');

  await getButton(page, 'Withdraw').click();
  await page.getByLabel('Amount', { exact: true }).fill('996,01');
  await getButton(page.getByTestId('contribution-sheet'), 'Withdraw').click();
  await expect(page.getByText('You can withdraw up to R$ 996,00.')).toBeVisible();
});

test('a Dream says what its forecast lacks, and offers a new date when overdue @dreams', async ({
  openDevice,
}) => {
  const account = await createAccountWithRows({
    dreams: [
      buildDream({ startDate: getDateInMonths(-3), targetDate: getDateInMonths(-1) }),
      buildDream({ id: 'car', title: 'Car' }),
    ],
    dreamContributions: [buildContribution(20_000, { monthOffset: -1 })],
  });
  const page = await openDevice(account);
  const plan = page.getByTestId('dream-plan');
  await openDream(page, 'Car');
  await expect(plan).toContainText('Set a date to see how much');
  await expect(plan).toContainText('Make a first contribution');
  await page.getByLabel('Amount a month').fill('250');
  await getButton(page, 'Make this my date').click();
  await expect(page.getByTestId('dream-monthly')).toContainText('R$ 250,00');
  await getButton(page, 'Back').click();

  await openDream(page, 'Trip');
  await getButton(page, 'Choose a new date').click();
  await getButton(page, 'Save').click();
  await expect(page.getByTestId('dream-monthly')).toContainText('R$ 200,00');
  await expect(plan).toContainText('You are on track.');
});

test('Dreams are featured on Home, archived, restored and deleted @dreams', async ({ openDevice }) => {
  const account = await createAccountWithRows({
    dreams: [buildDream({ id: 'car', title: 'Car' }), buildDream()],
    dreamContributions: [buildContribution(5000), buildContribution(700, { dreamId: 'car' })],
  });
  const page = await openDevice(account);
  const leadingDreams = page.getByTestId('home-dreams').getByTestId('dream-summary');
  await expect(leadingDreams).toContainText(['Car', 'Trip']);
  await openTab(page, 'Dreams');
  await expect(page.getByTestId('dreams-total')).toHaveText('R$ 57,00');
  await getButton(getDreamCard(page, 'Trip'), 'Feature on Home').click();
  await openTab(page, 'Home');
  await expect(leadingDreams).toContainText(['Trip', 'Car']);

  await leadingDreams.first().click();
  await getButton(page, 'Archive').click();
  await getButton(page, 'Back').click();
  await expect(leadingDreams).toHaveCount(1);
  await openTab(page, 'Dreams');
  await expect(page.getByRole('heading', { name: 'Archived (1)' })).toBeVisible();
  await getButton(page, 'Restore').click();
  await expect(page.getByRole('heading', { name: 'Active (2)' })).toBeVisible();

  await openDream(page);
  await getButton(page, 'Delete Dream').click();
  await getButton(page, 'Delete').click();
  await expect(getButton(page, 'New Dream')).toBeVisible();
  await expect(page.getByTestId('dreams-total')).toHaveText('R$ 7,00');
  await expect.poll(() => readServerRows(account, 'dreamContributions')).toMatchObject([{ dreamId: 'car' }]);
});

for (const isAccepted of [true, false]) {
  test(`a leftover offer that is ${isAccepted ? 'accepted' : 'declined'} returns on no device @dreams`, async ({
    openDevice,
  }) => {
    const transactions = [buildEntry('income', 300_000, -1), buildEntry('expense', 254_950, -1)];
    const account = await createAccountWithRows({ dreams: [buildDream()], transactions });
    const page = await openDevice(account);
    await expect(page.getByTestId('leftover-offer')).toContainText('R$ 450,50 was left over');
    await getButton(page, isAccepted ? 'Put it aside' : 'Not this time').click();
    if (isAccepted) await getButton(page, 'Contribute').click();
    await expect.poll(() => readServerRows(account, 'preferences')).toHaveLength(1);

    for (const device of [page, await openDevice(account)]) {
      await expect(device.getByTestId('home-dreams-total')).toHaveText(isAccepted ? 'R$ 450,50' : 'R$ 0,00');
      await expect(device.getByTestId('home-balance')).toHaveText('R$ 450,50');
      await expect(device.getByTestId('leftover-offer')).toBeHidden();
    }
  });
}
