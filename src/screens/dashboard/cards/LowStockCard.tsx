import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { useLowStockItems } from '../../../state/items';
import { useScope } from '../../../state/scope';
import { useAppNavigation } from '../../navigation';
import { CardLink } from './CardLink';
import { PREVIEW_ROW_COUNT } from './cardProps';
import { PreviewRow } from './PreviewRow';

export function LowStockCard() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: items = [] } = useLowStockItems(useScope().businessIds);
  if (items.length === 0) {
    return null;
  }
  return (
    <Card
      gap="md"
      title={t('dashboard.cards.lowStock.title')}
      subtitle={t('dashboard.lowItemCount', { count: items.length })}
      accessory={
        <CardLink
          label={t('dashboard.seeInventory')}
          onPress={() => navigation.navigate('Inventory')}
        />
      }
    >
      {items
        .slice(0, PREVIEW_ROW_COUNT)
        .map(({ id, name, quantity, lowStockThreshold }) => {
          const tone = quantity > 0 ? 'warning' : 'negative';
          return (
            <PreviewRow
              key={id}
              title={name}
              subtitle={t('dashboard.threshold', {
                quantity: lowStockThreshold,
              })}
              icon="package-variant-closed"
              tone={tone}
              onPress={() => navigation.navigate('ItemDetail', { id })}
            >
              <Badge
                label={t('dashboard.quantityLeft', { quantity })}
                tone={tone}
              />
            </PreviewRow>
          );
        })}
    </Card>
  );
}
