// Links are composite foreign keys with `businessId`, so none can cross businesses.

export const businessStatements = [
  `CREATE TABLE businesses (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (name <> ''),
    logoFileId TEXT REFERENCES storedFiles (id),
    brandColor TEXT NOT NULL CHECK (
      brandColor GLOB '#??????' AND brandColor NOT GLOB '#*[^0-9A-Fa-f]*'
    ),
    email TEXT,
    phone TEXT,
    address TEXT,
    taxId TEXT,
    baseCurrency TEXT NOT NULL CHECK (length(baseCurrency) = 3),
    yearStart TEXT NOT NULL CHECK (date('2025-' || yearStart) IS '2025-' || yearStart),
    paymentTermsDays INTEGER NOT NULL CHECK (paymentTermsDays >= 0),
    invoicePrefix TEXT NOT NULL,
    nextInvoiceNo INTEGER NOT NULL CHECK (nextInvoiceNo > 0),
    quotePrefix TEXT NOT NULL,
    nextQuoteNo INTEGER NOT NULL CHECK (nextQuoteNo > 0),
    creditNotePrefix TEXT NOT NULL,
    nextCreditNoteNo INTEGER NOT NULL CHECK (nextCreditNoteNo > 0),
    invoiceTitle TEXT,
    taxLabel TEXT,
    paymentInstructions TEXT,
    invoiceFooter TEXT,
    iban TEXT,
    bic TEXT,
    upiId TEXT,
    paymentLink TEXT,
    createdAt TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE contacts (
    id TEXT PRIMARY KEY,
    businessId TEXT NOT NULL REFERENCES businesses (id) ON DELETE CASCADE,
    kind TEXT NOT NULL CHECK (kind IN ('client', 'vendor')),
    name TEXT NOT NULL CHECK (name <> ''),
    searchText TEXT NOT NULL,
    email TEXT,
    phone TEXT,
    address TEXT,
    taxId TEXT,
    UNIQUE (businessId, id)
  ) STRICT`,

  `CREATE TABLE categories (
    id TEXT PRIMARY KEY,
    businessId TEXT NOT NULL REFERENCES businesses (id) ON DELETE CASCADE,
    type TEXT NOT NULL CHECK (type IN ('income', 'expense')),
    name TEXT NOT NULL CHECK (name <> ''),
    searchText TEXT NOT NULL,
    color TEXT NOT NULL CHECK (
      color GLOB '#??????' AND color NOT GLOB '#*[^0-9A-Fa-f]*'
    ),
    icon TEXT NOT NULL,
    treatment TEXT NOT NULL CHECK (
      treatment IN ('standard', 'outsideProfit', 'restock', 'taxPayment')
    ),
    isDeductibleByDefault INTEGER NOT NULL CHECK (isDeductibleByDefault IN (0, 1)),
    systemKey TEXT,
    UNIQUE (businessId, systemKey),
    UNIQUE (businessId, id),
    UNIQUE (businessId, id, type, treatment)
  ) STRICT`,

  `CREATE TABLE projects (
    id TEXT PRIMARY KEY,
    businessId TEXT NOT NULL REFERENCES businesses (id) ON DELETE CASCADE,
    contactId TEXT,
    name TEXT NOT NULL CHECK (name <> ''),
    budget INTEGER CHECK (budget >= 0),
    startDate TEXT CHECK (date(startDate) IS startDate),
    deadline TEXT CHECK (date(deadline) IS deadline),
    status TEXT NOT NULL CHECK (status IN ('active', 'completed', 'archived')),
    UNIQUE (businessId, id),
    FOREIGN KEY (businessId, contactId) REFERENCES contacts (businessId, id)
  ) STRICT`,
  `CREATE INDEX projectsByContact ON projects (contactId)`,

  `CREATE TABLE milestones (
    id TEXT PRIMARY KEY,
    projectId TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
    title TEXT NOT NULL CHECK (title <> ''),
    dueDate TEXT CHECK (date(dueDate) IS dueDate),
    isDone INTEGER NOT NULL CHECK (isDone IN (0, 1))
  ) STRICT`,
  `CREATE INDEX milestonesByProject ON milestones (projectId)`,
];
