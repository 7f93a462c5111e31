import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/ui/Card';
import { CurrencySections } from '../../reports/common/CurrencySections';
import { FiguresOverTimeChart } from '../../reports/common/FiguresOverTimeChart';
import type { DashboardCardProps } from './cardProps';

export function IncomeVersusExpensesCard({ sections }: DashboardCardProps) {
  const { t } = useTranslation();
  // The figures above do not wait for the chart to redraw.
  const deferredSections = useDeferredValue(sections);
  const title = t('dashboard.cards.incomeVersusExpenses.title');
  const unit = deferredSections[0]?.trend.unit ?? 'day';
  return (
    <Card title={title} subtitle={t(`dashboard.chartHint.${unit}`)}>
      <CurrencySections sections={deferredSections}>
        {({ group, trend }) => (
          <FiguresOverTimeChart label={title} group={group} trend={trend} />
        )}
      </CurrencySections>
    </Card>
  );
}
