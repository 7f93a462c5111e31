import { TabScreen } from '../../components/layout/TabScreen';

export function InvoicesScreen() {
  return <TabScreen title="Invoices" />;
}
