import { useTranslation } from 'react-i18next';
import { DateField } from '../../../components/forms/DateField';
import { useSheetForm } from '../../../components/forms/useSheetForm';
import { useSubmit } from '../../../components/forms/useSubmit';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { ValueRow } from '../../../components/ui/ValueRow';
import type { Invoice } from '../../../domain/invoices/invoice';
import { getDefaultSettlementDate } from '../../../domain/invoices/settlement';
import { useWriteOffInvoice } from '../../../state/invoices';
import { useToday } from '../../../state/today';
import { useInitialBalanceText } from './useInitialBalanceText';

interface WriteOffFormProps {
  invoice: Invoice;
  onDone: () => void;
}

export function WriteOffForm({ invoice, onDone }: WriteOffFormProps) {
  const { t } = useTranslation();
  const writeOffInvoice = useWriteOffInvoice();
  const balanceText = useInitialBalanceText(invoice);
  const form = useSheetForm({
    invoiceId: invoice.id,
    date: getDefaultSettlementDate(invoice, useToday()),
  });
  const handleConfirm = useSubmit(form, async values => {
    await writeOffInvoice(values);
    onDone();
  });

  return (
    <>
      <ValueRow label={t('money.amount')} value={balanceText} isTotal />
      <Text color="textSecondary">{t('invoices.writeOff.message')}</Text>
      <DateField
        control={form.control}
        name="date"
        label={t('invoices.writeOff.date')}
      />
      <Button
        tone="negative"
        label={t('invoices.actions.writeOff')}
        onPress={handleConfirm}
      />
    </>
  );
}
