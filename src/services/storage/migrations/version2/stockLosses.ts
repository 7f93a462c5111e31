export const stockLossStatements = [
  `CREATE INDEX stockLosses ON transactions (businessId, date) WHERE source = 'stockLoss'`,
];
