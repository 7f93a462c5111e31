import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RankedBar } from '../../../components/charts/RankedBar';
import { Column } from '../../../components/layout/Column';
import { Button } from '../../../components/ui/Button';
import type { IconName } from '../../../components/ui/Icon';
import { type Ranking, toRowFilter } from '../../../domain/reports/ranking';
import { listRankingViews } from '../../../services/reports/rankingView';
import type { Overview } from '../../../services/reports/readOverview';
import { useOpenFigure } from './useOpenFigure';
import { useRankingContext } from './useRankingContext';

const DEFAULT_ROW_COUNT = 5;
const EXPANSION_ROW_COUNT = 20;

const LINK_ICONS: Record<Ranking['link'], IconName> = {
  categoryId: 'help',
  contactId: 'account-outline',
  projectId: 'briefcase-outline',
};

interface RankingListProps {
  overview: Overview;
  ranking: Ranking;
  /** Shows only this many rows, and offers no more. */
  fixedRowCount?: number;
}

/** Ranked bars, each of which opens its transactions. */
export function RankingList({
  overview,
  ranking,
  fixedRowCount,
}: RankingListProps) {
  const { t } = useTranslation();
  const openFigure = useOpenFigure();
  const [rowLimit, setRowLimit] = useState(DEFAULT_ROW_COUNT);
  const hiddenCount = ranking.rows.length - rowLimit;
  // The button would take as much room as one last row.
  const canExpand = fixedRowCount === undefined && hiddenCount > 1;
  const rowCount =
    fixedRowCount ?? (canExpand ? rowLimit : ranking.rows.length);
  const { group, period } = overview;
  const views = listRankingViews(ranking, rowCount, useRankingContext(group));
  return (
    <Column>
      {views.map(({ row, ...view }) => (
        <RankedBar
          key={row.id ?? row.businessId}
          {...view}
          icon={row.icon ?? LINK_ICONS[ranking.link]}
          onPress={() =>
            openFigure(toRowFilter(ranking, row, period), view.label)
          }
        />
      ))}
      {canExpand && (
        <Button
          variant="soft"
          tone="neutral"
          label={t('reports.rankings.showMore', {
            count: Math.min(EXPANSION_ROW_COUNT, hiddenCount),
          })}
          onPress={() => setRowLimit(rowLimit + EXPANSION_ROW_COUNT)}
        />
      )}
    </Column>
  );
}
