// CSV as a pt-BR spreadsheet opens it: a byte order mark, semicolons, decimal commas and day-first dates.
import Papa from 'papaparse';
import { buildEntriesSql } from '../repositories/transactionLists.js';

// Every cell that a spreadsheet could evaluate, except a negative amount.
const FORMULA_PATTERN = /^(?!-\d+,\d\d$)(?:[\t\r]|\s*[=+\-@＝＋－＠])/;

const formatDecimal = (number) => String(number).replace('.', ',');
const formatCents = (cents) => formatDecimal((cents / 100).toFixed(2));
const formatDate = (date) => date.split('-').reverse().join('/');

const TABLES = {
  transactions: {
    sql: buildEntriesSql('ORDER BY date, createdAt'),
    buildRecord: (entry, { t, today }) => ({
      date: formatDate(entry.date),
      type: t(
        entry.isOpeningBalance ? 'transactions.openingBalance.title' : `transactions.types.${entry.type}`,
      ),
      amount: formatCents(entry.type === 'income' ? entry.amountCents : -entry.amountCents),
      category: entry.isOpeningBalance ? null : entry.categoryName,
      note: entry.note,
      store: entry.storeName,
      // Two columns, because a spreadsheet reads 3/12 as a date.
      installmentNumber: entry.installmentNumber,
      installmentCount: entry.installmentCount,
      status: t(entry.date > today ? 'transactions.upcoming' : 'transactions.export.settled'),
    }),
  },
  receiptItems: {
    sql: `SELECT item.*, date, coalesce(nickname, storeName) AS storeName
      FROM recordedReceipts AS receipt JOIN receiptItems AS item ON item.receiptId = receipt.id
      LEFT JOIN storePreferences ON storePreferences.id = storeId ORDER BY issuedAt, receipt.id, lineIndex`,
    buildRecord: (item) => ({
      date: formatDate(item.date),
      store: item.storeName,
      product: item.cleanName,
      rawName: item.rawName,
      quantity: formatDecimal(item.quantity),
      unit: item.unit,
      unitPrice: formatDecimal(item.unitPrice),
      lineTotal: formatCents(item.lineTotalCents),
    }),
  },
};

/** Returns the CSV text of `tableName`, with headings from `t`. Rejects with `export_empty` without rows. */
export async function buildCsv(store, tableName, { t, today }) {
  const { sql, buildRecord } = TABLES[tableName];
  const records = (await store.query(sql)).map((row) => buildRecord(row, { t, today }));
  if (records.length === 0) {
    throw Object.assign(new Error(`Table ${tableName} has no rows to export`), { code: 'export_empty' });
  }
  const fields = Object.keys(records[0]).map((name) => t(`transactions.export.columns.${name}`));
  const options = { delimiter: ';', escapeFormulae: FORMULA_PATTERN };
  return Papa.BYTE_ORDER_MARK + Papa.unparse({ fields, data: records.map(Object.values) }, options);
}
