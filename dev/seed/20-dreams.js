import { addCalendarMonths, toSaoPauloDate } from '@sobrou/domain/dates';
import { writeRows } from '../accounts.js';

// `monthlyReais` runs from the Dream's first month to last month.
const SAMPLE_DREAMS = [
  {
    fields: {
      id: 'emergency-fund',
      title: 'Reserva de emergência',
      icon: 'shield-checkmark',
      color: '#4ecdc4',
    },
    targetReais: 15_000,
    initialReais: 2000,
    monthlyReais: [500, 500, 650, -200, 500],
    remainingMonthCount: 18,
  },
  {
    fields: { id: 'trip', title: 'Férias em Salvador', icon: 'airplane', color: '#4facfe' },
    targetReais: 3000,
    initialReais: 600,
    monthlyReais: [400, 450, 500],
    remainingMonthCount: 3,
  },
];

export default async function seedDreams({ accounts }) {
  const createdAt = Date.now();
  const getDate = (monthOffset) => addCalendarMonths(toSaoPauloDate(createdAt), monthOffset);
  const dreams = SAMPLE_DREAMS.map(({ fields, targetReais, monthlyReais, remainingMonthCount }) => ({
    ...fields,
    targetAmountCents: targetReais * 100,
    startDate: getDate(-monthlyReais.length),
    targetDate: getDate(remainingMonthCount),
    isPinned: false,
    isArchived: false,
    createdAt,
  }));
  const dreamContributions = SAMPLE_DREAMS.flatMap(({ fields, initialReais, monthlyReais }) =>
    [initialReais, ...monthlyReais].map((reais, index) => ({
      dreamId: fields.id,
      amountCents: reais * 100,
      date: getDate(Math.max(0, index - 1) - monthlyReais.length),
      isInitialAmount: index === 0,
      createdAt: createdAt + index,
    })),
  );
  for (const { uid } of [accounts.explorer, accounts.strategist, accounts.visionary]) {
    await writeRows(uid, { dreams, dreamContributions });
  }
}
