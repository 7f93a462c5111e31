import { listProfitAndLossNames } from '../../../domain/figures';
import {
  TAX_BASES,
  TAX_FIGURE_NAMES,
  type TaxSummary,
} from '../../../domain/reports/taxSummary';
import { i18n } from '../../../i18n/i18n';
import type { RankingContext } from '../../reports/rankingView';
import type { Growth, ReportSection } from '../../reports/readReport';
import { describeChange, describeRange } from '../../reports/reportLabels';
import type { ReportBlock } from './reportTemplate';

export function buildProfitAndLossBlock(
  { figures }: ReportSection,
  { group, formatters }: RankingContext,
): ReportBlock {
  return {
    title: i18n.t('reports.profitAndLoss'),
    headings: [i18n.t('money.amount')],
    rows: listProfitAndLossNames(figures).map(name => ({
      label: i18n.t(`money.figures.${name}`),
      cells: [formatters.formatMoney(figures[name], group.currency)],
      isTotal: name === 'profit',
    })),
  };
}

export function buildOutstandingBlock(
  { outstanding }: ReportSection,
  { group, formatters }: RankingContext,
): ReportBlock {
  const getCells = (name: keyof typeof outstanding) => [
    formatters.formatMoney(outstanding[name], group.currency),
  ];
  return {
    title: i18n.t('reports.outstanding.now'),
    headings: [i18n.t('money.amount')],
    rows: [
      {
        label: i18n.t('reports.outstanding.unpaidInvoices'),
        cells: getCells('unpaidInvoices'),
      },
      {
        label: i18n.t('money.figures.pendingIncome'),
        cells: getCells('pendingIncome'),
      },
      {
        label: i18n.t('reports.total'),
        cells: getCells('total'),
        isTotal: true,
      },
    ],
  };
}

export function buildTaxBlock(
  tax: TaxSummary,
  { group, formatters }: RankingContext,
): ReportBlock {
  return {
    title: i18n.t('reports.tax.title'),
    headings: TAX_BASES.map(basis => i18n.t(`reports.tax.${basis}`)),
    rows: TAX_FIGURE_NAMES.map(name => ({
      label: i18n.t(`money.figures.${name}`),
      cells: TAX_BASES.map(basis =>
        formatters.formatMoney(tax[basis][name], group.currency),
      ),
      isTotal: name === 'taxOwed',
    })),
  };
}

export function buildGrowthBlock(
  growth: Growth,
  { group: { currency }, formatters }: RankingContext,
): ReportBlock {
  return {
    title: i18n.t(`reports.pdf.growth.${growth.basis}`),
    headings: [
      describeRange(growth.currentRange, formatters),
      describeRange(growth.earlierRange, formatters),
      i18n.t('reports.growth.change'),
    ],
    rows: growth.changes.map(change => ({
      label: i18n.t(`money.figures.${change.figure}`),
      cells: [
        formatters.formatMoney(change.current, currency),
        formatters.formatMoney(change.earlier, currency),
        describeChange(change, currency, formatters).text,
      ],
    })),
  };
}
