// Repairs rows that reference a deleted parent, which another device can add at any time. A deletion
// held for Undo is not in `finalDeletions`, so Undo finds the children unchanged.
import { FALLBACK_CATEGORY_IDS } from '@sobrou/domain/categories';
import { listIds } from '../database/tables.js';

async function listOrphanIds(
  transaction,
  { collection, fieldName, parentCollection },
  conditionSql = 'true',
  params = [],
) {
  const records = await transaction.query(
    `SELECT id FROM ${collection}
     WHERE ${fieldName} IN (SELECT id FROM finalDeletions WHERE collection = ?) AND ${conditionSql}`,
    [parentCollection, ...params],
  );
  return listIds(records);
}

function isAffected(changedCollections, { collection, parentCollection }) {
  return changedCollections.has(collection) || changedCollections.has(parentCollection);
}

const CATEGORY_REFERENCES = ['transactions', 'recurrenceRules'].map((collection) => ({
  collection,
  fieldName: 'categoryId',
  parentCollection: 'categories',
}));

const CASCADING_REFERENCES = [
  { collection: 'dreamContributions', fieldName: 'dreamId', parentCollection: 'dreams' },
  { collection: 'listItems', fieldName: 'listId', parentCollection: 'shoppingLists' },
  { collection: 'transactions', fieldName: 'recurrenceRuleId', parentCollection: 'recurrenceRules' },
];

const RECEIPT_REFERENCE = {
  collection: 'transactions',
  fieldName: 'receiptId',
  parentCollection: 'receipts',
};
// The rules refuse any change to a link that the server has stored.
const UNPUSHED_LINK_CONDITION = `id IN (
  SELECT id FROM outbox WHERE collection = 'transactions' AND versionsJson ->> '$.base.receiptId' IS NULL)`;

export async function unlinkDeletedReceipts(transaction, { changedCollections }) {
  if (!isAffected(changedCollections, RECEIPT_REFERENCE)) return;
  const ids = await listOrphanIds(transaction, RECEIPT_REFERENCE, UNPUSHED_LINK_CONDITION);
  await transaction.update('transactions', ids, { receiptId: null });
}

export async function moveEntriesOfDeletedCategories(transaction, { changedCollections }) {
  for (const reference of CATEGORY_REFERENCES) {
    if (!isAffected(changedCollections, reference)) continue;
    for (const [type, categoryId] of Object.entries(FALLBACK_CATEGORY_IDS)) {
      const ids = await listOrphanIds(transaction, reference, 'type = ?', [type]);
      await transaction.update(reference.collection, ids, { categoryId });
    }
  }
}

export async function removeChildrenOfDeletedParents(transaction, { changedCollections }) {
  for (const reference of CASCADING_REFERENCES) {
    if (!isAffected(changedCollections, reference)) continue;
    await transaction.remove(reference.collection, await listOrphanIds(transaction, reference));
  }
}
