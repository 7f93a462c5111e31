import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { useAppNavigation } from '../../navigation';

export function NoInvoicesState() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="file-document-outline"
      title={t('invoices.empty.title')}
      message={t('invoices.empty.message')}
    >
      <Button
        label={t('invoices.empty.action')}
        onPress={() => navigation.navigate('InvoiceEditor', {})}
      />
    </EmptyState>
  );
}
