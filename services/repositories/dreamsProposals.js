// Amounts that Dreams derive from the user's income and expenses.
import { getMonthKey, shiftMonthKey } from '@sobrou/domain/dates';
import { proposeEmergencyFund } from '@sobrou/domain/dreams/emergencyFund';
import { insertDeposit } from './dreamsContributions.js';
import { preferenceQuery, setPreference } from './preferences.js';

// The latest month whose leftover offer was accepted or declined.
const ANSWERED_MONTH_PREFERENCE = 'leftoverAnsweredMonth';
const DEPOSIT_ID_PREFIX = 'leftover-';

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

/**
 * `{ monthKey, surplusCents, savedCents, amountCents }`: last month's income minus its expenses, its net
 * deposits in Dreams, and their difference. Null unless that is positive and the offer is unanswered.
 */
export const leftoverOfferQuery = {
  tables: ['monthlyTotals', 'preferences', 'dreamContributions'],
  async run(store, { today }) {
    const monthKey = shiftMonthKey(getMonthKey(today), -1);
    const answeredMonthKey = await preferenceQuery.run(store, { name: ANSWERED_MONTH_PREFERENCE });
    if (answeredMonthKey === monthKey) return null;
    // An initial amount and an accepted leftover come from earlier months' income.
    const { surplusCents, savedCents } = await store.queryFirst(
      `SELECT total(iif(type = 'income', amountCents, -amountCents)) AS surplusCents,
         (SELECT max(0, total(amountCents)) FROM dreamContributions
          WHERE dreamId IN (SELECT id FROM dreams) AND date BETWEEN ?1 AND ?1 || '-31'
            AND NOT isInitialAmount AND id NOT GLOB '${DEPOSIT_ID_PREFIX}*') AS savedCents
       FROM monthlyTotals WHERE monthKey = ?1 AND NOT isOpeningBalance`,
      [monthKey],
    );
    const amountCents = surplusCents - savedCents;
    return amountCents > 0 ? { monthKey, surplusCents, savedCents, amountCents } : null;
  },
};

export function declineLeftoverOffer(store, monthKey) {
  return setPreference(store, ANSWERED_MONTH_PREFERENCE, monthKey);
}

/** The deposit's id derives from `monthKey`, so two devices that accept the offer write one row. */
export function acceptLeftoverOffer(store, monthKey, deposit) {
  return store.write(async (transaction) => {
    await insertDeposit(transaction, { ...deposit, id: DEPOSIT_ID_PREFIX + monthKey }, store.getNowMs());
    await transaction.upsert('preferences', ANSWERED_MONTH_PREFERENCE, { value: monthKey });
  });
}
