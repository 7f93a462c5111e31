import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SeriesChart } from '../../../components/charts/SeriesChart';
import { Column } from '../../../components/layout/Column';
import { ValueRow } from '../../../components/ui/ValueRow';
import type { FigureName } from '../../../domain/figures';
import { TREND_FIGURE_NAMES } from '../../../domain/reports/trend';
import type { ComparisonSection } from '../../../services/reports/readComparison';
import { buildComparisonChart } from '../../../services/reports/reportCharts';
import { useFormatters } from '../../../state/services';
import { getAmountTone } from '../../../theme/theme';
import { useOpenFigure } from '../common/useOpenFigure';

interface ComparisonChartProps {
  section: ComparisonSection;
}

/** The businesses of one base currency as bars, followed by the profit of each. */
export function ComparisonChart({ section }: ComparisonChartProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const openFigure = useOpenFigure();
  const chart = useMemo(() => buildComparisonChart(section), [section]);
  const { group, range, rows } = section;

  function openBusinessFigure(
    rowIndex: number,
    figure: FigureName | undefined,
  ) {
    const row = rows[rowIndex];
    if (row && figure) {
      openFigure({ businessIds: [row.id], range, figure }, row.name);
    }
  }

  return (
    <>
      <SeriesChart
        label={t('reports.comparison.title')}
        chart={chart}
        onOpenValue={(rowIndex, seriesIndex) =>
          openBusinessFigure(rowIndex, TREND_FIGURE_NAMES[seriesIndex])
        }
      />
      <Column gap="none">
        {rows.map(({ id, name, profit }, rowIndex) => (
          <ValueRow
            key={id}
            label={name}
            value={formatMoney(profit, group.currency)}
            color={getAmountTone(profit)}
            onPress={() => openBusinessFigure(rowIndex, 'profit')}
          />
        ))}
      </Column>
    </>
  );
}
