export const stockStatements = [
  `CREATE TABLE items (
    id TEXT PRIMARY KEY,
    businessId TEXT NOT NULL REFERENCES businesses (id) ON DELETE CASCADE,
    name TEXT NOT NULL CHECK (name <> ''),
    searchText TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('physical', 'digital')),
    sku TEXT,
    unitCost TEXT NOT NULL CHECK (CAST(unitCost AS REAL) >= 0),
    salePrice TEXT NOT NULL CHECK (CAST(salePrice AS REAL) >= 0),
    quantity INTEGER NOT NULL DEFAULT 0,
    lowStockThreshold INTEGER NOT NULL CHECK (lowStockThreshold >= 0),
    isLowAlertSent INTEGER NOT NULL DEFAULT 0 CHECK (isLowAlertSent IN (0, 1)),
    isArchived INTEGER NOT NULL CHECK (isArchived IN (0, 1)),
    isLowStock INTEGER AS (
      kind = 'physical' AND NOT isArchived AND quantity <= lowStockThreshold
    ),
    UNIQUE (businessId, id)
  ) STRICT`,
  `CREATE INDEX itemsByLowStock ON items (isLowStock, businessId)`,

  `CREATE TABLE stockMovements (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    businessId TEXT NOT NULL,
    itemId TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (
      kind IN ('opening', 'restock', 'adjustment', 'sale', 'return', 'costChange')
    ),
    date TEXT NOT NULL CHECK (date(date) IS date),
    quantity INTEGER NOT NULL,
    stockChange INTEGER NOT NULL CHECK (stockChange IN (0, quantity)),
    unitCost TEXT NOT NULL CHECK (CAST(unitCost AS REAL) >= 0),
    transactionId TEXT REFERENCES transactions (id) ON DELETE CASCADE,
    invoiceId TEXT REFERENCES invoices (id) ON DELETE CASCADE,
    CHECK (
      (transactionId NOT NULL) + (invoiceId NOT NULL) = (kind IN ('restock', 'sale', 'return'))
    ),
    FOREIGN KEY (businessId, itemId) REFERENCES items (businessId, id) ON DELETE CASCADE
  ) STRICT`,
  `CREATE INDEX stockMovementsByItem ON stockMovements (itemId)`,
  `CREATE INDEX stockMovementsByKind ON stockMovements (itemId, kind, sequence, quantity)`,
  `CREATE INDEX stockMovementsByTransaction ON stockMovements (transactionId)
    WHERE transactionId NOT NULL`,
  `CREATE INDEX stockMovementsByInvoice ON stockMovements (invoiceId)
    WHERE invoiceId NOT NULL`,

  `CREATE TRIGGER stockMovementInserted AFTER INSERT ON stockMovements BEGIN
    UPDATE items SET quantity = quantity + new.stockChange WHERE id = new.itemId;
  END`,
  `CREATE TRIGGER stockMovementUpdated AFTER UPDATE OF stockChange ON stockMovements BEGIN
    UPDATE items SET quantity = quantity - old.stockChange + new.stockChange
    WHERE id = new.itemId;
  END`,
  `CREATE TRIGGER stockMovementDeleted AFTER DELETE ON stockMovements BEGIN
    UPDATE items SET quantity = quantity - old.stockChange WHERE id = old.itemId;
  END`,
  `CREATE TRIGGER lowStockEnded AFTER UPDATE ON items
    WHEN new.isLowAlertSent AND NOT new.isLowStock BEGIN
    UPDATE items SET isLowAlertSent = 0 WHERE id = new.id;
  END`,
];
