import { useTranslation } from 'react-i18next';
import { QueryContent } from '../../components/layout/QueryContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { Toolbar } from '../../components/layout/Toolbar';
import { SearchBox } from '../../components/ui/SearchBox';
import { useDebouncedSearch } from '../../components/ui/useDebouncedSearch';
import { useAgingReport } from '../../state/receivables';
import { ClientBalanceList } from './aging/ClientBalanceList';
import { ScopeToolbar } from './ScopeToolbar';
import { useCurrencyGroup } from './useCurrencyGroup';

const MIN_SEARCHABLE_CLIENT_COUNT = 10;

export function ReceivablesScreen() {
  const { t } = useTranslation();
  const { group, selectCurrency } = useCurrencyGroup();
  const { text, search, changeText } = useDebouncedSearch();
  const query = useAgingReport(group);
  const clientCount = query.data?.clients.length ?? 0;

  return (
    <StackScreen title={t('receivables.title')}>
      <ScopeToolbar
        currency={group.currency}
        onCurrencyChange={selectCurrency}
      />
      {(clientCount >= MIN_SEARCHABLE_CLIENT_COUNT || text !== '') && (
        <Toolbar>
          <SearchBox
            label={t('receivables.searchClients')}
            value={text}
            onChange={changeText}
          />
        </Toolbar>
      )}
      <QueryContent query={query}>
        {report => <ClientBalanceList report={report} search={search} />}
      </QueryContent>
    </StackScreen>
  );
}
