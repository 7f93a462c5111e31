import { useTranslation } from 'react-i18next';
import { NoDataMessage } from '../../../components/charts/NoDataMessage';
import { Card } from '../../../components/ui/Card';
import { CurrencySections } from '../../reports/common/CurrencySections';
import { RankingList } from '../../reports/common/RankingList';
import { type DashboardCardProps, PREVIEW_ROW_COUNT } from './cardProps';

export function TopProjectsCard({ sections }: DashboardCardProps) {
  const { t } = useTranslation();
  if (!sections.some(section => section.hasProjects)) {
    return null;
  }
  const rankedSections = sections.filter(
    ({ projects }) => projects.rows.length > 0,
  );
  return (
    <Card
      title={t('dashboard.cards.topProjects.title')}
      subtitle={t('dashboard.byProfit')}
    >
      {rankedSections.length === 0 && (
        <NoDataMessage message={t('dashboard.noProjectProfit')} />
      )}
      <CurrencySections sections={rankedSections}>
        {section => (
          <RankingList
            overview={section}
            ranking={section.projects}
            fixedRowCount={PREVIEW_ROW_COUNT}
          />
        )}
      </CurrencySections>
    </Card>
  );
}
