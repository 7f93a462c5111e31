import { memo } from 'react';
import { CardRow } from '../../../components/lists/CardRow';
import { joinDetails } from '../../../components/lists/joinDetails';
import { useBusinessLabel } from '../../../components/lists/useBusinessLabel';
import type { Item } from '../../../domain/stock/item';
import { isCountable } from '../../../domain/stock/itemFigures';
import { useBusiness } from '../../../state/scope';
import { useFormatters } from '../../../state/services';
import { useAppNavigation } from '../../navigation';
import { StockBadge } from '../StockBadge';
import { StockStepper } from '../StockStepper';

interface ItemRowProps {
  item: Item;
}

export const ItemRow = memo(function ItemRow({ item }: ItemRowProps) {
  const { formatUnitPrice } = useFormatters();
  const navigation = useAppNavigation();
  const { baseCurrency } = useBusiness(item.businessId);
  const businessLabel = useBusinessLabel(item.businessId);

  return (
    <CardRow
      title={item.name}
      subtitle={joinDetails([
        formatUnitPrice(item.salePrice, baseCurrency),
        item.sku,
        businessLabel,
      ])}
      // Every level has a badge, so that the row keeps its height when the level changes.
      badges={<StockBadge item={item} />}
      actions={isCountable(item) && <StockStepper item={item} />}
      onPress={() => navigation.navigate('ItemDetail', { id: item.id })}
    />
  );
});
