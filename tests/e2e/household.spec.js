import { createAccount } from '../../dev/accounts.js';
import { captureScreen, expect, openTab, setOffline, test } from './fixtures.js';
import { getButton } from './support/dreams.js';
import { getRadio, openFromMore } from './support/reports.js';
import {
  addEntry,
  chooseListOption,
  fillEntry,
  getEditor,
  getEntryRows,
  listServerRows,
  openNewEntry,
  saveEntry,
  signInAt,
} from './support/transactions.js';

const OPENING_CENTS = 235_040;
const formatCents = (cents) => (cents / 100).toLocaleString('pt-BR', { style: 'currency', currency: 'BRL' });
const sumCents = (rows) => rows.reduce((sum, { cents }) => sum + cents, 0);
/** Returns ledger rows. `cents` is signed, and each of `days` is `MM-DD` in 2025. */
const buildRows = (cents, ...days) => days.map((day) => ({ cents, day }));

async function expectHomeFigures(page, ledger, today) {
  const month = today.slice(0, 2);
  const rows = Object.values(ledger).flat();
  const sumUntil = (lastDay) => OPENING_CENTS + sumCents(rows.filter(({ day }) => day <= lastDay));
  const monthRows = rows.filter(({ day }) => day.startsWith(month) && day <= today);
  await openTab(page, 'Home');
  for (const [name, expectedCents] of Object.entries({
    balance: sumUntil(today),
    projected: sumUntil(`${month}-31`),
    income: sumCents(monthRows.filter(({ cents }) => cents > 0)),
    expenses: Math.abs(sumCents(monthRows.filter(({ cents }) => cents < 0))),
  })) {
    await expect(page.getByTestId(`home-${name}`), `${name} on ${today}`).toHaveText(
      formatCents(expectedCents),
    );
  }
}

/** The extra minute fires the clock's tick, ends any Undo and starts a sync cycle. */
async function advanceClock(page, day) {
  await page.clock.setSystemTime(`2025-${day}T12:00-03:00`);
  await page.clock.fastForward('01:00');
}

async function waitForPush(page) {
  await openTab(page, 'Home');
  await expect(page.getByRole('img', { name: 'Tudo sincronizado' })).toBeVisible();
}

async function addSeries(page, { type, choices, installmentCount, ...fields }) {
  await openNewEntry(page, type);
  await fillEntry(page, fields);
  for (const label of choices) await getRadio(page, label).click();
  if (installmentCount) await page.getByLabel('Número de parcelas').fill(installmentCount);
  await saveEntry(page);
}

async function openEntry(page, note) {
  await openTab(page, 'Home');
  await page.getByTestId('home-projected').click();
  await getEntryRows(page, note).first().click();
}

async function submitSheet(page, amount, submitLabel) {
  await page
    .getByRole('dialog')
    .getByLabel(/^Valor/)
    .fill(amount);
  await getButton(page.getByRole('dialog'), submitLabel).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('three months on two devices agree with an independent ledger @transactions', async ({ openDevice }) => {
  const account = await createAccount({ language: 'pt-BR' });
  // The tall viewport mounts every row of a month.
  const deviceOptions = { locale: 'pt-BR', viewport: { width: 390, height: 1600 } };
  const openPhone = async (day) =>
    signInAt(await openDevice(null, deviceOptions), account, `2025-${day}T09:00`);
  const ledger = {
    salary: buildRows(580_000, '10-05', '11-05', '12-05'),
    rent: buildRows(-165_000, '10-31', '11-30', '12-31'),
    cleaning: buildRows(-15_000, '10-23', '10-30', '11-06', '11-13', '11-20', '11-27'),
    refrigerator: buildRows(-18_990, '10-05', '11-05', '12-05'),
    groceries: buildRows(-31_240, '10-05'),
  };

  const first = await openPhone('10-05');
  await getButton(first, 'Informar saldo inicial').click();
  await submitSheet(first, '2.350,40', 'Salvar');
  await addSeries(first, { type: 'income', amount: '5.800', choices: ['Recorrente'] });
  await addSeries(first, { amount: '1650', note: 'Aluguel', date: '2025-10-31', choices: ['Recorrente'] });
  await addSeries(first, {
    amount: '150',
    note: 'Diarista',
    date: '2025-10-23',
    choices: ['Recorrente', 'Toda semana'],
  });
  await addSeries(first, {
    amount: '189,9',
    note: 'Geladeira',
    choices: ['Parcelado', 'De cada parcela'],
    installmentCount: '6x',
  });
  await addEntry(first, { amount: 'R$ 312,4' });
  await expectHomeFigures(first, ledger, '10-05');
  await expect
    .poll(() => listServerRows(account, 'transactions'))
    .toContainEqual(expect.objectContaining({ amountCents: 31_240, categoryId: 'groceries' }));

  await advanceClock(first, '11-07');
  const second = await openPhone('11-07');
  for (const page of [first, second]) {
    await expectHomeFigures(page, ledger, '11-07');
    await setOffline(page, true);
  }
  await openEntry(first, 'Aluguel');
  await fillEntry(first, { amount: '1.720' });
  await saveEntry(first, 'Este e os próximos');
  ledger.rent = [...buildRows(-165_000, '10-31'), ...buildRows(-172_000, '11-30', '12-31')];
  await openEntry(second, 'Aluguel');
  await fillEntry(second, { note: 'Apartamento' });
  await saveEntry(second, 'Todos');
  await openEntry(second, 'Diarista');
  await getButton(second, 'Parar de repetir').click();
  await expect(getEditor(second)).toHaveCount(0);
  ledger.cleaning = ledger.cleaning.slice(0, 3);
  await openEntry(second, 'Geladeira');
  await getButton(second, 'Quitar as parcelas').click();
  await captureScreen(second, 'installment-payoff');
  await submitSheet(second, '720,01', 'Confirmar');
  ledger.refrigerator = [...buildRows(-18_990, '10-05', '11-05'), ...buildRows(-72_001, '11-07')];

  await advanceClock(second, '12-20');
  await second.reload();
  await addEntry(second, { type: 'income', amount: '5210.55', note: '13º' });
  ledger.bonus = buildRows(521_055, '12-20');
  await setOffline(first, false);
  await waitForPush(first);
  await setOffline(second, false);
  await expectHomeFigures(second, ledger, '12-20');
  await waitForPush(second);

  await advanceClock(first, '12-31');
  await expectHomeFigures(first, ledger, '12-31');
  ledger.adjustment = buildRows(-43_210, '12-31');
  const rows = Object.values(ledger).flat();
  await chooseListOption(first, 'Ajustar saldo');
  await captureScreen(first, 'balance-adjustment');
  await submitSheet(first, formatCents(OPENING_CENTS + sumCents(rows)), 'Salvar');
  await expectHomeFigures(first, ledger, '12-31');

  await openTab(first, 'Transactions');
  await first.getByTestId('search-toggle').click();
  for (const [searchText, matches] of Object.entries({
    apartamento: ledger.rent,
    mercado: ledger.groceries,
  })) {
    await first.getByTestId('search-input').fill(searchText);
    await expect(first.getByTestId('month-result')).toHaveText(formatCents(sumCents(matches)));
  }
  await openFromMore(first, 'Reports');
  await expect(first.getByTestId('trend-month')).toContainText(
    ['12', '11', '10'].map(
      (month) => `Sobrou ${formatCents(sumCents(rows.filter(({ day }) => day.startsWith(month))))}`,
    ),
  );
});
