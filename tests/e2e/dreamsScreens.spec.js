import { MAX_AMOUNT_CENTS } from '@sobrou/domain/money';
import { buildContribution, buildDream, getDateInMonths } from '../support/dreamRows.js';
import { captureScreen, expect, openTab, test } from './fixtures.js';
import { createAccountWithRows, getButton, openDream } from './support/dreams.js';

const SCENARIOS = [
  { colorScheme: 'light', title: 'Férias em Salvador', targetAmountCents: 600_000 },
  {
    colorScheme: 'dark',
    title: 'Apartamento de três quartos com varanda em Florianópolis',
    targetAmountCents: MAX_AMOUNT_CENTS,
  },
];

async function captureSection(page, testId, screenName) {
  await page.getByTestId(testId).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, screenName);
}

for (const { colorScheme, title, targetAmountCents } of SCENARIOS) {
  test(`the Dream screens are accessible and unclipped in ${colorScheme} mode @dreams`, async ({
    openDevice,
  }) => {
    const income = { type: 'income', amountCents: 84_250, date: getDateInMonths(-1), categoryId: 'salary' };
    const account = await createAccountWithRows({
      transactions: [{ ...income, note: '', isOpeningBalance: false, createdAt: 1 }],
      dreams: [
        buildDream({
          title,
          targetAmountCents,
          startDate: getDateInMonths(-4),
          targetDate: getDateInMonths(7),
          isPinned: true,
        }),
        buildDream({
          id: 'car',
          title: 'Carro',
          icon: 'car',
          color: '#ff6b6b',
          targetAmountCents: 4_500_000,
        }),
      ],
      dreamContributions: [0.1, 0.15, -0.04, 0.08].map((share, index) =>
        buildContribution(Math.round(targetAmountCents * share), { monthOffset: index - 4 }),
      ),
    });
    const page = await openDevice(account, { locale: 'pt-BR', colorScheme });
    await captureSection(page, 'home-dreams-total', `dreams-${colorScheme}-home`);
    await openTab(page, 'Dreams');
    await expect(page.getByTestId('dream-card')).toHaveCount(2);
    await captureScreen(page, `dreams-${colorScheme}-list`);
    await openDream(page, title);
    await captureScreen(page, `dreams-${colorScheme}-detail`);
    await captureSection(page, 'dream-what-if', `dreams-${colorScheme}-what-if`);
    await getButton(page, 'Guardar').click();
    await captureScreen(page, `dreams-${colorScheme}-contribution`);
    await page.getByRole('button', { name: 'Completar a meta' }).click();
    await getButton(page.getByTestId('contribution-sheet'), 'Guardar').click();
    await expect(page.getByText('Você conseguiu!')).toBeVisible();
    await captureScreen(page, `dreams-${colorScheme}-celebration`);
  });
}

test('the empty list and the editor are accessible and unclipped @dreams', async ({ openDevice }) => {
  const page = await openDevice(await createAccountWithRows(), { locale: 'pt-BR' });
  await openTab(page, 'Dreams');
  await expect(page.getByText('Qual é o seu próximo sonho?')).toBeVisible();
  await captureScreen(page, 'dreams-empty');
  await getButton(page, 'Reserva de emergência').click();
  await expect(page.getByText('Com dois meses completos')).toBeVisible();
  await captureScreen(page, 'dreams-editor');
});
