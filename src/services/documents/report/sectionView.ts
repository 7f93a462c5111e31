import compact from 'lodash/compact';
import type { Business } from '../../../domain/business';
import type { IsoDate } from '../../../domain/dates/isoDate';
import { sumByWeekday } from '../../../domain/reports/spending';
import type { Formatters } from '../../../i18n/formatters';
import { i18n } from '../../../i18n/i18n';
import { lightPalette } from '../../../theme/colors';
import type { ComparisonSection } from '../../reports/readComparison';
import type { ReportSection } from '../../reports/readReport';
import {
  buildComparisonChart,
  buildTrendChart,
  buildWeekdayChart,
} from '../../reports/reportCharts';
import { describeInsights, getTrendTitle } from '../../reports/reportLabels';
import type { SummaryView } from '../pagePartials';
import { buildChartBlock, buildRankingBlock } from './chartBlocks';
import {
  buildGrowthBlock,
  buildOutstandingBlock,
  buildProfitAndLossBlock,
  buildTaxBlock,
} from './figureBlocks';
import type { ReportBlock } from './reportTemplate';
import { buildTaxRateBlocks } from './taxRateBlocks';

interface ReportSource {
  businesses: Business[];
  comparisons: ComparisonSection[];
  formatters: Formatters;
  today: IsoDate;
  countryCode: string;
}

function buildSummary(
  { group, figures }: ReportSection,
  { businesses, formatters }: ReportSource,
): SummaryView {
  const names = businesses
    .filter(({ id }) => group.businessIds.includes(id))
    .map(({ name }) => name);
  return {
    facts: [
      {
        label: i18n.t('reports.pdf.business', { count: names.length }),
        value: names.join(', '),
      },
      { label: i18n.t('money.currency'), value: group.currency },
    ],
    highlight: {
      label: i18n.t('money.figures.profit'),
      value: formatters.formatMoney(figures.profit, group.currency),
    },
  };
}

function listBlocks(
  section: ReportSection,
  source: ReportSource,
): ReportBlock[] {
  const { businesses, comparisons, formatters, today, countryCode } = source;
  const { group, outstanding, tax, trend, growths, days } = section;
  const { currency } = group;
  const context = { group, businesses, formatters, palette: lightPalette };
  const trendChart = buildTrendChart(trend, currency, today, formatters);
  const weekdayChart = buildWeekdayChart(
    sumByWeekday(days, countryCode),
    currency,
    formatters,
  );
  const comparison = comparisons.find(
    candidate =>
      candidate.group.currency === currency && candidate.rows.length > 1,
  );
  return compact([
    buildProfitAndLossBlock(section, context),
    outstanding.total !== 0 && buildOutstandingBlock(section, context),
    tax && buildTaxBlock(tax, context),
    ...(tax ? buildTaxRateBlocks(tax, context) : []),
    buildChartBlock(getTrendTitle(trend), trendChart, context),
    ...growths.map(growth => buildGrowthBlock(growth, context)),
    buildRankingBlock(section, 'incomeCategories', context),
    buildRankingBlock(section, 'clients', context),
    buildRankingBlock(section, 'expenseCategories', context),
    buildRankingBlock(section, 'deductibleCategories', context),
    section.hasSpending &&
      buildChartBlock(
        i18n.t('reports.spending.weekdays'),
        weekdayChart,
        context,
      ),
    buildRankingBlock(section, 'projects', context),
    comparison &&
      buildChartBlock(
        i18n.t('reports.comparison.title'),
        buildComparisonChart(comparison),
        context,
      ),
  ]);
}

/** The pages of one base currency. */
export function buildSectionView(section: ReportSection, source: ReportSource) {
  const insights = describeInsights(
    section.insights,
    section.group.currency,
    source.formatters,
  );
  return {
    summary: buildSummary(section, source),
    insights: Object.values(insights),
    blocks: listBlocks(section, source),
  };
}
