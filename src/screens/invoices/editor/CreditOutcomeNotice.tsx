import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui/Notice';
import {
  getCreditableAmount,
  splitCredit,
} from '../../../domain/invoices/creditNote';
import type { InvoiceDetails } from '../../../domain/invoices/invoiceDetails';
import { useFormatters } from '../../../state/services';
import { useLiveTotals } from './useLiveTotals';

interface CreditOutcomeNoticeProps {
  details: InvoiceDetails;
}

/** Shows the effect of the credit note on its invoice. */
export function CreditOutcomeNotice({
  details: { invoice, settlements },
}: CreditOutcomeNoticeProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const credit = useLiveTotals()?.totals.total ?? 0;
  const creditableAmount = getCreditableAmount(invoice, settlements);
  const { refund, remainingBalance } = splitCredit(invoice.balance, credit);

  function describeOutcome(
    name: 'limit' | 'refund' | 'balance',
    amount: number,
  ) {
    return t(`invoices.credit.outcomes.${name}`, {
      amount: formatMoney(amount, invoice.currency),
      number: invoice.number,
    });
  }

  if (credit <= 0 || credit > creditableAmount) {
    return (
      <Notice
        tone="negative"
        message={describeOutcome('limit', creditableAmount)}
      />
    );
  }
  return refund > 0 ? (
    <Notice
      tone="warning"
      icon="cash-refund"
      message={describeOutcome('refund', refund)}
    />
  ) : (
    <Notice message={describeOutcome('balance', remainingBalance)} />
  );
}
