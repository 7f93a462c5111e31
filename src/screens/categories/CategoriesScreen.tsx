import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listTransactionTypeOptions } from '../../components/forms/recordOptions';
import { QueryContent } from '../../components/layout/QueryContent';
import { RecordListScreen } from '../../components/layout/RecordListScreen';
import { CardList } from '../../components/lists/CardList';
import { EmptyState } from '../../components/ui/EmptyState';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import type { TransactionType } from '../../domain/transactions/transaction';
import { useCategories } from '../../state/lookups';
import { useScope } from '../../state/scope';
import { useAppNavigation } from '../navigation';
import { CategoryRow } from './CategoryRow';

export function CategoriesScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useCategories(useScope().businessIds);
  const [type, setType] = useState<TransactionType>('expense');

  return (
    <RecordListScreen
      title={t('more.Categories.title')}
      toolbar={
        <SegmentedControl
          label={t('transactions.type')}
          options={listTransactionTypeOptions()}
          value={type}
          onChange={setType}
        />
      }
      addLabel={t('categories.add')}
      onAdd={() => navigation.navigate('CategoryEditor', { type })}
    >
      <QueryContent query={query}>
        {categories => (
          <CardList
            data={categories.filter(category => category.type === type)}
            scrollResetKey={type}
            keyExtractor={category => category.id}
            renderItem={({ item }) => <CategoryRow category={item} />}
            ListEmptyComponent={
              <EmptyState
                icon="tag-multiple-outline"
                title={t('categories.empty.title')}
                message={t('categories.empty.message')}
              />
            }
            hasFloatingButton
          />
        )}
      </QueryContent>
    </RecordListScreen>
  );
}
