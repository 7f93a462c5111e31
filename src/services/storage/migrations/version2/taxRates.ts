const TAX_PARTS_COLUMN = `taxParts TEXT CHECK (taxParts ISNULL OR json_valid(taxParts))`;

// With these, an index answers the tax summary without reading the table.
const RATE_COLUMNS = 'isRefund, baseAmount, baseTaxAmount, taxPct, taxParts';

export const taxRateStatements = [
  `ALTER TABLE transactions
    ADD COLUMN taxPct TEXT CHECK (CAST(taxPct AS REAL) BETWEEN 0 AND 100)`,
  `ALTER TABLE transactions ADD COLUMN ${TAX_PARTS_COLUMN}`,
  `ALTER TABLE invoices ADD COLUMN ${TAX_PARTS_COLUMN}`,
  `UPDATE recurrences SET template = json_insert(template, '$.taxPct', NULL, '$.taxParts', NULL)
    WHERE kind <> 'invoice'`,
  `DROP INDEX taxedSales`,
  `CREATE INDEX taxedSales ON transactions (businessId, coalesce(saleDate, date), ${RATE_COLUMNS})
    WHERE type = 'income' AND treatment = 'standard' AND invoiceId ISNULL AND baseTaxAmount <> 0`,
  `CREATE INDEX taxedReceipts ON transactions (businessId, date, ${RATE_COLUMNS})
    WHERE taxCollected <> 0`,
  `CREATE INDEX taxedPurchases ON transactions (businessId, date, ${RATE_COLUMNS})
    WHERE taxOnPurchases <> 0`,
];
