import { ScreenLoader } from '../../components/layout/ScreenLoader';
import type { Category } from '../../domain/category';
import {
  toTransactionInput,
  type TransactionDetails,
} from '../../domain/transactions/transactionDetails';
import { useRecurrenceEditorData } from '../../state/recurrences';
import { useScope } from '../../state/scope';
import { useToday } from '../../state/today';
import type { ScreenProps } from '../navigation';
import { createBlankTransaction } from '../transactions/editor/transactionValues';
import { InvoiceRecurrenceForm } from './editor/InvoiceRecurrenceForm';
import {
  createInvoiceValues,
  createTransactionValues,
  toInvoiceValues,
  toTransactionValues,
} from './editor/recurrenceValues';
import { TransactionRecurrenceForm } from './editor/TransactionRecurrenceForm';

export function RecurrenceEditorScreen({
  route: { params },
}: ScreenProps<'RecurrenceEditor'>) {
  const today = useToday();
  const { activeBusiness } = useScope();

  function createNewValues(
    source: TransactionDetails | undefined,
    recentCategories: Category[],
  ) {
    if (source) {
      return createTransactionValues(toTransactionInput(source), today);
    }
    const blankValues = createBlankTransaction(
      {},
      activeBusiness,
      recentCategories,
      today,
    );
    return {
      ...createTransactionValues(blankValues, today),
      startDate: null,
      nextDate: today,
    };
  }

  return (
    <ScreenLoader query={useRecurrenceEditorData(params)}>
      {({
        recurrence,
        transactionDetails,
        invoiceDetails,
        recentCategories,
      }) => {
        if (recurrence?.kind === 'invoice') {
          return (
            <InvoiceRecurrenceForm
              initialValues={toInvoiceValues(recurrence)}
              saved={recurrence}
            />
          );
        }
        if (invoiceDetails) {
          return (
            <InvoiceRecurrenceForm
              initialValues={createInvoiceValues(invoiceDetails, today)}
            />
          );
        }

        return (
          <TransactionRecurrenceForm
            initialValues={
              recurrence
                ? toTransactionValues(recurrence)
                : createNewValues(transactionDetails, recentCategories)
            }
            saved={recurrence}
            recentCategories={recentCategories}
          />
        );
      }}
    </ScreenLoader>
  );
}
