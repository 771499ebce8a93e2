import { toSaoPauloDate } from '@sobrou/domain/dates';
import { PLAN_IDS } from '@sobrou/domain/plans';
import { writeRows } from '../accounts.js';
import { buildHouseholdRows } from './transactions/household.js';

export default async function seedTransactions({ accounts }) {
  const rows = buildHouseholdRows(toSaoPauloDate(Date.now()));
  await Promise.all(PLAN_IDS.map((plan) => writeRows(accounts[plan].uid, rows)));
}
