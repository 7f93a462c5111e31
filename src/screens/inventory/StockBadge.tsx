import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/ui/Badge';
import type { Item } from '../../domain/stock/item';
import { getStockLevel, type StockLevel } from '../../domain/stock/itemFigures';
import type { Tone } from '../../theme/colors';

const LEVEL_TONES: Record<StockLevel, Tone> = {
  archived: 'neutral',
  digital: 'info',
  inStock: 'neutral',
  low: 'warning',
  empty: 'negative',
  negative: 'negative',
};

interface StockBadgeProps {
  item: Item;
}

export function StockBadge({ item }: StockBadgeProps) {
  const { t } = useTranslation();
  const level = getStockLevel(item);
  return (
    <Badge tone={LEVEL_TONES[level]} label={t(`inventory.levels.${level}`)} />
  );
}
