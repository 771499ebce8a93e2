// Maps the rows of collections.js to their SQLite tables. Bulk statements bind one JSON array, because
// each call to the database is a round trip to another thread.
import { COLLECTIONS } from '@sobrou/domain/collections';
import { foldText } from '@sobrou/domain/text';

const SEARCH_FIELDS = {
  transactions: ['note'],
  receipts: ['storeName', 'storeLegalName'],
  receiptItems: ['rawName', 'cleanName'],
  storePreferences: ['nickname'],
};

/** Matches the ids of one parameter, a JSON array. */
export const ID_LIST_CONDITION = 'id IN (SELECT value FROM json_each(?))';

export const listIds = (rows) => rows.map(({ id }) => id);

const listFieldNames = (collection) => Object.keys(COLLECTIONS[collection].fields);

function getDefaultValue(field) {
  if (field.isNullable) return null;
  if (field.type === 'boolean') return false;
  if (field.type === 'idList') return [];
  return field.minLength === 0 ? '' : undefined;
}

/** Returns the id and the fields of `collection` from `values`, with defaults for omitted optional ones. */
export function buildRow(collection, values) {
  const { fields } = COLLECTIONS[collection];
  const row = { id: values.id };
  for (const name in fields) row[name] = values[name] ?? getDefaultValue(fields[name]);
  return row;
}

/** Returns the entries of `values` that are defined and differ from those of `row`. */
export function pickChangedFields(row, values) {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => value !== undefined && JSON.stringify(value) !== JSON.stringify(row[name]),
    ),
  );
}

export async function findRows(reader, collection, whereSql = 'true', params = []) {
  const columnsSql = listFieldNames(collection).join(', ');
  const rows = await reader.query(`SELECT id, ${columnsSql} FROM ${collection} WHERE ${whereSql}`, params);
  for (const [name, { type }] of Object.entries(COLLECTIONS[collection].fields)) {
    if (type === 'boolean') for (const row of rows) row[name] = row[name] === 1;
    if (type === 'idList') for (const row of rows) row[name] = JSON.parse(row[name]);
  }
  return rows;
}

/** Inserts or overwrites `records`, each an array of values in the order of `columnNames`. */
export async function upsertRecords(transaction, tableName, columnNames, records) {
  if (records.length === 0) return;
  await transaction.execute(
    `INSERT INTO ${tableName} (${columnNames.join(', ')})
     SELECT ${columnNames.map((_, index) => `value ->> ${index}`).join(', ')} FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET ${columnNames.map((name) => `${name} = excluded.${name}`).join(', ')}`,
    [JSON.stringify(records)],
    [tableName],
  );
}

export function upsertRows(transaction, collection, rows) {
  const columnNames = ['id', ...listFieldNames(collection)];
  const records = rows.map((row) => columnNames.map((name) => row[name]));
  const searchFields = SEARCH_FIELDS[collection];
  if (searchFields) {
    columnNames.push('searchText');
    rows.forEach((row, index) =>
      records[index].push(foldText(searchFields.map((name) => row[name]).join(' '))),
    );
  }
  return upsertRecords(transaction, collection, columnNames, records);
}

export async function deleteRows(transaction, collection, ids) {
  if (ids.length === 0) return;
  await transaction.execute(
    `DELETE FROM ${collection} WHERE ${ID_LIST_CONDITION}`,
    [JSON.stringify(ids)],
    [collection],
  );
}
