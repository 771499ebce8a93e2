import { collapseWhitespace } from '@sobrou/domain/text';
import { pickChangedFields } from '../database/tables.js';

export const investmentsQuery = {
  tables: ['investments'],
  run: (store) => store.find('investments', 'true ORDER BY currentValueCents DESC, name'),
};

/**
 * Creates an investment when `original` has no id. Otherwise writes only the fields that differ from
 * `original`, the row as the editor opened it. A new value is dated `today`.
 */
export function saveInvestment(store, original, { name, kind, currentValueCents, today }) {
  const fields = pickChangedFields(original, { name: collapseWhitespace(name), kind, currentValueCents });
  if ('currentValueCents' in fields) fields.valuationDate = today;
  return store.write((transaction) =>
    original.id
      ? transaction.update('investments', original.id, fields)
      : transaction.insert('investments', fields),
  );
}

export function deleteInvestment(store, investmentId, undoToken) {
  return store.write((transaction) => transaction.remove('investments', investmentId, { undoToken }));
}
