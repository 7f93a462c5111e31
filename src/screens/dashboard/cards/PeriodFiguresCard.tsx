import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/layout/Column';
import { CurrencySections } from '../../reports/common/CurrencySections';
import type { DashboardCardProps } from './cardProps';
import { FigureTileGrid } from './FigureTileGrid';

export function PeriodFiguresCard({ sections }: DashboardCardProps) {
  const { t } = useTranslation();
  return (
    <Column role="group" aria-label={t('dashboard.cards.profitAndLoss.title')}>
      <CurrencySections sections={sections}>
        {section => <FigureTileGrid overview={section} />}
      </CurrencySections>
    </Column>
  );
}
