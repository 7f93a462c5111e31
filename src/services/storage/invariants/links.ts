import { sql } from 'kysely';
import { defineInvariant } from './defineInvariant';

export const LINK_INVARIANTS = {
  linksResolve: defineInvariant(sql`SELECT 1 FROM pragma_foreign_key_check`),

  // The other links are composite foreign keys that include the business.
  linksStayInBusiness: defineInvariant(
    sql`SELECT 1 FROM invoiceLines line
      JOIN invoices ON invoices.id = line.invoiceId
      JOIN items ON items.id = line.itemId
      WHERE items.businessId <> invoices.businessId`,
    sql`SELECT 1 FROM stockMovements movement
      JOIN transactions ON transactions.id = movement.transactionId
      WHERE transactions.businessId <> movement.businessId`,
    sql`SELECT 1 FROM stockMovements movement
      JOIN invoices ON invoices.id = movement.invoiceId
      WHERE invoices.businessId <> movement.businessId`,
    sql`SELECT 1 FROM transactions fee
      JOIN transactions parent ON parent.id = fee.parentId
      WHERE fee.parentId NOT NULL AND parent.businessId <> fee.businessId`,
  ),
};
