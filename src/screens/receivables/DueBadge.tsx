import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/ui/Badge';
import { countDaysBetween, type IsoDate } from '../../domain/dates/isoDate';
import { isPastDue } from '../../domain/dates/overdue';
import { useFormatters } from '../../state/services';
import { useToday } from '../../state/today';

interface DueBadgeProps {
  dueDate: IsoDate | null;
}

export function DueBadge({ dueDate }: DueBadgeProps) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const today = useToday();
  if (dueDate === null) {
    return <Badge label={t('receivables.noDueDate')} />;
  }
  if (isPastDue(dueDate, today)) {
    const count = countDaysBetween(dueDate, today);
    return (
      <Badge tone="negative" label={t('invoices.daysOverdue', { count })} />
    );
  }
  const date = formatShortDate(dueDate, today);
  return <Badge tone="info" label={t('invoices.list.due', { date })} />;
}
