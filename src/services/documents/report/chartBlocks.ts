import { i18n } from '../../../i18n/i18n';
import { type ChartData, hasChartValues } from '../../charts/chartData';
import {
  listRankingSlices,
  listRankingViews,
  type RankingContext,
} from '../../reports/rankingView';
import type { RankingName, ReportSection } from '../../reports/readReport';
import { buildChartView, buildDoughnutView } from './chartViews';
import type { ReportBlock, ReportRow } from './reportTemplate';

const TOP_ROW_COUNT = 15;

/** A chart above the table of its exact values, because a PDF has no tap readout. */
export function buildChartBlock(
  title: string,
  chart: ChartData,
  { formatters }: RankingContext,
): ReportBlock | null {
  if (!hasChartValues(chart)) {
    return null;
  }
  const rows = chart.points
    .map((point, index) => ({
      label: point.title,
      amounts: chart.series.map(({ values }) => values[index] ?? 0),
    }))
    .filter(({ amounts }) => amounts.some(amount => amount !== 0))
    .map(({ label, amounts }) => ({
      label,
      cells: amounts.map(amount =>
        formatters.formatMoney(amount, chart.currency),
      ),
    }));
  return {
    title,
    chart: buildChartView(chart, formatters),
    headings: chart.series.map(({ label }) => label),
    rows,
  };
}

/** Categories are printed in full with their total. Clients and projects are limited to `TOP_ROW_COUNT`. */
export function buildRankingBlock(
  section: ReportSection,
  name: RankingName,
  context: RankingContext,
): ReportBlock | null {
  const ranking = section[name];
  const rowCount = ranking.rows.length;
  if (rowCount === 0) {
    return null;
  }
  const isByCategory = ranking.link === 'categoryId';
  const views = listRankingViews(
    ranking,
    isByCategory ? rowCount : TOP_ROW_COUNT,
    context,
  );
  const rows: ReportRow[] = views.map(
    ({ label, detail, share, value, ratio, color }) => ({
      label: detail ? `${label} (${detail})` : label,
      cells: [share ?? '', value],
      bar: { percent: Math.round(ratio * 100), color },
    }),
  );
  if (isByCategory) {
    const total = context.formatters.formatMoney(
      section.figures[ranking.figure],
      section.group.currency,
    );
    rows.push({
      label: i18n.t('reports.total'),
      cells: ['', total],
      isTotal: true,
    });
  }
  const hasDoughnut =
    name === 'incomeCategories' || name === 'expenseCategories';
  return {
    title: i18n.t(`reports.rankings.${name}`),
    note:
      views.length < rowCount
        ? i18n.t('reports.pdf.topRows', { shownCount: views.length, rowCount })
        : undefined,
    doughnut: hasDoughnut
      ? buildDoughnutView(listRankingSlices(ranking, context))
      : null,
    headings: ['', i18n.t('money.amount')],
    rows,
  };
}
