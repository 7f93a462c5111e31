import { useMemo, useState } from 'react';
import { useDebouncedSearch } from '../../../components/ui/useDebouncedSearch';
import type { Item } from '../../../domain/stock/item';
import { matchesSearch } from '../../../domain/text';

export const ITEM_GROUPS = ['all', 'low', 'archived'] as const;
type ItemGroup = (typeof ITEM_GROUPS)[number];

export function useItemFilter(items: Item[] | undefined) {
  const { text, search, changeText } = useDebouncedSearch();
  const [group, setGroup] = useState<ItemGroup>('all');
  // Counting an item up must not remove its row, or the next tap would hit another item.
  const [retainedIds, setRetainedIds] = useState(new Set<string>());

  const matches = useMemo(
    () =>
      (items ?? []).filter(
        item =>
          item.isArchived === (group === 'archived') &&
          (group !== 'low' || item.isLowStock || retainedIds.has(item.id)) &&
          matchesSearch(`${item.name} ${item.sku ?? ''}`, search),
      ),
    [items, group, retainedIds, search],
  );

  function selectGroup(nextGroup: ItemGroup) {
    setGroup(nextGroup);
    setRetainedIds(
      new Set(items?.filter(item => item.isLowStock).map(item => item.id)),
    );
  }

  function clearFilters() {
    setGroup('all');
    changeText('');
  }

  return {
    matches,
    text,
    search,
    group,
    changeText,
    selectGroup,
    clearFilters,
  };
}
