import { useTranslation } from 'react-i18next';
import { QueryContent } from '../../../components/layout/QueryContent';
import { Card } from '../../../components/ui/Card';
import type { Business } from '../../../domain/business';
import type { DateRange } from '../../../domain/dates/isoDate';
import { useComparison } from '../../../state/reports';
import { CurrencySections } from '../common/CurrencySections';
import { ComparisonChart } from './ComparisonChart';

interface ComparisonCardProps {
  businesses: Business[];
  range: DateRange;
}

export function ComparisonCard({ businesses, range }: ComparisonCardProps) {
  const { t } = useTranslation();
  const query = useComparison(businesses, range);
  return (
    <Card
      title={t('reports.comparison.title')}
      subtitle={t('reports.comparison.hint')}
    >
      <QueryContent query={query}>
        {sections => (
          <CurrencySections sections={sections}>
            {section => <ComparisonChart section={section} />}
          </CurrencySections>
        )}
      </QueryContent>
    </Card>
  );
}
