import type { TaxRateTotal } from '../../domain/reports/taxSummary';
import type { Formatters } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';

export function getTaxRateLabel(
  { taxPct }: TaxRateTotal,
  { formatNumber }: Formatters,
): string {
  return taxPct === null
    ? i18n.t('reports.tax.noRate')
    : i18n.t('money.tax.percent', { rate: formatNumber(taxPct) });
}
