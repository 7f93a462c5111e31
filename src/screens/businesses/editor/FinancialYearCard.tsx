import range from 'lodash/range';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CollapsibleCard } from '../../../components/forms/CollapsibleCard';
import { Row } from '../../../components/layout/Row';
import { Text } from '../../../components/ui/Text';
import { getPeriod } from '../../../domain/dates/period';
import {
  buildYearStart,
  countDaysInMonth,
  splitYearStart,
  toCommonYearDate,
} from '../../../domain/dates/yearStart';
import { useFormatters } from '../../../state/services';
import { useToday } from '../../../state/today';
import type { BusinessValues } from './businessValues';
import { YearStartSelect } from './YearStartSelect';

const MONTHS = range(1, 13);

export function FinancialYearCard() {
  const { t } = useTranslation();
  const { formatDate, formatDateRange, formatNumber } = useFormatters();
  const today = useToday();
  const { control } = useFormContext<BusinessValues>();
  const { field } = useController({ control, name: 'yearStart' });
  const { month, day } = splitYearStart(field.value);

  return (
    <CollapsibleCard
      title={t('businesses.year.title')}
      summary={t('businesses.year.summary', {
        date: formatDate(toCommonYearDate(field.value), 'dayMonth'),
      })}
      control={control}
      fieldNames={['yearStart']}
    >
      <Row align="flex-end">
        <YearStartSelect
          label={t('businesses.year.month')}
          options={MONTHS.map(value => ({
            value,
            label: formatDate(
              toCommonYearDate(buildYearStart(value, 1)),
              'month',
            ),
          }))}
          value={month}
          onChange={value => field.onChange(buildYearStart(value, day))}
        />
        <YearStartSelect
          label={t('businesses.year.day')}
          options={range(1, countDaysInMonth(month) + 1).map(value => ({
            value,
            label: formatNumber(value),
          }))}
          value={day}
          onChange={value => field.onChange(buildYearStart(month, value))}
        />
      </Row>
      <Text variant="caption" color="textSecondary">
        {t('businesses.year.hint', {
          dates: formatDateRange(getPeriod('year', today, field.value)),
        })}
      </Text>
    </CollapsibleCard>
  );
}
