import { ScreenLoader } from '../../components/layout/ScreenLoader';
import { useInvoiceDetails } from '../../state/invoices';
import type { ScreenProps } from '../navigation';
import { InvoiceView } from './detail/InvoiceView';

export function InvoiceDetailScreen({ route }: ScreenProps<'InvoiceDetail'>) {
  return (
    <ScreenLoader query={useInvoiceDetails(route.params.id)}>
      {data => <InvoiceView key={data.details.invoice.id} {...data} />}
    </ScreenLoader>
  );
}
