import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Column } from '../../../components/layout/Column';
import { GradientPanel } from '../../../components/layout/GradientPanel';
import { Row } from '../../../components/layout/Row';
import { FigureText } from '../../../components/ui/FigureText';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { getPeriod } from '../../../domain/dates/period';
import { useFormatters } from '../../../state/services';
import { useToday } from '../../../state/today';
import { radii, sizes, spacing } from '../../../theme/scales';
import { ProfitExcludingTaxText } from '../../reports/common/ProfitExcludingTaxText';
import { useOpenFigure } from '../../reports/common/useOpenFigure';
import type { DashboardCardProps } from './cardProps';

export function TodayProfitCard({ sections }: DashboardCardProps) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const today = useToday();
  const openFigure = useOpenFigure();
  const title = t('dashboard.cards.todayProfit.title');
  return (
    <Panel role="group" aria-label={title}>
      <Header canWrap>
        <Text variant="bodyStrong" color="onHeader" role="heading">
          {title}
        </Text>
        <Text variant="caption" color="onHeader">
          {formatDate(today, 'weekdayDayMonth')}
        </Text>
      </Header>
      {sections.map(({ group: { currency, businessIds }, todayFigures }) => {
        const profit = formatMoney(todayFigures.profit, currency);
        return (
          <Column key={currency} gap="none">
            <ProfitButton
              aria-label={`${title} ${profit}`}
              onPress={() =>
                openFigure({
                  businessIds,
                  range: getPeriod('day', today),
                  figure: 'profit',
                })
              }
            >
              <Column isFlexible>
                <FigureText
                  variant={sections.length > 1 ? 'title' : 'display'}
                  color="onHeader"
                >
                  {profit}
                </FigureText>
              </Column>
              <Icon name="chevron-right" color="onHeader" />
            </ProfitButton>
            <ProfitExcludingTaxText
              figures={todayFigures}
              currency={currency}
              color="onHeader"
            />
          </Column>
        );
      })}
    </Panel>
  );
}

const Panel = styled(GradientPanel)`
  overflow: hidden;
  padding: ${spacing.lg}px ${spacing.lg}px ${spacing.md}px;
  border-radius: ${radii.card}px;
`;

const Header = styled(Row)`
  justify-content: space-between;
`;

const ProfitButton = styled(Touchable)`
  min-height: ${sizes.touchTarget}px;
  flex-direction: row;
  align-items: center;
`;
