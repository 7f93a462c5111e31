import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/layout/Column';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import type { Overview } from '../../../services/reports/readOverview';
import { useAppNavigation } from '../../navigation';
import { CurrencySections } from '../../reports/common/CurrencySections';
import { RankingList } from '../../reports/common/RankingList';
import { CardLink } from './CardLink';
import { type DashboardCardProps, PREVIEW_ROW_COUNT } from './cardProps';

function listRankings({ incomeCategories, expenseCategories }: Overview) {
  return [incomeCategories, expenseCategories].filter(
    ({ rows }) => rows.length > 0,
  );
}

export function TopCategoriesCard({ sections }: DashboardCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const rankedSections = sections.filter(
    section => listRankings(section).length > 0,
  );
  if (rankedSections.length === 0) {
    return null;
  }
  return (
    <Card
      title={t('dashboard.cards.topCategories.title')}
      accessory={
        <CardLink
          label={t('dashboard.seeReports')}
          onPress={() => navigation.navigate('Reports')}
        />
      }
    >
      <CurrencySections sections={rankedSections}>
        {section =>
          listRankings(section).map(ranking => (
            <Column key={ranking.figure} gap="sm">
              <Text variant="label" color="textSecondary">
                {t(`money.figures.${ranking.figure}`)}
              </Text>
              <RankingList
                overview={section}
                ranking={ranking}
                fixedRowCount={PREVIEW_ROW_COUNT}
              />
            </Column>
          ))
        }
      </CurrencySections>
    </Card>
  );
}
