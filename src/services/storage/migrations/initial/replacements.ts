export const replacementStatements = [
  `CREATE TABLE pendingReplacements (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL CHECK (kind IN ('restore', 'deletion')),
    settings TEXT NOT NULL CHECK (json_valid(settings))
  ) STRICT`,
];
