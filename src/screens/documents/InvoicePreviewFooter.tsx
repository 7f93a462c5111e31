import { useInvoiceDetails } from '../../state/invoices';
import { InvoiceSendButtons } from './InvoiceSendButtons';

interface InvoicePreviewFooterProps {
  id: string;
}

export function InvoicePreviewFooter({ id }: InvoicePreviewFooterProps) {
  const { data } = useInvoiceDetails(id);
  return data && <InvoiceSendButtons invoice={data.details.invoice} />;
}
