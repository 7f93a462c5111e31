import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui/Notice';
import { isPastDue } from '../../../domain/dates/overdue';
import type { InvoiceDetails } from '../../../domain/invoices/invoiceDetails';
import { useToday } from '../../../state/today';
import { StockShortageNotices } from '../StockShortageNotices';

interface DraftNoticesProps {
  details: InvoiceDetails;
}

/** Warnings to show before a draft is sent. */
export function DraftNotices({
  details: { invoice, lines },
}: DraftNoticesProps) {
  const { t } = useTranslation();
  const today = useToday();
  const isInvoice = invoice.kind === 'invoice';
  return (
    <>
      {invoice.contactId === null && (
        <Notice tone="warning" message={t('invoices.detail.missingClient')} />
      )}
      {isPastDue(invoice.dueDate, today) && (
        <Notice
          tone="warning"
          message={t(
            `invoices.detail.staleDraft.${isInvoice ? 'invoice' : 'quote'}`,
          )}
        />
      )}
      {isInvoice && <StockShortageNotices lines={lines} />}
    </>
  );
}
