import { type NotNull, sql } from 'kysely';
import {
  calculatePaymentTimings,
  type PaymentTimings,
  TIMING_SAMPLE_SIZE,
} from '../../../../domain/receivables/paymentTiming';
import type { Database } from '../../schema';

function countDaysUntilPaid(column: 'issueDate' | 'dueDate') {
  return sql<number>`julianday(paidDate) - julianday(${sql.ref(column)})`;
}

export async function getPaymentTimings(
  db: Database,
  businessIds: string[],
): Promise<PaymentTimings> {
  const paidInvoices = db
    .selectFrom('invoices')
    .select([
      'contactId',
      countDaysUntilPaid('issueDate').as('daysToPay'),
      countDaysUntilPaid('dueDate').as('daysLate'),
      sql<number>`row_number() OVER (PARTITION BY contactId ORDER BY paidDate DESC, id DESC)`.as(
        'recency',
      ),
    ])
    .where('businessId', 'in', businessIds)
    .where('kind', '=', 'invoice')
    .where('status', '=', 'paid')
    .where('total', '>', 0)
    .where('contactId', 'is not', null);
  const samples = await db
    .selectFrom(paidInvoices.as('paidInvoices'))
    .select(['contactId', 'daysToPay', 'daysLate'])
    .where('recency', '<=', TIMING_SAMPLE_SIZE)
    .$narrowType<{ contactId: NotNull }>()
    .execute();
  return calculatePaymentTimings(samples);
}
