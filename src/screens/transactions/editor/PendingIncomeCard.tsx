import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { LeaveEditor } from '../../../components/forms/useLeaveGuard';
import { useSubmit } from '../../../components/forms/useSubmit';
import { Sheet } from '../../../components/modals/Sheet';
import { useDisclosure } from '../../../components/modals/useDisclosure';
import { Badge } from '../../../components/ui/Badge';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import {
  getIncomeStatus,
  type Transaction,
} from '../../../domain/transactions/transaction';
import { useToday } from '../../../state/today';
import { useSaveTransaction } from '../../../state/transactions';
import { ReceiptForm } from './ReceiptForm';
import type { TransactionValues } from './transactionValues';

interface PendingIncomeCardProps {
  transaction: Transaction;
  leaveEditor: LeaveEditor;
}

export function PendingIncomeCard({
  transaction,
  leaveEditor,
}: PendingIncomeCardProps) {
  const { t } = useTranslation();
  const isOverdue = getIncomeStatus(transaction, useToday()) === 'overdue';
  const form = useFormContext<TransactionValues>();
  const saveTransaction = useSaveTransaction();
  const sheet = useDisclosure();

  // Edits are saved first, because confirming the receipt closes the editor.
  const handleMarkReceived = useSubmit(form, async values => {
    const date = values.status === 'pending' ? values.date : transaction.date;
    await saveTransaction({ ...values, date, status: 'pending' });
    sheet.open();
  });

  return (
    <Card
      title={t('transactions.receipt.waiting')}
      gap="md"
      accessory={
        isOverdue && (
          <Badge tone="negative" label={t('transactions.status.overdue')} />
        )
      }
    >
      <Button
        variant="soft"
        icon="check"
        label={t('transactions.receipt.action')}
        onPress={handleMarkReceived}
      />
      <Sheet
        title={t('transactions.receipt.action')}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      >
        <ReceiptForm income={form.getValues()} onDone={leaveEditor} />
      </Sheet>
    </Card>
  );
}
