import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../components/lists/joinDetails';
import { Card } from '../../../components/ui/Card';
import { Divider } from '../../../components/ui/Divider';
import { FigureStrip } from '../../../components/ui/FigureStrip';
import { ValueRow } from '../../../components/ui/ValueRow';
import type { ItemDetails } from '../../../domain/stock/item';
import { calculateMargin } from '../../../domain/stock/itemFigures';
import { useBusiness } from '../../../state/scope';
import { useFormatters } from '../../../state/services';
import { getAmountTone } from '../../../theme/theme';

interface SalesCardProps {
  item: ItemDetails;
}

export function SalesCard({ item }: SalesCardProps) {
  const { t } = useTranslation();
  const { formatNumber, formatPercent, formatUnitPrice } = useFormatters();
  const { baseCurrency } = useBusiness(item.businessId);
  const margin = calculateMargin(item);

  return (
    <Card gap="md">
      <FigureStrip
        figures={[
          {
            label: t('inventory.salePrice'),
            value: formatUnitPrice(item.salePrice, baseCurrency),
          },
          {
            label: t('inventory.unitCost'),
            value: formatUnitPrice(item.unitCost, baseCurrency),
          },
          {
            label: t('inventory.unitsSold'),
            value: formatNumber(item.unitsSold),
          },
        ]}
      />
      {margin && (
        <>
          <Divider />
          <ValueRow
            label={t('inventory.margin')}
            value={joinDetails([
              formatUnitPrice(margin.amount, baseCurrency),
              formatPercent(margin.ratio),
            ])}
            color={getAmountTone(margin.ratio)}
          />
        </>
      )}
    </Card>
  );
}
