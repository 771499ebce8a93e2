import { fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { buildContribution, buildDream, getDateInMonths } from '../support/dreamRows.js';
import { navigateTo, renderApp } from './renderApp.js';

const pressLabel = async (label, container = screen) =>
  fireEventAsync.press(await container.findByLabelText(label));
const getSheet = () => within(screen.getByTestId('contribution-sheet'));

async function openDream(overrides, dreamContributions) {
  const app = await renderApp({ rows: { dreams: [buildDream(overrides)], dreamContributions } });
  await navigateTo('Dream', { dreamId: 'trip' });
  await screen.findByTestId('dream-detail');
  return app;
}

test('a suggested Dream is created, funded from its card and celebrated', async () => {
  const { store } = await renderApp();
  await navigateTo('Dreams');
  await fireEventAsync.press(await screen.findByText('Car'));
  await fireEventAsync.changeText(await screen.findByLabelText('Target amount'), '1.000');
  await pressLabel('Create Dream');
  await pressLabel('Contribute');
  await pressLabel(/Reach the target/);
  await pressLabel('Contribute', getSheet());

  expect(await screen.findByTestId('dream-celebration')).toHaveTextContent(/R\$\s1\.000,00 target for “Car”/);
  await pressLabel('Hooray!');
  expect(await screen.findByText('Achieved (1)')).toBeOnTheScreen();
  expect(await store.find('dreams')).toMatchObject([{ icon: 'car', celebratedAt: expect.any(Number) }]);
});

test('the detail draws its chart, limits a withdrawal and edits the Dream', async () => {
  const { store } = await openDream({ startDate: getDateInMonths(-2), targetDate: getDateInMonths(6) }, [
    buildContribution(30_000, { monthOffset: -2 }),
  ]);
  await fireEventAsync(screen.getByTestId('dream-chart-frame'), 'layout', {
    nativeEvent: { layout: { width: 320 } },
  });
  expect(await screen.findByLabelText(/now at 30% of the target/)).toBeOnTheScreen();

  await pressLabel('Withdraw');
  await fireEventAsync.changeText(screen.getByLabelText('Amount'), '300,01');
  await pressLabel('Withdraw', getSheet());
  expect(await screen.findByText(/withdraw up to R\$\s300,00/)).toBeOnTheScreen();
  await fireEventAsync.changeText(screen.getByLabelText('Amount'), '100');
  await pressLabel('Withdraw', getSheet());
  await waitFor(() => expect(screen.getByTestId('dream-saved')).toHaveTextContent(/200,00/));

  await pressLabel('Edit Dream');
  await fireEventAsync.changeText(screen.getByLabelText('Dream name'), '  Beach   trip ');
  await pressLabel('Save');
  await screen.findByText('Beach trip');
  expect(await store.get('dreams', 'trip')).toMatchObject({
    title: 'Beach trip',
    startDate: getDateInMonths(-2),
  });
});

test('an overdue Dream takes the proposed date', async () => {
  await openDream({ startDate: getDateInMonths(-3), targetDate: getDateInMonths(-1) }, [
    buildContribution(30_000, { monthOffset: -2 }),
  ]);
  await pressLabel('Choose a new date');
  await pressLabel('Save');
  expect(await screen.findByText('You are on track.')).toBeOnTheScreen();
});

test("Home puts last month's leftover towards a Dream", async () => {
  const income = { type: 'income', amountCents: 25_000, date: '2027-02-05', categoryId: 'salary' };
  await renderApp({
    rows: { dreams: [buildDream()], transactions: [income] },
    services: { getNowMs: () => Date.parse('2027-03-15T15:00:00Z') },
  });
  await pressLabel('Put it aside');
  await pressLabel('Contribute', getSheet());
  await waitFor(() => expect(screen.getByTestId('home-dreams-total')).toHaveTextContent(/250,00/));
  await waitFor(() => expect(screen.queryByTestId('leftover-offer')).not.toBeOnTheScreen());
});

test('the leftover suggests no more than the chosen Dream lacks, and keeps a typed amount', async () => {
  const income = { type: 'income', amountCents: 250_000, date: '2027-02-05', categoryId: 'salary' };
  const car = buildDream({ id: 'car', title: 'Car', targetAmountCents: 900_000, createdAt: 2 });
  await renderApp({
    rows: { dreams: [buildDream(), car], transactions: [income] },
    services: { getNowMs: () => Date.parse('2027-03-15T15:00:00Z') },
  });
  await pressLabel('Put it aside');
  const getAmount = () => getSheet().getByLabelText('Amount');
  expect(getAmount()).toHaveDisplayValue('1.000,00');
  await pressLabel('Car', getSheet());
  expect(getAmount()).toHaveDisplayValue('2.500,00');
  await fireEventAsync.changeText(getAmount(), '80');
  await pressLabel('Trip', getSheet());
  expect(getAmount()).toHaveDisplayValue('80');
});
