export const importStatements = [
  `CREATE TABLE statementImports (
    id TEXT PRIMARY KEY,
    businessId TEXT NOT NULL REFERENCES businesses (id) ON DELETE CASCADE,
    fileName TEXT NOT NULL,
    format TEXT NOT NULL CHECK (format IN ('csv', 'sumleaf', 'ofx', 'qif', 'camt')),
    columnSignature TEXT NOT NULL,
    accountKind TEXT NOT NULL CHECK (accountKind IN ('bank', 'card', 'processor')),
    processor TEXT,
    firstDate TEXT NOT NULL CHECK (date(firstDate) IS firstDate),
    lastDate TEXT NOT NULL CHECK (date(lastDate) IS lastDate),
    addedCount INTEGER NOT NULL CHECK (addedCount >= 0),
    matchedCount INTEGER NOT NULL CHECK (matchedCount >= 0),
    isUndone INTEGER NOT NULL CHECK (isUndone IN (0, 1)),
    createdAt TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE importedRows (
    sequence INTEGER PRIMARY KEY,
    importId TEXT NOT NULL REFERENCES statementImports (id) ON DELETE CASCADE,
    effect TEXT NOT NULL CHECK (effect IN ('added', 'linked', 'paidInvoice', 'receivedIncome')),
    transactionId TEXT REFERENCES transactions (id) ON DELETE SET NULL,
    feeTransactionId TEXT REFERENCES transactions (id) ON DELETE SET NULL,
    date TEXT NOT NULL CHECK (date(date) IS date),
    statedAmount TEXT NOT NULL,
    statedCurrency TEXT,
    isMoneyIn INTEGER NOT NULL CHECK (isMoneyIn IN (0, 1)),
    accountId TEXT,
    bankId TEXT,
    hint TEXT CHECK (hint IN ('payout', 'transfer', 'cardRepayment', 'refund')),
    isViaProcessor INTEGER NOT NULL CHECK (isViaProcessor IN (0, 1)),
    payeeKey TEXT NOT NULL,
    keywords TEXT NOT NULL,
    categorizedAt TEXT,
    previousRate TEXT,
    previousCurrency TEXT
  ) STRICT`,
  `CREATE INDEX importedRowsByAmount ON importedRows (importId, statedAmount, date)`,
  `CREATE INDEX importedRowsByPayee ON importedRows (payeeKey, isMoneyIn, categorizedAt)`,
  `CREATE INDEX importedRowsByTransaction ON importedRows (transactionId)`,
  `CREATE INDEX importedRowsByFee ON importedRows (feeTransactionId)
    WHERE feeTransactionId NOT NULL`,

  // Only an edit by the owner changes `updatedAt` together with the category.
  `CREATE TRIGGER importedRowCategorized AFTER UPDATE OF categoryId ON transactions
    WHEN old.categoryId IS NOT new.categoryId AND old.updatedAt <> new.updatedAt BEGIN
    UPDATE importedRows SET categorizedAt = new.updatedAt WHERE transactionId = new.id;
  END`,

  `CREATE TABLE importedTransfers (
    transactionId TEXT PRIMARY KEY REFERENCES transactions (id) ON DELETE CASCADE,
    importId TEXT NOT NULL REFERENCES statementImports (id) ON DELETE CASCADE,
    previousCategoryId TEXT REFERENCES categories (id) ON DELETE SET NULL
  ) STRICT`,

  `CREATE TABLE importedRecords (
    recordId TEXT PRIMARY KEY,
    importId TEXT NOT NULL REFERENCES statementImports (id) ON DELETE CASCADE,
    snapshot TEXT NOT NULL CHECK (json_valid(snapshot))
  ) STRICT`,

  `CREATE TABLE statementLayouts (
    layoutKey TEXT PRIMARY KEY,
    settings TEXT NOT NULL CHECK (json_valid(settings))
  ) STRICT`,
];
