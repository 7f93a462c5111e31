import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { QueryContent } from '../../components/layout/QueryContent';
import { RecordListScreen } from '../../components/layout/RecordListScreen';
import { CardList } from '../../components/lists/CardList';
import { NoMatchesState } from '../../components/lists/NoMatchesState';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { EmptyState } from '../../components/ui/EmptyState';
import { SearchBox } from '../../components/ui/SearchBox';
import type { Item } from '../../domain/stock/item';
import { useItems } from '../../state/lookups';
import { useScope } from '../../state/scope';
import { useAppNavigation } from '../navigation';
import { ItemRow } from './list/ItemRow';
import { StockValueCard } from './list/StockValueCard';
import { ITEM_GROUPS, useItemFilter } from './list/useItemFilter';

function renderItem({ item }: ListRenderItemInfo<Item>) {
  return <ItemRow item={item} />;
}

export function InventoryScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useItems(useScope().businessIds);
  const filter = useItemFilter(query.data);

  function handleAdd() {
    // The new item must be in view after saving.
    filter.clearFilters();
    navigation.navigate('ItemEditor', {});
  }

  const emptyState = filter.search ? (
    <NoMatchesState
      title={t('inventory.empty.noMatch')}
      onClearFilters={filter.clearFilters}
    />
  ) : (
    <EmptyState
      icon="package-variant-closed"
      title={t(`inventory.empty.${filter.group}.title`)}
      message={t(`inventory.empty.${filter.group}.message`)}
    />
  );

  return (
    <RecordListScreen
      title={t('more.Inventory.title')}
      toolbar={
        Boolean(query.data?.length) && (
          <>
            <SearchBox
              label={t('inventory.search')}
              value={filter.text}
              onChange={filter.changeText}
            />
            <ChipGroup
              label={t('inventory.show')}
              options={ITEM_GROUPS.map(value => ({
                value,
                label: t(`inventory.groups.${value}`),
              }))}
              value={filter.group}
              onChange={filter.selectGroup}
            />
          </>
        )
      }
      addLabel={t('inventory.add')}
      onAdd={handleAdd}
    >
      <QueryContent query={query}>
        {() => (
          <CardList
            hasFloatingButton
            data={filter.matches}
            scrollResetKey={`${filter.group} ${filter.search}`}
            keyExtractor={item => item.id}
            renderItem={renderItem}
            ListHeaderComponent={<StockValueCard items={filter.matches} />}
            ListEmptyComponent={emptyState}
          />
        )}
      </QueryContent>
    </RecordListScreen>
  );
}
