export const taxRateStatements = [
  `ALTER TABLE transactions
    ADD COLUMN taxPct TEXT CHECK (CAST(taxPct AS REAL) BETWEEN 0 AND 100)`,
];
