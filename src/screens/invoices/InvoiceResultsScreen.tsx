import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../components/layout/StackScreen';
import { EmptyState } from '../../components/ui/EmptyState';
import type { ScreenProps } from '../navigation';
import { InvoiceList } from './list/InvoiceList';
import { UnpaidTotalsCard } from './list/UnpaidTotalsCard';

export function InvoiceResultsScreen({ route }: ScreenProps<'InvoiceResults'>) {
  const { t } = useTranslation();
  const { title, ...filter } = route.params;
  return (
    <StackScreen title={title}>
      <InvoiceList
        filter={filter}
        header={<UnpaidTotalsCard filter={filter} />}
        emptyState={
          <EmptyState
            icon="file-document-outline"
            title={t('invoices.empty.noMatch.invoice')}
            message={t('invoices.empty.noResultsMessage')}
          />
        }
      />
    </StackScreen>
  );
}
