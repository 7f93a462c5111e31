import times from 'lodash/times';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Row } from '../../../components/layout/Row';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { DAYS_PER_WEEK } from '../../../domain/dates/intervals';
import { getDayOfMonth, type IsoDate } from '../../../domain/dates/isoDate';
import { listWeekDates } from '../../../domain/dates/week';
import {
  type CalendarDay,
  MAX_SPENDING_LEVEL,
} from '../../../domain/reports/spending';
import { useFormatters, useServices } from '../../../state/services';
import { radii, sizes, spacing } from '../../../theme/scales';
import { getColor, type Theme } from '../../../theme/theme';

// For levels 1 and up. The strongest still gives text a contrast of 4.5:1 in both themes.
const LEVEL_ALPHA_HEXES = ['2E', '5C', '94', 'D1'];

export const MIN_GRID_WIDTH = DAYS_PER_WEEK * sizes.touchTarget;

function getLevelColor({ theme, $level }: { theme: Theme; $level: number }) {
  return $level === 0
    ? theme.colors.inset
    : theme.tones.negative.vivid + LEVEL_ALPHA_HEXES[$level - 1];
}

interface CalendarGridProps {
  weeks: (CalendarDay | null)[][];
  currency: string;
  selectedDate: IsoDate | undefined;
  onSelect: (date: IsoDate) => void;
}

export function CalendarGrid({
  weeks,
  currency,
  selectedDate,
  onSelect,
}: CalendarGridProps) {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatNumber } = useFormatters();
  const { countryCode } = useServices().locale;

  function renderDay({ date, expenses, level }: CalendarDay) {
    return (
      <DayButton
        aria-label={`${formatDate(date)}: ${formatMoney(expenses, currency)}`}
        onPress={() => onSelect(date)}
      >
        <DayTile $level={level} $isSelected={date === selectedDate}>
          <Text variant="small" color={level === 0 ? 'textSecondary' : 'text'}>
            {formatNumber(getDayOfMonth(date))}
          </Text>
        </DayTile>
      </DayButton>
    );
  }

  return (
    <Grid>
      <Row gap="none" aria-hidden>
        {listWeekDates(countryCode).map(date => (
          <Cell key={date}>
            <Text
              variant="tab"
              color="textMuted"
              align="center"
              numberOfLines={1}
            >
              {formatDate(date, 'shortWeekday')}
            </Text>
          </Cell>
        ))}
      </Row>
      {weeks.map((week, rowIndex) => (
        <Row key={rowIndex} gap="none">
          {week.map((day, columnIndex) => (
            <Cell key={columnIndex}>{day && renderDay(day)}</Cell>
          ))}
        </Row>
      ))}
      <Legend gap="xs" aria-hidden>
        <Text variant="caption" color="textSecondary">
          {t('reports.spending.less')}
        </Text>
        {times(MAX_SPENDING_LEVEL + 1, level => (
          <LegendKey key={level} $level={level} />
        ))}
        <Text variant="caption" color="textSecondary">
          {t('reports.spending.more')}
        </Text>
      </Legend>
    </Grid>
  );
}

// In a narrow card the grid extends into the padding, equally on both sides.
const Grid = styled.View`
  width: 100%;
  min-width: ${MIN_GRID_WIDTH}px;
  align-self: center;
`;

const Cell = styled.View`
  flex: 1;
`;

const DayButton = styled(Touchable)`
  padding: ${spacing.xs / 2}px;
`;

const DayTile = styled.View<{ $level: number; $isSelected: boolean }>`
  min-height: ${sizes.touchTarget - spacing.xs}px;
  align-items: center;
  justify-content: center;
  border-width: ${({ $isSelected }) => ($isSelected ? 2 : 0)}px;
  border-color: ${getColor('text')};
  border-radius: ${radii.control}px;
  background-color: ${getLevelColor};
`;

const Legend = styled(Row)`
  justify-content: center;
  margin-top: ${spacing.md}px;
`;

const LegendKey = styled.View<{ $level: number }>`
  width: ${spacing.lg}px;
  height: ${spacing.lg}px;
  border-radius: ${spacing.xs}px;
  background-color: ${getLevelColor};
`;
