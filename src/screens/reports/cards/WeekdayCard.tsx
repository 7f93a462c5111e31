import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SeriesChart } from '../../../components/charts/SeriesChart';
import { Card } from '../../../components/ui/Card';
import { sumByWeekday } from '../../../domain/reports/spending';
import { buildWeekdayChart } from '../../../services/reports/reportCharts';
import { useFormatters, useServices } from '../../../state/services';
import type { ReportCardProps } from './cardProps';

export function WeekdayCard({ section: { days, group } }: ReportCardProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { countryCode } = useServices().locale;
  const chart = useMemo(
    () =>
      buildWeekdayChart(
        sumByWeekday(days, countryCode),
        group.currency,
        formatters,
      ),
    [days, countryCode, group.currency, formatters],
  );
  const title = t('reports.spending.weekdays');
  return (
    <Card title={title} subtitle={t('reports.spending.weekdaysHint')}>
      <SeriesChart label={title} chart={chart} />
    </Card>
  );
}
