const SIGN = 'iif(isRefund, -1, 1)';
const IS_RECEIVED_INCOME = `status = 'received' AND treatment = 'standard'`;

/** What one transaction contributes to each figure, in the base currency. */
const FIGURE_EXPRESSIONS = {
  income: `iif(${IS_RECEIVED_INCOME}, ${SIGN} * baseAmount, 0)`,
  expenses: `${SIGN} * CASE
    WHEN type = 'income' OR treatment = 'outsideProfit' THEN 0
    WHEN treatment = 'restock' THEN baseTaxAmount
    ELSE baseAmount END`,
  costOfGoods: `iif(${IS_RECEIVED_INCOME}, soldItemsCost, 0)`,
  profit: 'income - expenses - costOfGoods',
  pendingIncome: `iif(status = 'pending' AND treatment = 'standard', baseAmount, 0)`,
  deductibleExpenses: 'iif(isDeductible, expenses, 0)',
  taxCollected: `iif(${IS_RECEIVED_INCOME}, ${SIGN} * baseTaxAmount, 0)`,
  taxOnPurchases: `iif(
    type = 'expense' AND treatment IN ('standard', 'restock'), ${SIGN} * baseTaxAmount, 0)`,
  taxRemitted: `iif(treatment = 'taxPayment', expenses, 0)`,
  taxOwed: 'taxCollected - taxOnPurchases - taxRemitted',
  profitExcludingTax: 'profit - taxOwed',
  // Money in minus money out, inside profit or not.
  netAmount: `${SIGN} * CASE
    WHEN type = 'expense' THEN -baseAmount
    WHEN status = 'received' THEN baseAmount
    ELSE 0 END`,
};

export const FIGURE_COLUMNS = Object.keys(FIGURE_EXPRESSIONS);

const generatedColumns = Object.entries(FIGURE_EXPRESSIONS)
  .map(([name, expression]) => `${name} INTEGER AS (${expression}) STORED`)
  .join(',\n');

// An index with these gives a filtered list its order and its total.
const LIST_COLUMNS = 'date, sequence, netAmount, pendingIncome';

export const transactionStatements = [
  `CREATE TABLE transactions (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    businessId TEXT NOT NULL REFERENCES businesses (id) ON DELETE CASCADE,
    type TEXT NOT NULL CHECK (type IN ('income', 'expense')),
    isRefund INTEGER NOT NULL CHECK (isRefund IN (0, 1)),
    amount INTEGER NOT NULL CHECK (amount > 0 OR (amount = 0 AND invoiceId NOT NULL)),
    currency TEXT NOT NULL CHECK (length(currency) = 3),
    fxRateToBase TEXT NOT NULL CHECK (CAST(fxRateToBase AS REAL) > 0),
    baseAmount INTEGER NOT NULL CHECK (baseAmount >= 0),
    taxAmount INTEGER NOT NULL CHECK (taxAmount BETWEEN 0 AND amount OR invoiceId NOT NULL),
    baseTaxAmount INTEGER NOT NULL,
    soldItemsCost INTEGER NOT NULL,
    date TEXT NOT NULL CHECK (date(date) IS date),
    saleDate TEXT CHECK (date(saleDate) IS saleDate),
    categoryId TEXT,
    treatment TEXT NOT NULL CHECK (
      treatment IN ('standard', 'outsideProfit', 'restock', 'taxPayment')
    ),
    contactId TEXT,
    projectId TEXT,
    status TEXT CHECK (status IN ('pending', 'received')),
    dueDate TEXT CHECK (date(dueDate) IS dueDate),
    isDeductible INTEGER NOT NULL CHECK (isDeductible IN (0, 1)),
    source TEXT NOT NULL CHECK (
      source IN ('manual', 'invoicePayment', 'creditNote', 'writeOff', 'restock', 'stockLoss')
    ),
    invoiceId TEXT,
    itemId TEXT,
    parentId TEXT REFERENCES transactions (id) ON DELETE CASCADE,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    ${generatedColumns},
    searchText TEXT NOT NULL,
    notes TEXT,
    CHECK ((type = 'income') = (status NOT NULL)),
    CHECK (NOT (isRefund AND status IS 'pending')),
    FOREIGN KEY (businessId, categoryId, type, treatment)
      REFERENCES categories (businessId, id, type, treatment) ON UPDATE CASCADE,
    FOREIGN KEY (businessId, contactId) REFERENCES contacts (businessId, id),
    FOREIGN KEY (businessId, projectId) REFERENCES projects (businessId, id),
    FOREIGN KEY (businessId, invoiceId) REFERENCES invoices (businessId, id),
    FOREIGN KEY (businessId, itemId) REFERENCES items (businessId, id)
  ) STRICT`,
  `CREATE INDEX transactionsByDate ON transactions (businessId, date)`,
  `CREATE INDEX transactionsByCategory ON transactions (
    businessId, categoryId, ${LIST_COLUMNS}, income, expenses, deductibleExpenses
  )`,
  `CREATE INDEX transactionsByContact ON transactions (
    businessId, contactId, ${LIST_COLUMNS}, income, type, saleDate
  )`,
  `CREATE INDEX transactionsByProject ON transactions (
    businessId, projectId, ${LIST_COLUMNS}, income, expenses, costOfGoods, profit
  ) WHERE projectId NOT NULL`,
  `CREATE INDEX transactionsByInvoice ON transactions (businessId, invoiceId)
    WHERE invoiceId NOT NULL`,
  `CREATE INDEX transactionsByItem ON transactions (businessId, itemId)
    WHERE itemId NOT NULL`,
  `CREATE INDEX transactionsByParent ON transactions (parentId) WHERE parentId NOT NULL`,
  `CREATE INDEX pendingTransactions ON transactions (businessId, status, date)
    WHERE status = 'pending'`,
  `CREATE INDEX taxedSales
    ON transactions (businessId, coalesce(saleDate, date), isRefund, baseTaxAmount)
    WHERE type = 'income' AND treatment = 'standard' AND invoiceId ISNULL AND baseTaxAmount <> 0`,

  `CREATE TABLE storedFiles (
    id TEXT PRIMARY KEY,
    transactionId TEXT REFERENCES transactions (id) ON DELETE CASCADE,
    path TEXT NOT NULL CHECK (path GLOB 'data/files/?*' AND path NOT GLOB 'data/files/*/*'),
    name TEXT NOT NULL,
    mimeType TEXT NOT NULL,
    sizeBytes INTEGER NOT NULL CHECK (sizeBytes >= 0)
  ) STRICT`,
  `CREATE INDEX storedFilesByTransaction ON storedFiles (transactionId)`,
];
