import { useTranslation } from 'react-i18next';
import { ValueRow } from '../../components/ui/ValueRow';
import { Decimal, type DecimalText } from '../../domain/money/decimal';
import { useFormatters } from '../../state/services';

interface StockValueRowProps {
  value: DecimalText;
  currency: string;
  isTotal?: boolean;
}

export function StockValueRow({
  value,
  currency,
  isTotal,
}: StockValueRowProps) {
  const { t } = useTranslation();
  const { formatUnitPrice } = useFormatters();
  // The formatter would print a larger value with wrong digits.
  const isExact = Decimal(value).lte(Number.MAX_SAFE_INTEGER);

  return (
    <ValueRow
      label={t('inventory.stockValue')}
      value={
        isExact
          ? formatUnitPrice(value, currency)
          : t('inventory.valueTooLarge')
      }
      isTotal={isTotal}
    />
  );
}
