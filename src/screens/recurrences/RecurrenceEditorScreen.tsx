import { ScreenLoader } from '../../components/layout/ScreenLoader';
import { toTransactionInput } from '../../domain/transactions/transactionDetails';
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

        let initialValues;
        if (recurrence) {
          initialValues = toTransactionValues(recurrence);
        } else if (transactionDetails) {
          initialValues = createTransactionValues(
            toTransactionInput(transactionDetails),
            today,
          );
        } else {
          const blankValues = createBlankTransaction(
            {},
            activeBusiness,
            recentCategories,
            today,
          );
          initialValues = {
            ...createTransactionValues(blankValues, today),
            startDate: null,
            nextDate: today,
          };
        }
        return (
          <TransactionRecurrenceForm
            initialValues={initialValues}
            saved={recurrence}
            recentCategories={recentCategories}
          />
        );
      }}
    </ScreenLoader>
  );
}
