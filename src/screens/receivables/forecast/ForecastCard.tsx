import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SeriesChart } from '../../../components/charts/SeriesChart';
import { Card } from '../../../components/ui/Card';
import { FigureStrip } from '../../../components/ui/FigureStrip';
import { Notice } from '../../../components/ui/Notice';
import type { Forecast } from '../../../domain/receivables/forecast';
import type { ChartData } from '../../../services/charts/chartData';
import { useFormatters } from '../../../state/services';
import { getAmountTone } from '../../../theme/theme';
import { useAppNavigation } from '../../navigation';

const SERIES = [
  { name: 'moneyIn', kind: 'bar', tone: 'positive' },
  { name: 'moneyOut', kind: 'bar', tone: 'negative' },
  { name: 'runningNet', kind: 'line', tone: 'info' },
] as const;

interface ForecastCardProps {
  forecast: Forecast;
}

export function ForecastCard({ forecast }: ForecastCardProps) {
  const { t } = useTranslation();
  const { formatDate, formatDateRange, formatMoney, formatSignedMoney } =
    useFormatters();
  const navigation = useAppNavigation();
  const { currency, weeks, moneyIn, moneyOut, net, lateAmount } = forecast;
  const title = t('receivables.forecast.chartTitle');
  const chart = useMemo<ChartData>(
    () => ({
      currency,
      points: weeks.map(week => ({
        title: formatDateRange(week),
        axisLabel: formatDate(week.from, 'dayMonth'),
      })),
      series: SERIES.map(({ name, ...style }) => ({
        ...style,
        label: t(`receivables.forecast.${name}`),
        values: weeks.map(week => week[name]),
      })),
    }),
    [currency, weeks, formatDate, formatDateRange, t],
  );

  return (
    <Card title={title} subtitle={formatDateRange(forecast)}>
      <FigureStrip
        figures={[
          {
            label: t('receivables.forecast.moneyIn'),
            value: formatMoney(moneyIn, currency),
          },
          {
            label: t('receivables.forecast.moneyOut'),
            value: formatMoney(moneyOut, currency),
          },
          {
            label: t('receivables.forecast.net'),
            value: formatSignedMoney(net, currency),
            color: getAmountTone(net),
          },
        ]}
      />
      <SeriesChart label={title} chart={chart} />
      {lateAmount > 0 && (
        <Notice
          tone="warning"
          message={t('receivables.forecast.lateNotice', {
            amount: formatMoney(lateAmount, currency),
          })}
        />
      )}
      {moneyOut === 0 && (
        <Notice
          message={t('receivables.forecast.noExpensesNotice')}
          action={{
            label: t('receivables.forecast.openRecurring'),
            onPress: () => navigation.navigate('Recurrences'),
          }}
        />
      )}
    </Card>
  );
}
