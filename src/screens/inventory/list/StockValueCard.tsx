import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../components/lists/joinDetails';
import { Card } from '../../../components/ui/Card';
import { ValueRow } from '../../../components/ui/ValueRow';
import type { Item } from '../../../domain/stock/item';
import { sumItemValues } from '../../../domain/stock/itemFigures';
import { useScope } from '../../../state/scope';
import { useFormatters } from '../../../state/services';

interface StockValueCardProps {
  items: Item[];
}

/** Renders nothing unless one of `items` is physical. */
export function StockValueCard({ items }: StockValueCardProps) {
  const { t } = useTranslation();
  const { formatUnitPrice } = useFormatters();
  const { currencyGroups } = useScope();
  const totals = useMemo(
    () => sumItemValues(items, currencyGroups),
    [items, currencyGroups],
  );

  return (
    totals.length > 0 && (
      <Card gap="sm">
        {totals.map(({ value, currency }) => (
          <ValueRow
            key={currency}
            label={joinDetails([
              t('inventory.stockValue'),
              totals.length > 1 && currency,
            ])}
            value={formatUnitPrice(value, currency)}
            isTotal
          />
        ))}
      </Card>
    )
  );
}
