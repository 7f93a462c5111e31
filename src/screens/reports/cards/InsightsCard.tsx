import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { getPeriod } from '../../../domain/dates/period';
import { describeInsights } from '../../../services/reports/reportLabels';
import { useFormatters } from '../../../state/services';
import { FigureTile } from '../common/FigureTile';
import { useOpenFigure } from '../common/useOpenFigure';
import type { ReportCardProps } from './cardProps';

export function InsightsCard({ section }: ReportCardProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const openFigure = useOpenFigure();
  if (section.isEmpty) {
    return (
      <Card>
        <EmptyState
          icon="chart-box-outline"
          title={t('reports.empty.title')}
          message={t('reports.empty.message')}
        />
      </Card>
    );
  }

  const { businessIds, currency } = section.group;
  const { bestDay } = section.insights;
  const tiles = describeInsights(section.insights, currency, formatters);
  const openBestDay = bestDay
    ? () =>
        openFigure({
          businessIds,
          range: getPeriod('day', bestDay.date),
          figure: 'income',
        })
    : undefined;
  return (
    <Card title={t('reports.insights.title')} gap="md">
      <Column gap="sm">
        <Row align="stretch" canWrap>
          <FigureTile
            {...tiles.averageIncome}
            variant="tinted"
            icon="arrow-down"
            tone="positive"
          />
          <FigureTile
            {...tiles.averageExpenses}
            variant="tinted"
            icon="arrow-up"
            tone="negative"
          />
        </Row>
        <Row align="stretch" canWrap>
          <FigureTile
            {...tiles.margin}
            variant="tinted"
            icon="percent-outline"
            tone="info"
          />
          <FigureTile
            {...tiles.bestDay}
            variant="tinted"
            icon="star-outline"
            tone="warning"
            onPress={openBestDay}
          />
        </Row>
      </Column>
    </Card>
  );
}
