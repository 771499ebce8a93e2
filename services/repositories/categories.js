import { FALLBACK_CATEGORY_IDS, listDefaultCategories } from '@sobrou/domain/categories';
import { collapseWhitespace } from '@sobrou/domain/text';
import { listIds, pickChangedFields } from '../database/tables.js';

const FREQUENCY_SAMPLE_SIZE = 200;
const DEFAULT_CATEGORY_IDS = listIds(listDefaultCategories());

/** Joins the category of the rows of `alias`, or "Other" until an entry of a deleted one has been moved. */
export function buildCategoryJoin(alias) {
  return `LEFT JOIN categories AS category ON category.id = coalesce(
    (SELECT id FROM categories WHERE id = ${alias}.categoryId),
    iif(${alias}.type = 'income', '${FALLBACK_CATEGORY_IDS.income}', '${FALLBACK_CATEGORY_IDS.expense}'))`;
}

export const isFallbackCategory = ({ id, kind }) => id === FALLBACK_CATEGORY_IDS[kind];

const compareByName = (first, second) =>
  isFallbackCategory(first) - isFallbackCategory(second) || first.name.localeCompare(second.name);

/** Every category by name, with "Other" last. `upcomingCount` is the part of `entryCount` after `today`. */
export const categoriesQuery = {
  tables: ['categories', 'monthlyTotals'],
  async run(store, { today = null } = {}) {
    const categories = await store.query(
      `SELECT categories.*, coalesce(usage.entryCount, 0) AS entryCount,
         (SELECT count(*) FROM transactions
          WHERE categoryId = categories.id AND date > ? AND NOT isOpeningBalance) AS upcomingCount
       FROM categories
       LEFT JOIN (SELECT categoryId, sum(entryCount) AS entryCount FROM monthlyTotals
                  WHERE NOT isOpeningBalance GROUP BY categoryId) AS usage ON usage.categoryId = id`,
      [today],
    );
    return categories.sort(compareByName);
  },
};

/**
 * Every category, the most used by the latest single entries first; ties put the user's own before the
 * defaults. A series is excluded, because its entries are generated instead of typed.
 */
export const frequentCategoriesQuery = {
  tables: ['categories'],
  async run(store, { today }) {
    const categories = await store.query(
      `SELECT categories.*, count(categoryId) AS entryCount FROM categories LEFT JOIN (
         SELECT categoryId FROM transactions WHERE date <= ? AND seriesId IS NULL AND NOT isOpeningBalance
         ORDER BY date DESC LIMIT ${FREQUENCY_SAMPLE_SIZE}) ON categoryId = id
       GROUP BY id`,
      [today],
    );
    return categories.sort(
      (first, second) =>
        second.entryCount - first.entryCount ||
        DEFAULT_CATEGORY_IDS.indexOf(first.id) - DEFAULT_CATEGORY_IDS.indexOf(second.id) ||
        compareByName(first, second),
    );
  },
};

/**
 * Creates a category when `original` has no id. Otherwise writes only the fields that differ from `original`,
 * the row as the editor opened it. Returns the id.
 */
export function saveCategory(store, original, { name, color, icon }) {
  const fields = { name: collapseWhitespace(name), kind: original.kind, color, icon };
  return store.write(async (transaction) => {
    if (!original.id) return transaction.insert('categories', fields);
    await transaction.update('categories', original.id, pickChangedFields(original, fields));
    return original.id;
  });
}

/** Deletes `category` and moves its entries and recurrence rules to "Other". */
export function deleteCategory(store, category) {
  return store.write(async (transaction) => {
    if (isFallbackCategory(category)) throw new Error(`Cannot delete the fallback category ${category.id}`);
    for (const collection of ['transactions', 'recurrenceRules']) {
      const rows = await transaction.query(`SELECT id FROM ${collection} WHERE categoryId = ?`, [
        category.id,
      ]);
      const ids = listIds(rows);
      await transaction.update(collection, ids, { categoryId: FALLBACK_CATEGORY_IDS[category.kind] });
    }
    await transaction.remove('categories', category.id);
  });
}
