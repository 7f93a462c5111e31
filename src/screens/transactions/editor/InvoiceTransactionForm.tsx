import { useTranslation } from 'react-i18next';
import { AttachmentsField } from '../../../components/forms/AttachmentsField';
import { CategoryField } from '../../../components/forms/CategoryField';
import { DateField } from '../../../components/forms/DateField';
import { ExchangeRateField } from '../../../components/forms/ExchangeRateField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { NotesField } from '../../../components/forms/NotesField';
import { useEditorForm } from '../../../components/forms/useEditorForm';
import { Card } from '../../../components/ui/Card';
import {
  toTransactionInput,
  type TransactionDetails,
} from '../../../domain/transactions/transactionDetails';
import { useBusiness } from '../../../state/scope';
import { useUpdateInvoiceTransaction } from '../../../state/transactions';
import { useAppNavigation } from '../../navigation';
import { DeleteTransactionButton } from './DeleteTransactionButton';
import { LinkedAmountCard } from './LinkedAmountCard';
import type { TransactionValues } from './transactionValues';

interface InvoiceTransactionFormProps {
  details: TransactionDetails;
  invoiceId: string;
}

/** Edits an invoice's payment, refund or write-off, except for its amount. */
export function InvoiceTransactionForm({
  details,
  invoiceId,
}: InvoiceTransactionFormProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { transaction } = details;
  const business = useBusiness(transaction.businessId);
  const defaultValues = toTransactionInput(details);
  const {
    form: { control },
    leaveEditor,
    handleSave,
  } = useEditorForm<TransactionValues>(
    defaultValues,
    useUpdateInvoiceTransaction(),
  );

  return (
    <FormScreen
      title={t(`transactions.linked.title.${transaction.source}`)}
      subtitle={business.name}
      onSave={handleSave}
    >
      <LinkedAmountCard
        transaction={transaction}
        message={t('transactions.linked.invoiceNotice')}
        action={{
          label: t('invoices.actions.openInvoice'),
          onPress: () => navigation.replace('InvoiceDetail', { id: invoiceId }),
        }}
      />
      <Card>
        <DateField control={control} name="date" label={t('common.date')} />
        <ExchangeRateField
          control={control}
          name="fxRateToBase"
          amount={defaultValues.amount}
          currency={transaction.currency}
          baseCurrency={business.baseCurrency}
        />
        <CategoryField
          control={control}
          name="categoryId"
          businessId={business.id}
          type="income"
        />
        <NotesField control={control} name="notes" />
        <AttachmentsField control={control} name="attachments" />
      </Card>
      <DeleteTransactionButton
        transaction={transaction}
        onDeleted={leaveEditor}
      />
    </FormScreen>
  );
}
