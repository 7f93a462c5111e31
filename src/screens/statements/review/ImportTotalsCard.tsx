import { Fragment, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/ui/Card';
import { FigureStrip } from '../../../components/ui/FigureStrip';
import { Text } from '../../../components/ui/Text';
import type { DateRange } from '../../../domain/dates/isoDate';
import {
  type ReviewItem,
  sumByCurrency,
} from '../../../services/statements/planning/summarizePlan';
import { useFormatters } from '../../../state/services';

const FIGURES = [
  { name: 'moneyIn', color: 'positive' },
  { name: 'moneyOut', color: 'negative' },
] as const;

interface ImportTotalsCardProps {
  items: ReviewItem[];
  range: DateRange;
}

export function ImportTotalsCard({ items, range }: ImportTotalsCardProps) {
  const { t } = useTranslation();
  const { formatDateRange, formatMoney } = useFormatters();
  const currencyTotals = useMemo(() => sumByCurrency(items), [items]);
  if (currencyTotals.length === 0) {
    return null;
  }
  return (
    <Card gap="sm">
      <Text variant="label" align="center">
        {formatDateRange(range)}
      </Text>
      {currencyTotals.map(totals => (
        <Fragment key={totals.currency}>
          <FigureStrip
            figures={FIGURES.map(({ name, color }) => ({
              label: t(`statements.review.${name}`),
              value: formatMoney(totals[name], totals.currency),
              color,
            }))}
          />
          {totals.fees !== 0 && (
            <Text variant="caption" color="textSecondary" align="center">
              {t('statements.review.fees', {
                amount: formatMoney(totals.fees, totals.currency),
              })}
            </Text>
          )}
        </Fragment>
      ))}
    </Card>
  );
}
