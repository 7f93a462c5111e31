import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { DoughnutChart } from '../../../components/charts/DoughnutChart';
import { Card } from '../../../components/ui/Card';
import { ValueRow } from '../../../components/ui/ValueRow';
import { listRankingSlices } from '../../../services/reports/rankingView';
import type { RankingName } from '../../../services/reports/readReport';
import { RankingList } from '../common/RankingList';
import { useLabeledFigure } from '../common/useLabeledFigure';
import { useRankingContext } from '../common/useRankingContext';
import type { ReportCardProps } from './cardProps';
import { InsetPanel } from './InsetPanel';

interface RankingCardProps extends ReportCardProps {
  name: RankingName;
  /** Shown above a ranking whose rows add up to one of the period's figures. */
  summary?: 'doughnut' | 'total';
}

export function RankingCard({ section, name, summary }: RankingCardProps) {
  const { t } = useTranslation();
  const getLabeledFigure = useLabeledFigure(section);
  const context = useRankingContext(section.group);
  const ranking = section[name];
  const slices = useMemo(
    () => (summary === 'doughnut' ? listRankingSlices(ranking, context) : []),
    [summary, ranking, context],
  );
  if (ranking.rows.length === 0) {
    return null;
  }
  const total = getLabeledFigure(ranking.figure);
  return (
    <Card title={t(`reports.rankings.${name}`)}>
      {slices.length > 1 && (
        <DoughnutChart
          label={total.label}
          total={section.figures[ranking.figure]}
          currency={section.group.currency}
          slices={slices}
        />
      )}
      {summary === 'total' && (
        <InsetPanel>
          <ValueRow {...total} label={t('reports.total')} isTotal />
        </InsetPanel>
      )}
      <RankingList overview={section} ranking={ranking} />
    </Card>
  );
}
