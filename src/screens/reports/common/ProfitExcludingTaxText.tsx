import { useTranslation } from 'react-i18next';
import { Text, type TextProps } from '../../../components/ui/Text';
import { type Figures, hasRecordedTax } from '../../../domain/figures';
import { useFormatters } from '../../../state/services';

interface ProfitExcludingTaxTextProps extends TextProps {
  figures: Figures;
  currency: string;
}

/** The caption under a profit. Renders nothing where no tax is recorded. */
export function ProfitExcludingTaxText({
  figures,
  currency,
  ...textProps
}: ProfitExcludingTaxTextProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    hasRecordedTax(figures) && (
      <Text variant="caption" {...textProps}>
        {t('reports.excludingTax', {
          amount: formatMoney(figures.profitExcludingTax, currency),
        })}
      </Text>
    )
  );
}
