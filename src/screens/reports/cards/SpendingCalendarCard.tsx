import findLast from 'lodash/findLast';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Stepper } from '../../../components/ui/Stepper';
import { Text } from '../../../components/ui/Text';
import { ValueRow } from '../../../components/ui/ValueRow';
import { splitRange } from '../../../domain/dates/intervals';
import { isInRange, type IsoDate } from '../../../domain/dates/isoDate';
import { getPeriod } from '../../../domain/dates/period';
import { listCalendarWeeks } from '../../../domain/reports/spending';
import { useFormatters, useServices } from '../../../state/services';
import { sizes } from '../../../theme/scales';
import { useOpenFigure } from '../common/useOpenFigure';
import { CalendarGrid, MIN_GRID_WIDTH } from './CalendarGrid';
import type { ReportCardProps } from './cardProps';
import { InsetPanel } from './InsetPanel';

/** One month of the period at a time, starting with the latest that has spending. */
export function SpendingCalendarCard({
  section: { group, period, days },
}: ReportCardProps) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const { countryCode } = useServices().locale;
  const openFigure = useOpenFigure();
  const isEdgeToEdge =
    useWindowDimensions().width < MIN_GRID_WIDTH + 2 * sizes.gutter;
  const [steppedDate, setSteppedDate] = useState<IsoDate>();
  const [selectedDate, setSelectedDate] = useState<IsoDate>();

  const latestDate = findLast(days, day => day.expenses > 0)?.date ?? period.to;
  const shownDate =
    steppedDate && isInRange(steppedDate, period) ? steppedDate : latestDate;
  const months = splitRange(period, 'month');
  const monthIndex = months.findIndex(month => isInRange(shownDate, month));
  const weeks = listCalendarWeeks(
    days,
    months[monthIndex] ?? period,
    countryCode,
  );
  const selectedDay = weeks
    .flat()
    .find(day => day !== null && day.date === selectedDate);

  return (
    <Card
      title={t('reports.spending.calendar')}
      subtitle={t('reports.spending.calendarHint')}
      gap="md"
      style={isEdgeToEdge && edgeToEdgeStyle}
    >
      {months.length > 1 && (
        <Stepper
          previousLabel={t('reports.spending.previousMonth')}
          nextLabel={t('reports.spending.nextMonth')}
          hasPrevious={monthIndex > 0}
          hasNext={monthIndex < months.length - 1}
          onStep={direction =>
            setSteppedDate(months[monthIndex + direction]?.from)
          }
        >
          <Text variant="bodyStrong" align="center">
            {formatDate(shownDate, 'monthYear')}
          </Text>
        </Stepper>
      )}
      <CalendarGrid
        weeks={weeks}
        currency={group.currency}
        selectedDate={selectedDate}
        onSelect={setSelectedDate}
      />
      {selectedDay && (
        <InsetPanel>
          <ValueRow
            label={formatDate(selectedDay.date, 'weekdayDayMonth')}
            value={formatMoney(selectedDay.expenses, group.currency)}
            onPress={() =>
              openFigure({
                businessIds: group.businessIds,
                range: getPeriod('day', selectedDay.date),
                figure: 'expenses',
              })
            }
          />
        </InsetPanel>
      )}
    </Card>
  );
}

const edgeToEdgeStyle = {
  maxWidth: null,
  marginHorizontal: -sizes.gutter,
};
