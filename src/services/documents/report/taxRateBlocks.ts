import { sumAmounts } from '../../../domain/money/money';
import type {
  TaxRateTotal,
  TaxSummary,
} from '../../../domain/reports/taxSummary';
import { i18n } from '../../../i18n/i18n';
import type { RankingContext } from '../../reports/rankingView';
import { getTaxRateLabel } from '../../reports/taxRateLabel';
import type { ReportBlock } from './reportTemplate';

const COLUMNS = ['net', 'tax'] as const;

export function buildTaxRateBlocks(
  { rates }: TaxSummary,
  { group, formatters }: RankingContext,
): ReportBlock[] {
  const formatSums = (totals: TaxRateTotal[]) =>
    COLUMNS.map(column =>
      formatters.formatMoney(
        sumAmounts(totals.map(total => total[column])),
        group.currency,
      ),
    );
  const tables = [
    ['paymentDate', rates.paymentDate.taxCollected ?? []],
    ['invoiceDate', rates.invoiceDate.taxCollected ?? []],
    ['purchases', rates.paymentDate.taxOnPurchases ?? []],
  ] as const;
  return tables
    .filter(([, totals]) => totals.length > 0)
    .map(([name, totals]) => ({
      title: i18n.t(`reports.tax.byRate.${name}`),
      headings: [i18n.t('reports.tax.net'), i18n.t('documents.tax')],
      rows: [
        ...totals.map(total => ({
          label: getTaxRateLabel(total, formatters),
          cells: formatSums([total]),
        })),
        {
          label: i18n.t('reports.total'),
          cells: formatSums(totals),
          isTotal: true,
        },
      ],
    }));
}
