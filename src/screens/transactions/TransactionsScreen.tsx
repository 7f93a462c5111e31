import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listTransactionTypeOptions } from '../../components/forms/recordOptions';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { TabScreen } from '../../components/layout/TabScreen';
import { NoMatchesState } from '../../components/lists/NoMatchesState';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { FloatingAddButton } from '../../components/ui/FloatingAddButton';
import { SearchBox } from '../../components/ui/SearchBox';
import { useDebouncedSearch } from '../../components/ui/useDebouncedSearch';
import type { TransactionType } from '../../domain/transactions/transaction';
import { useScope } from '../../state/scope';
import { useToday } from '../../state/today';
import { useAppNavigation } from '../navigation';
import { FilterButton } from './list/FilterButton';
import {
  countActiveFilters,
  EMPTY_FILTER_VALUES,
  toCriteria,
} from './list/filterValues';
import { NoTransactionsState } from './list/NoTransactionsState';
import { TransactionList } from './list/TransactionList';
import { useFilterBusinesses } from './list/useFilterBusinesses';

export function TransactionsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const { yearStart } = useScope();
  const [type, setType] = useState<TransactionType>();
  const [filterValues, setFilterValues] = useState(EMPTY_FILTER_VALUES);
  const { text, search, changeText } = useDebouncedSearch();
  const businessIds = useFilterBusinesses(filterValues.businessId).map(
    ({ id }) => id,
  );
  const isFiltered =
    Boolean(type || search) || countActiveFilters(filterValues) > 0;

  function clearFilters() {
    setType(undefined);
    setFilterValues(EMPTY_FILTER_VALUES);
    changeText('');
  }

  const noMatchState = (
    <NoMatchesState
      title={t('transactions.empty.noMatchTitle')}
      onClearFilters={clearFilters}
    />
  );

  return (
    <TabScreen
      title={t('common.tabs.Transactions')}
      toolbar={
        <>
          <Row>
            <Column isFlexible>
              <SearchBox
                label={t('transactions.search')}
                value={text}
                onChange={changeText}
              />
            </Column>
            <FilterButton values={filterValues} onChange={setFilterValues} />
          </Row>
          <ChipGroup<TransactionType | undefined>
            label={t('transactions.type')}
            value={type}
            onChange={setType}
            options={[
              { value: undefined, label: t('common.all') },
              ...listTransactionTypeOptions(),
            ]}
          />
        </>
      }
    >
      <TransactionList
        filter={{
          ...toCriteria(filterValues, today, yearStart),
          businessIds,
          type,
          search,
        }}
        emptyState={isFiltered ? noMatchState : <NoTransactionsState />}
        hasFloatingButton
      />
      <FloatingAddButton
        label={t('transactions.add')}
        onPress={() => navigation.navigate('TransactionEditor', { type })}
      />
    </TabScreen>
  );
}
