const ADD_TO_MONTHLY_TOTALS = `
  INSERT INTO monthlyTotals
  VALUES (substr(NEW.date, 1, 7), NEW.type, NEW.categoryId, NEW.isOpeningBalance, NEW.amountCents, 1)
  ON CONFLICT (monthKey, type, categoryId, isOpeningBalance)
  DO UPDATE SET amountCents = amountCents + NEW.amountCents, entryCount = entryCount + 1;`;

const OLD_TOTAL_CONDITION = `monthKey = substr(OLD.date, 1, 7) AND type = OLD.type
  AND categoryId = OLD.categoryId AND isOpeningBalance = OLD.isOpeningBalance`;

const SUBTRACT_FROM_MONTHLY_TOTALS = `
  UPDATE monthlyTotals SET amountCents = amountCents - OLD.amountCents, entryCount = entryCount - 1
  WHERE ${OLD_TOTAL_CONDITION};
  DELETE FROM monthlyTotals WHERE ${OLD_TOTAL_CONDITION} AND entryCount = 0;`;

export const INITIAL_SCHEMA = `
CREATE TABLE profile (
  id TEXT PRIMARY KEY, authId TEXT, displayName TEXT, availableCapitalCents INTEGER,
  adultConfirmedAt INTEGER, plan TEXT, planRenewsAt INTEGER, scansUsedThisMonth INTEGER, monthKey TEXT,
  planEndedAt INTEGER, extraScanCredits INTEGER, deletionRequestedAt INTEGER, createdAt INTEGER
);
CREATE TABLE preferences (id TEXT PRIMARY KEY, value TEXT);
CREATE TABLE categories (id TEXT PRIMARY KEY, name TEXT, kind TEXT, color TEXT, icon TEXT);
CREATE TABLE recurrenceRules (
  id TEXT PRIMARY KEY, type TEXT, amountCents INTEGER, categoryId TEXT, note TEXT, frequency TEXT,
  dayOfMonth INTEGER, startDate TEXT, endDate TEXT, createdAt INTEGER
);

CREATE TABLE transactions (
  id TEXT PRIMARY KEY, type TEXT, amountCents INTEGER, date TEXT, categoryId TEXT, note TEXT,
  receiptId TEXT, isOpeningBalance INTEGER, seriesId TEXT, recurrenceRuleId TEXT,
  installmentNumber INTEGER, installmentCount INTEGER, createdAt INTEGER, searchText TEXT
);
CREATE INDEX transactionsByDate ON transactions (date, createdAt);
CREATE INDEX transactionsByReceipt ON transactions (receiptId) WHERE receiptId IS NOT NULL;
CREATE INDEX transactionsBySeries ON transactions (seriesId, date) WHERE seriesId IS NOT NULL;
CREATE INDEX transactionsByRule ON transactions (recurrenceRuleId, date) WHERE recurrenceRuleId IS NOT NULL;
CREATE INDEX transactionsByCategory ON transactions (categoryId, date);
CREATE INDEX transactionsByAmount ON transactions (amountCents, date);
CREATE INDEX transactionsBySearchText ON transactions (searchText, date);

CREATE TABLE monthlyTotals (
  monthKey TEXT, type TEXT, categoryId TEXT, isOpeningBalance INTEGER,
  amountCents INTEGER NOT NULL, entryCount INTEGER NOT NULL,
  PRIMARY KEY (monthKey, type, categoryId, isOpeningBalance)
) WITHOUT ROWID;
CREATE TRIGGER addInsertedTransaction AFTER INSERT ON transactions BEGIN ${ADD_TO_MONTHLY_TOTALS} END;
CREATE TRIGGER subtractDeletedTransaction AFTER DELETE ON transactions
BEGIN ${SUBTRACT_FROM_MONTHLY_TOTALS} END;
CREATE TRIGGER moveUpdatedTransaction AFTER UPDATE ON transactions
BEGIN ${SUBTRACT_FROM_MONTHLY_TOTALS} ${ADD_TO_MONTHLY_TOTALS} END;

CREATE TABLE investments (
  id TEXT PRIMARY KEY, name TEXT, kind TEXT, currentValueCents INTEGER, valuationDate TEXT
);
CREATE TABLE dreams (
  id TEXT PRIMARY KEY, title TEXT, targetAmountCents INTEGER, targetDate TEXT, startDate TEXT, icon TEXT,
  color TEXT, isPinned INTEGER, isArchived INTEGER, celebratedAt INTEGER, createdAt INTEGER
);
CREATE TABLE dreamContributions (
  id TEXT PRIMARY KEY, dreamId TEXT, amountCents INTEGER, date TEXT, isInitialAmount INTEGER,
  createdAt INTEGER
);
CREATE INDEX dreamContributionsByDream ON dreamContributions (dreamId, date, createdAt, amountCents);

CREATE TABLE shoppingLists (id TEXT PRIMARY KEY, name TEXT, createdAt INTEGER);
CREATE TABLE listItems (
  id TEXT PRIMARY KEY, listId TEXT, label TEXT, quantity REAL, unit TEXT, checked INTEGER, productId TEXT,
  productRawName TEXT, excludedProductIds TEXT, createdAt INTEGER
);
CREATE INDEX listItemsByList ON listItems (listId, createdAt);
CREATE TABLE storePreferences (id TEXT PRIMARY KEY, nickname TEXT, categoryId TEXT, searchText TEXT);

CREATE TABLE receipts (
  id TEXT PRIMARY KEY, accessKey TEXT, storeId TEXT, storeName TEXT, storeLegalName TEXT,
  storeAddress TEXT, issuedAt TEXT, date TEXT, totalCents INTEGER, discountCents INTEGER,
  itemCount INTEGER, status TEXT, verified INTEGER, rawUrl TEXT, searchText TEXT
);
CREATE INDEX receiptsByAccessKey ON receipts (accessKey);
CREATE INDEX receiptsByDate ON receipts (date);
CREATE INDEX receiptsByStore ON receipts (storeId, date);
CREATE VIEW recordedReceipts AS
SELECT * FROM receipts WHERE EXISTS (SELECT 1 FROM transactions WHERE receiptId = receipts.id);

CREATE TABLE receiptItems (
  id TEXT PRIMARY KEY, receiptId TEXT, lineIndex INTEGER, rawName TEXT, cleanName TEXT, productId TEXT,
  quantity REAL, unit TEXT, unitPrice REAL, lineTotalCents INTEGER, searchText TEXT
);
CREATE INDEX receiptItemsByReceipt ON receiptItems (receiptId, lineIndex);
CREATE INDEX receiptItemsByProduct ON receiptItems (productId);
CREATE TABLE scanPurchases (
  id TEXT PRIMARY KEY, packSize INTEGER, storeTransactionId TEXT, purchasedAt INTEGER
);

CREATE TABLE localValues (key TEXT PRIMARY KEY, value TEXT NOT NULL);
CREATE TABLE pendingReceipts (
  accessKey TEXT PRIMARY KEY, rawUrl TEXT, transactionId TEXT, status TEXT, failureReason TEXT,
  attemptCount INTEGER NOT NULL DEFAULT 0, nextAttemptAt INTEGER, previewJson TEXT, scannedAt INTEGER
);

CREATE TABLE outbox (
  sequence INTEGER PRIMARY KEY, collection TEXT NOT NULL, id TEXT NOT NULL, versionsJson TEXT NOT NULL,
  isDeleted INTEGER NOT NULL, undoToken TEXT, heldAt INTEGER, refusal TEXT,
  UNIQUE (collection, id)
);
CREATE INDEX outboxByUndoToken ON outbox (undoToken) WHERE undoToken IS NOT NULL;
CREATE TABLE syncState (id INTEGER PRIMARY KEY CHECK (id = 1), stateJson TEXT NOT NULL);
CREATE TABLE tombstones (collection TEXT, id TEXT, PRIMARY KEY (collection, id)) WITHOUT ROWID;
CREATE VIEW finalDeletions AS
SELECT collection, id FROM tombstones
UNION ALL SELECT collection, id FROM outbox WHERE isDeleted AND undoToken IS NULL;
`;
