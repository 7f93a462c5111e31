import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { ValueRow } from '../../../components/ui/ValueRow';
import { toDecimalText } from '../../../domain/money/decimal';
import type { ItemDetails } from '../../../domain/stock/item';
import {
  calculateItemValue,
  isCountable,
} from '../../../domain/stock/itemFigures';
import { useBusiness } from '../../../state/scope';
import { useFormatters } from '../../../state/services';
import { useAppNavigation } from '../../navigation';
import { StockBadge } from '../StockBadge';
import { StockStepper } from '../StockStepper';
import { StockValueRow } from '../StockValueRow';

interface StockCardProps {
  item: ItemDetails;
}

export function StockCard({ item }: StockCardProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const navigation = useAppNavigation();
  const { baseCurrency } = useBusiness(item.businessId);
  const canCount = isCountable(item);

  return (
    <Card gap="md">
      {canCount ? (
        <Row>
          <Column gap="xs" isFlexible>
            <Text variant="heading" role="heading">
              {t('inventory.stock')}
            </Text>
            <Row>
              <StockBadge item={item} />
            </Row>
          </Column>
          <StockStepper item={item} />
        </Row>
      ) : (
        <ValueRow
          label={t('inventory.quantity')}
          value={formatNumber(item.quantity)}
        />
      )}
      <StockValueRow
        value={toDecimalText(calculateItemValue(item, baseCurrency))}
        currency={baseCurrency}
      />
      <ValueRow
        label={t('inventory.threshold')}
        value={formatNumber(item.lowStockThreshold)}
      />
      {canCount && (
        <>
          <Button
            variant="soft"
            icon="package-variant-closed-plus"
            label={t('inventory.restock.action')}
            onPress={() =>
              navigation.navigate('RestockEditor', {
                businessId: item.businessId,
                itemId: item.id,
              })
            }
          />
          <Text variant="caption" color="textSecondary">
            {t(
              item.isRestocked
                ? 'inventory.quantityHints.restocked'
                : 'inventory.quantityHints.neverRestocked',
            )}
          </Text>
        </>
      )}
    </Card>
  );
}
