import { memo } from 'react';
import { Card } from '../../components/ui/Card';
import {
  describeRange,
  getTrendTitle,
} from '../../services/reports/reportLabels';
import { useBusinesses } from '../../state/scope';
import { useFormatters } from '../../state/services';
import type { ReportCardProps } from './cards/cardProps';
import { ComparisonCard } from './cards/ComparisonCard';
import { GrowthCard } from './cards/GrowthCard';
import { ProfitAndLossCard } from './cards/ProfitAndLossCard';
import { RankingCard } from './cards/RankingCard';
import { SpendingCalendarCard } from './cards/SpendingCalendarCard';
import { TaxSummaryCard } from './cards/TaxSummaryCard';
import { WeekdayCard } from './cards/WeekdayCard';
import { FiguresOverTimeChart } from './common/FiguresOverTimeChart';

/** A card with nothing to show renders nothing. */
export const DetailCards = memo(function DetailCards({
  section,
}: ReportCardProps) {
  const formatters = useFormatters();
  const businesses = useBusinesses();
  const { group, period, trend, hasSpending } = section;
  const trendTitle = getTrendTitle(trend);
  return (
    <>
      <Card
        title={trendTitle}
        subtitle={describeRange(trend.range, formatters)}
      >
        <FiguresOverTimeChart label={trendTitle} group={group} trend={trend} />
      </Card>
      <ProfitAndLossCard section={section} />
      <TaxSummaryCard section={section} />
      <GrowthCard section={section} />
      <RankingCard
        section={section}
        name="incomeCategories"
        summary="doughnut"
      />
      <RankingCard section={section} name="clients" />
      <RankingCard
        section={section}
        name="expenseCategories"
        summary="doughnut"
      />
      {hasSpending && <SpendingCalendarCard section={section} />}
      {hasSpending && <WeekdayCard section={section} />}
      <RankingCard
        section={section}
        name="deductibleCategories"
        summary="total"
      />
      <RankingCard section={section} name="projects" />
      {businesses.length > 1 && (
        <ComparisonCard businesses={businesses} range={period} />
      )}
    </>
  );
});
