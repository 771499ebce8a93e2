// Converts between an entry and the editor's form values, which hold amounts and counts as typed.
import { FALLBACK_CATEGORY_IDS } from '@sobrou/domain/categories';
import { formatAmount, parseAmountCents } from '@sobrou/domain/money';
import { collapseWhitespace } from '@sobrou/domain/text';
import { MAX_INSTALLMENT_COUNT } from '@sobrou/domain/transactions/installments';

/** Returns the most frequent category of `type`; `categories` is the result of `frequentCategoriesQuery`. */
export function getDefaultCategoryId(categories, type) {
  return categories.find(({ kind }) => kind === type)?.id ?? FALLBACK_CATEGORY_IDS[type];
}

export function toFormValues({ id, type, amountCents, date, categoryId, note = '', receiptId = null }) {
  return {
    id,
    type,
    amount: amountCents ? formatAmount(amountCents) : '',
    date,
    categoryId,
    note,
    receiptId,
    scheduleMode: 'once',
    amountBasis: 'totalAmount',
    installmentCount: '',
    firstNumber: '1',
    frequency: 'monthly',
    endDate: null,
  };
}

/** Accepts a count as shops print it too: `12x`. */
const parseCount = (text) => Number(/^\s*(\d+)\s*x?\s*$/i.exec(text)?.[1]);

/** Returns the amount before any split into installments, or null while the typed one is invalid. */
function computeTotalCents({ amount, scheduleMode, amountBasis, installmentCount }) {
  const cents = parseAmountCents(amount);
  const isPerInstallment = scheduleMode === 'installments' && amountBasis === 'installmentAmount';
  return cents && isPerInstallment ? cents * parseCount(installmentCount) : cents;
}

export function toEntryFields(values) {
  const { type, date, categoryId, note, receiptId } = values;
  return {
    type,
    amountCents: computeTotalCents(values),
    date,
    categoryId,
    note: collapseWhitespace(note),
    receiptId,
  };
}

/** Returns the `schedule` option of `createTransaction` and `updateTransaction`. */
export function toSchedule({ scheduleMode, installmentCount, firstNumber, frequency, endDate }) {
  if (scheduleMode === 'once') return null;
  if (scheduleMode === 'recurring') return { frequency, endDate };
  return {
    installmentCount: parseCount(installmentCount),
    firstNumber: parseCount(firstNumber.trim() || '1'),
  };
}

/** Returns the first problem of the installment fields as `{ fieldName, reason, min?, max? }`, or null. */
export function findInstallmentProblem(values) {
  const { installmentCount, firstNumber } = toSchedule(values);
  if (!(installmentCount >= 2 && installmentCount <= MAX_INSTALLMENT_COUNT)) {
    return { fieldName: 'installmentCount', reason: 'rangeError', min: 2, max: MAX_INSTALLMENT_COUNT };
  }
  if ((computeTotalCents(values) ?? Infinity) < installmentCount) {
    return { fieldName: 'installmentCount', reason: 'tooManyError' };
  }
  if (!(firstNumber >= 1 && firstNumber <= installmentCount)) {
    return { fieldName: 'firstNumber', reason: 'rangeError', min: 1, max: installmentCount };
  }
  return null;
}
