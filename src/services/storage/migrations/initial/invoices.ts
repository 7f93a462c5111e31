export const invoiceStatements = [
  `CREATE TABLE invoices (
    id TEXT PRIMARY KEY,
    businessId TEXT NOT NULL REFERENCES businesses (id) ON DELETE CASCADE,
    kind TEXT NOT NULL,
    number TEXT NOT NULL,
    status TEXT NOT NULL CHECK (CASE kind
      WHEN 'invoice' THEN status IN ('draft', 'sent', 'paid', 'credited', 'writtenOff', 'void')
      WHEN 'quote' THEN status IN ('draft', 'sent', 'accepted', 'declined')
      WHEN 'creditNote' THEN status IN ('issued', 'void') AND parentId NOT NULL
      ELSE 0 END),
    contactId TEXT,
    projectId TEXT,
    parentId TEXT,
    currency TEXT NOT NULL CHECK (length(currency) = 3),
    fxRateToBase TEXT NOT NULL CHECK (CAST(fxRateToBase AS REAL) > 0),
    taxPct TEXT NOT NULL CHECK (CAST(taxPct AS REAL) BETWEEN 0 AND 100),
    isTaxIncluded INTEGER NOT NULL CHECK (isTaxIncluded IN (0, 1)),
    discount INTEGER NOT NULL CHECK (discount >= 0),
    total INTEGER NOT NULL CHECK (total >= 0),
    taxTotal INTEGER NOT NULL,
    baseTotal INTEGER NOT NULL,
    baseTaxTotal INTEGER NOT NULL,
    balance INTEGER NOT NULL CHECK (balance BETWEEN 0 AND total),
    baseBalance INTEGER NOT NULL CHECK (baseBalance >= 0),
    soldItemsCost INTEGER NOT NULL,
    issueDate TEXT NOT NULL CHECK (date(issueDate) IS issueDate),
    dueDate TEXT NOT NULL CHECK (date(dueDate) IS dueDate),
    supplyDate TEXT CHECK (date(supplyDate) IS supplyDate),
    logoFileId TEXT REFERENCES storedFiles (id),
    sentAt TEXT,
    paidDate TEXT CHECK (date(paidDate) IS paidDate),
    lastReminderAt TEXT,
    createdAt TEXT NOT NULL,
    searchText TEXT NOT NULL,
    notes TEXT,
    parties TEXT CHECK (parties ISNULL OR json_valid(parties)),
    CHECK ((status = 'draft') = (parties ISNULL)),
    CHECK (balance = 0 OR (kind = 'invoice' AND status = 'sent')),
    UNIQUE (businessId, id),
    UNIQUE (businessId, kind, number),
    FOREIGN KEY (businessId, contactId) REFERENCES contacts (businessId, id),
    FOREIGN KEY (businessId, projectId) REFERENCES projects (businessId, id),
    FOREIGN KEY (businessId, parentId) REFERENCES invoices (businessId, id)
  ) STRICT`,
  `CREATE INDEX invoicesByDate ON invoices (businessId, kind, issueDate, id)`,
  `CREATE INDEX invoicesByStatus ON invoices (businessId, kind, status, dueDate, baseBalance)`,
  `CREATE INDEX invoicesByContact ON invoices (contactId, businessId)`,
  `CREATE INDEX invoicesByProject ON invoices (projectId, businessId)`,
  `CREATE INDEX invoicesByParent ON invoices (parentId, businessId)`,
  `CREATE INDEX invoicesByLogo ON invoices (logoFileId)`,

  `CREATE TABLE invoiceLines (
    invoiceId TEXT NOT NULL REFERENCES invoices (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    description TEXT NOT NULL,
    quantity TEXT NOT NULL,
    unitPrice TEXT NOT NULL,
    taxPct TEXT CHECK (CAST(taxPct AS REAL) BETWEEN 0 AND 100),
    itemId TEXT REFERENCES items (id) ON DELETE SET NULL,
    PRIMARY KEY (invoiceId, position)
  ) STRICT`,
  `CREATE INDEX invoiceLinesByItem ON invoiceLines (itemId) WHERE itemId NOT NULL`,

  `CREATE TABLE invoiceEvents (
    id TEXT PRIMARY KEY,
    invoiceId TEXT NOT NULL REFERENCES invoices (id) ON DELETE CASCADE,
    kind TEXT NOT NULL CHECK (kind IN (
      'created', 'sent', 'unsent', 'reminded', 'corrected', 'reopened', 'voided',
      'accepted', 'declined'
    )),
    occurredAt TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX invoiceEventsByInvoice ON invoiceEvents (invoiceId)`,

  `CREATE TABLE settlements (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    invoiceId TEXT NOT NULL REFERENCES invoices (id) ON DELETE CASCADE,
    kind TEXT NOT NULL CHECK (kind IN ('payment', 'creditNote', 'writeOff')),
    amount INTEGER NOT NULL CHECK (amount >= 0),
    date TEXT NOT NULL CHECK (date(date) IS date),
    transactionId TEXT UNIQUE REFERENCES transactions (id),
    creditNoteId TEXT UNIQUE REFERENCES invoices (id),
    createdAt TEXT NOT NULL,
    CHECK ((kind = 'creditNote') = (creditNoteId NOT NULL))
  ) STRICT`,
  `CREATE INDEX settlementsByInvoice ON settlements (invoiceId)`,
];
