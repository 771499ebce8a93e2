import { addCalendarDays, countDaysBetween, getMonthKey, shiftMonthKey } from '@sobrou/domain/dates';
import { splitIntoInstallments } from '@sobrou/domain/transactions/installments';
import { buildRule, listOccurrences } from '@sobrou/domain/transactions/recurrence';

const PAST_MONTH_COUNT = 5;

// Columns: day of the month, type, category, note, centavos.
const MONTHLY_ENTRIES = [
  [1, 'income', 'benefits', 'Vale-alimentação', 72_000],
  [5, 'income', 'salary', '', 548_000],
  [6, 'expense', 'housing', 'Aluguel', 165_000],
  [10, 'expense', 'housing', 'Condomínio', 42_000],
  [12, 'expense', 'health', 'Plano de saúde', 38_990],
  [20, 'expense', 'utilities', 'Internet', 10_990],
  [25, 'expense', 'subscriptions', 'Streaming', 4490],
];

// Columns: interval in days, type, category, note, typical centavos.
const IRREGULAR_ENTRIES = [
  [4, 'expense', 'dining', 'Padaria', 2200],
  [5, 'expense', 'transport', 'Corrida de aplicativo', 2600],
  [7, 'expense', 'groceries', 'Feira', 8500],
  [9, 'expense', 'dining', 'Almoço em família', 9400],
  [11, 'expense', 'groceries', 'Açougue', 13_000],
  [13, 'expense', 'transport', 'Gasolina', 18_000],
  [17, 'expense', 'leisure', 'Cinema', 7600],
  [23, 'expense', 'health', 'Farmácia', 8800],
  [29, 'expense', 'pets', 'Ração', 14_500],
  [30, 'expense', 'utilities', 'Conta de luz', 19_000],
  [41, 'income', 'side-income', 'Aula particular', 48_000],
];

/** Returns a household's recurrence rules and transactions of the months up to `today`. */
export function buildHouseholdRows(today) {
  const startDate = `${shiftMonthKey(getMonthKey(today), -PAST_MONTH_COUNT)}-01`;
  const dayCount = countDaysBetween(startDate, today);
  let entryCount = 0;
  function buildEntry(dayOffset, type, categoryId, note, amountCents) {
    entryCount += 1;
    const date = addCalendarDays(startDate, dayOffset);
    return {
      id: `household-${entryCount}`,
      type,
      categoryId,
      note,
      amountCents,
      date,
      createdAt: entryCount,
    };
  }

  const openingBalance = { ...buildEntry(0, 'income', 'other-income', '', 235_000), isOpeningBalance: true };
  const recurrenceRules = MONTHLY_ENTRIES.map(([day, ...columns]) =>
    buildRule(buildEntry(day - 1, ...columns), { frequency: 'monthly' }),
  );
  const irregularEntries = IRREGULAR_ENTRIES.flatMap(([interval, type, categoryId, note, typicalCents]) =>
    Array.from({ length: Math.floor(dayCount / interval) }, (_, index) => {
      const amountCents = Math.round(typicalCents * (1 + 0.3 * Math.sin(index * interval + 1)));
      return buildEntry((index + 1) * interval, type, categoryId, note, amountCents);
    }),
  );
  const transactions = [
    openingBalance,
    ...recurrenceRules.flatMap((rule) => listOccurrences(rule, today)),
    ...splitIntoInstallments(buildEntry(63, 'expense', 'housing', 'Geladeira', 329_900), {
      installmentCount: 12,
    }),
    ...irregularEntries,
  ];
  return {
    recurrenceRules,
    transactions: transactions.map((entry) => ({ isOpeningBalance: false, ...entry })),
  };
}
