import { useState } from 'react';
import { ScreenLoader } from '../../components/layout/ScreenLoader';
import type { Category } from '../../domain/category';
import {
  toTransactionInput,
  type TransactionDetails,
} from '../../domain/transactions/transactionDetails';
import { useBusiness, useScope } from '../../state/scope';
import { useToday } from '../../state/today';
import { useTransactionEditorData } from '../../state/transactions';
import type { ScreenProps } from '../navigation';
import { InvoiceTransactionForm } from './editor/InvoiceTransactionForm';
import { StockLossView } from './editor/StockLossView';
import { TransactionForm } from './editor/TransactionForm';
import {
  createBlankTransaction,
  createDuplicateTransaction,
  createNextTransaction,
  type TransactionValues,
} from './editor/transactionValues';

export function TransactionEditorScreen({
  route: { params },
}: ScreenProps<'TransactionEditor'>) {
  const today = useToday();
  const { activeBusiness } = useScope();
  const business = useBusiness(params.businessId ?? activeBusiness.id);
  const query = useTransactionEditorData(params.id);
  const [nextValues, setNextValues] = useState<TransactionValues | null>(null);

  function createInitialValues(
    details: TransactionDetails | null,
    recentCategories: Category[],
  ) {
    if (!details) {
      return createBlankTransaction(params, business, recentCategories, today);
    }
    const values = toTransactionInput(details);
    const isRefund = params.isRefund ?? values.isRefund;
    return params.isDuplicate
      ? createDuplicateTransaction({ ...values, isRefund }, today)
      : values;
  }

  return (
    <ScreenLoader query={query}>
      {({ details, recentCategories }) => {
        if (details?.transaction.itemId) {
          return (
            <StockLossView
              transaction={details.transaction}
              itemId={details.transaction.itemId}
            />
          );
        }
        if (
          details?.transaction.invoiceId &&
          details.transaction.source !== 'manual'
        ) {
          return (
            <InvoiceTransactionForm
              details={details}
              invoiceId={details.transaction.invoiceId}
            />
          );
        }
        return (
          <TransactionForm
            key={nextValues?.id}
            initialValues={
              nextValues ?? createInitialValues(details, recentCategories)
            }
            details={params.isDuplicate ? null : details}
            recentCategories={recentCategories}
            onAddAnother={values =>
              setNextValues(createNextTransaction(values))
            }
          />
        );
      }}
    </ScreenLoader>
  );
}
