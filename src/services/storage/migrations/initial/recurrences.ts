export const recurrenceStatements = [
  `CREATE TABLE recurrences (
    id TEXT PRIMARY KEY,
    businessId TEXT NOT NULL REFERENCES businesses (id) ON DELETE CASCADE,
    kind TEXT NOT NULL CHECK (kind IN ('income', 'expense', 'invoice')),
    frequency TEXT NOT NULL CHECK (frequency IN ('weekly', 'monthly', 'quarterly', 'yearly')),
    startDate TEXT NOT NULL CHECK (date(startDate) IS startDate),
    nextDate TEXT NOT NULL CHECK (date(nextDate) IS nextDate),
    endDate TEXT CHECK (date(endDate) IS endDate),
    isPaused INTEGER NOT NULL CHECK (isPaused IN (0, 1)),
    categoryId TEXT,
    contactId TEXT,
    projectId TEXT,
    template TEXT NOT NULL CHECK (json_valid(template)),
    FOREIGN KEY (businessId, categoryId) REFERENCES categories (businessId, id),
    FOREIGN KEY (businessId, contactId) REFERENCES contacts (businessId, id),
    FOREIGN KEY (businessId, projectId) REFERENCES projects (businessId, id)
  ) STRICT`,
];
