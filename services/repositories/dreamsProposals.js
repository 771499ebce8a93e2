// Amounts that Dreams derive from the user's income and expenses.
import { getMonthKey, shiftMonthKey } from '@sobrou/domain/dates';
import { proposeEmergencyFund } from '@sobrou/domain/dreams/emergencyFund';
import { insertDeposit } from './dreamsContributions.js';
import { preferenceQuery, setPreference } from './preferences.js';

// The latest month whose leftover offer was accepted or declined.
const ANSWERED_MONTH_PREFERENCE = 'leftoverAnsweredMonth';

export const emergencyFundQuery = {
  tables: ['monthlyTotals'],
  async run(store, { today }) {
    const expenseCondition = "type = 'expense' AND NOT isOpeningBalance";
    const monthlyExpenses = await store.query(
      `SELECT monthKey, sum(amountCents) AS amountCents FROM monthlyTotals
       WHERE ${expenseCondition} GROUP BY monthKey`,
    );
    const firstExpense = await store.queryFirst(
      `SELECT date FROM transactions WHERE ${expenseCondition} ORDER BY date LIMIT 1`,
    );
    return proposeEmergencyFund({ monthlyExpenses, firstExpenseDate: firstExpense?.date }, today);
  },
};

/** Last month's income minus its expenses as `{ monthKey, amountCents }`; null unless positive and unanswered. */
export const leftoverOfferQuery = {
  tables: ['monthlyTotals', 'preferences'],
  async run(store, { today }) {
    const monthKey = shiftMonthKey(getMonthKey(today), -1);
    const answeredMonthKey = await preferenceQuery.run(store, { name: ANSWERED_MONTH_PREFERENCE });
    if (answeredMonthKey === monthKey) return null;
    const { amountCents } = await store.queryFirst(
      `SELECT sum(iif(type = 'income', amountCents, -amountCents)) AS amountCents FROM monthlyTotals
       WHERE monthKey = ? AND NOT isOpeningBalance`,
      [monthKey],
    );
    return amountCents > 0 ? { monthKey, amountCents } : null;
  },
};

export function declineLeftoverOffer(store, monthKey) {
  return setPreference(store, ANSWERED_MONTH_PREFERENCE, monthKey);
}

/** The deposit's id derives from `monthKey`, so two devices that accept the offer write one row. */
export function acceptLeftoverOffer(store, monthKey, deposit) {
  return store.write(async (transaction) => {
    await insertDeposit(transaction, { ...deposit, id: `leftover-${monthKey}` }, store.getNowMs());
    await transaction.upsert('preferences', ANSWERED_MONTH_PREFERENCE, { value: monthKey });
  });
}
