import { addCalendarDays, toSaoPauloDate } from '@sobrou/domain/dates';
import { writeRows } from '../accounts.js';

const SAMPLE_INVESTMENTS = [
  { id: 'treasury', name: 'Tesouro Selic 2029', kind: 'fixed_income', currentValueCents: 842_037 },
  { id: 'savings', name: 'Poupança da família', kind: 'savings', currentValueCents: 395_000 },
];

export default async function seedInvestments({ accounts }) {
  const valuationDate = addCalendarDays(toSaoPauloDate(Date.now()), -5);
  const investments = SAMPLE_INVESTMENTS.map((investment) => ({ ...investment, valuationDate }));
  for (const { uid } of [accounts.explorer, accounts.strategist, accounts.visionary]) {
    await writeRows(uid, { investments });
  }
}
