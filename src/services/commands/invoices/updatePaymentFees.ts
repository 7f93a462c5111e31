import pick from 'lodash/pick';
import type { Transaction } from '../../../domain/transactions/transaction';
import type { CommandContext } from '../defineCommand';
import { storeTransaction } from '../transactions/storeTransaction';

const INHERITED_FIELDS = ['date', 'fxRateToBase', 'projectId'] as const;

interface PaymentChange {
  previous: Transaction;
  current: Transaction;
}

/** A bank fee follows its payment in each field that the owner has not set differently. */
export async function updatePaymentFees(
  context: CommandContext,
  baseCurrency: string,
  invoiceTransactions: Transaction[],
  { previous, current }: PaymentChange,
) {
  const fees = invoiceTransactions.filter(
    ({ parentId }) => parentId === current.id,
  );
  for (const fee of fees) {
    const fields = INHERITED_FIELDS.filter(
      field => fee[field] === previous[field],
    );
    await storeTransaction(context, baseCurrency, {
      ...fee,
      ...pick(current, fields),
    });
  }
}
