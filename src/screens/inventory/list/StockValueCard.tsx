import { memo, useMemo } from 'react';
import { Card } from '../../../components/ui/Card';
import type { Item } from '../../../domain/stock/item';
import { sumItemValues } from '../../../domain/stock/itemFigures';
import { useScope } from '../../../state/scope';
import { StockValueRow } from '../StockValueRow';

interface StockValueCardProps {
  items: Item[];
}

/** Renders nothing unless one of `items` is physical. */
export const StockValueCard = memo(function StockValueCard({
  items,
}: StockValueCardProps) {
  const { currencyGroups } = useScope();
  const totals = useMemo(
    () => sumItemValues(items, currencyGroups),
    [items, currencyGroups],
  );

  return (
    totals.length > 0 && (
      <Card gap="sm">
        {totals.map(total => (
          <StockValueRow key={total.currency} {...total} isTotal />
        ))}
      </Card>
    )
  );
});
