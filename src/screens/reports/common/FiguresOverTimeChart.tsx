import { useMemo } from 'react';
import { SeriesChart } from '../../../components/charts/SeriesChart';
import type { CurrencyGroup } from '../../../domain/business';
import { type Trend, TREND_FIGURE_NAMES } from '../../../domain/reports/trend';
import { buildTrendChart } from '../../../services/reports/reportCharts';
import { useFormatters } from '../../../state/services';
import { useToday } from '../../../state/today';
import { useOpenFigure } from './useOpenFigure';

interface FiguresOverTimeChartProps {
  label: string;
  group: CurrencyGroup;
  trend: Trend;
}

export function FiguresOverTimeChart({
  label,
  group,
  trend,
}: FiguresOverTimeChartProps) {
  const formatters = useFormatters();
  const today = useToday();
  const openFigure = useOpenFigure();
  const { currency, businessIds } = group;
  const chart = useMemo(
    () => buildTrendChart(trend, currency, today, formatters),
    [trend, currency, today, formatters],
  );

  function openValue(pointIndex: number, seriesIndex: number) {
    const range = trend.points[pointIndex];
    const figure = TREND_FIGURE_NAMES[seriesIndex];
    if (range && figure) {
      openFigure({ businessIds, range, figure });
    }
  }

  return <SeriesChart label={label} chart={chart} onOpenValue={openValue} />;
}
